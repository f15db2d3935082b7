import { screen } from '@testing-library/react-native';
import { Platform, Switch } from 'react-native';
import { buildTimeTrigger, getAppState, getTaskTitles, HOME, toInstant } from '../support/fixtures';
import {
    doublePressButton,
    getOpenDialogTitles,
    pressAndroidBack,
    pressButton,
    pressRadio,
    setSwitch,
    typeText,
} from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';
import { getListedTitles, openTask, openTriggerForm, startNewTask } from '../support/screenFlows';

const DENTIST = { title: 'Dentist', triggers: [buildTimeTrigger({ fireAt: toInstant('16:00') })] };

describe('saving', () => {
    test('stores the title, the notes and the colour', async () => {
        const device = await renderApp();
        await startNewTask('Buy milk');
        await typeText('Notes', 'Two litres');
        await pressRadio('Teal');

        await pressButton('Save');

        expect(getAppState(device).tasks).toMatchObject([{ title: 'Buy milk', notes: 'Two litres', color: 'teal' }]);
    });

    test('a double tap on Save adds one task', async () => {
        await renderApp();
        await startNewTask('Buy milk');

        await doublePressButton('Save');

        expect(getListedTitles()).toEqual(['Buy milk']);
    });

    test.each([
        ['an empty title', '', 'Two litres', 'Give the task a title'],
        ['a blank title', '   ', 'Two litres', 'Give the task a title'],
        ['a title of 201 characters', 'x'.repeat(201), '', 'Keep the title to 200 characters'],
        ['notes of 2,001 characters', 'Buy milk', 'x'.repeat(2001), 'Keep the notes to 2,000 characters'],
    ])('refuses %s with a message and keeps the draft', async (_description, title, notes, message) => {
        const device = await renderApp();
        await startNewTask(title);
        await typeText('Notes', notes);

        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(message);
        expect(screen.getByLabelText('Title')).toHaveProp('value', title);
        expect(screen.getByLabelText('Notes')).toHaveProp('value', notes);
        expect(getTaskTitles(device)).toEqual([]);
    });

    test('cancelling the delete confirmation keeps the task', async () => {
        const device = await renderApp({ tasks: [DENTIST] });
        await openTask('Dentist');

        await pressButton('Delete task');
        await pressButton('Cancel');

        expect(getTaskTitles(device)).toEqual(['Dentist']);
    });
});

describe('leaving', () => {
    beforeEach(async () => {
        await renderApp({ tasks: [{ title: 'Buy milk' }] });
        await openTask('Buy milk');
    });

    test('Back returns to the list when nothing has changed', async () => {
        await pressButton('Back');

        expect(getListedTitles()).toEqual(['Buy milk']);
    });

    test('"Keep editing" keeps unsaved changes', async () => {
        await typeText('Title', 'Buy bread');

        await pressButton('Back');
        await pressButton('Keep editing');

        expect(getOpenDialogTitles()).toEqual([]);
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy bread');
    });

    test('"Discard" returns to the unchanged list', async () => {
        await typeText('Title', 'Buy bread');

        await pressButton('Back');
        await pressButton('Discard');

        expect(getListedTitles()).toEqual(['Buy milk']);
    });

    if (Platform.OS === 'android') {
        test('Android back asks about unsaved changes', async () => {
            await typeText('Title', 'Buy bread');

            await pressAndroidBack();

            expect(getOpenDialogTitles()).toEqual(['Discard changes?']);
        });

        test('Android back closes the sheet and not the editor', async () => {
            await openTriggerForm('Time');

            await pressAndroidBack();

            expect(getOpenDialogTitles()).toEqual([]);
            expect(screen.getByRole('heading', { name: 'Edit task' })).toBeOnTheScreen();
        });
    }
});

describe('suggestions', () => {
    let device;

    beforeEach(async () => {
        device = await renderApp({ places: [{ name: 'Gym', ...HOME }] });
    });

    test('a task with a saved place and a time takes four taps', async () => {
        await pressButton('Add task');
        await typeText('Title', 'Renew membership at Gym Friday 6pm');
        await pressButton('Add trigger: Arrive at Gym');
        await pressButton('Add trigger: Fri 18:00');
        await pressButton('Save');

        expect(screen.getByLabelText('Renew membership at Gym Friday 6pm, Fri 18:00, Gym')).toBeOnTheScreen();
    });

    test('nothing is added without a tap', async () => {
        await startNewTask('Renew membership at Gym Friday 6pm');

        await pressButton('Save');

        expect(screen.getByLabelText('Renew membership at Gym Friday 6pm')).toBeOnTheScreen();
    });

    test('a double tap on a chip adds one trigger', async () => {
        await startNewTask('Renew membership at Gym');

        await doublePressButton('Add trigger: Arrive at Gym');
        await pressButton('Save');

        expect(getAppState(device).triggers).toHaveLength(1);
    });

    test('"Buy 2 apples" suggests nothing', async () => {
        await startNewTask('Buy 2 apples');

        expect(screen.queryByRole('button', { name: /^Add trigger:/ })).not.toBeOnTheScreen();
    });
});

describe('calendar sync', () => {
    // The props of the native switch differ between the platforms.
    const getSwitchProps = () => screen.UNSAFE_getByType(Switch).props;
    let device;

    beforeEach(async () => {
        device = createDevice();
        await device.setPermission('calendar', 'undetermined');
        await renderApp({ device, tasks: [DENTIST] });
    });

    test('is disabled without a time trigger', async () => {
        await pressButton('Add task');

        expect(screen.getByText('Add a time trigger first')).toBeOnTheScreen();
        expect(getSwitchProps()).toMatchObject({ disabled: true });
    });

    test('creates the event once the user grants the permission', async () => {
        await openTask('Dentist');

        await setSwitch('Sync to calendar', true);
        await pressButton('Save');

        expect(device.getCalendarEvents()).toMatchObject([{ title: 'Dentist' }]);
    });

    test('turns off with an explanation when the user denies the permission', async () => {
        device.setPromptResponse('calendar', 'denied');
        await openTask('Dentist');

        await setSwitch('Sync to calendar', true);

        expect(getSwitchProps()).toMatchObject({ value: false });
        expect(screen.getByText(/allowed to use your calendar/)).toBeOnTheScreen();
    });

    test('turns off with an explanation when no calendar is writable', async () => {
        device.setCalendars([]);
        await openTask('Dentist');

        await setSwitch('Sync to calendar', true);

        expect(getSwitchProps()).toMatchObject({ value: false });
        expect(screen.getByText(/has no calendar that Thereupon can add events to/)).toBeOnTheScreen();
    });

    test('Retry loads the calendars after a failure', async () => {
        device.failCalls('calendarProvider.getCalendars');
        await openTask('Dentist');
        await setSwitch('Sync to calendar', true);

        await pressButton('Retry');

        expect(screen.getByText('Personal')).toBeOnTheScreen();
    });
});

describe('a synced task', () => {
    let device;

    beforeEach(async () => {
        device = await renderApp({ tasks: [{ ...DENTIST, calendarSync: true }] });
        await openTask('Dentist');
    });

    test('loses its event when sync is switched off', async () => {
        await setSwitch('Sync to calendar', false);
        await pressButton('Save');

        expect(device.getCalendarEvents()).toEqual([]);
    });

    test('gets its event back when its deletion is undone', async () => {
        await pressButton('Delete task');
        await pressButton('Delete');

        await pressButton('Undo');

        expect(device.getCalendarEvents()).toMatchObject([{ title: 'Dentist' }]);
    });
});
