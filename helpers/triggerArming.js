import isEqual from 'lodash/isEqual';
import { findNextOccurrence, toLocalDateTime } from './recurrence';
import { getInitialTimeState } from './timeTriggers';

// A change to a condition field arms the trigger again. A null insideNow or connectedNow means "not known yet".
const ARMING_RULES = {
    time: { conditionFields: ['fireAt', 'repeat'], getInitialState: getInitialTimeState },
    location: {
        conditionFields: ['lat', 'lng', 'radiusM', 'direction'],
        getInitialState: () => ({ insideNow: null, unconfirmedExitAt: null }),
    },
    contact: { conditionFields: ['phoneNumbers', 'events'], getInitialState: () => ({}) },
    wifi: { conditionFields: ['ssid'], getInitialState: () => ({ connectedNow: null, lastConnectionId: null }) },
};

export function armTrigger(trigger, now) {
    const initialState = ARMING_RULES[trigger.type].getInitialState(trigger, now);
    return { ...trigger, ...initialState, state: 'armed', unavailableReason: null, armedAt: now.toISOString() };
}

// A repeat can advance while the editor is open, which leaves an elapsed occurrence in the draft.
function isElapsedOccurrence(draft, trigger, now) {
    if (trigger.type !== 'time' || trigger.repeat === 'none' || draft.repeat !== trigger.repeat) {
        return false;
    }
    const draftDate = new Date(draft.fireAt);
    return draftDate <= now && findNextOccurrence(trigger, new Date(draftDate - 1)).fireAt === draft.fireAt;
}

// trigger is undefined for a new draft.
export function isConditionChanged(draft, trigger, now) {
    if (trigger?.type !== draft.type) {
        return true;
    }
    const isFieldChanged = (field) => !isEqual(draft[field], trigger[field]);
    return ARMING_RULES[draft.type].conditionFields.some(isFieldChanged) && !isElapsedOccurrence(draft, trigger, now);
}

// Applies the editable fields of draft, and keeps the state that events have changed since the editor opened.
export function mergeTriggerDraft(draft, trigger, now) {
    if (isConditionChanged(draft, trigger, now)) {
        const start = draft.type === 'time' && { startLocalDateTime: toLocalDateTime(new Date(draft.fireAt)) };
        return armTrigger({ ...draft, ...start, lastFiredAt: trigger?.lastFiredAt ?? null }, now);
    }
    const merged = draft.type === 'time' ? { ...trigger, enabled: draft.enabled } : { ...trigger, ...draft };
    if (draft.enabled && !trigger.enabled) {
        return armTrigger(merged, now);
    }
    return isEqual(merged, trigger) ? trigger : merged;
}
