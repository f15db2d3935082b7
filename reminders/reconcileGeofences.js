import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { LOCATION_PERMISSIONS } from '../helpers/availability';
import { chooseMonitoredRegions, getRegionId, getRegions, MAX_MONITORED_REGIONS } from '../helpers/geofences';
import { getInitialLocationState, isAwaitingInitialState } from '../helpers/locationTriggers';
import { selectActiveTriggers } from '../store/selectors';

function findTriggersAwaitingState({ services, store }) {
    const now = services.clock.getNow();
    return selectActiveTriggers(store.getState(), 'location').filter((trigger) => isAwaitingInitialState(trigger, now));
}

// A trigger saved without permission, or beyond the region limit, is armed only when its monitoring starts.
// Otherwise the first report of its region would count as a transition.
function armUnmonitoredTriggers({ services, store }, monitoredIds, registeredIds) {
    const state = store.getState();
    const armedAt = services.clock.getNow().toISOString();
    const triggers = selectActiveTriggers(state, 'location')
        .filter((trigger) => trigger.insideNow === null && monitoredIds.includes(getRegionId(trigger)))
        .filter((trigger) => trigger.state === 'unavailable' || !registeredIds.includes(getRegionId(trigger)));
    state.patchTriggers(triggers.map(({ id }) => ({ id, armedAt })));
}

async function registerRegions(context, regions) {
    const { locationProvider } = context.services;
    const monitoredIds = regions.map(({ id }) => id);
    const registeredIds = await locationProvider.getRegionIds();
    armUnmonitoredTriggers(context, monitoredIds, registeredIds);

    const awaitingTriggers = findTriggersAwaitingState(context).filter((trigger) =>
        monitoredIds.includes(getRegionId(trigger)),
    );
    // A new trigger can share a registered region. Registering again makes the OS report that region's state.
    const needsReport = difference(awaitingTriggers, context.triggersWithRequestedReport).length > 0;
    const isStale = context.isRegionRegistrationStale && regions.length > 0;
    if (isStale || needsReport || xor(monitoredIds, registeredIds).length > 0) {
        await locationProvider.setRegions(regions);
        context.triggersWithRequestedReport = awaitingTriggers;
    }
    context.isRegionRegistrationStale = false;
}

export async function reconcileGeofences(context) {
    const { locationProvider } = context.services;
    const state = context.store.getState();
    const regions = state.settings.backgroundLocation ? getRegions(selectActiveTriggers(state, 'location')) : [];
    // Registration is refused without these. The registered regions stay, and iOS resumes them without a launch.
    if (regions.length > 0 && LOCATION_PERMISSIONS.some((name) => !state.permissions[name])) {
        // Android drops the regions meanwhile, although getRegionIds still lists them.
        context.isRegionRegistrationStale = true;
        return;
    }
    const isOverLimit = regions.length > MAX_MONITORED_REGIONS;
    const position = isOverLimit ? await locationProvider.getLastKnownPosition() : null;
    await registerRegions(context, chooseMonitoredRegions(regions, position));
    await locationProvider.setUpdatesEnabled(isOverLimit);
}

// This runs after registration, so that closing the app during the wait for a position loses nothing.
export async function initializeLocationTriggers(context) {
    if (findTriggersAwaitingState(context).length === 0) {
        return;
    }
    const position = await context.services.locationProvider.getCurrentPosition();
    if (position) {
        const toPatch = (trigger) => ({ id: trigger.id, ...getInitialLocationState(trigger, position) });
        context.store.getState().patchTriggers(findTriggersAwaitingState(context).map(toPatch));
    }
}
