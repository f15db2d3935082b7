import { expect, test } from '../support/fixtures';
import { savePinAsPlace } from '../support/taskFlows';

const TITLE = 'Renew membership at Gym Friday 6pm';

test.beforeEach('save a place named Gym', async ({ app }) => {
    await app.openTab('places');
    await app.getButton('places.add').click();
    await app.getRow('Central Gym').click();
    await savePinAsPlace(app, 'Gym');
    await app.openTab('tasks');
});

test('a task with a saved place and a time takes four taps', async ({ page, app }) => {
    await app.getButton('taskList.add').click();
    await expect(app.getTextField('editor.title')).toBeFocused();
    await page.keyboard.type(TITLE);
    await app.getButton('editor.addSuggestion', { name: 'Arrive at Gym' }).click();
    await app.getButton('editor.addSuggestion', { name: 'Fri 18:00' }).click();
    await app.getButton('common.save').click();

    await expect(app.getRow(TITLE)).toHaveAccessibleName(`${TITLE}, Fri 18:00, Gym`);
});

test('a suggestion that is not tapped adds no trigger', async ({ app }) => {
    await app.openNewTask(TITLE);
    await expect(app.getButton('editor.addSuggestion', { name: 'Arrive at Gym' })).toBeVisible();

    await app.submitTask();

    await expect(app.getRow(TITLE)).toHaveAccessibleName(TITLE);
});
