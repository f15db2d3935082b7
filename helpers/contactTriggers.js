import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { createPhoneNumberMatcher } from './phoneNumbers';

const COOLDOWN_MS = minutesToMilliseconds(10);

// The cooldown applies per task, so every contact trigger counts, even one that is paused or does not match.
function findTaskIdsInCooldown(triggers, occurredAt) {
    const cooldownStart = new Date(occurredAt - COOLDOWN_MS).toISOString();
    const recentTriggers = triggers.filter(({ lastFiredAt }) => lastFiredAt !== null && lastFiredAt > cooldownStart);
    return new Set(recentTriggers.map(({ taskId }) => taskId));
}

export function evaluateContactEvent(triggers, { type, phoneNumber, occurredAt }, region) {
    const isEventNumber = createPhoneNumberMatcher(phoneNumber, region);
    const taskIdsInCooldown = findTaskIdsInCooldown(triggers, occurredAt);
    return triggers
        .filter(({ events, phoneNumbers }) => events.includes(type) && phoneNumbers.some(isEventNumber))
        .filter(({ enabled, armedAt }) => enabled && new Date(armedAt) <= occurredAt)
        .map((trigger) => ({
            trigger,
            changes: {},
            isMatch: true,
            suppression: taskIdsInCooldown.has(trigger.taskId) ? 'cooldown' : null,
        }));
}
