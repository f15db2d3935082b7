import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import once from 'lodash/once';
import { Platform } from 'react-native';
import ContextEvents from '../modules/context-events';
import { waitForBackgroundTasks } from './backgroundTask';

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

function getTimeZone() {
    const [{ timeZone }] = getCalendars();
    return timeZone;
}

async function reloadAfterBackgroundTasks() {
    // An interrupted task loses its event. On Android it also stops the timers of every later background task.
    await waitForBackgroundTasks();
    // On Android reloadAppAsync rejects without an activity.
    await (Platform.OS === 'android' ? ContextEvents.reloadApp() : reloadAppAsync());
}

export function createLocalization() {
    const initialTimeZone = getTimeZone();

    return {
        getDeviceLocale,
        getPhoneRegion,
        isTimeZoneStale: () => getTimeZone() !== initialTimeZone,
        // Returns no promise, because a background task that awaited it would wait for itself.
        reloadApp: once(() => {
            reloadAfterBackgroundTasks();
        }),
    };
}
