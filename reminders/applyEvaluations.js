import uniqBy from 'lodash/uniqBy';
import { getUnavailableReason } from '../helpers/availability';
import { isWithinTimeWindow } from '../helpers/timeWindows';
import { selectLocale } from '../locales/locale';
import { getEventBody } from '../locales/notificationText';
import { selectCapabilities } from '../store/selectors';

function getOutcome({ trigger, isMatch, suppression }, capabilities, occurredAt) {
    if (!isMatch) {
        return null;
    }
    if (!isWithinTimeWindow(trigger.timeWindow, occurredAt)) {
        return 'outsideWindow';
    }
    if (getUnavailableReason(trigger.type, capabilities) !== null) {
        return 'permissionMissing';
    }
    return suppression ?? 'delivered';
}

function getTriggerPatch({ trigger, changes, outcome, occurredAt }) {
    if (outcome !== 'delivered') {
        return { id: trigger.id, ...changes };
    }
    return {
        id: trigger.id,
        ...changes,
        lastFiredAt: occurredAt,
        state: trigger.type === 'contact' ? 'armed' : 'fired',
    };
}

// An evaluation is a rule's result for one trigger and one event: { trigger, changes, isMatch, suppression }.
// Triggers are joined by OR, so an event causes at most one reminder and one history entry per task.
export function applyEvaluations(store, evaluations, event) {
    const state = store.getState();
    const capabilities = selectCapabilities(state);
    const occurredAt = event.occurredAt.toISOString();
    const results = evaluations.map((evaluation) => ({
        ...evaluation,
        taskId: evaluation.trigger.taskId,
        source: evaluation.trigger.type,
        outcome: getOutcome(evaluation, capabilities, event.occurredAt),
        occurredAt,
    }));
    const matches = results.filter(({ isMatch }) => isMatch);
    const deliveries = uniqBy(
        matches.filter(({ outcome }) => outcome === 'delivered'),
        'taskId',
    );

    state.patchTriggers(results.map(getTriggerPatch));
    state.recordOutcomes(uniqBy([...deliveries, ...matches], 'taskId'));
    state.enqueueReminders(
        deliveries.map(({ taskId, trigger }) => ({
            id: `${event.id}:${taskId}`,
            taskId,
            body: getEventBody(trigger, event.type, selectLocale(state)),
        })),
    );
}
