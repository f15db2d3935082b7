import isMatch from 'lodash/isMatch';
import union from 'lodash/union';
import { planRequests } from '../helpers/notificationPlan';
import { indexById } from '../helpers/records';
import { runAll, runEach } from '../helpers/runEach';
import { selectLocale } from '../locales/locale';
import { getTimeBody } from '../locales/notificationText';
import { selectScheduledTriggers, selectSnoozedTasks, selectTask } from '../store/selectors';
import { processElapsedOccurrences, readNotificationSnapshot } from './elapsedOccurrences';
import { areTimeTriggersDeferred } from './reloadAfterTimeZoneChange';
import { configureNotifier, sendReminders } from './sendReminders';

function getExpectedRequests({ services, store }, now) {
    const state = store.getState();
    const locale = selectLocale(state);
    const isIos = services.platform === 'ios';
    const { requests, isTruncated } = planRequests({
        triggers: selectScheduledTriggers(state),
        snoozedTasks: selectSnoozedTasks(state),
        canRepeat: isIos,
        now,
    });
    return requests.map(({ id, taskId, fireAt, trigger, pattern }, index) => {
        const dueAt = new Date(fireAt);
        const timeBody = getTimeBody({ trigger, dueAt, shownAt: dueAt }, locale);
        // Android wakes the app to schedule more requests. On iOS only the user can.
        const needsLaunch = isIos && isTruncated && index === requests.length - 1;
        const body = needsLaunch ? `${timeBody}\n${locale.t('notification.openApp')}` : timeBody;
        const scheduleKey = pattern ? `${trigger.repeat} ${trigger.startLocalDateTime}` : fireAt;
        return {
            id,
            dueAt,
            pattern,
            payload: { id, taskId, title: selectTask(state, taskId).title, body, scheduleKey },
        };
    });
}

async function scheduleRequest({ services: { clock, notifier }, store }, { id, dueAt, pattern, payload }) {
    await (pattern ? notifier.scheduleRepeating(id, pattern, payload) : notifier.schedule(id, dueAt, payload));
    // iOS can suspend the app until after dueAt. A repeating request then starts with the following occurrence.
    if (pattern && dueAt <= clock.getNow()) {
        return;
    }
    const { runtimeState, patchRuntimeState } = store.getState();
    patchRuntimeState({ scheduledRequestIds: union(runtimeState.scheduledRequestIds, [id]).sort() });
}

// iOS can deliver a dated request slightly before its time.
function wasDeliveredEarly({ deliveredRequestIds }, { id, pattern }) {
    return !pattern && deliveredRequestIds.has(id);
}

// An unplanned request stays while nothing replaces it: its reminder is not shown yet, or scheduling is not permitted.
function isRequestStillNeeded(state, requestId) {
    if (state.permissions.notifications) {
        return state.runtimeState.unsentReminders.some(({ id }) => id === requestId);
    }
    return selectScheduledTriggers(state).some(({ notificationId }) => requestId.startsWith(notificationId));
}

async function cancelObsoleteRequests(context, requests, pendingPayloadsById) {
    const { permissions, patchRuntimeState, persistChanges } = context.store.getState();
    const keptRequests = requests.filter(
        (request) => pendingPayloadsById.has(request.id) || wasDeliveredEarly(context, request),
    );
    // Without permission the requests stay pending, in case it is granted while the app is closed.
    // The OS may suppress them until then, so none is listed as evidence of a delivery.
    patchRuntimeState({
        scheduledRequestIds: permissions.notifications ? keptRequests.map(({ id }) => id).sort() : [],
    });

    const requestsById = indexById(requests);
    const obsoleteIds = [...pendingPayloadsById.keys()].filter(
        (id) => !requestsById.has(id) && !isRequestStillNeeded(context.store.getState(), id),
    );
    // A cancelled request that storage still lists would later count as delivered, so the write must succeed first.
    if (obsoleteIds.length > 0 && (await persistChanges())) {
        await runEach(obsoleteIds, (id) => context.services.notifier.cancel(id));
    }
}

async function scheduleMissingRequests(context, requests, pendingPayloadsById) {
    const { services, store } = context;
    const { permissions } = store.getState();
    if (!permissions.notifications) {
        return;
    }
    // Android lists a request even after a force-stop or a permission change has deleted its alarm.
    const areAlarmsStale =
        services.platform === 'android' && context.scheduledWithExactAlarms !== permissions.exactAlarms;
    const missingRequests = requests
        .filter(({ id, payload }) => areAlarmsStale || !isMatch(pendingPayloadsById.get(id), payload))
        .filter((request) => !wasDeliveredEarly(context, request));

    await runEach(missingRequests, (request) => scheduleRequest(context, request));
    context.scheduledWithExactAlarms = permissions.exactAlarms;
}

// One snapshot serves all steps, so every occurrence is either processed as elapsed or planned as upcoming.
export async function reconcileScheduledNotifications(context) {
    if (areTimeTriggersDeferred(context)) {
        return;
    }
    const snapshot = await readNotificationSnapshot(context);
    processElapsedOccurrences(context, snapshot);

    const requests = getExpectedRequests(context, snapshot.now);
    const pendingPayloadsById = indexById(snapshot.pendingPayloads);
    await runAll([
        () => configureNotifier(context),
        // An elapsed request is cancelled only after its reminder has been shown.
        () => sendReminders(context),
        () => cancelObsoleteRequests(context, requests, pendingPayloadsById),
        () => scheduleMissingRequests(context, requests, pendingPayloadsById),
    ]);
}
