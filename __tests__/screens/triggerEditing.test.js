import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Platform } from 'react-native';
import { advanceTimeTo, buildTimeTrigger, buildWifiTrigger, toInstant } from '../support/fixtures';
import { doublePressButton, getOpenDialogTitles, pressButton, pressRadio, typeText } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';
import {
    addTimeTrigger,
    addWifiTrigger,
    getTaskRow,
    openTask,
    openTriggerForm,
    pickTime,
    startNewTask,
} from '../support/screenFlows';

const DENTIST = { title: 'Dentist', triggers: [buildTimeTrigger({ fireAt: toInstant('16:00') })] };
const PAST_TIME_MESSAGE = 'That time has passed. Choose a later one.';

let device;

describe('time sheet', () => {
    beforeEach(async () => {
        device = await renderApp();
        await startNewTask('Dentist');
        await openTriggerForm('Time');
    });

    test('a preset sets the time', async () => {
        await pressRadio('This evening');
        await pressButton('Add trigger');
        await pressButton('Save');

        expect(device.getScheduledNotifications()).toMatchObject([{ fireAt: toInstant('18:00') }]);
    });

    test('combines a custom date with a custom time', async () => {
        await pickTime('Time', '14:30');
        await pressButton('Date');
        await typeText('Date', '2027-07-05');
        await pressButton('Add trigger');
        await pressButton('Save');

        expect(device.getScheduledNotifications()).toMatchObject([{ fireAt: '2027-07-05T12:30:00.000Z' }]);
    });

    test('refuses a past one-off time with a message and stays open', async () => {
        await pickTime('Time', '09:59');

        await pressButton('Add trigger');

        expect(screen.getByRole('alert')).toHaveTextContent(PAST_TIME_MESSAGE);
        expect(getOpenDialogTitles()).toEqual(['Time']);
    });

    test('accepts a past time that repeats', async () => {
        await pickTime('Time', '09:59');

        await pressRadio('Daily');
        await pressButton('Add trigger');

        expect(screen.getByRole('button', { name: /^Tomorrow 0?9:59, Daily$/ })).toBeOnTheScreen();
    });

    test('summarises a repeat', async () => {
        await pressRadio('Weekly');

        expect(screen.getByText('Every Monday at 11:00, until you mark it done')).toBeOnTheScreen();
    });

    test('a double tap on "Add trigger" adds one trigger', async () => {
        await doublePressButton('Add trigger');

        expect(screen.getAllByRole('button', { name: 'Today 11:00' })).toHaveLength(1);
    });

    test('Save refuses a time that has passed since it was added, and keeps the draft', async () => {
        await pressButton('Add trigger');
        await act(() => advanceTimeTo(device, toInstant('11:01')));

        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(PAST_TIME_MESSAGE);
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
    });
});

describe('a stored trigger', () => {
    beforeEach(async () => {
        device = await renderApp({ tasks: [DENTIST] });
        await openTask('Dentist');
        await pressButton('Today 16:00');
    });

    test('editing it moves the reminder', async () => {
        await pickTime('Time', '17:15');
        await pressButton('Update trigger');
        await pressButton('Save');

        expect(device.getScheduledNotifications()).toMatchObject([{ fireAt: toInstant('17:15') }]);
    });

    test.each([
        ['Pause', 'Dentist, Today 16:00 · Paused'],
        ['Remove', 'Dentist'],
    ])('"%s" cancels the reminder', async (buttonName, expectedRowLabel) => {
        await pressButton(buttonName);
        await pressButton('Save');

        expect(getTaskRow('Dentist')).toHaveAccessibleName(expectedRowLabel);
        expect(device.getScheduledNotifications()).toEqual([]);
    });
});

test('"Resume" schedules the reminder of a paused trigger', async () => {
    device = await renderApp({ tasks: [{ ...DENTIST, triggers: [{ ...DENTIST.triggers[0], enabled: false }] }] });
    await openTask('Dentist');
    await pressButton('Today 16:00, Paused');

    await pressButton('Resume');
    await pressButton('Save');

    expect(device.getScheduledNotifications()).toMatchObject([{ fireAt: toInstant('16:00') }]);
});

test('an 11th trigger is refused with a message', async () => {
    const triggers = times(10, (index) => buildWifiTrigger({ ssid: `Network ${index}` }));
    await renderApp({ tasks: [{ title: 'Upload results', triggers }] });
    await openTask('Upload results');

    await pressButton('Add trigger');

    expect(screen.getByRole('alert')).toHaveTextContent(/A task can have up to 10 triggers/);
    expect(getOpenDialogTitles()).toEqual([]);
});

describe('permission prompts', () => {
    beforeEach(async () => {
        device = createDevice();
        await device.setPermission('notifications', 'undetermined');
        await device.setPermission('backgroundLocation', 'undetermined');
        await renderApp({ device });
        await pressButton('Add task');
    });

    test('notifications are requested with the first trigger, and not before', async () => {
        expect(device.getState().permissions.notifications).toBe('undetermined');

        await addTimeTrigger('16:00');

        expect(device.getState().permissions.notifications).toBe('granted');
    });

    test.each([
        ['Continue', 'LabNet, When you connect'],
        ['Not now', 'LabNet, Needs location access all the time'],
    ])('"%s" in the background location explanation gives the row "%s"', async (buttonName, expectedRowLabel) => {
        await addWifiTrigger('LabNet');

        await pressButton(buttonName);

        expect(screen.getByRole('button', { name: expectedRowLabel })).toBeOnTheScreen();
    });

    test('a fix link explains background location before the OS prompts for it', async () => {
        await addWifiTrigger('LabNet');
        await pressButton('Not now');

        await pressButton('Fix: Location all the time');

        expect(getOpenDialogTitles()).toEqual(['Allow location all the time']);
        expect(device.getState().permissions.backgroundLocation).toBe('undetermined');
    });
});

describe('fix links', () => {
    async function renderAppWithPermission(name, permissionState) {
        device = createDevice();
        await device.setPermission(name, permissionState);
        await renderApp({ device, tasks: [DENTIST] });
    }

    test('the list warns about a blocked reminder', async () => {
        await renderAppWithPermission('notifications', 'blocked');

        expect(screen.getByText("1 reminder can't reach you")).toBeOnTheScreen();
        expect(getTaskRow('Dentist')).toHaveAccessibleName(/Needs notifications/);
    });

    test('the link in the list prompts for the permission, and the reminder is scheduled', async () => {
        await renderAppWithPermission('notifications', 'undetermined');

        await pressButton('Fix');

        expect(device.getScheduledNotifications()).toMatchObject([{ title: 'Dentist' }]);
        expect(screen.queryByRole('button', { name: 'Fix' })).not.toBeOnTheScreen();
    });

    test('the link in the editor opens the system settings when the OS shows no prompt', async () => {
        await renderAppWithPermission('notifications', 'blocked');
        await openTask('Dentist');

        await pressButton('Fix: Notifications');

        expect(device.getOpenedSettings()).toEqual(['notifications']);
    });

    test('the warning disappears on return from the system settings', async () => {
        await renderAppWithPermission('notifications', 'blocked');
        await openTask('Dentist');

        await act(() => device.setPermission('notifications', 'granted'));

        expect(screen.getByRole('button', { name: 'Today 16:00, In 6 hours' })).toBeOnTheScreen();
    });

    if (Platform.OS === 'android') {
        test('without exact alarms a time trigger warns that it may be late', async () => {
            await renderAppWithPermission('exactAlarms', 'blocked');

            await openTask('Dentist');

            expect(screen.getByText('May be late without exact alarms')).toBeOnTheScreen();
            expect(screen.getByRole('button', { name: 'Fix: Exact alarms' })).toBeOnTheScreen();
        });
    }
});
