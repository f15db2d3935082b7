import { canReloadWithoutLoss } from '../store/editorActions';

// iOS has already moved its repeating requests to the new time zone. Under the stale one, an occurrence that is
// still upcoming could count as delivered, so time triggers are processed only after the reload.
export function areTimeTriggersDeferred({ services: { localization, platform }, store }) {
    return platform === 'ios' && localization.isTimeZoneStale() && canReloadWithoutLoss(store.getState());
}

// Hermes reads the time zone once for each runtime. The reload waits until it would lose nothing,
// and the start-up reconciliation then moves the repeats.
export async function reloadAfterTimeZoneChange({ services: { localization }, store }) {
    if (!localization.isTimeZoneStale()) {
        return;
    }
    await store.getState().persistChanges();
    if (canReloadWithoutLoss(store.getState())) {
        await localization.reloadApp();
    }
}
