import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import ContextEvents from '../../modules/context-events';
import { defineBackgroundTask } from '../../services/backgroundTask';
import { createLocalization } from '../../services/localization';
import { runTask } from './support/taskManagerMock';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-task-manager', () => require('./support/taskManagerMock'));
jest.mock('../../modules/context-events', () => require('./support/contextEventsMock'));

const POLISH_LOCALE = { languageCode: 'pl', regionCode: 'PL', measurementSystem: 'metric' };
const AMERICAN_LOCALE = { languageCode: 'en', regionCode: 'US', measurementSystem: 'us' };
const WARSAW_CALENDAR = { uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Warsaw' };
const TOKYO_CALENDAR = { ...WARSAW_CALENDAR, timeZone: 'Asia/Tokyo' };

let localization;

beforeEach(() => {
    jest.resetAllMocks();
    getLocales.mockReturnValue([POLISH_LOCALE, AMERICAN_LOCALE]);
    getCalendars.mockReturnValue([WARSAW_CALENDAR]);
    localization = createLocalization();
});

describe('getDeviceLocale', () => {
    test('combines every language with the conventions of the first locale', () => {
        expect(localization.getDeviceLocale()).toEqual({
            languageCodes: ['pl', 'en'],
            regionCode: 'PL',
            uses24HourClock: true,
            usesMetricSystem: true,
            firstWeekday: 1,
        });
    });

    test.each(['us', 'uk'])('reads the measurement system %s as not metric', (measurementSystem) => {
        getLocales.mockReturnValue([{ ...AMERICAN_LOCALE, measurementSystem }]);

        expect(localization.getDeviceLocale().usesMetricSystem).toBe(false);
    });
});

describe('getPhoneRegion', () => {
    test.each(['PL', null])("returns the locale's region %s without a SIM country", (regionCode) => {
        getLocales.mockReturnValue([{ ...POLISH_LOCALE, regionCode }]);

        expect(localization.getPhoneRegion()).toBe(regionCode);
    });

    if (Platform.OS === 'android') {
        test('prefers the SIM country', () => {
            ContextEvents.getSimCountry.mockReturnValue('FR');

            expect(localization.getPhoneRegion()).toBe('FR');
        });
    }
});

describe('isTimeZoneStale', () => {
    test('is false while the time zone is unchanged', () => {
        expect(localization.isTimeZoneStale()).toBe(false);
    });

    test('is true after the time zone changes', () => {
        getCalendars.mockReturnValue([TOKYO_CALENDAR]);

        expect(localization.isTimeZoneStale()).toBe(true);
    });

    test('is false in a runtime that started after the change', () => {
        getCalendars.mockReturnValue([TOKYO_CALENDAR]);

        expect(createLocalization().isTimeZoneStale()).toBe(false);
    });
});

describe('reloadApp', () => {
    const nativeReload = Platform.select({ android: ContextEvents.reloadApp, ios: reloadAppAsync });

    function flushPromises() {
        return new Promise((resolve) => setTimeout(resolve));
    }

    // Returns the function that finishes the task.
    function startTask(taskName) {
        let finishTask;
        defineBackgroundTask(taskName, () => new Promise((resolve) => (finishTask = resolve)));
        runTask(taskName);
        return finishTask;
    }

    test('restarts JavaScript once for repeated calls', async () => {
        localization.reloadApp();
        localization.reloadApp();
        await flushPromises();

        expect(nativeReload).toHaveBeenCalledTimes(1);
    });

    test('restarts after the background task that called it has finished', async () => {
        const steps = [];
        nativeReload.mockImplementation(() => steps.push('reload'));
        defineBackgroundTask('context-events', () => flushPromises().then(localization.reloadApp));

        await runTask('context-events');
        steps.push('taskFinished');
        await flushPromises();

        expect(steps).toEqual(['taskFinished', 'reload']);
    });

    test('also waits for a background task that starts after the call', async () => {
        const finishFirstTask = startTask('context-events');
        localization.reloadApp();
        const finishSecondTask = startTask('geofencing');

        finishFirstTask();
        await flushPromises();
        expect(nativeReload).not.toHaveBeenCalled();

        finishSecondTask();
        await flushPromises();
        expect(nativeReload).toHaveBeenCalledTimes(1);
    });

    test('restarts after a background task fails', async () => {
        defineBackgroundTask('geofencing', () => Promise.reject(new Error('Write failed')));
        const execution = runTask('geofencing');

        localization.reloadApp();
        await expect(execution).rejects.toThrow('Write failed');
        await flushPromises();

        expect(nativeReload).toHaveBeenCalledTimes(1);
    });
});
