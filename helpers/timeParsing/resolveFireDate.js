import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { isSameDay } from 'date-fns/isSameDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

const DAY_PERIOD_HOURS = { morning: 9, noon: 12, afternoon: 15, evening: 18, night: 20, midnight: 24 };
// An hour without a.m. or p.m. is read so that it falls in this range.
const FIRST_LIKELY_HOUR = 7;
const LAST_LIKELY_HOUR = 21;
const FIRST_LIKELY_HOUR_ON_24_HOUR_CLOCK = 6;

// An hour of 24 or more falls on the following day.
function getCandidateHours({ clock, dayPeriod, repeat }, uses24HourClock) {
    if (!clock) {
        return [DAY_PERIOD_HOURS[dayPeriod ?? 'morning']];
    }
    const hour = clock.start.get('hour');
    if (dayPeriod === 'night' && hour % 12 === 0) {
        return [24];
    }
    if (dayPeriod === 'night' && hour < 6) {
        return [hour, hour + 24];
    }
    const hasLeadingZero = /^\D*0/.test(clock.text);
    if (hour >= 12 || hour === 0 || clock.start.isCertain('meridiem') || dayPeriod === 'morning') {
        return [hour];
    }
    if (dayPeriod) {
        return [dayPeriod === 'noon' && hour >= 10 ? hour : hour + 12];
    }
    if (hasLeadingZero || (uses24HourClock && hour >= FIRST_LIKELY_HOUR_ON_24_HOUR_CLOCK)) {
        return [hour];
    }
    const likelyHours = [hour, hour + 12].filter((value) => value >= FIRST_LIKELY_HOUR && value <= LAST_LIKELY_HOUR);
    // The hour of a repeating trigger must not depend on when the title was typed.
    return repeat === 'none' ? likelyHours : likelyHours.slice(0, 1);
}

function getMatchingDates(components, today) {
    if (!components.isCertain('day')) {
        // chrono picks the nearest such weekday, which can be in the past.
        const date = addDays(startOfDay(components.date()), getDaysUntilWeekday(components));
        return [date, addWeeks(date, 1)];
    }
    const [year, month, day] = [components.get('year'), components.get('month') - 1, components.get('day')];
    let dates;
    if (components.isCertain('year')) {
        dates = [new Date(year, month, day)];
    } else if (components.isCertain('month')) {
        // A date within the last month refers to the past, not to next year.
        dates = [-1, 0, 1]
            .map((yearOffset) => new Date(today.getFullYear() + yearOffset, month, day))
            .filter((date) => date > subMonths(today, 1))
            .slice(0, 1);
    } else {
        dates = [0, 1, 2].map((monthOffset) => new Date(today.getFullYear(), today.getMonth() + monthOffset, day));
    }
    // The Date constructor overflows 31 April into May.
    return dates.filter((date) => date.getDate() === day);
}

function getDaysUntilWeekday(components) {
    return (components.get('weekday') - components.date().getDay() + 7) % 7;
}

function matchesDate(components, date, today) {
    return components.isCertain('day')
        ? getMatchingDates(components, today).some((matchingDate) => isSameDay(matchingDate, date))
        : components.get('weekday') === date.getDay();
}

function getCandidateDates({ clock, days, dayPeriod, repeat }, today) {
    if (days.length === 0) {
        const isDayImplied = repeat === 'daily' || (repeat === 'none' && (clock || dayPeriod));
        return isDayImplied ? [today, addDays(today, 1)] : [];
    }
    // In "every day until Friday" the day is not the first occurrence.
    if (repeat === 'daily') {
        return [];
    }
    // All days must agree: "Friday 5 March" is one day, and "Monday or Friday" is ambiguous.
    const mostSpecificDay = days.find(({ start }) => start.isCertain('day')) ?? days[0];
    return getMatchingDates(mostSpecificDay.start, today).filter((date) =>
        days.every(({ start }) => matchesDate(start, date, today)),
    );
}

function getCandidateTimes(expression, uses24HourClock, now) {
    const { offsetMs, clock, days, repeat } = expression;
    if (offsetMs !== null) {
        // Beside another time, as in "run 5 km in 30 minutes tomorrow", the offset is a duration.
        return clock || days.length > 0 || repeat !== 'none' ? [] : [roundToNearestMinutes(now.getTime() + offsetMs)];
    }
    const hours = getCandidateHours(expression, uses24HourClock);
    const minute = clock?.start.get('minute') ?? 0;
    return getCandidateDates(expression, startOfDay(now)).flatMap((date) =>
        hours.map((hour) => new Date(date.getFullYear(), date.getMonth(), date.getDate(), hour, minute)),
    );
}

// Returns the earliest reading of expression that is after now, or undefined.
export function resolveFireDate(expression, uses24HourClock, now) {
    return getCandidateTimes(expression, uses24HourClock, now).find((time) => time > now);
}
