import { expect, test } from '../support/fixtures';
import { addWifiTask } from '../support/taskFlows';

const TITLE = 'Upload the results';

test.beforeEach('deliver a reminder while the app is closed', async ({ app, simulator }) => {
    await addWifiTask(app, TITLE, 'LabNet');
    await simulator.closeApp();
    await simulator.callDevice('connectWifi', 'LabNet');
});

test('Done completes the task', async ({ app, simulator }) => {
    await simulator.banners.getByRole('button', { name: 'Done' }).click();

    await expect(simulator.banners).toHaveCount(0);
    await simulator.openApp();
    await expect(app.getText('taskList.allDone.title')).toBeVisible();
});

test('Snooze repeats the reminder after 15 minutes', async ({ simulator }) => {
    await simulator.banners.getByRole('button', { name: 'Snooze 15 min' }).click();

    await simulator.advanceMinutes(14);
    await expect(simulator.banners).toHaveCount(0);
    await simulator.advanceMinutes(1);
    await expect(simulator.banners).toHaveText([/Upload the results.*Snoozed reminder/]);
});

test('a tap opens the task', async ({ app, simulator }) => {
    await simulator.banners.getByText(TITLE).click();

    await expect(app.getTextField('editor.title')).toHaveValue(TITLE);
});

test('the opened task can be snoozed until the evening', async ({ app, simulator }) => {
    await simulator.banners.getByText(TITLE).click();

    await app.getButton('snooze.thisEvening').click();

    await expect(app.getTaskCard(TITLE)).toContainText('Snoozed until 18:00');
});

test('the opened task can be completed', async ({ app, simulator }) => {
    await simulator.banners.getByText(TITLE).click();

    await app.getButton('editor.markDone').click();

    await expect(app.getText('taskList.allDone.title')).toBeVisible();
});
