import { refreshDeviceState } from './deviceState';
import { handleQueuedEvents } from './handleQueuedEvents';
import { reconcileAvailability } from './reconcileAvailability';
import { reconcileCalendar } from './reconcileCalendar';
import { initializeLocationTriggers, reconcileGeofences } from './reconcileGeofences';
import { initializeWifiTriggers, reconcileMonitors, refreshWifiTriggers } from './reconcileMonitors';
import { reconcilePresentedNotifications } from './reconcilePresentedNotifications';
import { reconcileScheduledNotifications } from './reconcileScheduledNotifications';
import { reconcileWakeUp } from './reconcileWakeUp';
import { sendReminders } from './sendReminders';

// Whatever shows or registers a reminder comes first. Waiting for a position can take seconds, so it comes late.
const RECONCILIATION_STEPS = [
    refreshDeviceState,
    handleQueuedEvents,
    reconcileScheduledNotifications,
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
];

// A failed step does not stop the others. Its error reaches the user as a banner, and the next run retries it.
export async function runSteps(context, steps) {
    const { store } = context;
    if (store.getState().loadStatus !== 'ready') {
        return;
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
}

export function reconcile(context) {
    return runSteps(context, RECONCILIATION_STEPS);
}
