import { getRegionId } from '../helpers/geofences';
import { evaluateRegionReport } from '../helpers/locationTriggers';
import { selectActiveTriggers } from '../store/selectors';
import { applyEvaluations } from './applyEvaluations';
import { sendReminders } from './sendReminders';

async function applyRegionReport(context, { regionId, isInside }, position) {
    const { services, store } = context;
    const now = services.clock.getNow();
    const triggers = selectActiveTriggers(store.getState(), 'location').filter(
        (trigger) => getRegionId(trigger) === regionId,
    );
    const evaluations = evaluateRegionReport(triggers, { isInside, position }, now);
    applyEvaluations(store, evaluations, { id: services.createId(), type: 'location', occurredAt: now });
    await sendReminders(context);
}

export async function handleRegionReport(context, report) {
    let position;
    try {
        position = report.isInside ? null : await context.services.locationProvider.getLastKnownPosition();
    } catch (error) {
        // The OS does not repeat an exit, so it is applied without a position.
        await applyRegionReport(context, report, null);
        throw error;
    }
    await applyRegionReport(context, report, position);
}
