import { addHistoryEntries } from '../helpers/history';
import { patchRecords, removeRecords } from '../helpers/records';
import { moveTaskToIndex, sortTasks } from '../helpers/taskOrder';
import { getCompletionPatch, getReactivationPatch } from '../helpers/taskStatus';
import { armTrigger } from '../helpers/triggerArming';
import { selectTask, selectTasksByStatus, selectTaskTriggers } from './selectors';

// Each action is idempotent: one that no longer applies changes nothing.
export function createTaskListActions({ services: { clock }, set, get, commit }) {
    const patchTask = (patch) => patchRecords(get().tasks, [patch]);

    async function completeTask(taskId) {
        const task = selectTask(get(), taskId);
        if (task?.status === 'active') {
            const undoEntry = { kind: 'completed', tasks: [task] };
            await commit({ tasks: patchTask(getCompletionPatch(task, clock.getNow())), undoEntry });
        }
    }

    async function restoreTask(taskId) {
        const task = selectTask(get(), taskId);
        if (task?.status === 'completed') {
            const now = clock.getNow();
            const armedTriggers = selectTaskTriggers(get(), taskId).map((trigger) => armTrigger(trigger, now));
            const triggers = patchRecords(get().triggers, armedTriggers);
            await commit({ tasks: patchTask(getReactivationPatch(task, now)), triggers, undoEntry: null });
        }
    }

    async function snoozeTask(taskId, untilDate) {
        if (selectTask(get(), taskId)?.status === 'active') {
            await commit({ tasks: patchTask({ id: taskId, snoozedUntil: untilDate.toISOString() }) });
        }
    }

    // Moves the task to the index of the target task.
    async function moveTask(taskId, targetTaskId) {
        const { tasks } = get();
        const [fromIndex, toIndex] = [taskId, targetTaskId].map((id) => tasks.indexOf(selectTask(get(), id)));
        if (fromIndex !== -1 && toIndex !== -1 && fromIndex !== toIndex) {
            await commit({ tasks: moveTaskToIndex(tasks, fromIndex, toIndex) });
        }
    }

    // offset counts tasks with the same status.
    async function moveTaskByOffset(taskId, offset) {
        const task = selectTask(get(), taskId);
        const visibleTasks = selectTasksByStatus(get(), task.status);
        await moveTask(taskId, visibleTasks[visibleTasks.indexOf(task) + offset]?.id);
    }

    async function removeTasks(removedTasks) {
        if (removedTasks.length === 0) {
            return;
        }
        const { tasks, triggers, history, editor } = get();
        const removedIds = new Set(removedTasks.map(({ id }) => id));
        const isOfRemovedTask = ({ taskId }) => removedIds.has(taskId);
        await commit({
            tasks: removeRecords(tasks, ({ id }) => removedIds.has(id)),
            triggers: removeRecords(triggers, isOfRemovedTask),
            history: removeRecords(history, isOfRemovedTask),
            editor: removedIds.has(editor.taskId) ? { ...editor, isOpen: false } : editor,
            undoEntry: {
                kind: 'deleted',
                tasks: removedTasks,
                triggers: triggers.filter(isOfRemovedTask),
                history: history.filter(isOfRemovedTask),
            },
        });
    }

    function revertCompletion({ tasks: [{ id, snoozedUntil }] }) {
        return { tasks: patchTask({ ...getReactivationPatch(selectTask(get(), id), clock.getNow()), snoozedUntil }) };
    }

    function revertDeletion(undoEntry) {
        const { tasks, triggers, history } = get();
        return {
            tasks: sortTasks([...tasks, ...undoEntry.tasks]),
            triggers: [...triggers, ...undoEntry.triggers],
            history: addHistoryEntries(history, undoEntry.history),
        };
    }

    // Unlike restoreTask, this does not arm the triggers again.
    async function undoLastChange() {
        const { undoEntry } = get();
        if (undoEntry) {
            const changes = undoEntry.kind === 'completed' ? revertCompletion(undoEntry) : revertDeletion(undoEntry);
            await commit({ ...changes, undoEntry: null }, { isUndo: true });
        }
    }

    return {
        completeTask,
        restoreTask,
        snoozeTask,
        moveTask,
        moveTaskByOffset,
        removeTask: (taskId) => removeTasks(get().tasks.filter(({ id }) => id === taskId)),
        clearCompletedTasks: () => removeTasks(selectTasksByStatus(get(), 'completed')),
        undoLastChange,
        expireUndoEntry: () => set({ undoEntry: null }),
    };
}
