import { hasUnsavedChanges } from '../../store/editorActions';
import {
    addTask,
    advanceTimeTo,
    buildContactTrigger,
    buildLocationTrigger,
    buildTimeTrigger,
    buildWifiTrigger,
    getAppState,
    getTaskTitles,
    HOME,
    INCOMING_SMS,
    launchEmptyApp,
    MINUTE_MS,
    pressLatestNotification,
    toInstant,
} from '../support/fixtures';

let device;
let actions;

function getEditor() {
    return getAppState(device).editor;
}

async function saveEditor() {
    actions.saveEditor();
    await device.waitUntilIdle();
}

beforeEach(async () => {
    device = await launchEmptyApp();
    actions = getAppState(device);
});

describe('the editor of a new task', () => {
    beforeEach(() => {
        actions.requestOpenEditor(null);
        actions.patchDraft({ title: 'Buy milk' });
    });

    test('stores nothing before Save', () => {
        actions.setDraftTrigger(buildTimeTrigger());

        expect(getAppState(device)).toMatchObject({ tasks: [], triggers: [] });
    });

    test('adds the task and closes without waiting for storage or the OS', () => {
        actions.saveEditor();

        expect(getAppState(device)).toMatchObject({ tasks: [{ title: 'Buy milk' }], editor: { isOpen: false } });
    });

    test('adds one task when Save is tapped twice', async () => {
        await Promise.all([saveEditor(), saveEditor()]);

        expect(getTaskTitles(device)).toEqual(['Buy milk']);
    });

    test('opens empty for the next task', async () => {
        actions.setDraftTrigger(buildTimeTrigger());
        await saveEditor();

        actions.requestOpenEditor(null);

        expect(getEditor().draft).toEqual({ title: '', notes: '', color: 'none', calendarSync: false, triggers: [] });
    });

    test('keeps the draft when Save is refused', () => {
        actions.patchDraft({ title: ' ', notes: 'Two litres' });

        expect(actions.saveEditor).toThrow(expect.objectContaining({ field: 'title' }));
        expect(getEditor()).toMatchObject({ isOpen: true, draft: { notes: 'Two litres' } });
    });

    test('refuses a time that elapsed while it was open', async () => {
        actions.setDraftTrigger(buildTimeTrigger());

        await advanceTimeTo(device, toInstant('09:01'));

        expect(actions.saveEditor).toThrow(expect.objectContaining({ field: 'fireAt' }));
    });

    test('replaces the draft trigger with the same id', () => {
        actions.setDraftTrigger(buildWifiTrigger());
        actions.setDraftTrigger(buildTimeTrigger());

        actions.setDraftTrigger({ ...getEditor().draft.triggers[0], ssid: 'Library' });

        expect(getEditor().draft.triggers).toMatchObject([{ ssid: 'Library' }, { type: 'time' }]);
    });

    test('removes one draft trigger by id', () => {
        actions.setDraftTrigger(buildWifiTrigger());
        actions.setDraftTrigger(buildTimeTrigger());

        actions.removeDraftTrigger(getEditor().draft.triggers[0].id);

        expect(getEditor().draft.triggers).toMatchObject([{ type: 'time' }]);
    });
});

describe('the guard on unsaved changes', () => {
    let taskId;

    beforeEach(async () => {
        taskId = await addTask(device, { title: 'Buy milk' });
        actions.requestOpenEditor(taskId);
        actions.patchDraft({ title: 'Buy bread' });
    });

    test('asks before closing', () => {
        actions.requestCloseEditor();

        expect(getEditor()).toMatchObject({ isOpen: true, pendingTransition: expect.any(Function) });
    });

    test('does not ask once the change is reverted', () => {
        actions.patchDraft({ title: 'Buy milk' });

        actions.requestCloseEditor();

        expect(getEditor()).toMatchObject({ isOpen: false, pendingTransition: null });
    });

    test('keeps the draft when the discard is cancelled', () => {
        actions.requestCloseEditor();

        actions.cancelDiscard();

        expect(getEditor()).toMatchObject({ isOpen: true, pendingTransition: null, draft: { title: 'Buy bread' } });
    });

    test('closes without saving when the discard is confirmed', () => {
        actions.requestCloseEditor();

        actions.confirmDiscard();

        expect(getAppState(device)).toMatchObject({ tasks: [{ title: 'Buy milk' }], editor: { isOpen: false } });
    });

    test('asks before opening another task', async () => {
        actions.requestOpenEditor(await addTask(device, { title: 'Pay rent' }));

        expect(getEditor()).toMatchObject({ taskId, pendingTransition: expect.any(Function) });
    });

    test('opens the other task when the discard is confirmed', async () => {
        actions.requestOpenEditor(await addTask(device, { title: 'Pay rent' }));

        actions.confirmDiscard();

        expect(getEditor()).toMatchObject({ isOpen: true, draft: { title: 'Pay rent' } });
    });

    test("keeps the draft when the same task's notification is tapped", () => {
        actions.requestOpenEditor(taskId, { isFromNotification: true });

        expect(getEditor()).toMatchObject({ isFromNotification: true, draft: { title: 'Buy bread' } });
    });

    test('ends when the task is deleted', async () => {
        await actions.removeTask(taskId);

        expect(hasUnsavedChanges(getEditor())).toBe(false);
    });
});

describe('saving an editor that was open during an event', () => {
    async function openEditorWithChange(trigger) {
        actions.requestOpenEditor(await addTask(device, { triggers: [trigger] }));
        actions.patchDraft({ title: 'Buy bread' });
    }

    test.each([
        ['one-off', buildTimeTrigger(), () => advanceTimeTo(device, toInstant('09:00'))],
        ['daily', buildTimeTrigger({ repeat: 'daily' }), () => advanceTimeTo(device, toInstant('09:00'))],
        ['location', buildLocationTrigger(), () => device.setPosition(HOME)],
        ['contact', buildContactTrigger(), () => device.emitContactEvent(INCOMING_SMS)],
        ['Wi-Fi', buildWifiTrigger(), () => device.connectWifi('LabNet')],
    ])('keeps the state of the %s trigger that fired', async (_, trigger, emitEvent) => {
        await openEditorWithChange(trigger);
        await emitEvent();
        await device.advanceTime(MINUTE_MS);
        const { triggers } = getAppState(device);

        await saveEditor();

        expect(getAppState(device)).toMatchObject({ tasks: [{ title: 'Buy bread' }], triggers });
    });

    test.each([
        ['done', { status: 'completed' }],
        ['snooze', { snoozedUntil: toInstant('09:15') }],
    ])('keeps the result of the notification action %s', async (action, expectedFields) => {
        await openEditorWithChange(buildTimeTrigger({ repeat: 'daily' }));
        await advanceTimeTo(device, toInstant('09:00'));
        await pressLatestNotification(device, action);

        await saveEditor();

        expect(getAppState(device).tasks).toMatchObject([{ title: 'Buy bread', ...expectedFields }]);
    });
});
