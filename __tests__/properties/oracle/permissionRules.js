import { getActiveTriggers, isGranted, LOCATION_PERMISSIONS } from './model';
import { allowUnobservedRevocation, allowUnrecordedDeliveries } from './timeRules';

const INEXACT_ALARM_DELAY_MS = 5 * 60_000;
const LOCATION_CHECK_INTERVAL_MS = 15 * 60_000;

export function revokePermission(model, name) {
    model.revokedAt[name] = model.now;
    model.permissionsRevokedSinceLaunch.add(name);
    if (name === 'notifications') {
        allowUnrecordedDeliveries(model, 'revocation time not observable');
    }
    if (name === 'exactAlarms') {
        model.alarmDelayMs = INEXACT_ALARM_DELAY_MS;
    }
    if (model.isAndroid && LOCATION_PERMISSIONS.includes(name)) {
        model.locationCheckAt = Infinity;
        for (const trigger of getActiveTriggers(model.tasks, ['location', 'wifi'])) {
            trigger.isRegistered = false;
        }
    }
}

export function grantPermission(model, name) {
    if (name === 'notifications') {
        allowUnobservedRevocation(model);
    }
    // Android's periodic check cannot detect a revocation that begins and ends between two checks.
    const wasDetected = model.isAndroid && model.now - model.revokedAt[name] >= LOCATION_CHECK_INTERVAL_MS;
    delete model.revokedAt[name];
    if (wasDetected && LOCATION_PERMISSIONS.includes(name) && isGranted(model, ...LOCATION_PERMISSIONS)) {
        model.locationCheckAt = model.now + LOCATION_CHECK_INTERVAL_MS;
    }
}
