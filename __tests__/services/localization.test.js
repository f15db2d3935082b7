import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import ContextEvents from '../../modules/context-events';
import { createLocalization } from '../../services/localization';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('../../modules/context-events', () => require('./support/contextEventsMock'));

const POLISH_LOCALE = { languageCode: 'pl', regionCode: 'PL', measurementSystem: 'metric' };
const AMERICAN_LOCALE = { languageCode: 'en', regionCode: 'US', measurementSystem: 'us' };

const localization = createLocalization();

beforeEach(() => {
    jest.resetAllMocks();
    getLocales.mockReturnValue([POLISH_LOCALE, AMERICAN_LOCALE]);
    getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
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

test('reloadApp restarts JavaScript', async () => {
    await localization.reloadApp();

    expect(reloadAppAsync).toHaveBeenCalledWith();
});
