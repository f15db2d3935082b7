import { createSerialQueue } from '../helpers/serialQueue';
import { createAppStore } from '../store/createAppStore';
import { refreshDeviceState } from './deviceState';
import { handleNotificationAction } from './handleNotificationAction';
import { handleRegionReport } from './handleRegionReport';
import { reconcile, runSteps } from './reconcile';
import { createReminderContext } from './reminderContext';
import { enqueueTestReminder } from './sendReminders';

// Creates the store and connects it to the OS. The OS calls this with no UI when it starts the app for an event.
export function startReminders(services) {
    const { eventQueue, lifecycle, locationProvider, notifier } = services;
    const jobQueue = createSerialQueue();
    const store = createAppStore(services, handleCommit);
    const context = createReminderContext(services, store);
    let queuedReconciliation = null;

    // Requests that arrive before the queued run starts share it.
    function requestReconciliation() {
        queuedReconciliation ??= jobQueue.enqueue(() => {
            queuedReconciliation = null;
            return reconcile(context);
        });
        return queuedReconciliation;
    }

    // Reconciliation is queued at the end of the job: events that are already waiting run before it,
    // and jobQueue is not idle between the two.
    async function runThenReconcile(job) {
        let reconciliation;
        await jobQueue.enqueue(async () => {
            await job();
            reconciliation = requestReconciliation();
        });
        await reconciliation;
    }

    // The next reconciliation clears reconciliationError, so the handler's error is also thrown to the service.
    async function runHandler(handler, event) {
        let handlerError = null;
        await runThenReconcile(async () => {
            handlerError = await runSteps(context, [refreshDeviceState, () => handler(context, event)]);
        });
        if (handlerError) {
            throw handlerError;
        }
    }

    async function handleCommit(pendingWrite, { isUndo }) {
        // The task's triggers received no events while it was completed or deleted.
        if (isUndo) {
            context.isRegionRegistrationStale = true;
            context.isWifiStateStale = true;
        }
        await runThenReconcile(() => pendingWrite);
        await jobQueue.waitUntilIdle();
    }

    function handleForeground() {
        context.isRegionRegistrationStale = true;
        return requestReconciliation();
    }

    function handleDelivery(requestId) {
        context.deliveredRequestIds.add(requestId);
        return requestReconciliation();
    }

    // A reconciliation that is already queued must see this delivery, because the press dismissed its notification.
    function handleResponse(response) {
        context.deliveredRequestIds.add(response.notificationId);
        return runHandler(handleNotificationAction, response);
    }

    store.setState({
        requestReconciliation,
        refreshDeviceState: () => refreshDeviceState(context),
        sendTestReminder: () => runHandler(enqueueTestReminder),
        waitUntilIdle: jobQueue.waitUntilIdle,
    });
    runThenReconcile(store.getState().loadCollections);

    notifier.onAction(handleResponse);
    notifier.onDelivery(handleDelivery);
    locationProvider.onRegionReport((report) => runHandler(handleRegionReport, report));
    locationProvider.onPositionChange(requestReconciliation);
    eventQueue.onEvents(requestReconciliation);
    lifecycle.onForeground(handleForeground);

    return store;
}
