import { getUnavailableReason } from '../helpers/availability';
import { TRIGGER_TYPES } from '../helpers/constants';
import { getRegionId, MAX_MONITORED_REGIONS } from '../helpers/geofences';
import { canFireAgain } from '../helpers/timeTriggers';
import { selectCapabilities, selectTask } from '../store/selectors';

export async function reconcileAvailability({ services, store }) {
    const registeredIds = new Set(await services.locationProvider.getRegionIds());
    const state = store.getState();
    const reasonsByType = new Map(
        TRIGGER_TYPES.map((type) => [type, getUnavailableReason(type, selectCapabilities(state))]),
    );

    function isBeyondRegionLimit(trigger) {
        return (
            trigger.type === 'location' &&
            registeredIds.size === MAX_MONITORED_REGIONS &&
            !registeredIds.has(getRegionId(trigger))
        );
    }

    function getReason(trigger) {
        const reason = reasonsByType.get(trigger.type) ?? (isBeyondRegionLimit(trigger) ? 'regionLimit' : null);
        const isAffected =
            reason !== null &&
            trigger.enabled &&
            canFireAgain(trigger) &&
            selectTask(state, trigger.taskId).status === 'active';
        return isAffected ? reason : null;
    }

    function createPatch(trigger) {
        const unavailableReason = getReason(trigger);
        return { id: trigger.id, state: unavailableReason === null ? 'armed' : 'unavailable', unavailableReason };
    }

    // An event can set the state of an unavailable trigger, so the state is compared as well as the reason.
    function isStale(trigger) {
        const reason = getReason(trigger);
        return trigger.unavailableReason !== reason || (reason !== null && trigger.state !== 'unavailable');
    }

    state.patchTriggers(state.triggers.filter(isStale).map(createPatch));
}
