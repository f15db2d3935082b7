import { evaluateContactEvent } from '../helpers/contactTriggers';
import { evaluateWifiEvent } from '../helpers/wifiTriggers';
import { selectActiveTriggers, selectTriggersOfActiveTasks } from '../store/selectors';
import { applyEvaluations } from './applyEvaluations';
import { sendReminders } from './sendReminders';

const REASONS_THAT_DROP_REGIONS = ['boot', 'appUpdate', 'locationSetting'];

function applySystemEvent(context, { reason }) {
    if (REASONS_THAT_DROP_REGIONS.includes(reason)) {
        context.isRegionRegistrationStale = true;
    }
    if (reason === 'appUpdate') {
        // As at boot, Android discards the alarms that elapse during an update.
        context.store.getState().patchRuntimeState({ scheduledRequestIds: [] });
    }
}

function evaluateEvent({ services, store }, { type, payload, occurredAt }) {
    if (type === 'wifi') {
        return evaluateWifiEvent(selectActiveTriggers(store.getState(), 'wifi'), payload, occurredAt);
    }
    const contactEvent = { type, phoneNumber: payload.phoneNumber ?? '', occurredAt };
    return evaluateContactEvent(
        selectTriggersOfActiveTasks(store.getState(), 'contact'),
        contactEvent,
        services.localization.getPhoneRegion(),
    );
}

function applyEvent(context, event) {
    if (event.type === 'system') {
        applySystemEvent(context, event.payload);
    } else {
        applyEvaluations(context.store, evaluateEvent(context, event), event);
    }
}

export async function handleQueuedEvents(context) {
    const { services, store } = context;
    const events = await services.eventQueue.getPendingEvents();
    if (events.length === 0) {
        return;
    }
    const { runtimeState, patchRuntimeState, persistChanges } = store.getState();
    for (const event of events.filter(({ id }) => !runtimeState.processedEventIds.includes(id))) {
        applyEvent(context, { ...event, occurredAt: new Date(event.occurredAt) });
    }
    context.unacknowledgedEventIds = events.map(({ id }) => id);
    patchRuntimeState({ processedEventIds: context.unacknowledgedEventIds });
    await sendReminders(context);
    await persistChanges();
}

// This follows the other steps, so a kill at any point replays the events and starts reconciliation again.
export async function acknowledgeQueuedEvents(context) {
    const { services, store, unacknowledgedEventIds } = context;
    if (unacknowledgedEventIds.length > 0 && (await store.getState().persistChanges())) {
        await services.eventQueue.acknowledgeEvents(unacknowledgedEventIds);
        context.unacknowledgedEventIds = [];
    }
}
