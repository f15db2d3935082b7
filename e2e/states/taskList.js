import { getStorageKey } from '../../store/collections';
import { startDrag, startSwipe } from '../support/gestures';
import { DUE_IN_ONE_HOUR_DRAFT, LONG_TITLE_DRAFT, TEN_TRIGGERS_DRAFT } from './sampleDrafts';

async function completeSampleTasks(simulator) {
    await simulator.loadSampleData();
    for (const { id } of await simulator.getCollection('tasks')) {
        await simulator.callStoreAction('completeTask', id);
    }
    await simulator.callStoreAction('expireUndoEntry');
}

export const TASK_LIST_STATES = [
    { name: 'empty', isMain: true, setUp: ({ app }) => app.getText('taskList.empty.title') },
    {
        name: 'filled',
        isMain: true,
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            return app.getTaskCard('Pick up the prescription');
        },
    },
    {
        name: 'all-done',
        async setUp({ app, simulator }) {
            await completeSampleTasks(simulator);
            return app.getText('taskList.allDone.title');
        },
    },
    {
        name: 'completed-empty',
        async setUp({ app }) {
            await app.getControl('radio', 'taskList.completed').click();
            return app.getText('taskList.noneCompleted.title');
        },
    },
    {
        name: 'completed-filled',
        isMain: true,
        async setUp({ app, simulator }) {
            await completeSampleTasks(simulator);
            await app.getControl('radio', 'taskList.completed').click();
            return app.getButton('taskList.clearCompleted');
        },
    },
    {
        name: 'long-title',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callStoreAction('addTask', LONG_TITLE_DRAFT);
            return app.getTaskCard(LONG_TITLE_DRAFT.title);
        },
    },
    {
        name: 'ten-triggers',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callStoreAction('addTask', TEN_TRIGGERS_DRAFT);
            return app.getTaskCard(TEN_TRIGGERS_DRAFT.title);
        },
    },
    {
        name: 'overdue',
        async setUp({ page, app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callStoreAction('addTask', DUE_IN_ONE_HOUR_DRAFT);
            await simulator.advanceMinutes(90);
            await page.getByRole('button', { name: 'Dismiss notification' }).click();
            return app.getText('trigger.overdue');
        },
    },
    {
        name: 'snoozed',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callDevice('connectWifi', 'LabNet');
            await app.getButton('notification.snooze').click();
            return app.getText('taskList.snoozedUntil', { time: '10:15' });
        },
    },
    {
        name: 'expired',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            const taskId = await simulator.callStoreAction('addTask', DUE_IN_ONE_HOUR_DRAFT);
            await simulator.callStoreAction('completeTask', taskId);
            await simulator.advanceMinutes(90);
            await simulator.callStoreAction('restoreTask', taskId);
            return app.getText('trigger.expired');
        },
    },
    {
        name: 'unavailable',
        isMain: true,
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.denyPermissions('backgroundLocation');
            return app.getText('notices.blocked', { count: 3 });
        },
    },
    {
        name: 'swipe-complete',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await startSwipe(app.taskCards.nth(1), 150);
            return app.getText('taskList.done').nth(1);
        },
    },
    {
        name: 'swipe-delete',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await startSwipe(app.taskCards.nth(1), -150);
            return app.getText('common.delete').nth(1);
        },
    },
    {
        name: 'dragging',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await startDrag(app.getTaskCard('Water the plants'), -110);
            return app.getTaskCard('Water the plants');
        },
    },
    {
        name: 'undo',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await app.getControl('checkbox', 'taskList.completeLabel', { title: 'Buy milk' }).click();
            return app.getButton('taskList.undo');
        },
    },
    {
        name: 'save-failed',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callDevice('failCalls', 'storage.setItem', { count: Infinity });
            await simulator.callStoreAction('addTask', { title: 'Book the dentist' });
            return app.getText('notices.saveFailed');
        },
    },
    {
        name: 'load-failed',
        async setUp({ app, simulator }) {
            await simulator.closeApp();
            await simulator.callDevice('failCalls', 'storage.getItem');
            await simulator.openApp();
            return app.getText('loadFailure.title');
        },
    },
    {
        name: 'recovered',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.closeApp();
            await simulator.callDevice('setStoredValue', getStorageKey('history'), '{"version":');
            await simulator.openApp();
            return app.getText('notices.recovered');
        },
    },
    {
        name: 'search-results',
        async setUp({ page, app, simulator }) {
            await simulator.loadSampleData();
            await app.getButton('taskList.search').click();
            await app.getTextField('taskList.search').fill('ask');
            return page.getByRole('radio', { name: '· 2' });
        },
    },
    {
        name: 'search-no-results',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await app.getButton('taskList.search').click();
            await app.getTextField('taskList.search').fill('passport');
            return app.getText('taskList.noResults.title');
        },
    },
];
