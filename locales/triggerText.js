import { CONTACT_EVENTS, WEEKDAYS } from '../helpers/constants';
import { getSubjectName, joinDetails } from '../helpers/labels';
import { parseLocalDateTime, SHORTEST_MONTH_LENGTH } from '../helpers/recurrence';
import { getNextFireDate } from '../helpers/timeTriggers';
import { createDateAtMinute, sortWeekdays } from '../helpers/timeWindows';

// These accept a stored trigger or a draft.

function getWeekdaysText(weekdays, { t, getWeekdayName, firstWeekday }) {
    if (weekdays.length === WEEKDAYS.length) {
        return t('timeWindow.everyDay');
    }
    const sortedWeekdays = sortWeekdays(weekdays, firstWeekday);
    const names = sortedWeekdays.map(getWeekdayName);
    const isRange =
        names.length > 2 && sortedWeekdays.every((weekday, index) => weekday === (sortedWeekdays[0] + index) % 7);
    return isRange ? `${names[0]}–${names.at(-1)}` : names.join(t('common.listSeparator'));
}

export function getTimeWindowText({ weekdays, startMinute, endMinute }, locale) {
    const [startTime, endTime] = [startMinute, endMinute].map((minute) =>
        locale.formatTime(createDateAtMinute(minute)),
    );
    return `${getWeekdaysText(weekdays, locale)} ${startTime}–${endTime}`;
}

export function getTriggerName(trigger, locale, now) {
    return trigger.type === 'time'
        ? locale.formatDayAndTime(getNextFireDate(trigger, now), now)
        : locale.isolateText(getSubjectName(trigger));
}

// One line, for a task row or a suggestion.
export function getTriggerSummary(trigger, locale, now) {
    const name = getTriggerName(trigger, locale, now);
    if (trigger.type === 'time' && trigger.repeat !== 'none') {
        return joinDetails([name, locale.t(`time.repeats.${trigger.repeat}`)]);
    }
    return trigger.direction === 'leave' ? locale.t('location.leaving', { name }) : name;
}

function getConditionText(trigger, { t, formatDistance, formatTimeUntil }, now) {
    switch (trigger.type) {
        case 'time':
            return trigger.repeat === 'none'
                ? formatTimeUntil(new Date(trigger.fireAt), now)
                : t(`time.repeats.${trigger.repeat}`);
        case 'location':
            return joinDetails([t(`location.${trigger.direction}`), formatDistance(trigger.radiusM)]);
        case 'contact':
            return trigger.events.length === CONTACT_EVENTS.length
                ? t('contact.allEvents')
                : trigger.events.map((event) => t(`contact.events.${event}`)).join(t('common.listSeparator'));
        case 'wifi':
            return t('wifi.onConnect');
    }
}

export function getTriggerDetails(trigger, locale, now) {
    const conditionText = getConditionText(trigger, locale, now);
    return trigger.timeWindow ? `${conditionText}\n${getTimeWindowText(trigger.timeWindow, locale)}` : conditionText;
}

export function getScheduleText({ fireAt, repeat, startLocalDateTime }, locale, now) {
    const date = new Date(fireAt);
    const { day } = parseLocalDateTime(startLocalDateTime);
    const key = repeat === 'monthly' && day > SHORTEST_MONTH_LENGTH ? 'monthEnd' : repeat;
    return locale.t(`time.summary.${key}`, {
        day,
        weekday: locale.formatLongWeekday(date),
        time: locale.formatTime(date),
        dateTime: locale.formatDayAndTime(date, now),
    });
}
