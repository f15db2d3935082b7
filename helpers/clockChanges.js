import { addMinutes } from 'date-fns/addMinutes';
import { armTrigger } from './triggerArming';

// A network time correction moves the clock back by seconds, which must not repeat a reminder.
const CLOCK_TOLERANCE_MINUTES = 1;

// A later timestamp was recorded before the clock was set back.
export function getLatestValidDate(now) {
    return addMinutes(now, CLOCK_TOLERANCE_MINUTES);
}

// Only a time trigger is armed again: insideNow and connectedNow do not depend on the clock.
function rewindTrigger(trigger, now) {
    const rewoundTrigger = { ...trigger, armedAt: now.toISOString(), lastFiredAt: null };
    return trigger.type === 'time' ? armTrigger(rewoundTrigger, now) : rewoundTrigger;
}

// A trigger whose armedAt or lastFiredAt is in the future would not fire until the clock had passed it.
export function getClockRewindPatches(triggers, now) {
    const latestValidAt = getLatestValidDate(now).toISOString();
    const isInFuture = (datetime) => datetime !== null && datetime > latestValidAt;
    return triggers
        .filter(({ armedAt, lastFiredAt }) => isInFuture(armedAt) || isInFuture(lastFiredAt))
        .map((trigger) => rewindTrigger(trigger, now));
}
