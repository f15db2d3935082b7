import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import * as taskCardModule from '../../components/taskList/TaskCard';
import { advanceTimeTo, buildTimeTrigger, buildWifiTrigger, getTaskTitles, toInstant } from '../support/fixtures';
import {
    advanceTimers,
    fireAndFlush,
    pressAndroidBack,
    pressButton,
    pressCheckbox,
    pressRadio,
    typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { dragTask, getListedTitles, getTaskRow, openTask, startNewTask, swipeTask } from '../support/screenFlows';

const TASKS = [{ title: 'Buy milk' }, { title: 'Call the bank' }, { title: 'Water the plants' }];
const TITLES = TASKS.map(({ title }) => title);
const DENTIST = { title: 'Dentist', triggers: [buildTimeTrigger({ fireAt: toInstant('16:00') })] };

async function runScreenReaderAction(title, actionLabel) {
    const row = getTaskRow(title);
    const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
    await fireAndFlush(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

describe('rows', () => {
    test('the label names the triggers and the colour', async () => {
        await renderApp({ tasks: [{ ...DENTIST, color: 'red', triggers: [buildWifiTrigger(), ...DENTIST.triggers] }] });

        expect(getTaskRow('Dentist')).toHaveAccessibleName('Dentist, Today 16:00, LabNet, Red');
    });

    test('a task becomes overdue while the list is open', async () => {
        const device = await renderApp({ tasks: [DENTIST] });

        await act(() => advanceTimeTo(device, toInstant('16:01')));

        expect(screen.getByText('Today 16:00 · Overdue')).toBeOnTheScreen();
    });

    test('changing one task renders one row, once', async () => {
        const renderCard = jest.spyOn(taskCardModule, 'default');
        await renderApp({ tasks: [...TASKS, DENTIST] });
        renderCard.mockClear();

        await openTask('Dentist');
        await typeText('Title', 'Doctor');
        await pressButton('Save');

        expect(renderCard.mock.calls.map(([{ task }]) => task.title)).toEqual(['Doctor']);
    });
});

describe('completing and deleting', () => {
    test.each([
        { direction: 'right', outcome: 'completes', completedTitles: ['Buy milk'] },
        { direction: 'left', outcome: 'deletes', completedTitles: [] },
    ])('a swipe to the $direction $outcome the task', async ({ direction, completedTitles }) => {
        await renderApp({ tasks: [{ title: 'Buy milk' }] });

        await swipeTask('Buy milk', direction);

        expect(getListedTitles()).toEqual([]);
        await pressRadio('Completed');
        expect(getListedTitles()).toEqual(completedTitles);
    });

    test.each(['right', 'left'])('Undo after a swipe to the %s returns the task to its index', async (direction) => {
        await renderApp({ tasks: TASKS });
        await swipeTask('Call the bank', direction);

        await pressButton('Undo');

        expect(getListedTitles()).toEqual(TITLES);
    });

    test('Undo is offered for 5 seconds', async () => {
        await renderApp({ tasks: [DENTIST] });
        await swipeTask('Dentist', 'left');

        await advanceTimers(4000);
        expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
        await advanceTimers(1000);
        expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
    });

    test('completing the last task shows "All done"', async () => {
        await renderApp({ tasks: [DENTIST] });

        await pressCheckbox('Complete: Dentist');

        expect(screen.getByRole('heading', { name: 'All done' })).toBeOnTheScreen();
    });

    test('restoring a task schedules its reminder again', async () => {
        const device = await renderApp({ tasks: [DENTIST] });
        await pressCheckbox('Complete: Dentist');
        await pressRadio('Completed');
        expect(device.getScheduledNotifications()).toEqual([]);

        await pressCheckbox('Restore: Dentist');

        expect(device.getScheduledNotifications()).toMatchObject([{ title: 'Dentist' }]);
    });

    test('a past time shows as expired after a restore', async () => {
        const device = await renderApp({ tasks: [DENTIST] });
        await pressCheckbox('Complete: Dentist');
        await act(() => advanceTimeTo(device, toInstant('17:00')));

        await pressRadio('Completed');
        await swipeTask('Dentist', 'right');
        await pressRadio(/^Active/);

        expect(screen.getByText('Today 16:00 · Expired')).toBeOnTheScreen();
    });

    test('"Clear completed" deletes only completed tasks', async () => {
        const device = await renderApp({ tasks: TASKS });
        await pressCheckbox('Complete: Buy milk');
        await pressRadio('Completed');

        await pressButton('Clear completed');
        await pressButton('Delete');

        expect(getTaskTitles(device)).toEqual(['Call the bank', 'Water the plants']);
    });
});

describe('screen reader', () => {
    test.each([
        ['Done', ['Buy milk', 'Water the plants']],
        ['Delete', ['Buy milk', 'Water the plants']],
        ['Move up', ['Call the bank', 'Buy milk', 'Water the plants']],
        ['Move down', ['Buy milk', 'Water the plants', 'Call the bank']],
    ])('the action "%s" on the second row leaves %j', async (actionLabel, expectedTitles) => {
        await renderApp({ tasks: TASKS });

        await runScreenReaderAction('Call the bank', actionLabel);

        expect(getListedTitles()).toEqual(expectedTitles);
    });

    test.each([
        ['Done', 'Task completed'],
        ['Delete', 'Task deleted'],
    ])('the action "%s" announces "%s"', async (actionLabel, announcement) => {
        await renderApp({ tasks: [DENTIST] });

        await runScreenReaderAction('Dentist', actionLabel);

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(announcement);
    });
});

describe('haptics', () => {
    const getHapticCalls = (device) => device.getServiceCalls().filter(({ name }) => name.startsWith('haptics.'));

    test('completing a task plays the success pattern', async () => {
        const device = await renderApp({ tasks: [DENTIST] });
        device.startRecordingCalls();

        await pressCheckbox('Complete: Dentist');

        expect(getHapticCalls(device)).toMatchObject([{ name: 'haptics.playSuccess' }]);
    });

    test('a drag plays an impact', async () => {
        const device = await renderApp({ tasks: TASKS });
        device.startRecordingCalls();

        await dragTask('Buy milk', 1);

        expect(getHapticCalls(device)).toMatchObject([{ name: 'haptics.playImpact' }]);
    });
});

describe('search', () => {
    beforeEach(async () => {
        const tasks = [
            { title: 'Train to Łódź' },
            { title: 'Shopping', notes: 'Oat milk' },
            { title: 'Upload results', triggers: [buildWifiTrigger()] },
        ];
        await renderApp({ tasks });
        await pressButton('Search tasks');
    });

    test.each([
        ['a title, ignoring case and accents', 'LODZ', 'Train to Łódź'],
        ['notes', 'milk', 'Shopping'],
        ['a trigger label', 'labnet', 'Upload results'],
    ])('matches %s', async (_description, query, expectedTitle) => {
        await typeText('Search tasks', query);

        expect(getListedTitles()).toEqual([expectedTitle]);
    });

    test('reports that no task matches', async () => {
        await typeText('Search tasks', 'passport');

        expect(screen.getByRole('heading', { name: 'No matching tasks' })).toBeOnTheScreen();
    });

    test('closing it lists every task again', async () => {
        await typeText('Search tasks', 'milk');

        await pressButton('Close search');

        expect(getListedTitles()).toHaveLength(3);
    });

    test('does not hide a new task, which is listed first', async () => {
        await typeText('Search tasks', 'milk');

        await startNewTask('Find the passport');
        await pressButton('Save');

        expect(getListedTitles()[0]).toBe('Find the passport');
    });

    if (Platform.OS === 'android') {
        test('Android back closes it', async () => {
            await pressAndroidBack();

            expect(screen.queryByRole('button', { name: 'Close search' })).not.toBeOnTheScreen();
        });
    }
});
