import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

const DAYS_PER_PERIOD = { daily: 1, weekly: 7 };

export const SHORTEST_MONTH_LENGTH = 28;

export function toLocalDateTime(date) {
    return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

export function parseLocalDateTime(localDateTime) {
    const [year, month, day, hour, minute] = localDateTime.split(/[-T:]/).map(Number);
    return { year, monthIndex: month - 1, day, hour, minute };
}

// Each occurrence is computed from the start, so a short month or a DST gap causes no drift.
// The Date constructor moves a nonexistent time forward and resolves an ambiguous one to its first instant.
export function getOccurrenceDate({ startLocalDateTime, repeat }, occurrenceIndex) {
    const { year, monthIndex, day, hour, minute } = parseLocalDateTime(startLocalDateTime);
    if (repeat === 'monthly') {
        const lastDay = getDaysInMonth(new Date(year, monthIndex + occurrenceIndex));
        return new Date(year, monthIndex + occurrenceIndex, Math.min(day, lastDay), hour, minute);
    }
    return new Date(year, monthIndex, day + occurrenceIndex * DAYS_PER_PERIOD[repeat], hour, minute);
}

export function findNextOccurrence(trigger, now, startIndex = 0) {
    let occurrenceIndex = startIndex;
    while (getOccurrenceDate(trigger, occurrenceIndex) <= now) {
        occurrenceIndex += 1;
    }
    return { occurrenceIndex, fireAt: getOccurrenceDate(trigger, occurrenceIndex).toISOString() };
}
