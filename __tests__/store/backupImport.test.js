import {
    addTask,
    advanceTimeTo,
    buildContactTrigger,
    buildLocationTrigger,
    buildTimeTrigger,
    buildWifiTrigger,
    DANA_NUMBER,
    DAY_MS,
    editFirstTrigger,
    editTask,
    getAppState,
    getStorageSnapshot,
    getTaskTitles,
    HOME,
    HOUR_MS,
    INCOMING_SMS,
    launchAppWithTask,
    launchEmptyApp,
    MINUTE_MS,
    restartApp,
    toInstant,
} from '../support/fixtures';

const ALL_TRIGGERS = [buildTimeTrigger(), buildLocationTrigger(), buildContactTrigger(), buildWifiTrigger()];

let source;
let target;
let taskId;

function transferBackup() {
    return getAppState(target).importBackup(getAppState(source).exportBackup());
}

beforeEach(async () => {
    ({ device: source, taskId } = await launchAppWithTask({ title: 'B', calendarSync: true, triggers: ALL_TRIGGERS }));
    await addTask(source, { title: 'A', notes: 'Zażółć\n東京 🥛' });
    await getAppState(source).addPlace({ name: 'Gym', ...HOME });
    target = await launchEmptyApp();
});

describe('importing a backup into a fresh install', () => {
    test('reports what it added', async () => {
        expect(await transferBackup()).toEqual({
            addedTaskCount: 2,
            updatedTaskCount: 0,
            addedPlaceCount: 1,
            updatedPlaceCount: 0,
        });
    });

    test('changes nothing the second time', async () => {
        await transferBackup();
        const snapshot = getStorageSnapshot(target);

        const report = await transferBackup();

        expect(report).toEqual({ addedTaskCount: 0, updatedTaskCount: 0, addedPlaceCount: 0, updatedPlaceCount: 0 });
        expect(getStorageSnapshot(target)).toEqual(snapshot);
    });

    test('fires each trigger once after two imports', async () => {
        await Promise.all([transferBackup(), transferBackup()]);
        await target.killApp();

        await target.advanceTime(2 * HOUR_MS);
        await target.setPosition(HOME);
        await target.emitContactEvent(INCOMING_SMS);
        await target.connectWifi('LabNet');

        const bodies = target.getDeliveredNotifications().map(({ body }) => body);
        expect(bodies).toEqual([
            expect.stringMatching(/^Due at 0?9:00$/),
            'Arrived at Home',
            'SMS from Dana',
            'Connected to LabNet',
        ]);
    });

    test.each([
        ['no change', (text) => text],
        ['a byte-order mark', (text) => `\uFEFF${text}`],
        ['CRLF line endings', (text) => `${text}\n`.replaceAll('\n', '\r\n')],
        ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
        ['no indentation', (text) => JSON.stringify(JSON.parse(text))],
    ])('reads the file with %s', async (_, transformText) => {
        await getAppState(target).importBackup(transformText(getAppState(source).exportBackup()));

        await restartApp(target);

        expect(getAppState(target)).toMatchObject({
            tasks: [{ title: 'A', notes: 'Zażółć\n東京 🥛' }, { title: 'B' }],
            triggers: [{ fireAt: toInstant('09:00') }, HOME, { phoneNumbers: [DANA_NUMBER] }, { ssid: 'LabNet' }],
            savedPlaces: [{ name: 'Gym' }],
        });
    });

    test('drops the ids that belong to the other device', async () => {
        const [{ id: calendarEventId }] = source.getCalendarEvents();
        const [{ notificationId }, , { contactId }] = getAppState(source).triggers;
        await target.setPermission('calendar', 'blocked');

        await transferBackup();

        const storedText = JSON.stringify(getStorageSnapshot(target));
        expect([calendarEventId, notificationId, contactId].filter((id) => storedText.includes(id))).toEqual([]);
    });

    test('creates the calendar event of a synced task', async () => {
        await transferBackup();

        expect(target.getCalendarEvents()).toMatchObject([{ title: 'B', startAt: toInstant('09:00') }]);
    });

    test('re-arms triggers that had fired', async () => {
        await source.setPosition(HOME);
        await source.connectWifi('LabNet');
        await advanceTimeTo(target, toInstant('08:30'));

        await transferBackup();

        const armed = { state: 'armed', armedAt: toInstant('08:30') };
        expect(getAppState(target).triggers).toMatchObject([
            armed,
            { ...armed, insideNow: false },
            armed,
            { ...armed, connectedNow: false },
        ]);
    });

    test('fires nothing for elapsed times, the current position or the current network', async () => {
        await getAppState(source).snoozeTask(taskId, new Date(toInstant('08:15')));
        await target.setPosition(HOME);
        await target.connectWifi('LabNet');
        await target.advanceTime(DAY_MS);

        await transferBackup();

        expect(target.getDeliveredNotifications()).toEqual([]);
    });

    test('does not schedule a completed task', async () => {
        await getAppState(source).completeTask(taskId);

        await transferBackup();

        expect(target.getScheduledNotifications()).toEqual([]);
    });

    test('keeps a contact trigger as unavailable on iOS', async () => {
        target = await launchEmptyApp({ platform: 'ios' });

        await transferBackup();

        expect(getAppState(target).triggers[2]).toMatchObject({ type: 'contact', state: 'unavailable' });
    });
});

describe('merging a backup by id', () => {
    test('keeps the local tasks, with unique sortIndex values', async () => {
        await addTask(target, { title: 'C' });

        await transferBackup();

        expect(getTaskTitles(target)).toEqual(['A', 'B', 'C']);
        expect(new Set(getAppState(target).tasks.map(({ sortIndex }) => sortIndex)).size).toBe(3);
    });

    test('replaces a task and its triggers with the newer version', async () => {
        await transferBackup();
        await source.advanceTime(MINUTE_MS);
        await editTask(source, taskId, { title: 'Newer', triggers: [buildWifiTrigger({ ssid: 'Library' })] });

        await transferBackup();

        expect(getAppState(target)).toMatchObject({
            tasks: [{ title: 'A' }, { title: 'Newer' }],
            triggers: [{ ssid: 'Library' }],
        });
    });

    test('moves the existing calendar event to the newer time', async () => {
        await transferBackup();
        await editFirstTrigger(source, taskId, { fireAt: toInstant('16:00') });

        await transferBackup();

        expect(target.getCalendarEvents()).toMatchObject([{ startAt: toInstant('16:00') }]);
    });

    test('keeps a newer local edit', async () => {
        await transferBackup();
        await editTask(target, taskId, { title: 'Newer' });

        await transferBackup();

        expect(getTaskTitles(target)).toEqual(['A', 'Newer']);
    });

    test('keeps a newer local completion', async () => {
        await transferBackup();
        await getAppState(target).completeTask(taskId);

        await transferBackup();

        expect(getAppState(target).tasks[1].status).toBe('completed');
    });

    test('takes the newer name of a saved place', async () => {
        await transferBackup();
        const [place] = getAppState(source).savedPlaces;
        await getAppState(source).submitPlace(place.id, { ...place, name: 'Pool' });

        await transferBackup();

        expect(getAppState(target).savedPlaces).toMatchObject([{ name: 'Pool' }]);
    });

    test('does not let Undo duplicate a deleted task that the import brought back', async () => {
        await transferBackup();
        await getAppState(target).removeTask(taskId);
        await transferBackup();

        await getAppState(target).undoLastChange();

        expect(getAppState(target).tasks).toHaveLength(2);
    });
});
