import { addMinutes } from 'date-fns/addMinutes';
import { lightFormat } from 'date-fns/lightFormat';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// The regions of Home and Shop overlap.
export const REGION_CENTERS_M = { Home: 0, Shop: 300, Office: 5000 };
export const SSIDS = ['LabNet', 'Library'];
export const NATIONAL_NUMBERS = { Dana: '512 345 678', Marek: '601 234 567' };

const METRES_PER_DEGREE = 111_320;

export function toCoordinates(positionM) {
    return { lat: 52 + positionM / METRES_PER_DEGREE, lng: 21 };
}

const DRAFT_BUILDERS = {
    time({ repeat, offsetMinutes }, now) {
        const date = addMinutes(now - (now % MINUTE_MS), repeat === 'none' ? Math.abs(offsetMinutes) : offsetMinutes);
        return { repeat, fireAt: date.toISOString(), startLocalDateTime: lightFormat(date, "yyyy-MM-dd'T'HH:mm") };
    },
    location({ label, direction }) {
        const centerM = REGION_CENTERS_M[label];
        return { label, direction, centerM, radiusM: 200, ...toCoordinates(centerM) };
    },
    wifi: ({ ssid }) => ({ ssid }),
    contact: ({ displayName, events }) => ({
        displayName,
        events,
        phoneNumbers: [`+48 ${NATIONAL_NUMBERS[displayName]}`],
    }),
};

export function buildTriggerDraft(parameters, now) {
    return { type: parameters.type, enabled: true, ...DRAFT_BUILDERS[parameters.type](parameters, now) };
}
