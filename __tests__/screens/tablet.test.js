import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as taskCardModule from '../../components/taskList/TaskCard';
import ar from '../../locales/ar.json';
import { addTask, buildWifiTrigger, getAppState, HOME } from '../support/fixtures';
import {
    getOpenDialogTitles,
    pressAndroidBack,
    pressButton,
    pressRadio,
    pressTab,
    typeText,
} from '../support/interactions';
import { renderApp, setWindowSize } from '../support/renderApp';
import {
    getListedTitles,
    getTaskRow,
    openTask,
    openTriggerForm,
    swipeTask,
    tapLatestNotification,
} from '../support/screenFlows';

// A small tablet has two panes in landscape and one in portrait.
const LANDSCAPE_SIZE = { width: 1133, height: 744 };
const PORTRAIT_SIZE = { width: 744, height: 1133 };

const renderCard = jest.spyOn(taskCardModule, 'default');
let device;

beforeEach(async () => {
    await setWindowSize(LANDSCAPE_SIZE);
    device = await renderApp({
        tasks: [{ title: 'Buy milk' }, { title: 'Upload results', triggers: [buildWifiTrigger()] }],
    });
});

test('the second pane starts with nothing selected', () => {
    expect(screen.getByRole('heading', { name: 'No task selected' })).toBeOnTheScreen();
});

test('the list and the editor show side by side', async () => {
    await openTask('Buy milk');

    expect(getListedTitles()).toEqual(['Buy milk', 'Upload results']);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy milk');
});

test('typing in the editor renders no row', async () => {
    await openTask('Buy milk');
    renderCard.mockClear();

    await typeText('Title', 'Buy bread');

    expect(renderCard).not.toHaveBeenCalled();
});

test('deleting the selected task from the list closes its editor', async () => {
    await openTask('Buy milk');

    await swipeTask('Buy milk', 'left');

    expect(screen.getByRole('heading', { name: 'No task selected' })).toBeOnTheScreen();
});

test('a notification tap opens the task from another tab', async () => {
    await pressTab('Places');
    await act(() => device.connectWifi('LabNet'));

    await tapLatestNotification(device);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Upload results');
});

if (Platform.OS === 'android') {
    test('Android back closes a sheet before the search, also after the list has changed', async () => {
        await pressButton('Search tasks');
        await openTask('Buy milk');
        await openTriggerForm('Time');
        await act(() => addTask(device, { title: 'Pay the rent' }));

        await pressAndroidBack();

        expect(getOpenDialogTitles()).toEqual([]);
    });
}

describe('with a saved place in the draft', () => {
    beforeEach(async () => {
        await act(() => getAppState(device).addPlace({ name: 'Home', ...HOME }));
        await openTask('Buy milk');
        await openTriggerForm('Location');
        await pressButton('Home');
        await pressButton('Add trigger');
        await pressTab('Places');
        await pressButton('Home');
    });

    test('Save uses the new name of a renamed place', async () => {
        await pressButton('Rename');
        await typeText('Name', 'Flat');
        await pressButton('Save');
        await pressTab('Tasks');

        await pressButton('Save');

        expect(getTaskRow('Buy milk')).toHaveAccessibleName('Buy milk, Flat');
    });

    test('Save keeps a copy of a deleted place', async () => {
        await pressButton('Delete');
        await pressButton('Delete');
        await pressTab('Tasks');

        await pressButton('Save');

        expect(getAppState(device).triggers.at(-1)).toMatchObject({ ...HOME, label: 'Home', savedPlaceId: null });
    });
});

describe('with unsaved changes', () => {
    beforeEach(async () => {
        await openTask('Buy milk');
        await typeText('Title', 'Buy bread');
    });

    test('Save updates the list', async () => {
        await pressButton('Save');

        expect(getListedTitles()).toEqual(['Buy bread', 'Upload results']);
    });

    test.each([
        ['Keep editing', 'Buy bread'],
        ['Discard', 'Upload results'],
    ])('tapping another row and then "%s" shows "%s"', async (buttonName, expectedTitle) => {
        await openTask('Upload results');

        await pressButton(buttonName);

        expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle);
    });

    test('rotating to one pane keeps the draft', async () => {
        await setWindowSize(PORTRAIT_SIZE);

        expect(getListedTitles()).toEqual([]);
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy bread');
    });

    test('rotating back to two panes keeps the draft', async () => {
        await setWindowSize(PORTRAIT_SIZE);

        await setWindowSize(LANDSCAPE_SIZE);

        expect(getListedTitles()).toHaveLength(2);
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy bread');
    });

    test('a picker that is open during a rotation returns to the draft', async () => {
        await openTriggerForm('Wi-Fi');
        await typeText('Type a network name', 'Bakery');

        await setWindowSize(PORTRAIT_SIZE);
        await pressButton('Add trigger');
        await pressButton('Save');

        expect(getTaskRow('Buy bread')).toHaveAccessibleName('Buy bread, Bakery');
    });

    if (Platform.OS === 'android') {
        test('Android back asks about the changes instead of leaving the app', async () => {
            await pressAndroidBack();

            expect(getOpenDialogTitles()).toEqual(['Discard changes?']);
        });
    }
});

describe('switching to Arabic with an unsaved draft', () => {
    beforeEach(async () => {
        await openTask('Buy milk');
        await typeText('Title', 'Buy bread');
        await pressTab('Settings');
        await pressButton('Language');
        await pressRadio('العربية');
    });

    test('does not reload', () => {
        expect(device.getReloadCount()).toBe(0);
    });

    test('reloads once the draft is saved', async () => {
        await pressTab(ar.tabs.tasks);

        await pressButton(ar.common.save);

        expect(device.getReloadCount()).toBe(1);
    });
});
