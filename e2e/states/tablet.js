import { TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../support/viewports';

const options = { viewport: TABLET_LANDSCAPE };
const EDITED_TITLE = 'Pick up both prescriptions';

async function editSampleTask(app, simulator) {
    await simulator.loadSampleData();
    await app.getRow('Pick up the prescription').click();
    await app.getTextField('editor.title').fill(EDITED_TITLE);
}

export const TABLET_STATES = [
    {
        name: 'nothing-selected',
        options,
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            return app.getText('taskList.noSelection.title');
        },
    },
    {
        name: 'task-selected',
        options,
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await app.getRow('Pick up the prescription').click();
            return app.getControl('heading', 'editor.editTask');
        },
    },
    {
        name: 'unsaved-changes',
        options,
        async setUp({ app, simulator }) {
            await editSampleTask(app, simulator);
            await app.getRow('Buy milk').click();
            return app.getText('editor.discardTitle');
        },
    },
    {
        name: 'rotated-draft',
        options,
        async setUp({ page, app, simulator }) {
            await editSampleTask(app, simulator);
            await page.setViewportSize(TABLET_PORTRAIT);
            return app.getTextField('editor.title').filter({ hasText: EDITED_TITLE });
        },
    },
];
