import { isSameDay } from 'date-fns/isSameDay';
import { getSubjectName, joinDetails } from '../helpers/labels';

// trigger is null for a snooze.
export function getTimeBody({ trigger, dueAt, shownAt }, { t, formatTime, formatDayAndTime }) {
    if (trigger === null) {
        return t('notification.snoozed');
    }
    const dueText = isSameDay(dueAt, shownAt)
        ? t('notification.dueAt', { time: formatTime(dueAt) })
        : t('notification.wasDue', { dateTime: formatDayAndTime(dueAt, shownAt) });
    return joinDetails([dueText, trigger.repeat !== 'none' && t(`time.repeats.${trigger.repeat}`)]);
}

export function getEventBody(trigger, eventType, { t, isolateText }) {
    const key = trigger.type === 'location' ? trigger.direction : eventType;
    return t(`notification.${key}`, { name: isolateText(getSubjectName(trigger)) });
}
