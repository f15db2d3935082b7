import { act, screen } from '@testing-library/react-native';
import {
    advanceTimeTo,
    buildTimeTrigger,
    getAppState,
    HOME,
    pressLatestNotification,
    toInstant,
} from '../support/fixtures';
import { getOpenDialogTitles, pressButton, pressTab, typeText } from '../support/interactions';
import { closeApp, renderApp } from '../support/renderApp';
import { openTask, openTriggerForm, tapLatestNotification } from '../support/screenFlows';

const DENTIST = { title: 'Dentist', triggers: [buildTimeTrigger({ fireAt: toInstant('14:00') })] };

let device;

beforeEach(async () => {
    device = await renderApp({ tasks: [DENTIST], places: [{ name: 'Home', ...HOME }] });
    await act(() => advanceTimeTo(device, toInstant('14:00')));
});

test('a tap opens the task', async () => {
    await tapLatestNotification(device);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('a tap opens the task from a cold start', async () => {
    await closeApp(device);

    await pressLatestNotification(device, 'open');
    await renderApp({ device });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
    expect(screen.getByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
});

test('a task opened from the list offers no snooze', async () => {
    await openTask('Dentist');

    expect(screen.queryByRole('heading', { name: 'Snooze' })).not.toBeOnTheScreen();
});

test('Done completes the task and returns to the list', async () => {
    await tapLatestNotification(device);

    await pressButton('Mark as done');

    expect(screen.getByRole('heading', { name: 'All done' })).toBeOnTheScreen();
});

test.each([
    ['15 minutes', toInstant('14:15')],
    ['1 hour', toInstant('15:00')],
    ['This evening', toInstant('18:00')],
    ['Tomorrow', '2027-02-02T08:00:00.000Z'],
])('the snooze choice "%s" schedules a reminder at %s', async (choice, fireAt) => {
    await tapLatestNotification(device);

    await pressButton(choice);

    expect(device.getScheduledNotifications()).toMatchObject([{ title: 'Dentist', fireAt }]);
});

test('a snooze choice also saves the edits', async () => {
    await tapLatestNotification(device);
    await typeText('Notes', 'Bring the referral');

    await pressButton('1 hour');

    expect(getAppState(device).tasks).toMatchObject([{ notes: 'Bring the referral' }]);
});

test('the row shows a snooze from the notification button', async () => {
    await act(() => pressLatestNotification(device, 'snooze'));

    expect(screen.getByText('Snoozed until 14:15')).toBeOnTheScreen();
});

test('a tap asks before it replaces an unsaved draft', async () => {
    await pressButton('Add task');
    await typeText('Notes', 'Two litres');

    await tapLatestNotification(device);

    expect(getOpenDialogTitles()).toEqual(['Discard changes?']);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two litres');
});

test('a tap closes the picker of another draft', async () => {
    await pressButton('Add task');
    await openTriggerForm('Wi-Fi');

    await tapLatestNotification(device);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test.each([
    ['Settings', 'Language'],
    ['Places', 'Home'],
])('a tap closes a sheet of the %s tab, which would cover the task', async (tabName, rowName) => {
    await pressTab(tabName);
    await pressButton(rowName);

    await tapLatestNotification(device);

    expect(getOpenDialogTitles()).toEqual([]);
});
