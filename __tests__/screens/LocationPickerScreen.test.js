import { act, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import times from 'lodash/times';
import { Platform } from 'react-native';
import { buildLocationTrigger, getAppState, HOME } from '../support/fixtures';
import { fireAndFlush, pressAndroidBack, pressButton, pressRadio, typeText } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';
import { dropPinAtMapCenter, getTaskRow, openTask, openTriggerForm, startNewTask } from '../support/screenFlows';

const NEAR_GYM = { lat: 51.501, lng: -0.12 };
const SEARCH_LABEL = 'Search for a place';

async function openPicker(device = createDevice(), position = NEAR_GYM) {
    if (position !== null) {
        await device.setPosition(position);
    }
    await renderApp({ device });
    await startNewTask('Return the books');
    await openTriggerForm('Location');
    return device;
}

async function submitTriggerAndTask() {
    await pressButton('Add trigger');
    await pressButton('Save');
}

describe('choosing a place', () => {
    test('a search result becomes a trigger on arrival within 200 m', async () => {
        const device = await openPicker();

        await typeText(SEARCH_LABEL, 'library');
        await pressButton('City Library');
        await submitTriggerAndTask();

        expect(getAppState(device).triggers).toMatchObject([
            { label: 'City Library', lat: 51.5142, lng: -0.1365, radiusM: 200, direction: 'arrive' },
        ]);
    });

    test('stores the chosen direction and radius', async () => {
        const device = await openPicker();
        await pressButton('Central Gym');
        const slider = screen.getByLabelText('Radius');

        await pressRadio('On leave');
        await fireAndFlush(slider, 'valueChange', slider.props.maximumValue);
        await submitTriggerAndTask();

        expect(getAppState(device).triggers).toMatchObject([{ direction: 'leave', radiusM: 2000 }]);
    });

    test.each(['48.8443, 2.3744', 'geo:48.8443,2.3744'])('pasting "%s" drops the pin', async (text) => {
        await openPicker();

        await typeText(SEARCH_LABEL, text);

        expect(screen.getByRole('heading', { name: 'Dropped pin' })).toBeOnTheScreen();
        expect(screen.getByText(/^48\.8443, 2\.3744/)).toBeOnTheScreen();
    });

    test('nearby places stay reachable after a pin is dropped', async () => {
        await openPicker();
        await dropPinAtMapCenter();

        await pressButton('Places');
        await pressButton('Post Office');

        expect(screen.getByRole('heading', { name: 'Post Office' })).toBeOnTheScreen();
    });

    test('reports that nothing is nearby', async () => {
        await openPicker(createDevice(), HOME);

        expect(screen.getByText('No stations, airports or towns close by.')).toBeOnTheScreen();
    });

    test('without a map token, "Use my location" drops the pin', async () => {
        const device = await openPicker(createDevice({ serviceOverrides: { MapView: null } }));
        expect(screen.getByText('No map in this version')).toBeOnTheScreen();

        await fireAndFlush(screen.getByText('Use my location'), 'press');
        await submitTriggerAndTask();

        expect(device.getRegions()).toMatchObject([NEAR_GYM]);
    });
});

describe('search', () => {
    test('no results points to the pin', async () => {
        await openPicker();

        await typeText(SEARCH_LABEL, 'bakery');

        expect(screen.getByRole('heading', { name: 'No places found' })).toBeOnTheScreen();
        expect(screen.getByText(/drop a pin or use your location/)).toBeOnTheScreen();
    });

    test('Retry repeats a failed search', async () => {
        const device = await openPicker();
        device.setPlaceSearchFailing(true);
        await typeText(SEARCH_LABEL, 'library');
        expect(screen.getByText("Couldn't load places")).toBeOnTheScreen();

        device.setPlaceSearchFailing(false);
        await pressButton('Retry');

        expect(screen.getByRole('button', { name: 'City Library' })).toBeOnTheScreen();
    });

    test('a slow reply never replaces a newer one', async () => {
        const resolversByText = {};
        const search = (text) =>
            new Promise((resolve) => {
                resolversByText[text] = resolve;
            });
        await openPicker(createDevice({ serviceOverrides: { placeSearch: { search } } }));
        await typeText(SEARCH_LABEL, 'gym');
        await typeText(SEARCH_LABEL, 'library');

        await act(async () => resolversByText.library([{ name: 'City Library', address: '', ...HOME }]));
        await act(async () => resolversByText.gym([{ name: 'Central Gym', address: '', ...HOME }]));

        expect(screen.getByRole('button', { name: 'City Library' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Central Gym' })).not.toBeOnTheScreen();
    });

    if (Platform.OS === 'android') {
        test('Android back clears the search and keeps the picker open', async () => {
            await openPicker();
            await typeText(SEARCH_LABEL, 'library');

            await pressAndroidBack();

            expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
        });
    }
});

describe('offline', () => {
    let device;

    beforeEach(async () => {
        device = createDevice();
        await device.setOnline(false);
        await openPicker(device);
    });

    test('a manual pin still works', async () => {
        await dropPinAtMapCenter();
        await submitTriggerAndTask();

        expect(getTaskRow('Return the books')).toHaveAccessibleName('Return the books, 51.5010, -0.1200');
    });

    test('the search runs when the connection returns', async () => {
        await typeText(SEARCH_LABEL, 'library');

        await act(() => device.setOnline(true));

        expect(screen.getByRole('button', { name: 'City Library' })).toBeOnTheScreen();
        expect(screen.queryByText('Search needs a connection')).not.toBeOnTheScreen();
    });
});

describe("the user's position", () => {
    test('shows progress while the fix is pending', async () => {
        const locationProvider = { getCurrentPosition: () => new Promise(noop) };

        await openPicker(createDevice({ serviceOverrides: { locationProvider } }), null);

        expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    });

    test('"Use my location" reports a missing fix', async () => {
        await openPicker(createDevice(), null);

        await pressButton('Use my location');

        expect(screen.getByText("Couldn't find your location")).toBeOnTheScreen();
    });

    test('"Use my location" reports a rejected request', async () => {
        const device = await openPicker();
        device.failCalls('locationProvider.getCurrentPosition');

        await pressButton('Use my location');

        expect(screen.getByText("Couldn't find your location")).toBeOnTheScreen();
    });

    test('a denied permission has a link to the system settings', async () => {
        const device = createDevice();
        await device.setPermission('foregroundLocation', 'blocked');
        await openPicker(device);
        expect(screen.getByText('Allow location access to see where you are')).toBeOnTheScreen();

        await pressButton('Fix');

        expect(device.getOpenedSettings()).toEqual(['foregroundLocation']);
    });
});

test('a place beyond the 20 nearest is explained without a fix link', async () => {
    const triggers = times(20, (index) => buildLocationTrigger({ lat: HOME.lat + index / 100 }));
    const tasks = [
        { title: 'Near errands', triggers: triggers.slice(0, 10) },
        { title: 'Far errands', triggers: triggers.slice(10) },
        { title: 'Renew membership', triggers: [buildLocationTrigger(NEAR_GYM)] },
    ];
    const device = createDevice();
    await device.setPosition(HOME);
    await renderApp({ device, tasks });

    await openTask('Renew membership');

    expect(screen.getByText(/Your 20 nearest places are active/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Fix/ })).not.toBeOnTheScreen();
});
