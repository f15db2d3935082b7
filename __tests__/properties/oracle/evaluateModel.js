import { evaluateConditions } from './contextRules';
import { getActiveTriggers, getOpenReminders, getTriggers, isGranted, LOCATION_PERMISSIONS } from './model';
import { addElapsedOccurrences } from './timeRules';

function updateRegistrations(model, reconciledTypes) {
    const activeTriggers = getActiveTriggers(model.tasks);
    for (const trigger of getTriggers(model.tasks)) {
        const permissionNames = trigger.type === 'time' ? ['notifications'] : LOCATION_PERMISSIONS;
        const isReconciled = reconciledTypes.includes(trigger.type) && isGranted(model, ...permissionNames);
        trigger.isRegistered = activeTriggers.includes(trigger) && (trigger.isRegistered || isReconciled);
    }
}

// Completing, deleting or editing cancels a reminder that is still outstanding. Undo makes it due again.
function updateCancellations(model) {
    const activeKeys = new Set(getActiveTriggers(model.tasks).map(({ key }) => key));
    for (const reminder of model.reminders.filter(({ triggerKey }) => triggerKey !== null)) {
        const isActive = activeKeys.has(reminder.triggerKey);
        if (isActive && reminder.isCancelled) {
            Object.assign(reminder, { isCancelled: false, deadline: Infinity });
        } else if (!isActive && reminder.deadline > model.now) {
            Object.assign(reminder, { isCancelled: true, deadline: model.isInterrupted ? Infinity : model.now });
        }
    }
}

function recordReconciliation(model) {
    model.reconciledAt = model.now;
    if (model.isForeground) {
        model.revokedAtLastLaunch = { ...model.revokedAt };
        model.permissionsRevokedSinceLaunch = new Set(Object.keys(model.revokedAt));
    }
    if (isGranted(model, 'notifications')) {
        model.occurrenceCountSinceRun = 0;
        model.alarmDelayMs = isGranted(model, 'exactAlarms') ? 0 : model.alarmDelayMs;
        for (const reminder of getOpenReminders(model, ['time', 'contact', 'deferred'])) {
            reminder.deadline = model.now;
        }
    }
}

// Runs after each command. reconciledTypes lists the trigger types that the command makes the app reconcile.
export function evaluateModel(model, reconciledTypes = []) {
    const checkedTypes = model.now >= model.locationCheckAt ? ['location'] : [];
    addElapsedOccurrences(model);
    updateRegistrations(model, model.isInterrupted ? [] : [...reconciledTypes, ...checkedTypes]);
    updateCancellations(model);
    evaluateConditions(model);
    if (reconciledTypes.length > 0 && !model.isInterrupted) {
        recordReconciliation(model);
    }
}
