import { addDays } from 'date-fns/addDays';
import { nextSunday } from 'date-fns/nextSunday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { CONTACT_EVENTS } from '../helpers/constants';
import { DEFAULT_CONTACTS } from './fakeContacts';
import { FAKE_PLACES } from './fakePlaces';

export const START_POSITION = { lat: 51.5083, lng: -0.1311 };

const [CENTRAL_GYM, PHARMACY] = FAKE_PLACES;
const [DANA] = DEFAULT_CONTACTS;
const HOME = { name: 'Home', address: '14 Linden Road', lat: 51.5096, lng: -0.1357 };

function buildLocationTrigger({ name, lat, lng }, savedPlaceId, direction) {
    return { type: 'location', label: name, lat, lng, savedPlaceId, direction };
}

function buildTimeTrigger(day, hour, repeat) {
    return { type: 'time', fireAt: setHours(startOfDay(day), hour).toISOString(), repeat };
}

export async function loadSampleData({ store, services }) {
    const { addPlace, addTask } = store.getState();
    const now = services.clock.getNow();

    const homeId = await addPlace(HOME);
    await addPlace({ ...CENTRAL_GYM, name: 'Gym' });
    const pharmacyId = await addPlace(PHARMACY);

    const contactTrigger = {
        type: 'contact',
        contactId: DANA.id,
        displayName: DANA.displayName,
        phoneNumbers: ['+48512345678', '+48221234567'],
        events: CONTACT_EVENTS,
    };
    // A new task is inserted at the top, so the last draft is the first row.
    const drafts = [
        { title: 'Buy milk' },
        { title: 'Take the parcel with you', color: 'orange', triggers: [buildLocationTrigger(HOME, homeId, 'leave')] },
        { title: 'Water the plants', color: 'green', triggers: [buildTimeTrigger(nextSunday(now), 9, 'weekly')] },
        { title: 'Upload the lab results', color: 'blue', triggers: [{ type: 'wifi', ssid: 'LabNet' }] },
        {
            title: 'Ask about the spare keys',
            color: 'purple',
            triggers: services.callSmsMonitor.isSupported ? [contactTrigger] : [],
        },
        {
            title: 'Pick up the prescription',
            notes: 'Bring the insurance card. Ask about the larger pack.',
            color: 'red',
            triggers: [
                buildLocationTrigger(PHARMACY, pharmacyId, 'arrive'),
                buildTimeTrigger(now.getHours() < 18 ? now : addDays(now, 1), 18, 'none'),
            ],
        },
    ];
    for (const draft of drafts) {
        await addTask(draft);
    }
}
