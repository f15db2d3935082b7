import { indexById, patchRecords } from '../helpers/records';
import { sortTasks } from '../helpers/taskOrder';
import { armTrigger } from '../helpers/triggerArming';
import { parseBackup, serializeBackup } from './backupFormat';
import { selectNextSortIndex, selectTask } from './selectors';
import { assertCollectionsFit } from './sizeLimit';

function findIncomingRecords(localRecords, backupRecords) {
    const localRecordsById = indexById(localRecords);
    return {
        added: backupRecords.filter(({ id }) => !localRecordsById.has(id)),
        newer: backupRecords.filter(({ id, updatedAt }) => updatedAt > localRecordsById.get(id)?.updatedAt),
    };
}

// Added tasks go on top in their own order. A newer version keeps the local sortIndex and calendar event.
function mergeTasks(state, { added, newer }, now) {
    const nowIso = now.toISOString();
    const removeElapsedSnooze = (task) => (task.snoozedUntil > nowIso ? task : { ...task, snoozedUntil: null });
    const firstSortIndex = selectNextSortIndex(state) - added.length + 1;
    const addedTasks = sortTasks(added).map((task, index) => ({
        ...removeElapsedSnooze(task),
        sortIndex: firstSortIndex + index,
        calendarEventId: null,
    }));
    const patches = newer.map((task) => {
        const { sortIndex, calendarEventId } = selectTask(state, task.id);
        return { ...removeElapsedSnooze(task), sortIndex, calendarEventId };
    });
    return [...addedTasks, ...patchRecords(state.tasks, patches)];
}

export function createBackupActions({ services: { clock, createId }, get, commit }) {
    // Contact ids are specific to one address book. Matching uses the phone numbers.
    function importTrigger(trigger, now) {
        return armTrigger({ ...trigger, id: createId(), ...(trigger.type === 'contact' && { contactId: '' }) }, now);
    }

    async function importBackup(text) {
        const backup = parseBackup(text);
        const state = get();
        const now = clock.getNow();
        const tasks = findIncomingRecords(state.tasks, backup.tasks);
        const places = findIncomingRecords(state.savedPlaces, backup.savedPlaces);
        const importedTasksById = indexById([...tasks.added, ...tasks.newer]);

        const changes = {
            tasks: mergeTasks(state, tasks, now),
            triggers: [
                ...state.triggers.filter(({ taskId }) => !importedTasksById.has(taskId)),
                ...backup.triggers
                    .filter(({ taskId }) => importedTasksById.has(taskId))
                    .map((trigger) => importTrigger(trigger, now)),
            ],
            savedPlaces: [...patchRecords(state.savedPlaces, places.newer), ...places.added],
        };
        assertCollectionsFit(state, changes);
        await commit({ ...changes, undoEntry: null });

        return {
            addedTaskCount: tasks.added.length,
            updatedTaskCount: tasks.newer.length,
            addedPlaceCount: places.added.length,
            updatedPlaceCount: places.newer.length,
        };
    }

    return { exportBackup: () => serializeBackup(get(), clock.getNow()), importBackup };
}
