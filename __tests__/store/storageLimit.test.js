import { addTask, editTask, getAppState, getTaskTitles, launchEmptyApp, restartApp } from '../support/fixtures';
import backup from './fixtures/backupFormat1.json';
import { buildTaskRecords, writeCollection } from './fixtures/records';

// Each character takes 3 bytes, so 287 of these tasks fit in 1.8 MB and 288 do not.
const LONG_NOTES = '東'.repeat(2000);
const MAX_TASK_COUNT = 287;
const STORAGE_FULL_ERROR = { translationKey: 'errors.storage.full' };

async function launchAppWithLongNotes(taskCount) {
    const device = await launchEmptyApp();
    const shortTasks = buildTaskRecords(1, { id: 'short-task', sortIndex: 0 });
    writeCollection(device, 'tasks', [...shortTasks, ...buildTaskRecords(taskCount, { notes: LONG_NOTES })]);
    await restartApp(device);
    return device;
}

describe('a task collection just below 1.8 MB', () => {
    let device;

    beforeEach(async () => {
        device = await launchAppWithLongNotes(MAX_TASK_COUNT);
    });

    test('accepts a task that fits', async () => {
        await addTask(device, { title: 'Pay rent' });

        expect(getTaskTitles(device)).toContain('Pay rent');
    });

    test.each([
        ['an add', () => addTask(device, { notes: LONG_NOTES })],
        ['an edit', () => editTask(device, 'short-task', { notes: LONG_NOTES })],
        [
            'an import',
            () => {
                const tasks = backup.tasks.map((task) => ({ ...task, notes: LONG_NOTES }));
                return getAppState(device).importBackup(JSON.stringify({ ...backup, tasks }));
            },
        ],
    ])('refuses %s that exceeds the limit', async (_, applyChange) => {
        const { tasks } = getAppState(device);

        await expect(applyChange()).rejects.toMatchObject(STORAGE_FULL_ERROR);

        expect(getAppState(device).tasks).toBe(tasks);
    });

    test('keeps the refused draft in the editor', () => {
        const { requestOpenEditor, patchDraft, saveEditor } = getAppState(device);
        requestOpenEditor(null);
        patchDraft({ title: 'Pay rent', notes: LONG_NOTES });

        expect(saveEditor).toThrow(expect.objectContaining(STORAGE_FULL_ERROR));
        expect(getAppState(device).editor).toMatchObject({ isOpen: true, draft: { title: 'Pay rent' } });
    });

    test('accepts the task after "Clear completed"', async () => {
        await getAppState(device).completeTask('task-0');
        await getAppState(device).clearCompletedTasks();

        await addTask(device, { title: 'Pay rent', notes: LONG_NOTES });

        expect(getTaskTitles(device)).toContain('Pay rent');
    });
});

describe('a task collection above 1.8 MB', () => {
    test.each([
        ['completeTask', { id: 'short-task', status: 'completed' }],
        ['removeTask', { id: 'task-0' }],
    ])('still stores %s', async (actionName, expectedFirstTask) => {
        const device = await launchAppWithLongNotes(MAX_TASK_COUNT + 5);

        await getAppState(device)[actionName]('short-task');
        await restartApp(device);

        expect(getAppState(device).tasks[0]).toMatchObject(expectedFirstTask);
    });
});
