import uniqBy from 'lodash/uniqBy';
import { createArmedTrigger, setSnooze } from '../oracle/model';
import { buildTriggerDraft, MINUTE_MS } from './testData';

const UNDO_TIMEOUT_MS = 5000;

function findTask(model, taskIndex, statuses = ['active', 'completed']) {
    const tasks = model.tasks.filter(({ status }) => statuses.includes(status));
    return tasks[taskIndex % tasks.length];
}

// The triggers of one task have distinct keys, so that replacing one always changes its condition.
function getConditionKey({ repeat, startLocalDateTime, label, direction, ssid, displayName, events }) {
    return [repeat, startLocalDateTime?.split('T')[1], label, direction, ssid, displayName, events].join();
}

function addTask(model, { triggers, calendarSync }) {
    const drafts = uniqBy(
        triggers.map((parameters) => buildTriggerDraft(parameters, model.now)),
        getConditionKey,
    );
    const fields = {
        title: `Task ${model.tasks.length}`,
        calendarSync: calendarSync && drafts.some(({ type }) => type === 'time'),
    };
    return {
        runAction: (state) => state.addTask({ ...fields, triggers: drafts }),
        updateModel({ tasks: [{ id }] }) {
            const armedTriggers = drafts.map((draft) => createArmedTrigger(model, id, draft));
            model.tasks.unshift({ ...fields, id, status: 'active', snooze: null, triggers: armedTriggers });
        },
    };
}

// editDrafts maps the app's triggers to the submitted drafts, and changes holds the expected fields of the task.
function createEdit(model, task, editDrafts, changes) {
    const title = `${task.title}*`;
    return {
        runAction(state) {
            const triggers = editDrafts(state.triggers.filter(({ taskId }) => taskId === task.id));
            return state.updateTask(task.id, { title, calendarSync: task.calendarSync, triggers });
        },
        updateModel() {
            Object.assign(task, changes, { title });
            task.calendarSync &&= task.triggers.some(({ type }) => type === 'time');
            model.undoEntry = null;
        },
    };
}

function editTitle(model, { taskIndex }) {
    const task = findTask(model, taskIndex);
    return task && createEdit(model, task, (drafts) => drafts, {});
}

// Replaces the task's first trigger of the same type, or else adds the trigger.
function editTrigger(model, { taskIndex, trigger: parameters }) {
    const task = findTask(model, taskIndex);
    const draft = buildTriggerDraft(parameters, model.now);
    if (!task || task.triggers.map(getConditionKey).includes(getConditionKey(draft))) {
        return null;
    }
    const index = task.triggers.findIndex(({ type }) => type === draft.type);
    const trigger = createArmedTrigger(model, task.id, { ...task.triggers[index], ...draft });
    if (index === -1) {
        return createEdit(model, task, (drafts) => [...drafts, draft], { triggers: [...task.triggers, trigger] });
    }
    return createEdit(model, task, (drafts) => drafts.with(index, { ...draft, id: drafts[index].id }), {
        triggers: task.triggers.with(index, trigger),
        snooze: draft.type === 'time' ? null : task.snooze,
    });
}

function removeFirstTrigger(model, { taskIndex }) {
    const task = findTask(model, taskIndex);
    return task && createEdit(model, task, (drafts) => drafts.slice(1), { triggers: task.triggers.slice(1) });
}

function toggleFirstTrigger(model, { taskIndex }) {
    const task = findTask(model, taskIndex);
    if (!task?.triggers.length) {
        return null;
    }
    const enabled = !task.triggers[0].enabled;
    return createEdit(model, task, (drafts) => drafts.with(0, { ...drafts[0], enabled }), {
        triggers: task.triggers.with(0, createArmedTrigger(model, task.id, { ...task.triggers[0], enabled })),
    });
}

function createUndoableChange(model, task, runAction, changes) {
    return {
        runAction,
        updateModel() {
            const previousFields = {
                status: task.status,
                snooze: task.snooze && { ...task.snooze, isRegistered: false },
            };
            model.undoEntry = { task, previousFields, expiresAt: model.now + UNDO_TIMEOUT_MS };
            Object.assign(task, changes);
        },
    };
}

function completeTask(model, { taskIndex }) {
    const task = findTask(model, taskIndex, ['active']);
    const changes = { status: 'completed', snooze: null };
    return task && createUndoableChange(model, task, (state) => state.completeTask(task.id), changes);
}

function removeTask(model, { taskIndex }) {
    const task = findTask(model, taskIndex);
    return task && createUndoableChange(model, task, (state) => state.removeTask(task.id), { status: 'deleted' });
}

function undoLastChange(model) {
    if (model.undoEntry === null || model.now > model.undoEntry.expiresAt) {
        return null;
    }
    return {
        runAction: (state) => state.undoLastChange(),
        updateModel() {
            Object.assign(model.undoEntry.task, model.undoEntry.previousFields);
            model.undoEntry = null;
        },
    };
}

function restoreTask(model, { taskIndex }) {
    const task = findTask(model, taskIndex, ['completed']);
    if (!task) {
        return null;
    }
    return {
        runAction: (state) => state.restoreTask(task.id),
        updateModel() {
            task.status = 'active';
            task.triggers = task.triggers.map((trigger) => createArmedTrigger(model, task.id, trigger));
            model.undoEntry = null;
        },
    };
}

function snoozeTask(model, { taskIndex }) {
    const task = findTask(model, taskIndex, ['active']);
    if (!task) {
        return null;
    }
    const untilDate = new Date(model.now + 60 * MINUTE_MS);
    return {
        runAction: (state) => state.snoozeTask(task.id, untilDate),
        updateModel: () => setSnooze(model, task, untilDate.toISOString()),
    };
}

// Each returns { runAction(appState), updateModel(appState) }, or nothing when its precondition is false.
export const USER_COMMANDS = {
    addTask,
    editTitle,
    editTrigger,
    removeFirstTrigger,
    toggleFirstTrigger,
    completeTask,
    removeTask,
    undoLastChange,
    restoreTask,
    snoozeTask,
};
