import * as Calendar from 'expo-calendar/legacy';
import * as Contacts from 'expo-contacts';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { isCallSmsSupported } from './callSmsMonitor';
import {
    CALL_SMS_PERMISSIONS,
    getPermissionStatus,
    isGranted,
    isPreciseLocationGranted,
    isReminderChannelBlocked,
} from './permissionStatus';

async function requestExpoPermission(getResponse, requestResponse) {
    const previousResponse = await getResponse();
    // Requested even when canAskAgain is false: Android also reports false after a prompt was only dismissed.
    const response = await requestResponse();
    if (isGranted(response)) {
        return 'granted';
    }
    return previousResponse.canAskAgain || response.canAskAgain ? 'denied' : 'blocked';
}

async function requestAndroidPermissions(permissions) {
    const { GRANTED, DENIED } = PermissionsAndroid.RESULTS;
    const results = Object.values(await PermissionsAndroid.requestMultiple(permissions));
    if (results.every((result) => result === GRANTED)) {
        return 'granted';
    }
    return results.includes(DENIED) ? 'denied' : 'blocked';
}

async function requestNotifications() {
    const { getPermissionsAsync, requestPermissionsAsync } = Notifications;
    const result = await requestExpoPermission(getPermissionsAsync, requestPermissionsAsync);
    return result === 'granted' && (await isReminderChannelBlocked()) ? 'blocked' : result;
}

function requestCalendar() {
    return requestExpoPermission(Calendar.getCalendarPermissionsAsync, Calendar.requestCalendarPermissionsAsync);
}

function requestContacts() {
    return requestExpoPermission(Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync);
}

async function requestCallSms() {
    return isCallSmsSupported() ? requestAndroidPermissions(CALL_SMS_PERMISSIONS) : 'blocked';
}

function requestForegroundLocation() {
    return requestExpoPermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync);
}

// expo-location's canAskAgain describes the coarse permission only.
function requestAndroidPreciseLocation() {
    const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    return requestAndroidPermissions([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
}

function requestAndroidBackgroundLocation() {
    return requestExpoPermission(Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync);
}

// iOS offers precise location only in its first location prompt.
async function requestIosPreciseLocation() {
    const previousResponse = await Location.getForegroundPermissionsAsync();
    if (isPreciseLocationGranted(await Location.requestForegroundPermissionsAsync())) {
        return 'granted';
    }
    return previousResponse.status === 'undetermined' ? 'denied' : 'blocked';
}

// iOS shows this prompt once, and not after "Allow Once", yet canAskAgain is true after every launch.
// The only sign of a prompt is that the app becomes inactive.
async function requestIosBackgroundLocation() {
    const appStates = [];
    const subscription = AppState.addEventListener('change', (state) => appStates.push(state));
    const response = await Location.requestBackgroundPermissionsAsync().finally(() => subscription.remove());
    if (isGranted(response)) {
        return 'granted';
    }
    return [...appStates, AppState.currentState].includes('inactive') ? 'denied' : 'blocked';
}

const REQUESTS_BY_NAME = {
    notifications: requestNotifications,
    calendar: requestCalendar,
    foregroundLocation: requestForegroundLocation,
    ...Platform.select({
        android: {
            preciseLocation: requestAndroidPreciseLocation,
            backgroundLocation: requestAndroidBackgroundLocation,
            contacts: requestContacts,
            callSms: requestCallSms,
        },
        ios: {
            preciseLocation: requestIosPreciseLocation,
            backgroundLocation: requestIosBackgroundLocation,
        },
    }),
};

export async function requestPermission(name) {
    if (name in REQUESTS_BY_NAME) {
        return REQUESTS_BY_NAME[name]();
    }
    const status = await getPermissionStatus();
    return status[name] ? 'granted' : 'blocked';
}
