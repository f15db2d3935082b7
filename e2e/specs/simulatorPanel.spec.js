import { expect, test } from '../support/fixtures';
import { addWifiTask } from '../support/taskFlows';

test.use({ viewport: { width: 1280, height: 900 }, urlParameters: { frame: 'visible', panel: 'visible' } });

function getPanelButton(page, name) {
    return page.getByRole('complementary', { name: 'Simulator' }).getByRole('button', { name, exact: true });
}

test('a task still reminds after a page reload', async ({ page, app, simulator }) => {
    await addWifiTask(app, 'Upload the results', 'LabNet');

    await page.reload();

    await expect(app.taskCards).toHaveText([/Upload the results/]);
    await getPanelButton(page, 'Join').click();
    await expect(simulator.banners).toHaveText([/Connected to LabNet/]);
});

test.describe('with the sample tasks', () => {
    test.beforeEach(async ({ page, app }) => {
        await getPanelButton(page, 'Load sample tasks').click();
        await expect(app.taskCards).toHaveCount(6);
    });

    test('advancing the clock delivers a time reminder', async ({ page, simulator }) => {
        await getPanelButton(page, '+1 day').click();

        await expect(simulator.banners).toHaveText([/Pick up the prescription.*Due at 18:00/]);
    });

    test('moving to a place delivers a location reminder', async ({ page, simulator }) => {
        await page.getByLabel('Move to').selectOption({ label: 'Elm Street Pharmacy' });

        await expect(simulator.banners).toHaveText([/Arrived at Elm Street Pharmacy/]);
    });

    test('a call after a reboot delivers a contact reminder', async ({ page, simulator }) => {
        await getPanelButton(page, 'Reboot').click();
        await getPanelButton(page, 'Call in').click();

        await expect(simulator.banners).toHaveText([/Call from Dana Reyes/]);
    });

    test('Reset returns to a fresh install', async ({ page, app }) => {
        await getPanelButton(page, 'Reset').click();

        await expect(app.getText('taskList.empty.title')).toBeVisible();
    });
});
