import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import ContextEvents from '../modules/context-events';

function getDeviceLocale() {
    const locales = getLocales();
    const [{ regionCode, measurementSystem }] = locales;
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
        languageCodes: locales.map(({ languageCode }) => languageCode),
        regionCode,
        uses24HourClock: uses24hourClock,
        // The other systems, 'us' and 'uk', both measure distances in miles.
        usesMetricSystem: measurementSystem === 'metric',
        // expo-localization numbers weekdays from 1 (Sunday).
        firstWeekday: firstWeekday - 1,
    };
}

function getPhoneRegion() {
    const simCountry = Platform.OS === 'android' ? ContextEvents.getSimCountry() : null;
    return simCountry ?? getLocales()[0].regionCode;
}

export function createLocalization() {
    return { getDeviceLocale, getPhoneRegion, reloadApp: () => reloadAppAsync() };
}
