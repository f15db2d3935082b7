import { getNextUpdatedAt } from './records';

export function getCompletionPatch(task, now) {
    return {
        id: task.id,
        status: 'completed',
        completedAt: now.toISOString(),
        snoozedUntil: null,
        updatedAt: getNextUpdatedAt(task, now),
    };
}

export function getReactivationPatch(task, now) {
    return { id: task.id, status: 'active', completedAt: null, updatedAt: getNextUpdatedAt(task, now) };
}
