import {
    addReminder,
    allowDeferredReminder,
    getActiveTriggers,
    getOpenReminders,
    getTriggers,
    isGranted,
    LOCATION_PERMISSIONS,
} from './model';

const CONDITION_TYPES = ['location', 'wifi'];
const CONTACT_COOLDOWN_MS = 10 * 60_000;

function isConditionMet(model, trigger) {
    if (trigger.type === 'wifi') {
        return model.ssid === trigger.ssid;
    }
    const isInside = Math.abs(model.positionM - trigger.centerM) <= trigger.radiusM;
    return isInside === (trigger.direction === 'arrive');
}

// iOS reports the network only to a running app.
function isObservable(model, trigger) {
    const isMonitored = trigger.type === 'wifi' ? model.isAndroid || model.isForeground : trigger.isRegistered;
    return isMonitored && !model.isInterrupted && isGranted(model, ...LOCATION_PERMISSIONS);
}

function addEventReminder(model, trigger, fields) {
    addReminder(model, trigger, fields);
    if (model.isInterrupted) {
        addReminder(model, trigger, { allowance: 'delivery not stored' });
    }
}

function evaluateCondition(model, trigger) {
    const isMet = isConditionMet(model, trigger);
    const isObserved = isObservable(model, trigger);
    if (isMet && trigger.isMet === false) {
        allowDeferredReminder(model, trigger);
        // Android identifies each Wi-Fi connection, so it need not have observed the disconnection.
        const isDetectable = trigger.wasObservedUnmet || (model.isAndroid && trigger.type === 'wifi');
        addEventReminder(model, trigger, { allowance: isDetectable ? null : 'transition not observable' });
    } else if (isMet && trigger.isMet === null && !isObserved) {
        addReminder(model, trigger, { allowance: 'initial state not observable' });
    }
    trigger.wasObservedUnmet = !isMet && (isObserved || (trigger.isMet === false && trigger.wasObservedUnmet));
    trigger.isMet = isMet;

    for (const reminder of getOpenReminders(model).filter(({ triggerKey }) => triggerKey === trigger.key)) {
        if (!isGranted(model, 'notifications', ...LOCATION_PERMISSIONS)) {
            reminder.allowance ??= 'trigger unavailable';
        }
        if (!isMet) {
            reminder.allowance ??= 'transition not observable';
        }
        if (!isMet || (isObserved && (reminder.dueAt === model.now || trigger.isRegistered))) {
            reminder.deadline = model.now;
        }
    }
}

// A location or Wi-Fi trigger is due whenever its condition becomes true.
export function evaluateConditions(model) {
    const activeTriggers = getActiveTriggers(model.tasks);
    for (const trigger of getTriggers(model.tasks).filter(({ type }) => CONDITION_TYPES.includes(type))) {
        if (activeTriggers.includes(trigger)) {
            evaluateCondition(model, trigger);
        } else {
            trigger.isMet &&= isConditionMet(model, trigger);
        }
    }
}

export function applyContactEvent(model, eventType, callerName) {
    if (!model.isAndroid || !isGranted(model, 'callSms')) {
        return;
    }
    for (const task of model.tasks) {
        const matchingTriggers = getActiveTriggers([task], ['contact']).filter(
            ({ displayName, events }) => displayName === callerName && events.includes(eventType),
        );
        if (matchingTriggers.length === 0 || task.triggers.some(({ cooldownEndAt }) => model.now < cooldownEndAt)) {
            continue;
        }
        allowDeferredReminder(model, matchingTriggers[0]);
        if (isGranted(model, 'notifications')) {
            addEventReminder(model, matchingTriggers[0], { deadline: model.isInterrupted ? Infinity : model.now });
            for (const trigger of matchingTriggers) {
                trigger.cooldownEndAt = model.now + CONTACT_COOLDOWN_MS;
            }
        }
    }
}
