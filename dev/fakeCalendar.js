import cloneDeep from 'lodash/cloneDeep';
import { FakeDeviceError } from './FakeDeviceError';

const DEFAULT_CALENDARS = [
    { id: 'personal', title: 'Personal' },
    { id: 'work', title: 'Work' },
];

export function createFakeCalendar({ state, permissions, createId }) {
    state.calendars ??= DEFAULT_CALENDARS;
    state.calendarEvents ??= [];

    const hasCalendar = (calendarId) => state.calendars.some(({ id }) => id === calendarId);

    function findEvent(predicate) {
        permissions.assertGranted('calendar');
        return state.calendarEvents.find(predicate);
    }

    function deleteCalendarEvent(eventId) {
        state.calendarEvents = state.calendarEvents.filter(({ id }) => id !== eventId);
    }

    return {
        service: {
            getCalendars() {
                permissions.assertGranted('calendar');
                return cloneDeep(state.calendars);
            },
            createEvent({ taskId, calendarId, title, startAt, endAt }) {
                permissions.assertGranted('calendar');
                if (!hasCalendar(calendarId)) {
                    throw new FakeDeviceError(`calendarId must identify a writable calendar, got ${calendarId}`);
                }
                const id = createId();
                state.calendarEvents.push({ id, taskId, calendarId, title, startAt, endAt });
                return id;
            },
            findEventId({ taskId, calendarId, startAt, endAt }) {
                const match = findEvent(
                    (event) =>
                        event.taskId === taskId &&
                        event.calendarId === calendarId &&
                        new Date(event.startAt) < new Date(endAt) &&
                        new Date(event.endAt) > new Date(startAt),
                );
                return match?.id ?? null;
            },
            // An update cannot move an event to another calendar.
            updateEvent(eventId, { title, startAt, endAt }) {
                const event = findEvent(({ id }) => id === eventId);
                if (event) {
                    Object.assign(event, { title, startAt, endAt });
                }
                return event !== undefined;
            },
            deleteEvent(eventId) {
                const event = findEvent(({ id }) => id === eventId);
                deleteCalendarEvent(eventId);
                return event !== undefined;
            },
        },
        controls: {
            getCalendarEvents: () => state.calendarEvents.map(({ taskId, ...event }) => event),
            deleteCalendarEvent,
            setCalendars(calendars) {
                state.calendars = cloneDeep(calendars);
                state.calendarEvents = state.calendarEvents.filter(({ calendarId }) => hasCalendar(calendarId));
            },
        },
    };
}
