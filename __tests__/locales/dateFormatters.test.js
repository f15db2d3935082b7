import { buildLocale } from './support/buildLocale';

// A Friday.
const NOW = new Date('2027-01-15T10:00');
const EVENING = new Date('2027-01-15T18:05');

// The patterns accept any whitespace and an optional comma, because both vary with the ICU version.
describe('formatTime', () => {
    test.each([
        ['en', /^6:05\sPM$/],
        ['ar', /^6:05\sم$/],
        ['ja', /^午後6:05$/],
    ])('follows the 12-hour device setting in %s', (language, expectedPattern) => {
        const { formatTime } = buildLocale(language, { regionCode: 'US', uses24HourClock: false });

        expect(formatTime(EVENING)).toMatch(expectedPattern);
    });

    test.each(['en', 'ar', 'pl', 'ko', 'ja', 'fr'])('follows the 24-hour device setting in %s', (language) => {
        expect(buildLocale(language, { regionCode: 'US' }).formatTime(EVENING)).toBe('18:05');
    });

    test.each([
        [true, /^0?0:30$/],
        [false, /^12:30\sam$/],
    ])('formats the hour after midnight when uses24HourClock is %s', (uses24HourClock, expectedPattern) => {
        const { formatTime } = buildLocale('en', { uses24HourClock });

        expect(formatTime(new Date('2027-01-15T00:30'))).toMatch(expectedPattern);
    });

    describe('when Intl emits U+202F', () => {
        afterEach(() => jest.restoreAllMocks());

        test('substitutes U+00A0', () => {
            jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => '6:05\u202FPM' });

            expect(buildLocale().formatTime(EVENING)).toBe('6:05\u00A0PM');
        });
    });
});

describe('formatDate', () => {
    test('shows the weekday within the current year', () => {
        expect(buildLocale().formatDate(new Date('2027-03-02T12:00'), NOW)).toMatch(/^Tue,? 2 March$/);
    });

    test.each([
        ['en', 'GB', '2 Mar 2028'],
        ['en', 'US', 'Mar 2, 2028'],
        ['pl', 'PL', '2 mar 2028'],
        ['ko', 'KR', '2028년 3월 2일'],
        ['ja', 'JP', '2028年3月2日'],
        ['fr', 'FR', '2 mars 2028'],
    ])('shows another year in the format of %s-%s', (language, regionCode, expectedText) => {
        const { formatDate } = buildLocale(language, { regionCode });

        expect(formatDate(new Date('2028-03-02T12:00'), NOW)).toBe(expectedText);
    });

    test.each(['SA', 'EG'])('uses Gregorian months and Latin digits in ar-%s', (regionCode) => {
        expect(buildLocale('ar', { regionCode }).formatDate(new Date('2028-03-02T12:00'), NOW)).toBe('2 مارس 2028');
    });
});

describe('formatDayAndTime', () => {
    test.each([
        ['2027-01-13T18:00', '13 Jan 18:00'],
        ['2027-01-14T23:59', 'Yesterday 23:59'],
        ['2027-01-15T23:59', 'Today 23:59'],
        ['2027-01-16T18:00', 'Tomorrow 18:00'],
        ['2027-01-17T18:00', 'Sun 18:00'],
        ['2027-01-21T18:00', 'Thu 18:00'],
        ['2027-01-22T18:00', '22 Jan 18:00'],
        ['2028-01-15T18:00', '15 Jan 2028 18:00'],
    ])('formats %s as %s', (dateTime, expectedText) => {
        expect(buildLocale().formatDayAndTime(new Date(dateTime), NOW)).toBe(expectedText);
    });

    test.each([
        ['ar', 'اليوم 18:05'],
        ['pl', 'Dziś 18:05'],
        ['ko', '오늘 18:05'],
        ['ja', '今日 18:05'],
        ['fr', 'Aujourd’hui à 18:05'],
    ])('translates the relative day into %s', (language, expectedText) => {
        expect(buildLocale(language).formatDayAndTime(EVENING, NOW)).toBe(expectedText);
    });
});

describe('formatTimeUntil', () => {
    test.each([
        ['2027-01-15T10:00:01', 'In 1 minute'],
        ['2027-01-15T10:59', 'In 59 minutes'],
        ['2027-01-15T11:00', 'In 1 hour'],
        ['2027-01-15T11:30', 'In 2 hours'],
        ['2027-01-16T10:00', 'In 24 hours'],
        ['2027-01-16T10:01', 'In 1 day'],
        ['2027-01-18T01:00', 'In 3 days'],
    ])('formats %s as %s', (dateTime, expectedText) => {
        expect(buildLocale().formatTimeUntil(new Date(dateTime), NOW)).toBe(expectedText);
    });
});

describe('getWeekdayName', () => {
    test('numbers weekdays from 0 for Sunday', () => {
        expect([0, 1, 6].map(buildLocale().getWeekdayName)).toEqual(['Sun', 'Mon', 'Sat']);
    });
});
