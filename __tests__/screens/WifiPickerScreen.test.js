import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTimeTo, getAppState, getDeliveryTimes, toInstant } from '../support/fixtures';
import {
    getOpenDialogTitles,
    pressAndroidBack,
    pressButton,
    pressCheckbox,
    pressRadio,
    typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { addWifiTrigger, openTriggerForm, pickTime, startNewTask } from '../support/screenFlows';

const NAME_LABEL = 'Type a network name';

let device;

beforeEach(async () => {
    device = await renderApp();
    await startNewTask('Upload results');
});

describe('visible networks', () => {
    test('reports that the device is not connected', async () => {
        await openTriggerForm('Wi-Fi');

        expect(screen.getByText('Not connected to Wi-Fi')).toBeOnTheScreen();
    });

    test('picking the current network explains that the next connection fires', async () => {
        await act(() => device.connectWifi('LabNet'));
        await openTriggerForm('Wi-Fi');

        await pressRadio('LabNet');

        expect(screen.getByText(/remind you the next time you connect/)).toBeOnTheScreen();
    });

    test('Fix requests location access, and the current network appears', async () => {
        await act(() => device.connectWifi('LabNet'));
        await act(() => device.setPermission('foregroundLocation', 'undetermined'));
        await openTriggerForm('Wi-Fi');

        await pressButton('Fix');

        expect(screen.getByRole('radio', { name: 'LabNet' })).toBeOnTheScreen();
    });

    test('Retry loads the networks after a failure', async () => {
        await act(() => device.connectWifi('LabNet'));
        device.failCalls('wifiMonitor.getCurrentNetwork');
        await openTriggerForm('Wi-Fi');

        await pressButton('Retry');

        expect(screen.getByRole('radio', { name: 'LabNet' })).toBeOnTheScreen();
    });

    if (Platform.OS === 'android') {
        test('a scanned network can be picked', async () => {
            await openTriggerForm('Wi-Fi');

            await pressRadio('Library');
            await pressButton('Add trigger');

            expect(screen.getByRole('button', { name: 'Library, When you connect' })).toBeOnTheScreen();
        });
    }

    if (Platform.OS === 'ios') {
        test('explains that there is no scan', async () => {
            await openTriggerForm('Wi-Fi');

            expect(screen.getByText(/list nearby networks/)).toBeOnTheScreen();
            expect(screen.queryByRole('heading', { name: 'Nearby' })).not.toBeOnTheScreen();
        });
    }
});

describe('a typed name', () => {
    test('is trimmed', async () => {
        await addWifiTrigger('  Office ');
        await pressButton('Save');

        expect(getAppState(device).triggers).toMatchObject([{ ssid: 'Office' }]);
    });

    test('offers the visible network that differs only in case', async () => {
        await act(() => device.connectWifi('LabNet'));
        await openTriggerForm('Wi-Fi');
        await typeText(NAME_LABEL, 'labnet');

        await pressButton('Did you mean LabNet?');

        expect(screen.getByRole('radio', { name: 'LabNet' })).toBeChecked();
    });

    test.each([
        ['empty', '', 'Choose a network or type its name'],
        ['34 bytes in 17 characters', 'ż'.repeat(17), "That's too long for a network name (32 bytes at most)"],
    ])('is refused with a message and kept when it is %s', async (_description, ssid, message) => {
        await addWifiTrigger(ssid);

        expect(screen.getByRole('alert')).toHaveTextContent(message);
        expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(ssid);
    });
});

describe('"Only during"', () => {
    beforeEach(async () => {
        await openTriggerForm('Wi-Fi');
        await typeText(NAME_LABEL, 'LabNet');
        await pressButton('Only during');
    });

    test('the trigger fires only inside its hours', async () => {
        await pickTime('From', '16:00');
        await pressButton('Set hours');
        await pressButton('Add trigger');
        await pressButton('Save');

        await act(() => device.connectWifi('LabNet'));
        await act(() => device.disconnectWifi());
        await act(() => advanceTimeTo(device, toInstant('16:30')));
        await act(() => device.connectWifi('LabNet'));

        expect(getDeliveryTimes(device)).toEqual([toInstant('16:30')]);
    });

    test('a window may cross midnight', async () => {
        await pickTime('From', '22:00');
        expect(screen.getByText('Ends the next day')).toBeOnTheScreen();

        await pressButton('Set hours');

        expect(screen.getByRole('button', { name: 'Only during, Mon–Fri 22:00–17:00' })).toBeOnTheScreen();
    });

    test('a window without a weekday is refused with a message', async () => {
        for (const weekday of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) {
            await pressCheckbox(weekday);
        }

        await pressButton('Set hours');

        expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
    });

    test('"Any time" removes the window', async () => {
        await pressButton('Set hours');
        await pressButton('Only during');

        await pressButton('Any time');

        expect(screen.getByRole('button', { name: 'Only during, Any time' })).toBeOnTheScreen();
    });

    if (Platform.OS === 'android') {
        test('Android back closes the sheet and not the picker', async () => {
            await pressAndroidBack();

            expect(getOpenDialogTitles()).toEqual([]);
            expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('LabNet');
        });
    }
});
