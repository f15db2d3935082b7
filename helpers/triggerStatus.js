import { isElapsedOneOff, isExpired } from './timeTriggers';

// The state to show beside a trigger: 'paused', 'repeatEnded', 'expired', 'overdue' or null.
export function getTriggerStatus(trigger, isTaskCompleted, now) {
    if (isTaskCompleted && trigger.type === 'time' && trigger.repeat !== 'none') {
        return 'repeatEnded';
    }
    if (!trigger.enabled) {
        return 'paused';
    }
    if (!isElapsedOneOff(trigger, now)) {
        return null;
    }
    return isTaskCompleted || isExpired(trigger) ? 'expired' : 'overdue';
}
