import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import union from 'lodash/union';
import { indexById, removeRecords } from '../helpers/records';
import { runEach } from '../helpers/runEach';
import { createSerialQueue } from '../helpers/serialQueue';
import { sortTasks } from '../helpers/taskOrder';
import {
    COLLECTION_NAMES,
    getEmptyCollection,
    getStorageKey,
    parseCollection,
    serializeCollection,
} from './collections';
import { recordCollectionSize } from './sizeLimit';

const NAMES_IN_EVERY_BACKUP = ['tasks', 'triggers'];

// A kill between two writes can leave records whose task was never written, or is already deleted.
function removeOrphans({ tasks, triggers, history }) {
    const tasksById = indexById(tasks);
    const isOrphan = ({ taskId }) => taskId !== null && !tasksById.has(taskId);
    return { triggers: removeRecords(triggers, isOrphan), history: removeRecords(history, isOrphan) };
}

// No stored task may lack its triggers, so they are written before a new task and removed after a deleted one.
function getWriteOrder(storedTasks = [], tasks) {
    const isOnlyDeletion = tasks.length < storedTasks.length && differenceBy(tasks, storedTasks, 'id').length === 0;
    return isOnlyDeletion ? union(['tasks'], COLLECTION_NAMES) : COLLECTION_NAMES;
}

export function createPersistence({ storage, clock }, set, get) {
    const writeQueue = createSerialQueue();
    // The data that storage holds for each name, compared by reference. A missing name is always written.
    const storedCollections = {};
    // The stored text for each name, until the load has succeeded or the text has been copied to a backup key.
    const textsToBackUp = new Map();

    function markAsStored(name, data, text) {
        storedCollections[name] = data;
        recordCollectionSize(data, text);
    }

    async function backUpTexts(names) {
        const timestamp = clock.getNow().toISOString();
        for (const name of names) {
            const text = textsToBackUp.get(name);
            if (typeof text === 'string') {
                await storage.setItem(`${getStorageKey(name)}.backup.${timestamp}`, text);
            }
        }
    }

    async function readCollections() {
        // A rejected read does not stop the others, so "Start over" can back up every readable value.
        await runEach(COLLECTION_NAMES, async (name) => {
            textsToBackUp.set(name, await storage.getItem(getStorageKey(name)));
        });
        const collections = {};
        const statuses = {};
        for (const name of COLLECTION_NAMES) {
            const { status, data } = parseCollection(name, textsToBackUp.get(name));
            collections[name] = name === 'tasks' ? sortTasks(data) : data;
            statuses[name] = status;
        }
        if (Object.values(statuses).includes('newerFormat')) {
            return { loadStatus: 'newerFormat' };
        }

        const corruptNames = COLLECTION_NAMES.filter((name) => statuses[name] === 'corrupt');
        const repairs = removeOrphans(collections);
        if (corruptNames.length > 0) {
            await backUpTexts(union(NAMES_IN_EVERY_BACKUP, corruptNames));
            repairs.runtimeState = { ...collections.runtimeState, hasRecoveryNotice: true };
        }
        for (const name of difference(COLLECTION_NAMES, corruptNames)) {
            markAsStored(name, collections[name], textsToBackUp.get(name));
        }
        textsToBackUp.clear();
        return { ...collections, ...repairs, loadStatus: 'ready' };
    }

    async function loadCollections() {
        set(await readCollections().catch((loadError) => ({ loadStatus: 'failed', loadError })));
    }

    async function writeCollection(name, data) {
        if (data !== storedCollections[name]) {
            const text = serializeCollection(data);
            await storage.setItem(getStorageKey(name), text);
            markAsStored(name, data, text);
        }
    }

    // A reminder is stored before its trigger is stored as fired, and the recovery notice before the repair.
    // The other fields of runtimeState mark events and actions as processed, so they follow the triggers and tasks.
    async function writePendingMessages({ unsentReminders, hasRecoveryNotice }) {
        const storedState = storedCollections.runtimeState ?? getEmptyCollection('runtimeState');
        const hasNewReminder = differenceBy(unsentReminders, storedState.unsentReminders, 'id').length > 0;
        if (hasNewReminder || (hasRecoveryNotice && !storedState.hasRecoveryNotice)) {
            await writeCollection('runtimeState', { ...storedState, unsentReminders, hasRecoveryNotice });
        }
    }

    async function writeChangedCollections() {
        const state = get();
        if (state.loadStatus !== 'ready') {
            return false;
        }
        try {
            // After "Start over", whatever could be read is copied before it is overwritten.
            await backUpTexts(COLLECTION_NAMES);
            textsToBackUp.clear();
            await writePendingMessages(state.runtimeState);
            for (const name of getWriteOrder(storedCollections.tasks, state.tasks)) {
                await writeCollection(name, state[name]);
            }
        } catch (saveError) {
            set({ saveError });
            return false;
        }
        if (state.saveError) {
            set({ saveError: null });
        }
        return true;
    }

    // Resolves to whether the current state is now stored.
    function persistChanges() {
        return writeQueue.enqueue(writeChangedCollections);
    }

    return { loadCollections, persistChanges };
}
