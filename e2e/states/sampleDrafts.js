import { FAKE_PLACES } from '../../dev/fakePlaces';
import { MAX_TITLE_LENGTH } from '../../helpers/constants';

const SENTENCE = 'Ask the building manager about the boiler inspection, the bicycle room key and the parking permit. ';

export function buildText(length) {
    return ''.padEnd(length, SENTENCE);
}

export const LONG_TITLE_DRAFT = {
    title: buildText(MAX_TITLE_LENGTH),
    color: 'teal',
    triggers: [{ type: 'wifi', ssid: 'Library' }],
};

export const DUE_IN_ONE_HOUR_DRAFT = {
    title: 'Send the invoice',
    color: 'yellow',
    triggers: [{ type: 'time', fireAt: '2027-03-10T11:00+01:00' }],
};

export const TEN_TRIGGERS_DRAFT = {
    title: 'Return the library books',
    color: 'teal',
    triggers: [
        { type: 'time', fireAt: '2027-03-10T17:30+01:00' },
        { type: 'time', fireAt: '2027-03-11T08:00+01:00', repeat: 'daily' },
        { type: 'time', fireAt: '2027-03-31T12:00+02:00', repeat: 'monthly' },
        ...FAKE_PLACES.slice(0, 4).map(({ name, lat, lng }) => ({ type: 'location', label: name, lat, lng })),
        { type: 'contact', contactId: 'dana', displayName: 'Dana Reyes', phoneNumbers: ['+48512345678'] },
        { type: 'wifi', ssid: 'Library' },
        { type: 'wifi', ssid: 'LabNet', timeWindow: { weekdays: [1, 2, 3, 4, 5], startMinute: 960, endMinute: 1200 } },
    ],
};
