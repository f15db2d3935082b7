import { findNextOccurrence, getOccurrenceDate, toLocalDateTime } from './recurrence';

// notificationId is the prefix of the trigger's request ids. It is null once no occurrence remains.
export function hasRemainingOccurrence(trigger) {
    return trigger.type === 'time' && trigger.notificationId !== null;
}

export function canFireAgain(trigger) {
    return trigger.type !== 'time' || hasRemainingOccurrence(trigger);
}

export function isExpired(trigger) {
    return trigger.type === 'time' && trigger.repeat === 'none' && trigger.fireAt <= trigger.armedAt;
}

export function getInitialTimeState(trigger, now) {
    const notificationId = `${trigger.id}:${now.getTime()}`;
    if (trigger.repeat === 'none') {
        return { occurrenceIndex: 0, notificationId: new Date(trigger.fireAt) > now ? notificationId : null };
    }
    return { ...findNextOccurrence(trigger, now), notificationId };
}

export function getOccurrenceRequestId(trigger, occurrenceIndex) {
    return `${trigger.notificationId}:${occurrenceIndex}`;
}

export function getRepeatingRequestId(trigger) {
    return `${trigger.notificationId}:repeating`;
}

export function getSnoozeRequestId(task) {
    return `${task.id}:snooze:${task.snoozedUntil}`;
}

// The stored fireAt of a repeat is stale after a change of time zone.
export function getLocalFireAt(trigger) {
    return trigger.repeat === 'none'
        ? trigger.fireAt
        : getOccurrenceDate(trigger, trigger.occurrenceIndex).toISOString();
}

// A move east can skip the local time of an occurrence. Once a later occurrence has elapsed, that one replaces it.
export function mayHaveSkippedOccurrence(trigger, now) {
    return getLocalFireAt(trigger) < trigger.fireAt && getOccurrenceDate(trigger, trigger.occurrenceIndex + 1) > now;
}

// Returns the latest elapsed occurrence, and the changes that move the trigger past it.
export function advanceTimeTrigger(trigger, now) {
    if (trigger.repeat === 'none') {
        return {
            requestId: getOccurrenceRequestId(trigger, 0),
            changes: { state: 'fired', unavailableReason: null, lastFiredAt: trigger.fireAt, notificationId: null },
        };
    }
    const nextOccurrence = findNextOccurrence(trigger, now, trigger.occurrenceIndex);
    const elapsedIndex = nextOccurrence.occurrenceIndex - 1;
    return {
        requestId: getOccurrenceRequestId(trigger, elapsedIndex),
        changes: { ...nextOccurrence, lastFiredAt: getOccurrenceDate(trigger, elapsedIndex).toISOString() },
    };
}

// Accepts a draft too, whose repeat may start in the past.
export function getNextFireDate({ fireAt, repeat, startLocalDateTime }, now) {
    const date = new Date(fireAt);
    if (repeat === 'none' || date > now) {
        return date;
    }
    return new Date(
        findNextOccurrence({ repeat, startLocalDateTime: startLocalDateTime ?? toLocalDateTime(date) }, now).fireAt,
    );
}

export function isElapsedOneOff({ type, repeat, fireAt }, now) {
    return type === 'time' && repeat === 'none' && new Date(fireAt) <= now;
}
