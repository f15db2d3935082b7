import { getPresetDate, getUpcomingPresets } from '../../helpers/timePresets';

describe('getPresetDate', () => {
    test.each([
        ['fifteenMinutes', '2027-02-01T23:50', '2027-02-02T00:05'],
        ['oneHour', '2027-02-01T14:20', '2027-02-01T15:20'],
        ['oneHour', '2027-03-28T01:30', '2027-03-28T03:30'],
        ['thisEvening', '2027-02-01T14:20', '2027-02-01T18:00'],
        ['tomorrow', '2027-02-28T14:20', '2027-03-01T09:00'],
        ['tomorrow', '2027-03-27T23:30', '2027-03-28T09:00'],
    ])('resolves %s at %s to %s', (preset, now, expectedTime) => {
        expect(getPresetDate(preset, new Date(now))).toEqual(new Date(expectedTime));
    });
});

describe('getUpcomingPresets', () => {
    test.each([
        ['17:00', ['fifteenMinutes', 'oneHour', 'thisEvening', 'tomorrow']],
        ['18:00', ['fifteenMinutes', 'oneHour', 'tomorrow']],
    ])('at %s offers %j', (time, expectedPresets) => {
        expect(getUpcomingPresets(new Date(`2027-02-01T${time}`))).toEqual(expectedPresets);
    });
});
