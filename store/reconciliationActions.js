import isEqual from 'lodash/isEqual';
import { addHistoryEntries } from '../helpers/history';
import { patchRecords } from '../helpers/records';

// Event handlers and reconcilers use these. They change memory only: the running job persists when it ends.
export function createReconciliationActions({ services: { createId }, set, get }) {
    function setCollection(name, data) {
        if (data !== get()[name]) {
            set({ [name]: data });
        }
    }

    function patchRuntimeState(changes) {
        const runtimeState = { ...get().runtimeState, ...changes };
        if (!isEqual(runtimeState, get().runtimeState)) {
            set({ runtimeState });
        }
    }

    function recordOutcomes(outcomes) {
        const entries = outcomes.map(({ taskId, source, outcome, occurredAt }) => ({
            id: createId(),
            taskId,
            source,
            outcome,
            occurredAt,
        }));
        setCollection('history', addHistoryEntries(get().history, entries));
    }

    // A null link removes the task's link.
    function setCalendarLink(taskId, link) {
        const otherLinks = get().calendarLinks.filter((other) => other.taskId !== taskId);
        set({
            calendarLinks: link ? [...otherLinks, link] : otherLinks,
            tasks: patchRecords(get().tasks, [{ id: taskId, calendarEventId: link?.eventId ?? null }]),
        });
    }

    return {
        patchTasks: (patches) => setCollection('tasks', patchRecords(get().tasks, patches)),
        patchTriggers: (patches) => setCollection('triggers', patchRecords(get().triggers, patches)),
        patchRuntimeState,
        enqueueReminders: (reminders) =>
            patchRuntimeState({ unsentReminders: [...get().runtimeState.unsentReminders, ...reminders] }),
        recordOutcomes,
        setCalendarLink,
    };
}
