import { expect, test } from '../support/fixtures';
import { addWifiTask } from '../support/taskFlows';

test('a double tap on Save adds one task', async ({ app }) => {
    await app.openNewTask('Buy milk');

    await app.getButton('common.save').dblclick();

    await expect(app.taskCards).toHaveText([/Buy milk/]);
});

test('"Keep editing" keeps the draft', async ({ app }) => {
    await app.openNewTask('Buy milk');
    await app.getButton('common.back').click();

    await app.getDialogButton('editor.keepEditing').click();

    await expect(app.getText('editor.discardTitle')).toBeHidden();
    await expect(app.getTextField('editor.title')).toHaveValue('Buy milk');
});

test('"Discard" returns to the list without a task', async ({ app }) => {
    await app.openNewTask('Buy milk');
    await app.getButton('common.back').click();

    await app.getDialogButton('editor.discard').click();

    await expect(app.getControl('heading', 'taskList.empty.title')).toBeVisible();
});

// The preview maps Escape to Android's back button.
test('the back button closes a sheet and leaves the editor open', async ({ page, app }) => {
    await app.openNewTask('Buy milk');
    await app.openTriggerForm('time');

    await page.keyboard.press('Escape');

    await expect(app.dialog).toBeHidden();
    await expect(app.getTextField('editor.title')).toHaveValue('Buy milk');
});

test('a paused trigger sends no reminder', async ({ app, simulator }) => {
    await addWifiTask(app, 'Upload the results', 'LabNet');
    await app.getRow('Upload the results').click();
    await app.getRow('LabNet').click();
    await app.getButton('trigger.pause').click();
    await app.submitTask();

    await simulator.callDevice('connectWifi', 'LabNet');

    await expect(app.getTaskCard('Upload the results')).toContainText('Paused');
    expect(await simulator.getDeliveredNotifications()).toEqual([]);
});
