import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { getDistanceM } from './distance';

const INITIAL_REPORT_TIMEOUT_MS = minutesToMilliseconds(1);
const MAX_FIX_AGE_MS = minutesToMilliseconds(1);
const UNCONFIRMED_EXIT_COOLDOWN_MS = minutesToMilliseconds(10);
const MAX_RELIABLE_ACCURACY_M = 50;

export function isAwaitingInitialState(trigger, now) {
    return trigger.insideNow === null && now - new Date(trigger.armedAt) <= INITIAL_REPORT_TIMEOUT_MS;
}

// A coarse fix that overlaps the boundary decides nothing; the first OS report then initialises insideNow.
export function getInitialLocationState(trigger, position) {
    const distanceM = getDistanceM(position, trigger);
    const isAmbiguous =
        position.accuracyM > MAX_RELIABLE_ACCURACY_M && Math.abs(distanceM - trigger.radiusM) < position.accuracyM;
    return { insideNow: isAmbiguous ? null : distanceM <= trigger.radiusM };
}

function isExitUnconfirmed(trigger, position, now) {
    return (
        position !== null &&
        now - position.timestamp < MAX_FIX_AGE_MS &&
        position.accuracyM > MAX_RELIABLE_ACCURACY_M &&
        getDistanceM(position, trigger) <= trigger.radiusM + 2 * position.accuracyM
    );
}

function isCooldownActive(startedAt, now) {
    return startedAt !== null && now - new Date(startedAt) < UNCONFIRMED_EXIT_COOLDOWN_MS;
}

function evaluateEntry(trigger, now) {
    if (trigger.direction === 'leave') {
        return { trigger, changes: { insideNow: true, state: 'armed' }, isMatch: false };
    }
    const isSuppressed = trigger.lastFiredAt !== null && isCooldownActive(trigger.unconfirmedExitAt, now);
    return {
        trigger,
        changes: { insideNow: true },
        isMatch: true,
        suppression: isSuppressed ? 'unconfirmedExit' : null,
    };
}

function evaluateExit(trigger, position, now) {
    const isUnconfirmed = isExitUnconfirmed(trigger, position, now);
    if (trigger.direction === 'arrive') {
        const unconfirmedExitAt = isUnconfirmed ? now.toISOString() : null;
        return { trigger, changes: { insideNow: false, state: 'armed', unconfirmedExitAt }, isMatch: false };
    }
    const isSuppressed = isUnconfirmed && isCooldownActive(trigger.lastFiredAt, now);
    return {
        trigger,
        changes: { insideNow: false },
        isMatch: true,
        suppression: isSuppressed ? 'unconfirmedExit' : null,
    };
}

// The OS reports a state, and repeats it on each registration, so only a change of insideNow is a transition.
export function evaluateRegionReport(triggers, { isInside, position }, now) {
    return triggers
        .filter(({ insideNow }) => insideNow !== isInside)
        .map((trigger) => {
            if (isAwaitingInitialState(trigger, now)) {
                return { trigger, changes: { insideNow: isInside }, isMatch: false };
            }
            return isInside ? evaluateEntry(trigger, now) : evaluateExit(trigger, position, now);
        });
}
