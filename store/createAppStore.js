import { createStore } from 'zustand/vanilla';
import { ASSUMED_PERMISSIONS } from '../helpers/availability';
import { createBackupActions } from './backupActions';
import { COLLECTION_NAMES, getEmptyCollection } from './collections';
import { createDraftActions } from './draftActions';
import { parseDraft } from './draftSchemas';
import { createEditorActions, INITIAL_EDITOR } from './editorActions';
import { createPersistence } from './persistence';
import { createPlaceActions } from './placeActions';
import { createReconciliationActions } from './reconciliationActions';
import { settingsSchema } from './recordSchemas';
import { createTaskListActions } from './taskListActions';

function createInitialState({ callSmsMonitor, localization }) {
    return {
        // tasks is always sorted by sortIndex.
        ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getEmptyCollection(name)])),
        // 'loading', 'ready', 'failed' or 'newerFormat'. Nothing is written or reconciled unless it is 'ready'.
        loadStatus: 'loading',
        loadError: null,
        saveError: null,
        reconciliationError: null,
        permissions: ASSUMED_PERMISSIONS,
        deviceLocale: localization.getDeviceLocale(),
        isCallSmsSupported: callSmsMonitor.isSupported,
        undoEntry: null,
        editor: INITIAL_EDITOR,
        isLocationRationaleVisible: false,
        // The task whose notification was tapped, until the UI has opened it.
        tappedTaskId: null,
    };
}

// onCommit receives the pending write of each change that the user makes.
export function createAppStore(services, onCommit) {
    return createStore((set, get) => {
        const persistence = createPersistence(services, set, get);

        // The state changes synchronously. The promise resolves after the write and the reconciliation.
        function commit(changes, { isUndo = false } = {}) {
            const loadStatus = changes.loadStatus ?? get().loadStatus;
            if (loadStatus !== 'ready') {
                throw new Error(`loadStatus must be ready before a change, got ${loadStatus}`);
            }
            set(changes);
            return onCommit(persistence.persistChanges(), { isUndo });
        }

        const context = { services, set, get, commit };
        return {
            ...createInitialState(services),
            ...persistence,
            ...createDraftActions(context),
            ...createEditorActions(context),
            ...createTaskListActions(context),
            ...createPlaceActions(context),
            ...createBackupActions(context),
            ...createReconciliationActions(context),
            updateSettings: (changes) =>
                commit({ settings: parseDraft(settingsSchema, { ...get().settings, ...changes }) }),
            clearHistory: () => commit({ history: [] }),
            dismissRecoveryNotice: () => commit({ runtimeState: { ...get().runtimeState, hasRecoveryNotice: false } }),
            discardUnreadableData: () => commit({ loadStatus: 'ready', loadError: null }),
            setLocationRationaleVisible: (isLocationRationaleVisible) => set({ isLocationRationaleVisible }),
            clearTappedTask: () => set({ tappedTaskId: null }),
        };
    });
}
