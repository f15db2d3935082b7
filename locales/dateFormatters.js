import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { setDay } from 'date-fns/setDay';
import once from 'lodash/once';

const RELATIVE_DAY_KEYS = { '-1': 'date.yesterday', 0: 'date.today', 1: 'date.tomorrow' };

// Constructing an Intl.DateTimeFormat is slow, so each is built on first use. Poppins lacks U+202F.
function createFormatter(languageTag, options) {
    const getFormat = once(() => new Intl.DateTimeFormat(languageTag, options));
    return (date) => getFormat().format(date).replaceAll('\u202F', '\u00A0');
}

// Japanese counts a half day from 0 to 11.
function getHourCycle(languageTag, uses24HourClock) {
    if (uses24HourClock) {
        return 'h23';
    }
    return languageTag.startsWith('ja') ? 'h11' : 'h12';
}

export function createDateFormatters(languageTag, uses24HourClock, t) {
    const formatTime = createFormatter(languageTag, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: getHourCycle(languageTag, uses24HourClock),
    });
    const formatShortWeekday = createFormatter(languageTag, { weekday: 'short' });
    const formatLongWeekday = createFormatter(languageTag, { weekday: 'long' });
    const formatMonthDay = createFormatter(languageTag, { day: 'numeric', month: 'short' });
    const formatWeekdayMonthDay = createFormatter(languageTag, { weekday: 'short', day: 'numeric', month: 'long' });
    const formatYearMonthDay = createFormatter(languageTag, { day: 'numeric', month: 'short', year: 'numeric' });

    function formatDate(date, now) {
        return date.getFullYear() === now.getFullYear() ? formatWeekdayMonthDay(date) : formatYearMonthDay(date);
    }

    function formatDayAndTime(date, now) {
        const time = formatTime(date);
        const dayCount = differenceInCalendarDays(date, now);
        if (dayCount in RELATIVE_DAY_KEYS) {
            return t(RELATIVE_DAY_KEYS[dayCount], { time });
        }
        if (dayCount > 0 && dayCount < 7) {
            return t('date.dayAndTime', { day: formatShortWeekday(date), time });
        }
        const day = date.getFullYear() === now.getFullYear() ? formatMonthDay(date) : formatYearMonthDay(date);
        return t('date.dayAndTime', { day, time });
    }

    function formatTimeUntil(date, now) {
        const minuteCount = differenceInMinutes(date, now, { roundingMethod: 'ceil' });
        if (minuteCount < 60) {
            return t('date.inMinutes', { count: minuteCount });
        }
        const dayCount = differenceInCalendarDays(date, now);
        if (minuteCount <= 24 * 60 || dayCount === 0) {
            return t('date.inHours', { count: Math.round(minuteCount / 60) });
        }
        return t('date.inDays', { count: dayCount });
    }

    return {
        formatTime,
        formatDate,
        formatDayAndTime,
        formatTimeUntil,
        formatLongWeekday,
        getWeekdayName: (weekday) => formatShortWeekday(setDay(new Date(2027, 0, 15, 12), weekday)),
    };
}
