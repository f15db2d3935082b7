import { act, screen } from '@testing-library/react-native';
import { I18nManager, Platform } from 'react-native';
import ar from '../../locales/ar.json';
import { STYLES_BY_COLOR_SCHEME } from '../../tailwind';
import { buildLocationTrigger, buildTimeTrigger, getAppState, HOME, toInstant } from '../support/fixtures';
import { pressButton, pressRadio, pressTab, setSwitch } from '../support/interactions';
import { closeApp, createDevice, relaunchApp, renderApp } from '../support/renderApp';
import { swipeTask } from '../support/screenFlows';

const DENTIST = { title: 'Dentist', triggers: [buildTimeTrigger({ fireAt: toInstant('16:00') })] };

async function openSettings(options) {
    const device = await renderApp(options);
    await pressTab('Settings');
    return device;
}

async function chooseOption(settingName, optionName) {
    await pressButton(settingName);
    await pressRadio(optionName);
}

describe('language', () => {
    test('follows the device by default', async () => {
        await renderApp({ device: createDevice({ languageCodes: ['de', 'pl'] }) });

        expect(screen.getByRole('tab', { name: 'Ustawienia' })).toBeOnTheScreen();
    });

    test('a language with the same direction applies without a reload', async () => {
        const device = await openSettings();

        await chooseOption('Language', '日本語');

        expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
        expect(device.getReloadCount()).toBe(0);
    });

    test('English to Arabic and back reloads once for each change', async () => {
        const device = await openSettings();
        await chooseOption('Language', 'العربية');
        await relaunchApp(device);

        await pressTab(ar.tabs.settings);
        await chooseOption(ar.settings.language, 'English');
        await relaunchApp(device);

        expect(I18nManager.isRTL).toBe(false);
        expect(device.getReloadCount()).toBe(2);
    });

    test('a reload that does not apply the direction starts no reload loop', async () => {
        const device = await openSettings();
        await chooseOption('Language', 'العربية');
        await closeApp(device);

        I18nManager.isRTL = false;
        await renderApp({ device });

        expect(device.getReloadCount()).toBe(1);
    });

    test('Arabic mirrors the swipe directions', async () => {
        const device = await renderApp({ device: createDevice({ languageCodes: ['ar'] }), tasks: [DENTIST] });
        await relaunchApp(device);

        await swipeTask('Dentist', 'left');

        expect(getAppState(device).tasks).toMatchObject([{ status: 'completed' }]);
    });
});

test('the dark appearance changes the text colour', async () => {
    await openSettings();

    await chooseOption('Appearance', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
        color: STYLES_BY_COLOR_SCHEME.dark.colors.text,
    });
});

describe('calendar', () => {
    test('choosing another calendar moves the event', async () => {
        const device = await openSettings({ tasks: [{ ...DENTIST, calendarSync: true }] });

        await chooseOption('Calendar', 'Work');

        expect(device.getCalendarEvents()).toMatchObject([{ title: 'Dentist', calendarId: 'work' }]);
    });

    test('reports that no calendar is writable', async () => {
        const device = await openSettings();
        device.setCalendars([]);

        await pressButton('Calendar');

        expect(screen.getByText(/has no calendar that Thereupon can add events to/)).toBeOnTheScreen();
    });

    test('a denied permission has a link to the system settings', async () => {
        const device = await openSettings();
        await act(() => device.setPermission('calendar', 'blocked'));

        await pressButton('Calendar');
        await pressButton('Settings');

        expect(device.getOpenedSettings()).toEqual(['calendar']);
    });
});

describe('permissions', () => {
    const fixLinks = [['preciseLocation', 'Location, Needs precise location', 'Fix: Precise location']];
    if (Platform.OS === 'android') {
        fixLinks.push(
            ['exactAlarms', 'Time, May be late without exact alarms', 'Fix: Exact alarms'],
            ['callSms', 'Contact, Needs call and SMS access', 'Fix: Calls and SMS'],
        );
    }

    test('there is no fix link while everything is granted', async () => {
        await openSettings();

        expect(screen.getByRole('button', { name: 'Location, Ready' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^Fix/ })).not.toBeOnTheScreen();
    });

    test.each(fixLinks)('without %s, the row "%s" leads to its system page', async (name, rowName, linkName) => {
        const device = await openSettings();
        await act(() => device.setPermission(name, 'blocked'));

        await pressButton(rowName);
        await pressButton(linkName);

        expect(device.getOpenedSettings()).toEqual([name]);
    });

    if (Platform.OS === 'android') {
        test('battery optimisation has a link to its system page', async () => {
            const device = await openSettings();
            await act(() => device.setPermission('batteryExemption', 'blocked'));

            await pressButton('Fix: Battery optimisation');

            expect(device.getOpenedSettings()).toEqual(['batteryExemption']);
        });
    }

    if (Platform.OS === 'ios') {
        test('the rows that apply only to Android are hidden', async () => {
            await openSettings();

            expect(screen.queryByText(/^(Contact|Battery optimisation)$/)).not.toBeOnTheScreen();
        });
    }
});

describe('background location', () => {
    let device;

    beforeEach(async () => {
        device = await openSettings({ tasks: [{ title: 'Water the plants', triggers: [buildLocationTrigger()] }] });
        await setSwitch('Background location', false);
    });

    test('switching it off stops region monitoring', () => {
        expect(device.getRegions()).toEqual([]);
    });

    test('the fix link in the task list switches it on again', async () => {
        await pressTab('Tasks');

        await pressButton('Fix');

        expect(device.getRegions()).toMatchObject([HOME]);
    });
});

test('About shows the version and the data credits', async () => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /GeoNames/ })).toBeOnTheScreen();
});
