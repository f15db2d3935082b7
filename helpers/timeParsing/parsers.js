import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { setDay } from 'date-fns/setDay';

// getComponents receives the match and chrono's reference, whose `instant` is the current time.
export function createParser(pattern, getComponents) {
    return { pattern: () => pattern, extract: (context, match) => getComponents(match, context.reference) };
}

function getDateComponents(date) {
    return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

export function getRelativeDay(reference, dayOffset) {
    return getDateComponents(addDays(reference.instant, dayOffset));
}

export function getRelativeWeekday(reference, weekOffset, weekday) {
    return getDateComponents(setDay(addWeeks(reference.instant, weekOffset), weekday, { weekStartsOn: 1 }));
}

export function getRelativeMonthDay({ instant }, monthOffset, day) {
    return { ...getDateComponents(new Date(instant.getFullYear(), instant.getMonth() + monthOffset)), day };
}

export function getClockComponents([, hour, minute = 0]) {
    return { hour: Number(hour), minute: Number(minute) };
}

export function getMonthDayComponents([, day]) {
    return { day: Number(day) };
}
