import { expect, test } from '../support/fixtures';
import { addContactTrigger, addWifiTask } from '../support/taskFlows';

const SMS_FROM_DANA = { type: 'smsIn', phoneNumber: '+48512345678' };

test('lists each outcome with its reason, newest first', async ({ page, app, simulator }) => {
    await app.openNewTask('Ask about the keys');
    await addContactTrigger(app, 'Dana Reyes');
    await app.submitTask();
    await simulator.callDevice('emitContactEvent', SMS_FROM_DANA);
    await simulator.advanceMinutes(5);
    await simulator.callDevice('emitContactEvent', SMS_FROM_DANA);

    await app.openSetting('history.title');

    await expect(page.getByText(/^Today/)).toHaveText([
        'Today 10:05 · Silent: under 10 minutes since the last reminder',
        'Today 10:00 · Reminded',
    ]);
});

test('"Send a test reminder" delivers a notification', async ({ app, simulator }) => {
    await app.openSetting('history.title');

    await app.getButton('history.sendTest').click();

    await expect(simulator.banners).toHaveText([/Test reminder/]);
});

test('"Clear history" removes every entry', async ({ app, simulator }) => {
    await addWifiTask(app, 'Upload the results', 'LabNet');
    await simulator.callDevice('connectWifi', 'LabNet');
    await app.openSetting('history.title');

    await app.getButton('history.clear').click();

    await expect(app.getText('history.empty.title')).toBeVisible();
});
