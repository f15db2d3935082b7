import times from 'lodash/times';
import englishText from '../../locales/en.json';
import {
    addTask,
    advanceTimeTo,
    buildContactTrigger,
    buildLocationTrigger,
    buildTimeTrigger,
    buildWifiTrigger,
    editFirstTrigger,
    editTask,
    getAppState,
    getTaskTitles,
    launchAppWithTask,
    launchEmptyApp,
    restartApp,
    toInstant,
} from '../support/fixtures';

const buildWifiTriggers = (count) => times(count, (index) => buildWifiTrigger({ ssid: `Network ${index}` }));
const buildWindowTrigger = (fields) =>
    buildWifiTrigger({ timeWindow: { weekdays: [1], startMinute: 0, endMinute: 60, ...fields } });

// A user can enter these, so each needs a message.
const INVALID_USER_DRAFTS = [
    ['an empty title', { title: '' }, 'title'],
    ['a blank title', { title: ' \t\n\u00a0\u3000' }, 'title'],
    ['a title of 201 characters', { title: 'a'.repeat(201) }, 'title'],
    ['notes of 2,001 characters', { notes: 'a'.repeat(2001) }, 'notes'],
    ['11 triggers', { triggers: buildWifiTriggers(11) }, 'triggers'],
    ['a past one-off', { triggers: [buildTimeTrigger({ fireAt: toInstant('07:59') })] }, 'fireAt'],
    ['a one-off at the current instant', { triggers: [buildTimeTrigger({ fireAt: toInstant('08:00') })] }, 'fireAt'],
    ['a contact trigger without events', { triggers: [buildContactTrigger({ events: [] })] }, 'events'],
    ['an empty SSID', { triggers: [buildWifiTrigger({ ssid: '' })] }, 'ssid'],
    ['an SSID of 33 ASCII characters', { triggers: [buildWifiTrigger({ ssid: 'a'.repeat(33) })] }, 'ssid'],
    ['an SSID of 11 three-byte characters', { triggers: [buildWifiTrigger({ ssid: '東'.repeat(11) })] }, 'ssid'],
    ['a window without weekdays', { triggers: [buildWindowTrigger({ weekdays: [] })] }, 'weekdays'],
];

const MALFORMED_DRAFTS = [
    ['a missing title', { title: undefined }, 'title'],
    ['an unknown colour', { color: 'pink' }, 'color'],
    ['an unknown trigger type', { triggers: [{ type: 'bluetooth' }] }, 'type'],
    ['an unparsable time', { triggers: [buildTimeTrigger({ fireAt: 'tomorrow' })] }, 'fireAt'],
    ['an unknown repeat', { triggers: [buildTimeTrigger({ repeat: 'yearly' })] }, 'repeat'],
    ['a radius of 99 m', { triggers: [buildLocationTrigger({ radiusM: 99 })] }, 'radiusM'],
    ['a radius of 2,001 m', { triggers: [buildLocationTrigger({ radiusM: 2001 })] }, 'radiusM'],
    ['a latitude of 91', { triggers: [buildLocationTrigger({ lat: 91 })] }, 'lat'],
    ['a latitude of NaN', { triggers: [buildLocationTrigger({ lat: NaN })] }, 'lat'],
    ['a longitude of -181', { triggers: [buildLocationTrigger({ lng: -181 })] }, 'lng'],
    ['an unknown direction', { triggers: [buildLocationTrigger({ direction: 'near' })] }, 'direction'],
    ['a contact without numbers', { triggers: [buildContactTrigger({ phoneNumbers: [] })] }, 'phoneNumbers'],
    ['an unknown contact event', { triggers: [buildContactTrigger({ events: ['email'] })] }, 'events'],
    ['weekday 7', { triggers: [buildWindowTrigger({ weekdays: [7] })] }, 'weekdays'],
    ['minute 1,440', { triggers: [buildWindowTrigger({ endMinute: 1440 })] }, 'endMinute'],
];

describe('addTask', () => {
    let device;

    beforeEach(async () => {
        device = await launchEmptyApp();
    });

    test.each([...INVALID_USER_DRAFTS, ...MALFORMED_DRAFTS])('refuses %s', async (_, draft, field) => {
        await expect(addTask(device, draft)).rejects.toMatchObject({ name: 'ValidationError', field });

        expect(getAppState(device)).toMatchObject({ tasks: [], triggers: [] });
    });

    test.each(INVALID_USER_DRAFTS)('has a message for %s', async (_, draft) => {
        const { translationKey } = await addTask(device, draft).catch((error) => error);

        expect(englishText).toHaveProperty(translationKey, expect.any(String));
    });

    test.each([
        ['a title of 1 character', { title: 'a' }],
        ['a title of 200 characters', { title: 'a'.repeat(200) }],
        ['a title of 200 surrogate pairs', { title: '🥛'.repeat(200) }],
        ['notes of 2,000 characters', { notes: 'a'.repeat(2000) }],
        ['10 triggers', { triggers: buildWifiTriggers(10) }],
        ['a past repeat', { triggers: [buildTimeTrigger({ fireAt: toInstant('07:00'), repeat: 'daily' })] }],
        ['a radius of 100 m', { triggers: [buildLocationTrigger({ radiusM: 100 })] }],
        ['a radius of 2,000 m', { triggers: [buildLocationTrigger({ radiusM: 2000 })] }],
        ['the coordinates 0, 0', { triggers: [buildLocationTrigger({ lat: 0, lng: 0 })] }],
        ['an SSID of 32 bytes', { triggers: [buildWifiTrigger({ ssid: 'ż'.repeat(16) })] }],
        ...['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'purple', 'grey'].map((color) => [color, { color }]),
    ])('stores %s so that a restart reads it back', async (_, draft) => {
        await addTask(device, draft);
        const { tasks, triggers } = getAppState(device);

        await restartApp(device);

        expect(tasks).toHaveLength(1);
        expect(getAppState(device)).toMatchObject({ tasks, triggers });
    });

    test('sets omitted task fields to their defaults', async () => {
        const id = await getAppState(device).addTask({ title: 'Buy milk' });

        expect(getAppState(device).tasks).toMatchObject([
            {
                id,
                notes: '',
                color: 'none',
                status: 'active',
                calendarSync: false,
                calendarEventId: null,
                snoozedUntil: null,
                createdAt: toInstant('08:00'),
                updatedAt: toInstant('08:00'),
                completedAt: null,
            },
        ]);
    });

    test.each([
        ['time', buildTimeTrigger(), { repeat: 'none' }],
        ['location', buildLocationTrigger(), { radiusM: 200, direction: 'arrive', savedPlaceId: null }],
        ['contact', buildContactTrigger(), { events: ['callIn', 'callOut', 'smsIn', 'smsOut'] }],
        ['Wi-Fi', buildWifiTrigger(), { timeWindow: null }],
    ])('sets omitted %s trigger fields to their defaults', async (_, trigger, defaults) => {
        const taskId = await addTask(device, { triggers: [trigger] });

        expect(getAppState(device).triggers).toMatchObject([{ taskId, enabled: true, state: 'armed', ...defaults }]);
    });

    test('trims a pasted title and joins its lines', async () => {
        await addTask(device, { title: '  Buy\r\nmilk ' });

        expect(getTaskTitles(device)).toEqual(['Buy milk']);
    });

    test('ignores fields that the user cannot edit', async () => {
        await addTask(device, { status: 'completed', triggers: [buildTimeTrigger({ state: 'fired' })] });

        expect(getAppState(device)).toMatchObject({ tasks: [{ status: 'active' }], triggers: [{ state: 'armed' }] });
    });
});

describe('updateTask', () => {
    let device;
    let taskId;

    beforeEach(async () => {
        ({ device, taskId } = await launchAppWithTask({ triggers: [buildTimeTrigger()] }));
        await advanceTimeTo(device, toInstant('10:00'));
    });

    test.each(INVALID_USER_DRAFTS)('refuses %s and keeps the task', async (_, changes, field) => {
        const { tasks, triggers } = getAppState(device);

        await expect(editTask(device, taskId, changes)).rejects.toMatchObject({ field });

        expect(getAppState(device)).toMatchObject({ tasks, triggers });
    });

    test('accepts an unchanged time that has passed', async () => {
        await editTask(device, taskId, { title: 'Buy bread' });

        expect(getAppState(device).tasks).toMatchObject([{ title: 'Buy bread', updatedAt: toInstant('10:00') }]);
    });

    test('refuses a change to another past time', async () => {
        const update = editFirstTrigger(device, taskId, { fireAt: toInstant('09:30') });

        await expect(update).rejects.toMatchObject({ field: 'fireAt', rule: 'past' });
    });

    test('names an unknown taskId in its error', async () => {
        await expect(getAppState(device).updateTask('task-404', { title: 'A' })).rejects.toThrow(/taskId.*task-404/);
    });
});
