import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import { addWifiTask } from '../support/taskFlows';

let backupPath;

test.beforeEach('export one task and reinstall the app', async ({ app, simulator }) => {
    await addWifiTask(app, 'Upload the results', 'LabNet');
    const download = await app.exportBackup();
    backupPath = await download.path();
    await simulator.resetDevice();
    await expect(app.getText('taskList.empty.title')).toBeVisible();
});

test('importing a backup twice adds its task once', async ({ app }) => {
    await app.importBackup(backupPath);
    await expect(app.dialog).toContainText('1 task added');
    await app.getDialogButton('common.ok').click();

    await app.importBackup(backupPath);

    await expect(app.getText('backup.nothingNew')).toBeVisible();
    await app.getDialogButton('common.ok').click();
    await app.openTab('tasks');
    await expect(app.taskCards).toHaveText([/Upload the results/]);
});

test('an imported task reminds', async ({ app, simulator }) => {
    await app.importBackup(backupPath);
    await app.getDialogButton('common.ok').click();

    await simulator.callDevice('connectWifi', 'LabNet');

    await expect(simulator.banners).toHaveText([/Upload the results/]);
});

test('a truncated backup is refused with its cause', async ({ app, simulator }) => {
    const buffer = (await readFile(backupPath)).subarray(0, -40);

    await app.importBackup({ name: 'backup.json', mimeType: 'application/json', buffer });

    await expect(app.getText('errors.backup.truncated')).toBeVisible();
    expect(await simulator.getCollection('tasks')).toEqual([]);
});
