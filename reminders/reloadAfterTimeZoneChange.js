import { hasUnsavedChanges } from '../store/editorActions';

// Hermes reads the time zone once for each runtime. The reload waits until it would lose nothing,
// and the start-up reconciliation then moves the repeats.
export async function reloadAfterTimeZoneChange({ services: { localization }, store }) {
    if (!localization.isTimeZoneStale()) {
        return;
    }
    const isStored = await store.getState().persistChanges();
    if (isStored && !hasUnsavedChanges(store.getState().editor)) {
        await localization.reloadApp();
    }
}
