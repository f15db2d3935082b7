import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import min from 'lodash/min';
import { selectScheduledTriggers, selectSnoozedTasks } from '../store/selectors';

// Long enough for an exact alarm to be delivered first.
const WAKE_UP_DELAY_SECONDS = 10;
const RETRY_DELAY_MINUTES = 15;

// The wake-up refills the pending requests after a delivery, and retries a failure while the app is closed.
export async function reconcileWakeUp({ services: { clock, lifecycle }, store }, { hasFailedStep }) {
    const isStored = await store.getState().persistChanges();
    const needsRetry = hasFailedStep || !isStored;
    const state = store.getState();
    const now = clock.getNow();
    const dueTimes = [
        ...selectScheduledTriggers(state).map(({ fireAt }) => fireAt),
        ...selectSnoozedTasks(state).map(({ snoozedUntil }) => snoozedUntil),
        ...(needsRetry ? [addMinutes(now, RETRY_DELAY_MINUTES).toISOString()] : []),
    ];
    // An elapsed dueAt causes an immediate wake-up. That suits one that elapsed during this run, but would loop
    // for one that this run could not process.
    const canProcessElapsed = state.permissions.notifications && !hasFailedStep;
    const earliestDueAt = addSeconds(now, -WAKE_UP_DELAY_SECONDS).toISOString();
    const nextDueAt = min(dueTimes.filter((dueAt) => canProcessElapsed || dueAt > earliestDueAt));
    await lifecycle.setWakeUp(nextDueAt ? addSeconds(nextDueAt, WAKE_UP_DELAY_SECONDS) : null);
}
