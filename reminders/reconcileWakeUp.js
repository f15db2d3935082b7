import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import min from 'lodash/min';
import { selectScheduledTriggers, selectSnoozedTasks } from '../store/selectors';

// Long enough for an exact alarm to be delivered first.
const WAKE_UP_DELAY_SECONDS = 10;
const RETRY_DELAY_MINUTES = 15;

// The wake-up refills the pending requests after a delivery, and retries a failed step while the app is closed.
export async function reconcileWakeUp({ services: { clock, lifecycle }, store }, { hasFailedStep }) {
    const state = store.getState();
    const now = clock.getNow();
    const earliestDueAt = addSeconds(now, -WAKE_UP_DELAY_SECONDS).toISOString();
    const dueTimes = [
        ...selectScheduledTriggers(state).map(({ fireAt }) => fireAt),
        ...selectSnoozedTasks(state).map(({ snoozedUntil }) => snoozedUntil),
        ...(hasFailedStep ? [addMinutes(now, RETRY_DELAY_MINUTES).toISOString()] : []),
    ];
    const nextDueAt = min(dueTimes.filter((dueAt) => dueAt > earliestDueAt));
    await lifecycle.setWakeUp(nextDueAt ? addSeconds(nextDueAt, WAKE_UP_DELAY_SECONDS) : null);
}
