import uniqueId from 'lodash/uniqueId';

// The files in this directory state the specified behaviour independently, so they import nothing from the app.

export const ALL_TYPES = ['time', 'location', 'wifi', 'contact'];
export const LOCATION_PERMISSIONS = ['locationServices', 'backgroundLocation'];

export function createModel(platform, startAt) {
    return {
        isAndroid: platform === 'android',
        now: Date.parse(startAt),
        // Every position and region lies on one meridian, this many metres north of the origin.
        positionM: 1000,
        ssid: null,
        // The time of revocation, by permission name.
        revokedAt: {},
        revokedAtLastLaunch: {},
        permissionsRevokedSinceLaunch: new Set(),
        locationCheckAt: Infinity,
        alarmDelayMs: 0,
        occurrenceCountSinceRun: 0,
        reconciledAt: null,
        isForeground: false,
        // True from an injected fault until the next launch.
        isInterrupted: false,
        arePermissionsUnreadable: false,
        tasks: [],
        undoEntry: null,
        lastResponse: null,
        reminders: [],
    };
}

export function isGranted(model, ...names) {
    return names.every((name) => !(name in model.revokedAt));
}

// key identifies one arming. isRegistered becomes true once the app has had a chance to register it with the OS.
export function createArmedTrigger(model, taskId, draft) {
    return { ...draft, taskId, key: uniqueId(), evaluatedUntil: model.now, isRegistered: false, isMet: null };
}

export function getTriggers(tasks) {
    return tasks.flatMap(({ triggers, snooze }) => (snooze ? [...triggers, snooze] : triggers));
}

export function getActiveTriggers(tasks, types = ALL_TYPES) {
    return getTriggers(tasks.filter(({ status }) => status === 'active')).filter(
        ({ enabled, type }) => enabled && types.includes(type),
    );
}

export function setSnooze(model, task, fireAt) {
    task.snooze = createArmedTrigger(model, task.id, { type: 'time', enabled: true, repeat: 'none', fireAt });
}

// One delivery must occur from dueAt to deadline. With an allowance, which names the reason, it only may occur.
// A deadline of Infinity is replaced as soon as the app is able to deliver.
export function addReminder(model, trigger, fields) {
    model.reminders.push({
        taskId: trigger.taskId,
        triggerKey: trigger.key,
        type: trigger.type,
        subject: trigger.label ?? trigger.ssid ?? trigger.displayName ?? null,
        dueAt: model.now,
        deadline: Infinity,
        allowance: null,
        isCancelled: false,
        ...fields,
    });
}

export function getOpenReminders(model, types = [...ALL_TYPES, 'deferred']) {
    return model.reminders.filter(({ deadline, type }) => deadline > model.now && types.includes(type));
}

// An app that cannot read the permissions keeps a blocked reminder queued until notifications are granted.
export function allowDeferredReminder(model, trigger, fields) {
    if (model.arePermissionsUnreadable && !isGranted(model, 'notifications')) {
        addReminder(model, trigger, {
            ...fields,
            type: 'deferred',
            triggerKey: null,
            allowance: 'permission not readable',
        });
    }
}

// A fault can fall between showing an outstanding reminder and storing that it was shown.
export function interruptModel(model, callName) {
    model.isInterrupted = true;
    model.arePermissionsUnreadable = callName === 'permissions.getStatus';
    for (const reminder of getOpenReminders(model)) {
        model.reminders.push({ ...reminder, deadline: Infinity, allowance: 'delivery not stored' });
        allowDeferredReminder(model, reminder, { subject: reminder.subject });
    }
}
