import { getClockRewindPatches } from '../helpers/clockChanges';

// iOS sends a closed app no event for a clock change, so every reconciliation compares the timestamps.
export function rewindAfterClockChange({ services: { clock }, store }) {
    const { triggers, patchTriggers } = store.getState();
    patchTriggers(getClockRewindPatches(triggers, clock.getNow()));
}
