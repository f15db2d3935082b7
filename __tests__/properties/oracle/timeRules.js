import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addReminder, allowDeferredReminder, getActiveTriggers, getOpenReminders, isGranted } from './model';

const ADD_PERIODS = { daily: addDays, weekly: addWeeks, monthly: addMonths };
const MAX_PENDING_REQUESTS = 60;
const WAKE_UP_DELAY_MS = 10_000;

// Returns Infinity when no occurrence remains.
export function getNextDueAt({ repeat, fireAt, startLocalDateTime, evaluatedUntil }) {
    if (repeat === 'none') {
        return Date.parse(fireAt) > evaluatedUntil ? Date.parse(fireAt) : Infinity;
    }
    for (let periodCount = 0; ; periodCount += 1) {
        const dueAt = ADD_PERIODS[repeat](new Date(startLocalDateTime), periodCount).getTime();
        if (dueAt > evaluatedUntil) {
            return dueAt;
        }
    }
}

// Each repeat on iOS can occupy one of the 60 requests permanently.
function isRequestPending(model, trigger) {
    const repeats = getActiveTriggers(model.tasks, ['time']).filter(({ repeat }) => repeat !== 'none');
    const capacity = MAX_PENDING_REQUESTS - (model.isAndroid ? 0 : repeats.length);
    const isRefilled = model.isAndroid && !model.isInterrupted;
    return trigger.isRegistered && (isRefilled || model.occurrenceCountSinceRun <= capacity);
}

function addOccurrence(model, trigger, dueAt, poweredOnAt) {
    const isDiscarded = model.isAndroid && dueAt <= poweredOnAt;
    const isPunctual = isGranted(model, 'notifications') && isRequestPending(model, trigger) && !isDiscarded;
    const deadline = isPunctual ? Math.max(dueAt + model.alarmDelayMs, poweredOnAt) : Infinity;
    addReminder(model, trigger, { dueAt, deadline });
    allowDeferredReminder(model, trigger);

    const wasRevoked = model.permissionsRevokedSinceLaunch.has('notifications');
    if (model.isInterrupted) {
        addReminder(model, trigger, { dueAt, allowance: 'delivery not stored' });
    } else if (!model.isAndroid && isGranted(model, 'notifications') && wasRevoked) {
        // The app cannot tell whether the permission returned before or after dueAt.
        addReminder(model, trigger, { dueAt, allowance: 'grant not observable on iOS' });
    }
}

// Adds every occurrence up to model.now, in order. Nothing is delivered before poweredOnAt.
export function addElapsedOccurrences(model, poweredOnAt = 0) {
    const triggers = getActiveTriggers(model.tasks, ['time']);
    const getEarliestDueAt = () => Math.min(...triggers.map(getNextDueAt));
    for (let dueAt = getEarliestDueAt(); dueAt <= model.now; dueAt = getEarliestDueAt()) {
        const dueTriggers = triggers.filter((trigger) => getNextDueAt(trigger) === dueAt);
        model.occurrenceCountSinceRun += dueTriggers.length;
        for (const trigger of dueTriggers) {
            addOccurrence(model, trigger, dueAt, poweredOnAt);
            trigger.evaluatedUntil = dueAt;
        }
    }
}

// The app records a background delivery at its next run, which on Android is a wake-up soon after dueAt.
// A reboot or a revocation before that run removes the evidence, so the app may show the reminder again.
export function allowUnrecordedDeliveries(model, allowance) {
    const wakeUpDelayMs = model.isAndroid ? WAKE_UP_DELAY_MS + model.alarmDelayMs : Infinity;
    const recordedUntil = Math.max(model.reconciledAt, model.now - wakeUpDelayMs);
    const unrecordedReminders = model.reminders.filter(
        (reminder) => reminder.type === 'time' && reminder.allowance === null && reminder.dueAt > recordedUntil,
    );
    model.reminders.push(...unrecordedReminders.map((reminder) => ({ ...reminder, deadline: Infinity, allowance })));
    // An inexact alarm that is still pending is lost too, so only the app can deliver it.
    for (const reminder of getOpenReminders(model, ['time'])) {
        reminder.deadline = Infinity;
    }
}

// To an app that never ran without the permission, a suppressed notification looks like a dismissed one.
export function allowUnobservedRevocation(model) {
    const revokedAt = model.revokedAt.notifications;
    if (!model.isAndroid && !model.revokedAtLastLaunch.notifications) {
        for (const reminder of getOpenReminders(model, ['time']).filter(({ dueAt }) => dueAt > revokedAt)) {
            reminder.allowance = 'revocation not observable on iOS';
        }
    }
}

// After an interrupted change, the OS can hold the requests of the discarded version until launchAt.
export function allowObsoleteRequests(model, discardedTasks, launchAt) {
    const activeKeys = getActiveTriggers(model.tasks).map(({ key }) => key);
    for (const trigger of getActiveTriggers(discardedTasks, ['time']).filter(({ key }) => !activeKeys.includes(key))) {
        let dueAt = getNextDueAt(trigger);
        while (dueAt <= launchAt) {
            addReminder(model, trigger, { dueAt, allowance: 'request not cancelled' });
            dueAt = getNextDueAt({ ...trigger, evaluatedUntil: dueAt });
        }
    }
}
