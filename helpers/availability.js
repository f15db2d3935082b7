import { TRIGGER_TYPES } from './constants';

// In the order in which the user must grant them.
export const LOCATION_PERMISSIONS = ['locationServices', 'foregroundLocation', 'preciseLocation', 'backgroundLocation'];

export const PERMISSION_NAMES = [
    'notifications',
    'exactAlarms',
    'batteryExemption',
    ...LOCATION_PERMISSIONS,
    'contacts',
    'callSms',
    'calendar',
];

// These apply while the status is unknown, so that a failed read does not suppress a reminder.
export const ASSUMED_PERMISSIONS = Object.fromEntries(PERMISSION_NAMES.map((name) => [name, true]));

// A missing prerequisite makes a trigger unavailable. Reading an SSID counts as location access.
const PREREQUISITES = {
    time: ['notifications'],
    location: ['notifications', 'backgroundLocationSetting', ...LOCATION_PERMISSIONS],
    contact: ['callSmsSupport', 'notifications', 'contacts', 'callSms'],
    wifi: ['notifications', ...LOCATION_PERMISSIONS],
};

const UNFIXABLE_REASONS = ['regionLimit', 'callSmsSupport'];

export function getUnavailableReason(triggerType, capabilities) {
    return PREREQUISITES[triggerType].find((name) => !capabilities[name]) ?? null;
}

// Inexact alarms delay a time trigger without blocking it.
export function getRelevantCapabilities(triggerType) {
    return triggerType === 'time' ? [...PREREQUISITES.time, 'exactAlarms'] : PREREQUISITES[triggerType];
}

export function getWarningReason(triggerType, capabilities) {
    return getRelevantCapabilities(triggerType).find((name) => !capabilities[name]) ?? null;
}

export function getSupportedTriggerTypes(capabilities) {
    return TRIGGER_TYPES.filter((type) => type !== 'contact' || capabilities.callSmsSupport);
}

export function isFixable(reason) {
    return reason !== null && !UNFIXABLE_REASONS.includes(reason);
}
