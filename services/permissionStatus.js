import * as Calendar from 'expo-calendar/legacy';
import * as Contacts from 'expo-contacts';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { PermissionsAndroid, Platform } from 'react-native';
import ContextEvents from '../modules/context-events';
import { REMINDER_CHANNEL_ID } from './notifier';

export const CALL_SMS_PERMISSIONS = [
    PermissionsAndroid.PERMISSIONS.READ_PHONE_STATE,
    PermissionsAndroid.PERMISSIONS.READ_CALL_LOG,
    PermissionsAndroid.PERMISSIONS.RECEIVE_SMS,
    PermissionsAndroid.PERMISSIONS.READ_SMS,
];

// iOS restricts neither alarms nor battery use, and has no contact triggers.
const IOS_FIXED_STATUS = { exactAlarms: true, batteryExemption: true, contacts: false, callSms: false };

// On Android a response's granted field can be true while the app's notifications are switched off.
export function isGranted(response) {
    return response.status === 'granted';
}

export function isPreciseLocationGranted(response) {
    return isGranted(response) && (response.android?.accuracy === 'fine' || response.ios?.accuracy === 'full');
}

export async function isReminderChannelBlocked() {
    if (Platform.OS !== 'android') {
        return false;
    }
    const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
    return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getCommonStatus() {
    const [notifications, isChannelBlocked, locationServices, foreground, background, calendar] = await Promise.all([
        Notifications.getPermissionsAsync(),
        isReminderChannelBlocked(),
        Location.hasServicesEnabledAsync(),
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Calendar.getCalendarPermissionsAsync(),
    ]);
    return {
        notifications: isGranted(notifications) && !isChannelBlocked,
        locationServices,
        foregroundLocation: isGranted(foreground),
        preciseLocation: isPreciseLocationGranted(foreground),
        backgroundLocation: isGranted(background),
        calendar: isGranted(calendar),
    };
}

async function getAndroidStatus() {
    const [contacts, ...callSmsGrants] = await Promise.all([
        Contacts.getPermissionsAsync(),
        ...CALL_SMS_PERMISSIONS.map((permission) => PermissionsAndroid.check(permission)),
    ]);
    return {
        exactAlarms: ContextEvents.canScheduleExactAlarms(),
        batteryExemption: ContextEvents.isIgnoringBatteryOptimizations(),
        contacts: isGranted(contacts),
        callSms: callSmsGrants.every(Boolean),
    };
}

// Also runs in background launches, so none of these calls may prompt or require an Android activity.
export async function getPermissionStatus() {
    const [commonStatus, platformStatus] = await Promise.all([
        getCommonStatus(),
        Platform.OS === 'android' ? getAndroidStatus() : IOS_FIXED_STATUS,
    ]);
    return { ...commonStatus, ...platformStatus };
}
