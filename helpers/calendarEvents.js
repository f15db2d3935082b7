import { addMinutes } from 'date-fns/addMinutes';
import { hasRemainingOccurrence } from './timeTriggers';

const EVENT_DURATION_MINUTES = 30;

// The event follows the earliest upcoming time. With none upcoming, and after completion, it stays at syncedStartAt.
export function getEventStartAt(task, triggers, syncedStartAt) {
    const getSortedTimes = (isIncluded) =>
        triggers
            .filter(isIncluded)
            .map(({ fireAt }) => fireAt)
            .sort();
    const [upcomingStartAt] = getSortedTimes(
        (trigger) => task.status === 'active' && trigger.enabled && hasRemainingOccurrence(trigger),
    );
    return upcomingStartAt ?? syncedStartAt ?? getSortedTimes(({ type }) => type === 'time').at(-1);
}

export function createCalendarEvent({ taskId, calendarId, title, startAt }) {
    return { taskId, calendarId, title, startAt, endAt: addMinutes(startAt, EVENT_DURATION_MINUTES).toISOString() };
}

// calendars lists the default first.
export function chooseCalendar(calendars, calendarId) {
    return calendars.find(({ id }) => id === calendarId) ?? calendars[0] ?? null;
}
