// A window belongs to the weekday on which it starts. One that ends at or before its start runs into the next day.
export function isWithinTimeWindow(timeWindow, date) {
    if (timeWindow === null) {
        return true;
    }
    const { weekdays, startMinute, endMinute } = timeWindow;
    const minute = getMinuteOfDay(date);
    const hasStartedToday = weekdays.includes(date.getDay()) && minute >= startMinute;
    if (startMinute < endMinute) {
        return hasStartedToday && minute < endMinute;
    }
    const previousWeekday = (date.getDay() + 6) % 7;
    return hasStartedToday || (weekdays.includes(previousWeekday) && minute < endMinute);
}

export function getMinuteOfDay(date) {
    return date.getHours() * 60 + date.getMinutes();
}

// The day is arbitrary, and has no DST change.
export function createDateAtMinute(minuteOfDay) {
    return new Date(2027, 0, 15, 0, minuteOfDay);
}

export function sortWeekdays(weekdays, firstWeekday) {
    const getOffset = (weekday) => (weekday - firstWeekday + 7) % 7;
    return [...weekdays].sort((first, second) => getOffset(first) - getOffset(second));
}
