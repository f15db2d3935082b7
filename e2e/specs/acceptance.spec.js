import { computeDestinationPoint } from 'geolib';
import { FAKE_PLACES } from '../../dev/fakePlaces';
import { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';
import { dragRowTo } from '../support/gestures';
import {
    addContactTrigger,
    addLocationTrigger,
    addPlainTasks,
    addTimeTrigger,
    addWifiTask,
    addWifiTrigger,
    savePinAsPlace,
} from '../support/taskFlows';

const GYM = FAKE_PLACES.find(({ name }) => name === 'Central Gym');

function getPositionNorthOfGym(distanceM) {
    const { latitude, longitude } = computeDestinationPoint(GYM, distanceM, 0);
    return { lat: latitude, lng: longitude };
}

test('Acceptance check 1: Create a plain task', async ({ app, simulator }) => {
    await expect(app.getText('taskList.empty.title')).toHaveText('No tasks yet. Add one with +');

    await app.openNewTask('Buy milk');
    await app.submitTask();

    await expect(app.taskCards).toHaveText([/Buy milk/]);
    await simulator.callDevice('waitUntilIdle');
    expect(await simulator.callDevice('getScheduledNotifications')).toEqual([]);
});

test('Acceptance check 2: Time trigger fires', async ({ app, simulator }) => {
    await app.openNewTask('Take the cake out');
    await addTimeTrigger(app, '10:02');
    await app.submitTask();

    await simulator.closeApp();
    await simulator.advanceMinutes(2);

    await expect(simulator.banners).toHaveText([/Take the cake out.*Due at 10:02/]);
    await simulator.openApp();
    await expect.poll(() => simulator.getCollection('triggers')).toMatchObject([{ type: 'time', state: 'fired' }]);
});

test('Acceptance check 3: Location trigger fires on arrival', async ({ app, simulator }) => {
    await simulator.callDevice('setPosition', getPositionNorthOfGym(1000));
    await app.openNewTask('Renew membership');
    await addLocationTrigger(app, GYM.name);
    await expect(app.getRow(GYM.name)).toContainText('On arrive · 200 m');
    await app.submitTask();
    await simulator.closeApp();

    await simulator.callDevice('setPosition', getPositionNorthOfGym(50));
    await expect(simulator.banners).toHaveText([/Renew membership.*Arrived at Central Gym/]);

    await simulator.callDevice('setPosition', getPositionNorthOfGym(150));
    await simulator.callDevice('reportRegions');
    expect(await simulator.getDeliveredNotifications()).toHaveLength(1);
});

test('Acceptance check 4: Wi-Fi trigger fires on connecting', async ({ app, simulator }) => {
    await addWifiTask(app, 'Upload the results', 'LabNet');
    await simulator.closeApp();

    await simulator.callDevice('connectWifi', 'LabNet');
    await expect(simulator.banners).toHaveText([/Upload the results.*Connected to LabNet/]);
    expect(await simulator.getDeliveredNotifications()).toHaveLength(1);

    await simulator.callDevice('disconnectWifi');
    await simulator.callDevice('connectWifi', 'LabNet');
    expect(await simulator.getDeliveredNotifications()).toHaveLength(2);
});

test('Acceptance check 5: Contact trigger fires on an SMS (Android)', async ({ app, simulator }) => {
    const nationalFormatSms = { type: 'smsIn', phoneNumber: '512 345 678' };
    await app.openNewTask('Ask about the keys');
    await addContactTrigger(app, 'Dana Reyes', { excludedEvents: ['callIn', 'callOut', 'smsOut'] });
    await app.submitTask();
    await simulator.closeApp();

    await simulator.callDevice('emitContactEvent', nationalFormatSms);
    await expect(simulator.banners).toHaveText([/Ask about the keys.*SMS from Dana Reyes/]);

    await simulator.advanceMinutes(9);
    await simulator.callDevice('emitContactEvent', nationalFormatSms);
    expect(await simulator.getDeliveredNotifications()).toHaveLength(1);
});

test('Acceptance check 6: Several triggers on one task', async ({ app, simulator }) => {
    await app.openNewTask('Upload the results');
    await addTimeTrigger(app, '18:00');
    await addWifiTrigger(app, 'LabNet');
    await app.submitTask();

    await simulator.callDevice('connectWifi', 'LabNet');

    await expect(simulator.banners).toHaveText([/Upload the results.*Connected to LabNet/]);
    expect(await simulator.getCollection('triggers')).toMatchObject([
        { type: 'time', state: 'armed' },
        { type: 'wifi', state: 'fired' },
    ]);
});

test('Acceptance check 7: Calendar sync', async ({ app, simulator }) => {
    const getEvents = () => simulator.callDevice('getCalendarEvents');
    await app.openNewTask('Dentist');
    await addTimeTrigger(app, '16:00');
    await app.getControl('switch', 'calendar.sync').click();
    await app.submitTask();
    await expect.poll(getEvents).toMatchObject([
        {
            calendarId: 'personal',
            title: 'Dentist',
            startAt: '2027-03-10T15:00:00.000Z',
            endAt: '2027-03-10T15:30:00.000Z',
        },
    ]);

    await app.getRow('Dentist').click();
    await app.getButton('editor.delete').click();
    await app.getDialogButton('common.delete').click();

    await expect.poll(getEvents).toEqual([]);
});

test('Acceptance check 8: Reordering', async ({ app, simulator }) => {
    const expectedOrder = [/Task C/, /Task A/, /Task B/];
    await addPlainTasks(app, ['Task A', 'Task B', 'Task C']);

    await dragRowTo(app.getTaskCard('Task C'), app.getTaskCard('Task A'));
    await expect(app.taskCards).toHaveText(expectedOrder);
    await simulator.closeApp();
    await simulator.openApp();

    await expect(app.taskCards).toHaveText(expectedOrder);
});

test('Acceptance check 9: Saving a place', async ({ app }) => {
    await app.openNewTask('Renew membership');
    await app.openTriggerForm('location');
    await app.getButton('location.map').click({ position: { x: 120, y: 160 } });
    await savePinAsPlace(app, 'Gym');
    await app.submitTrigger();
    await app.submitTask();

    await app.openNewTask('Bring a towel');
    await app.openTriggerForm('location');
    await expect(app.getControl('heading', 'location.savedPlaces')).toBeVisible();
    await app.getRow('Gym').click();
    await app.submitTrigger();
    await app.submitTask();

    await expect(app.getTaskCard('Bring a towel')).toContainText('Gym');
});

test('Acceptance check 10: Offline search', async ({ page, app, simulator }) => {
    await simulator.loadSampleData();
    await simulator.callDevice('setOnline', false);
    await app.openNewTask('Buy a ticket');
    await app.openTriggerForm('location');

    await app.getTextField('location.search').fill('station');

    await expect(page.getByRole('alert')).toContainText('Search needs a connection');
    await expect(app.getRow('Home')).toBeVisible();
    await expect(app.getRow('Gym')).toBeVisible();
});

test('Acceptance check 11: Arabic layout', async ({ page, app }) => {
    await app.openSetting('settings.language');

    await app.getOption('العربية').click();

    await expect(page.getByRole('tablist')).toHaveCSS('direction', 'rtl');
    const arabicApp = new AppPage(page, 'ar');
    await expect(arabicApp.getControl('tab', 'tabs.tasks')).toContainText('المهام');
    const firstTabBox = await arabicApp.getControl('tab', 'tabs.tasks').boundingBox();
    const lastTabBox = await arabicApp.getControl('tab', 'tabs.settings').boundingBox();
    expect(firstTabBox.x).toBeGreaterThan(lastTabBox.x);
});

test('Acceptance check 12: Contacts permission denied', async ({ app, simulator }) => {
    await simulator.denyPermissions('contacts');
    await app.openNewTask('Ask about the keys');

    await app.openTriggerForm('contact');

    await expect(app.getText('contact.denied.body')).toBeVisible();
    await app.getButton('common.settings').click();
    expect(await simulator.callDevice('getOpenedSettings')).toEqual(['contacts']);
});
