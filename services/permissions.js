import { Linking, Platform } from 'react-native';
import ContextEvents from '../modules/context-events';
import { requestPermission } from './permissionRequests';
import { getPermissionStatus } from './permissionStatus';

const ANDROID_SETTINGS_PAGES = {
    notifications: 'notifications',
    exactAlarms: 'exactAlarms',
    batteryExemption: 'batteryOptimization',
    locationServices: 'locationServices',
};

function openSettings(name) {
    if (Platform.OS === 'android' && name in ANDROID_SETTINGS_PAGES) {
        return ContextEvents.openSystemSettings(ANDROID_SETTINGS_PAGES[name]);
    }
    // The app's own page lists the remaining permissions, and is the only one that iOS lets an app open.
    return Linking.openSettings();
}

export function createPermissions() {
    return { getStatus: getPermissionStatus, request: requestPermission, openSettings };
}
