import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../helpers/constants';
import { buildText, DUE_IN_ONE_HOUR_DRAFT, TEN_TRIGGERS_DRAFT } from './sampleDrafts';

async function openSampleTask(app, simulator) {
    await simulator.loadSampleData();
    await app.getRow('Pick up the prescription').click();
}

async function addAndOpenTask(app, simulator, draft) {
    await simulator.callStoreAction('addTask', draft);
    await app.getRow(draft.title).click();
}

// 850 completed tasks with the longest notes exceed the size limit of a collection.
async function fillStorage(page, simulator) {
    await simulator.callStoreAction('addTask', { title: 'Old task', notes: buildText(MAX_NOTES_LENGTH) });
    const [task] = await simulator.getCollection('tasks');
    const tasks = Array.from({ length: 850 }, (_, index) => ({
        ...task,
        id: `completed-${index}`,
        sortIndex: index,
        status: 'completed',
        completedAt: task.createdAt,
    }));
    await page.evaluate((state) => window.simulator.getStore().setState(state), { tasks });
}

export const EDITOR_STATES = [
    {
        name: 'new',
        isMain: true,
        async setUp({ page, app }) {
            await app.getButton('taskList.add').click();
            return app.getTextField('editor.title').and(page.locator(':focus'));
        },
    },
    {
        name: 'edit',
        isMain: true,
        async setUp({ app, simulator }) {
            await openSampleTask(app, simulator);
            return app.getControl('heading', 'editor.editTask');
        },
    },
    {
        name: 'trigger-menu',
        isMain: true,
        async setUp({ app }) {
            await app.openNewTask('Buy milk');
            await app.getButton('trigger.add').click();
            return app.getControl('dialog', 'trigger.add');
        },
    },
    {
        name: 'suggestions',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await app.openNewTask('Renew membership at Gym Friday 6pm');
            return app.getText('location.arriveAt', { name: 'Gym' });
        },
    },
    {
        name: 'from-notification',
        isMain: true,
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callDevice('connectWifi', 'LabNet');
            await simulator.banners.getByText('Upload the lab results').click();
            await app.getButton('trigger.add').waitFor();
            return app.getButton('snooze.oneHour');
        },
    },
    {
        name: 'missing-title',
        async setUp({ app }) {
            await app.openNewTask();
            await app.getButton('common.save').click();
            return app.getText('errors.title.non_empty');
        },
    },
    {
        name: 'near-title-limit',
        async setUp({ page, app }) {
            await app.openNewTask(buildText(MAX_TITLE_LENGTH - 10));
            return page.getByText(`/${MAX_TITLE_LENGTH}`);
        },
    },
    {
        name: 'over-title-limit',
        async setUp({ app }) {
            await app.openNewTask(buildText(MAX_TITLE_LENGTH + 10));
            return app.getText('errors.title.max_code_points');
        },
    },
    {
        name: 'near-notes-limit',
        async setUp({ page, app }) {
            await app.openNewTask('Move in');
            await app.getTextField('editor.notes').fill(buildText(MAX_NOTES_LENGTH - 20));
            const counter = page.getByText(`/${MAX_NOTES_LENGTH}`);
            await counter.scrollIntoViewIfNeeded();
            return counter;
        },
    },
    {
        name: 'ten-triggers',
        async setUp({ app, simulator }) {
            await addAndOpenTask(app, simulator, TEN_TRIGGERS_DRAFT);
            await app.getButton('trigger.add').click();
            const message = app.getText('errors.triggers.max_length');
            await message.scrollIntoViewIfNeeded();
            return message;
        },
    },
    {
        name: 'paused-trigger',
        async setUp({ app, simulator }) {
            const triggers = [...DUE_IN_ONE_HOUR_DRAFT.triggers, { type: 'wifi', ssid: 'LabNet', enabled: false }];
            await addAndOpenTask(app, simulator, { ...DUE_IN_ONE_HOUR_DRAFT, triggers });
            return app.getRow('LabNet').locator(app.getText('trigger.paused'));
        },
    },
    {
        name: 'unavailable-trigger',
        async setUp({ app, simulator }) {
            await simulator.denyPermissions('backgroundLocation', 'exactAlarms');
            await openSampleTask(app, simulator);
            return app.getText('reasons.backgroundLocation');
        },
    },
    {
        name: 'discard-changes',
        isMain: true,
        async setUp({ app }) {
            await app.openNewTask('Buy milk');
            // The two-pane layout has a close button in place of the back button.
            await app.getButton('common.back').or(app.getButton('common.close')).click();
            return app.getText('editor.discardTitle');
        },
    },
    {
        name: 'delete-confirmation',
        async setUp({ app, simulator }) {
            await openSampleTask(app, simulator);
            await app.getButton('editor.delete').click();
            return app.getText('editor.deleteTitle');
        },
    },
    {
        name: 'calendar-denied',
        async setUp({ app, simulator }) {
            await simulator.denyPermissions('calendar');
            await addAndOpenTask(app, simulator, DUE_IN_ONE_HOUR_DRAFT);
            await app.getControl('switch', 'calendar.sync').click();
            return app.getText('calendar.denied');
        },
    },
    {
        name: 'storage-full',
        async setUp({ page, app, simulator }) {
            await fillStorage(page, simulator);
            await app.openNewTask('Buy milk');
            await app.getButton('common.save').click();
            return app.getText('errors.storage.full');
        },
    },
];
