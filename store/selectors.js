import groupBy from 'lodash/groupBy';
import memoizeOne from 'memoize-one';
import { isFixable } from '../helpers/availability';
import { indexById } from '../helpers/records';
import { getTopSortIndex } from '../helpers/taskOrder';
import { hasRemainingOccurrence } from '../helpers/timeTriggers';

// Each result keeps its identity until its inputs change, as zustand's hooks require.

const NO_RECORDS = [];

const indexTasks = memoizeOne(indexById);
const groupTasksByStatus = memoizeOne((tasks) => groupBy(tasks, 'status'));
const groupTriggersByTaskId = memoizeOne((triggers) => {
    const triggersByTaskId = new Map();
    triggers.forEach((trigger) => {
        triggersByTaskId.set(trigger.taskId, [...(triggersByTaskId.get(trigger.taskId) ?? NO_RECORDS), trigger]);
    });
    return triggersByTaskId;
});
const filterTriggersOfActiveTasks = memoizeOne((tasks, triggers) => {
    const tasksById = indexTasks(tasks);
    return triggers.filter(({ taskId }) => tasksById.get(taskId).status === 'active');
});
const groupEnabledTriggersByType = memoizeOne((triggers) =>
    groupBy(
        triggers.filter(({ enabled }) => enabled),
        'type',
    ),
);
const filterBlockedTriggers = memoizeOne((triggers) =>
    triggers.filter(({ unavailableReason }) => isFixable(unavailableReason)),
);
const filterScheduledTriggers = memoizeOne((triggers) => triggers.filter(hasRemainingOccurrence));
const filterSnoozedTasks = memoizeOne((tasks) =>
    tasks.filter(({ status, snoozedUntil }) => snoozedUntil !== null && status === 'active'),
);
const combineCapabilities = memoizeOne((permissions, backgroundLocationSetting, callSmsSupport) => ({
    ...permissions,
    backgroundLocationSetting,
    callSmsSupport,
}));

export function selectTask(state, taskId) {
    return indexTasks(state.tasks).get(taskId);
}

export function selectTasksByStatus(state, status) {
    return groupTasksByStatus(state.tasks)[status] ?? NO_RECORDS;
}

export function selectTaskTriggers(state, taskId) {
    return groupTriggersByTaskId(state.triggers).get(taskId) ?? NO_RECORDS;
}

// A trigger is active when it is not paused and its task is not completed.
export function selectActiveTriggers(state, type) {
    return groupEnabledTriggersByType(filterTriggersOfActiveTasks(state.tasks, state.triggers))[type] ?? NO_RECORDS;
}

// Includes the paused triggers.
export function selectTriggersOfActiveTasks(state, type) {
    return filterTriggersOfActiveTasks(state.tasks, state.triggers).filter((trigger) => trigger.type === type);
}

export function selectBlockedTriggers(state) {
    return filterBlockedTriggers(state.triggers);
}

export function selectCapabilities(state) {
    return combineCapabilities(state.permissions, state.settings.backgroundLocation, state.isCallSmsSupported);
}

// A deleted task keeps its sortIndex reserved while the deletion can be undone.
export function selectNextSortIndex(state) {
    return getTopSortIndex([...state.tasks, ...(state.undoEntry?.tasks ?? NO_RECORDS)]);
}

export function selectScheduledTriggers(state) {
    return filterScheduledTriggers(selectActiveTriggers(state, 'time'));
}

export function selectSnoozedTasks(state) {
    return filterSnoozedTasks(state.tasks);
}
