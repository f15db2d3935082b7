import noop from 'lodash/noop';
import { applyContactEvent, evaluateConditions } from '../oracle/contextRules';
import { ALL_TYPES, getActiveTriggers, isGranted, setSnooze } from '../oracle/model';
import { grantPermission, revokePermission } from '../oracle/permissionRules';
import { addElapsedOccurrences, allowUnrecordedDeliveries, getNextDueAt } from '../oracle/timeRules';
import { MINUTE_MS, NATIONAL_NUMBERS, toCoordinates } from './testData';

const ANDROID_ONLY_PERMISSIONS = ['exactAlarms', 'callSms'];
const KILLED_APP_FIELDS = { isForeground: false, undoEntry: null };

function createStateChange(model, runEvent, changes) {
    return { runEvent, updateModel: () => Object.assign(model, changes) };
}

function advanceTime({ model, device }, { durationMs }) {
    return createStateChange(model, () => device.advanceTime(durationMs), { now: model.now + durationMs });
}

function advanceToNextDueTime(context, { offsetMs }) {
    const { tasks, now } = context.model;
    const durationMs = Math.min(...getActiveTriggers(tasks, ['time']).map(getNextDueAt)) + offsetMs - now;
    return durationMs > 0 && durationMs < Infinity ? advanceTime(context, { durationMs }) : null;
}

function rebootDevice({ model, device }, { downtimeMs }) {
    return {
        runEvent: () => device.rebootDevice({ downtimeMs }),
        updateModel() {
            if (model.isAndroid) {
                allowUnrecordedDeliveries(model, 'boot catch-up');
            }
            Object.assign(model, KILLED_APP_FIELDS, { now: model.now + downtimeMs });
            addElapsedOccurrences(model, model.now);
            // The shutdown ends the Wi-Fi connection, and the device then connects again.
            evaluateConditions({ ...model, ssid: null });
        },
        reconciledTypes: model.isAndroid ? ALL_TYPES : [],
    };
}

function togglePermission({ model, device }, { permission }) {
    if (!model.isAndroid && ANDROID_ONLY_PERMISSIONS.includes(permission)) {
        return null;
    }
    const wasGranted = isGranted(model, permission);
    const isBroadcast =
        model.isAndroid && (permission === 'notifications' || (permission === 'exactAlarms' && !wasGranted));
    const backgroundTypes = isBroadcast ? ['time'] : [];
    return {
        runEvent: () => device.setPermission(permission, wasGranted ? 'blocked' : 'granted'),
        updateModel: () => (wasGranted ? revokePermission : grantPermission)(model, permission),
        reconciledTypes: model.isForeground ? ALL_TYPES : backgroundTypes,
    };
}

// A notification button opens the app on iOS only.
function createResponse({ model, device }, { id, action }) {
    return {
        ...createStateChange(model, () => device.pressNotificationAction(id, action), {
            isForeground: model.isForeground || !model.isAndroid,
        }),
        reconciledTypes: model.isAndroid ? ['time'] : ALL_TYPES,
    };
}

function pressNotificationAction(context, { action }) {
    const { model, device } = context;
    const notification = device.getPresentedNotifications().at(-1);
    if (!notification) {
        return null;
    }
    const response = createResponse(context, { ...notification, action });
    return {
        ...response,
        updateModel() {
            response.updateModel();
            model.lastResponse = { ...notification, action };
            const task = model.tasks.find(({ id }) => id === notification.taskId);
            if (action === 'snooze') {
                setSnooze(model, task, new Date(model.now + 15 * MINUTE_MS).toISOString());
            } else {
                Object.assign(task, { status: 'completed', snooze: null });
            }
        },
    };
}

// A response to a later delivery with the same id would be a new response, not a duplicate.
function repeatLastResponse(context) {
    const { lastResponse } = context.model;
    const delivery = context.device.getDeliveredNotifications().findLast(({ id }) => id === lastResponse?.id);
    return delivery && delivery.deliveredAt === lastResponse.deliveredAt ? createResponse(context, lastResponse) : null;
}

function dismissNotifications({ device }) {
    const ids = device.getPresentedNotifications().map(({ id }) => id);
    return { runEvent: () => Promise.all(ids.map((id) => device.dismissNotification(id))), updateModel: noop };
}

// Each returns { runEvent(), updateModel(), reconciledTypes }, or null when its precondition is false.
export const DEVICE_COMMANDS = {
    advanceTime,
    advanceToNextDueTime,
    rebootDevice,
    togglePermission,
    pressNotificationAction,
    repeatLastResponse,
    retryLastResponse: (context) => createResponse(context, context.model.lastResponse),
    dismissNotifications,
    repeatRegionReports: ({ device }) => ({ runEvent: device.reportRegions, updateModel: noop }),
    roamWifi: ({ device }) => ({ runEvent: device.roamWifi, updateModel: noop }),
    setPosition: ({ model, device }, { positionM }) =>
        createStateChange(model, () => device.setPosition(toCoordinates(positionM)), { positionM }),
    setNetwork: ({ model, device }, { ssid }) =>
        createStateChange(model, () => (ssid === null ? device.disconnectWifi() : device.connectWifi(ssid)), { ssid }),
    emitContactEvent: ({ model, device }, { type, callerName }) => ({
        runEvent: () => device.emitContactEvent({ type, phoneNumber: NATIONAL_NUMBERS[callerName] }),
        updateModel: () => applyContactEvent(model, type, callerName),
    }),
    launchApp: ({ model, device }) => ({
        ...createStateChange(model, device.launchApp, { isForeground: true }),
        reconciledTypes: ALL_TYPES,
    }),
    moveAppToBackground: ({ model, device }) =>
        createStateChange(model, device.moveAppToBackground, { isForeground: false }),
    killApp: ({ model, device }) => createStateChange(model, device.killApp, KILLED_APP_FIELDS),
};
