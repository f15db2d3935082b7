import { refreshDeviceState } from './deviceState';
import { acknowledgeQueuedEvents, handleQueuedEvents } from './handleQueuedEvents';
import { reconcileAvailability } from './reconcileAvailability';
import { reconcileCalendar } from './reconcileCalendar';
import { initializeLocationTriggers, reconcileGeofences } from './reconcileGeofences';
import { initializeWifiTriggers, reconcileMonitors, refreshWifiTriggers } from './reconcileMonitors';
import { reconcilePresentedNotifications } from './reconcilePresentedNotifications';
import { reconcileScheduledNotifications } from './reconcileScheduledNotifications';
import { reconcileWakeUp } from './reconcileWakeUp';
import { reloadAfterTimeZoneChange } from './reloadAfterTimeZoneChange';
import { rewindAfterClockChange } from './rewindAfterClockChange';
import { sendReminders } from './sendReminders';

// Whatever shows or registers a reminder comes first. Waiting for a position can take seconds, so it comes late.
const RECONCILIATION_STEPS = [
    refreshDeviceState,
    rewindAfterClockChange,
    handleQueuedEvents,
    reconcileScheduledNotifications,
    // The two steps above send reminders too, except after a failed read or an early return.
    sendReminders,
    reconcileGeofences,
    reconcileMonitors,
    initializeWifiTriggers,
    refreshWifiTriggers,
    reconcileAvailability,
    reconcilePresentedNotifications,
    reconcileCalendar,
    initializeLocationTriggers,
    reconcileWakeUp,
    acknowledgeQueuedEvents,
    reloadAfterTimeZoneChange,
];

// A failed step does not stop the others. The first error is shown as a banner and returned; the next run retries.
export async function runSteps(context, steps) {
    const { store } = context;
    if (store.getState().loadStatus !== 'ready') {
        return null;
    }
    let reconciliationError = null;
    for (const runStep of steps) {
        try {
            await runStep(context, { hasFailedStep: reconciliationError !== null });
        } catch (error) {
            reconciliationError ??= error;
        }
    }
    if (reconciliationError !== store.getState().reconciliationError) {
        store.setState({ reconciliationError });
    }
    await store.getState().persistChanges();
    return reconciliationError;
}

export function reconcile(context) {
    return runSteps(context, RECONCILIATION_STEPS);
}
