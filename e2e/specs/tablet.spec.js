import { expect, test } from '../support/fixtures';
import { addPlainTasks, addWifiTrigger } from '../support/taskFlows';
import { TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../support/viewports';

const SPLIT_SCREEN = { width: 556, height: 834 };

test.use({ viewport: TABLET_LANDSCAPE });

test.beforeEach('open the first of two tasks', async ({ app }) => {
    await addPlainTasks(app, ['Buy milk', 'Pay the rent']);
    await app.getRow('Buy milk').click();
});

test('the editor is to the right of the list', async ({ app }) => {
    const cardBox = await app.getTaskCard('Buy milk').boundingBox();
    const titleBox = await app.getTextField('editor.title').boundingBox();

    expect(titleBox.x).toBeGreaterThan(cardBox.x + cardBox.width);
});

test.describe('in Arabic', () => {
    test.use({ locale: 'ar' });

    test('the editor is to the left of the list', async ({ app }) => {
        const cardBox = await app.getTaskCard('Buy milk').boundingBox();
        const titleBox = await app.getTextField('editor.title').boundingBox();

        expect(titleBox.x + titleBox.width).toBeLessThan(cardBox.x);
    });
});

test('another row opens only after unsaved changes are discarded', async ({ app }) => {
    await app.getTextField('editor.title').fill('Buy oat milk');

    await app.getRow('Pay the rent').click();
    await app.getDialogButton('editor.discard').click();

    await expect(app.getTextField('editor.title')).toHaveValue('Pay the rent');
    await expect(app.taskCards).toHaveText([/Buy milk/, /Pay the rent/]);
});

test('rotation keeps the draft', async ({ page, app }) => {
    await app.getTextField('editor.title').fill('Buy oat milk');
    await addWifiTrigger(app, 'LabNet');

    await page.setViewportSize(TABLET_PORTRAIT);
    await app.submitTask();

    await expect(app.getTaskCard('Buy oat milk')).toContainText('LabNet');
});

test('the draft moves to a single pane in split screen, and back', async ({ page, app }) => {
    await app.getTextField('editor.title').fill('Buy oat milk');

    await page.setViewportSize(SPLIT_SCREEN);
    await expect(app.getButton('common.back')).toBeVisible();
    await expect(app.getTextField('editor.title')).toHaveValue('Buy oat milk');

    await page.setViewportSize(TABLET_LANDSCAPE);
    await expect(app.getButton('common.close')).toBeVisible();
    await expect(app.getTextField('editor.title')).toHaveValue('Buy oat milk');
});

test('an open picker survives the change to a single pane', async ({ page, app }) => {
    await app.openTriggerForm('wifi');
    await app.getOption('LabNet').click();

    await page.setViewportSize(SPLIT_SCREEN);
    await app.submitTrigger();
    await app.submitTask();

    await expect(app.getTaskCard('Buy milk')).toContainText('LabNet');
});
