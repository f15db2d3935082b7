import { isWithinTimeWindow, sortWeekdays } from '../../helpers/timeWindows';

// 1 February 2027 is a Monday. The dates are in local time.
describe('isWithinTimeWindow', () => {
    test('accepts any time without a window', () => {
        expect(isWithinTimeWindow(null, new Date('2027-02-01T03:00'))).toBe(true);
    });

    test.each([
        ['2027-02-01T15:59:59', false],
        ['2027-02-01T16:00:00', true],
        ['2027-02-01T19:59:59', true],
        ['2027-02-01T20:00:00', false],
        ['2027-02-02T17:00:00', false],
        ['2027-07-05T16:00:00', true],
    ])('for Monday 16:00–20:00 at %s is %s', (time, expected) => {
        const timeWindow = { weekdays: [1], startMinute: 16 * 60, endMinute: 20 * 60 };

        expect(isWithinTimeWindow(timeWindow, new Date(time))).toBe(expected);
    });

    test.each([
        ['2027-02-06T01:00', false],
        ['2027-02-06T22:00', true],
        ['2027-02-07T00:00', true],
        ['2027-02-07T01:59', true],
        ['2027-02-07T02:00', false],
        ['2027-02-07T23:00', false],
    ])('for Saturday 22:00–02:00 at %s is %s', (time, expected) => {
        const timeWindow = { weekdays: [6], startMinute: 22 * 60, endMinute: 2 * 60 };

        expect(isWithinTimeWindow(timeWindow, new Date(time))).toBe(expected);
    });

    test.each([
        ['2027-02-01T00:00', true],
        ['2027-02-01T23:59', true],
        ['2027-02-02T00:00', false],
    ])('for Monday 00:00–00:00 at %s is %s', (time, expected) => {
        expect(isWithinTimeWindow({ weekdays: [1], startMinute: 0, endMinute: 0 }, new Date(time))).toBe(expected);
    });
});

describe('sortWeekdays', () => {
    test.each([
        [0, [0, 1, 6]],
        [1, [1, 6, 0]],
        [6, [6, 0, 1]],
    ])('starts at firstWeekday %i', (firstWeekday, expected) => {
        expect(sortWeekdays([1, 0, 6], firstWeekday)).toEqual(expected);
    });
});
