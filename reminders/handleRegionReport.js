import { getRegionId } from '../helpers/geofences';
import { evaluateRegionReport } from '../helpers/locationTriggers';
import { selectActiveTriggers } from '../store/selectors';
import { applyEvaluations } from './applyEvaluations';
import { sendReminders } from './sendReminders';

export async function handleRegionReport(context, { regionId, isInside }) {
    const { services, store } = context;
    let position = null;
    try {
        position = isInside ? null : await services.locationProvider.getLastKnownPosition();
    } finally {
        // The OS does not repeat an exit, so the report is applied even when the position cannot be read.
        const now = services.clock.getNow();
        const triggers = selectActiveTriggers(store.getState(), 'location').filter(
            (trigger) => getRegionId(trigger) === regionId,
        );
        const evaluations = evaluateRegionReport(triggers, { isInside, position }, now);
        applyEvaluations(store, evaluations, { id: services.createId(), type: 'location', occurredAt: now });
        await sendReminders(context);
    }
}
