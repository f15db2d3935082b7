import difference from 'lodash/difference';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import {
    advanceTimeTrigger,
    getLocalFireAt,
    getRepeatingRequestId,
    getSnoozeRequestId,
    mayHaveSkippedOccurrence,
} from '../helpers/timeTriggers';
import { selectLocale } from '../locales/locale';
import { getTimeBody } from '../locales/notificationText';
import { selectScheduledTriggers, selectSnoozedTasks } from '../store/selectors';

// now is read first, so an occurrence that elapses during the reads still counts as upcoming.
export async function readNotificationSnapshot({ services: { clock, notifier } }) {
    const now = clock.getNow();
    const pendingPayloads = await notifier.getScheduled();
    const presentedNotifications = await notifier.getPresented();
    return { now, pendingPayloads, presentedNotifications };
}

// Newest first.
function findElapsedOccurrences(state, now) {
    const nowIso = now.toISOString();
    const timeOccurrences = selectScheduledTriggers(state)
        .filter(({ fireAt }) => fireAt <= nowIso)
        .map((trigger) => {
            const { requestId, changes } = advanceTimeTrigger(trigger, now);
            const patch = { id: trigger.id, ...changes };
            return {
                source: 'time',
                taskId: trigger.taskId,
                occurredAt: changes.lastFiredAt,
                requestId,
                trigger,
                patch,
            };
        });
    const snoozeOccurrences = selectSnoozedTasks(state)
        .filter(({ snoozedUntil }) => snoozedUntil <= nowIso)
        .map((task) => {
            const requestId = getSnoozeRequestId(task);
            const patch = { id: task.id, snoozedUntil: null };
            return {
                source: 'snooze',
                taskId: task.id,
                occurredAt: task.snoozedUntil,
                requestId,
                trigger: null,
                patch,
            };
        });
    return orderBy([...timeOccurrences, ...snoozeOccurrences], 'occurredAt', 'desc');
}

// Every delivery of a repeating request has the same id, so deliveredAt identifies the occurrence.
function isDeliveryConfirmed({ requestId, trigger, occurredAt }, { deliveredRequestIds }, { presentedNotifications }) {
    const isOfOccurrence = ({ id, deliveredAt }) =>
        id === requestId ||
        (trigger !== null && id === getRepeatingRequestId(trigger) && deliveredAt >= Date.parse(occurredAt));
    return deliveredRequestIds.has(requestId) || presentedNotifications.some(isOfOccurrence);
}

// Background delivery runs no JavaScript, so delivery is inferred: the OS accepted the request and no longer holds it.
function wasDelivered(occurrence, context, snapshot) {
    const { requestId, trigger } = occurrence;
    const { scheduledRequestIds } = context.store.getState().runtimeState;
    const isSameRequest = ({ id }) => id === requestId;
    if (isDeliveryConfirmed(occurrence, context, snapshot)) {
        return true;
    }
    if (trigger && scheduledRequestIds.includes(getRepeatingRequestId(trigger))) {
        return true;
    }
    return scheduledRequestIds.includes(requestId) && !snapshot.pendingPayloads.some(isSameRequest);
}

// These occurrences stay elapsed, and are shown once notifications are allowed. Each enters the history once.
function recordBlockedOccurrences(state, occurrences) {
    const { lastBlockedOccurrenceAt } = state.runtimeState;
    const unrecorded = occurrences.filter(
        ({ occurredAt }) => lastBlockedOccurrenceAt === null || occurredAt > lastBlockedOccurrenceAt,
    );
    if (unrecorded.length > 0) {
        state.recordOutcomes(unrecorded.map((occurrence) => ({ ...occurrence, outcome: 'permissionMissing' })));
        state.patchRuntimeState({ lastBlockedOccurrenceAt: unrecorded[0].occurredAt });
    }
}

// Android discards the alarms that elapse while it is off, so after a boot no request proves a delivery.
function resetRequestsAfterBoot({ services, store }) {
    const bootCount = services.lifecycle.getBootCount();
    const { runtimeState, patchRuntimeState } = store.getState();
    if (bootCount !== runtimeState.bootCount) {
        patchRuntimeState({ bootCount, scheduledRequestIds: [] });
    }
}

function moveRepeatsToLocalTime({ store, deliveredRequestIds }, now) {
    const state = store.getState();
    const staleTriggers = selectScheduledTriggers(state).filter(
        (trigger) => trigger.fireAt !== getLocalFireAt(trigger),
    );
    // A repeating request stays pending when it skips an occurrence, so it does not prove that delivery.
    const unprovenIds = staleTriggers
        .filter((trigger) => mayHaveSkippedOccurrence(trigger, now))
        .map(getRepeatingRequestId)
        .filter((id) => !deliveredRequestIds.has(id));
    state.patchRuntimeState({ scheduledRequestIds: difference(state.runtimeState.scheduledRequestIds, unprovenIds) });
    state.patchTriggers(staleTriggers.map((trigger) => ({ id: trigger.id, fireAt: getLocalFireAt(trigger) })));
}

// Moves time triggers and snoozes past the clock, and queues one reminder for each task that the OS did not remind of.
export function processElapsedOccurrences(context, snapshot) {
    resetRequestsAfterBoot(context);
    moveRepeatsToLocalTime(context, snapshot.now);

    const state = context.store.getState();
    const [occurrences, blockedOccurrences] = partition(
        findElapsedOccurrences(state, snapshot.now),
        (occurrence) => state.permissions.notifications || isDeliveryConfirmed(occurrence, context, snapshot),
    );
    recordBlockedOccurrences(state, blockedOccurrences);

    const results = occurrences.map((occurrence) => ({
        ...occurrence,
        outcome: wasDelivered(occurrence, context, snapshot) ? 'delivered' : 'deliveredLate',
    }));
    const lateResults = uniqBy(
        results.filter(({ outcome }) => outcome === 'deliveredLate'),
        'taskId',
    );
    const getPatches = (source) => results.filter((result) => result.source === source).map(({ patch }) => patch);

    state.patchTriggers(getPatches('time'));
    state.patchTasks(getPatches('snooze'));
    state.recordOutcomes(results);
    state.enqueueReminders(
        lateResults.map(({ requestId, taskId, trigger, occurredAt }) => ({
            id: requestId,
            taskId,
            body: getTimeBody({ trigger, dueAt: new Date(occurredAt), shownAt: snapshot.now }, selectLocale(state)),
        })),
    );
}
