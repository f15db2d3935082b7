import isEqual from 'lodash/isEqual';
import { parseDraft, toTaskDraft, triggerDraftSchema } from './draftSchemas';
import { selectTask, selectTaskTriggers } from './selectors';

const EMPTY_DRAFT = { title: '', notes: '', color: 'none', calendarSync: false, triggers: [] };

// The draft is in the store because the pickers change it, and because rotation moves the editor between layouts.
export const INITIAL_EDITOR = {
    // A closed editor keeps its content for the closing animation.
    isOpen: false,
    taskId: null,
    isNew: true,
    isFromNotification: false,
    draft: EMPTY_DRAFT,
    initialDraft: EMPTY_DRAFT,
    // Set while the user is asked about unsaved changes: the function to run if they are discarded.
    pendingTransition: null,
};

export function hasUnsavedChanges({ isOpen, draft, initialDraft }) {
    return isOpen && !isEqual(draft, initialDraft);
}

export function canReloadWithoutLoss({ saveError, editor }) {
    return saveError === null && !hasUnsavedChanges(editor);
}

// With two panes, a saved place can be renamed or deleted while a draft refers to it.
function refreshSavedPlace(trigger, savedPlaces) {
    if (!trigger.savedPlaceId) {
        return trigger;
    }
    const place = savedPlaces.find(({ id }) => id === trigger.savedPlaceId);
    return place ? { ...trigger, label: place.name } : { ...trigger, savedPlaceId: null };
}

export function createEditorActions({ services: { createId }, set, get }) {
    const patchEditor = (changes) => set({ editor: { ...get().editor, ...changes } });
    const closeEditor = () => patchEditor({ isOpen: false, pendingTransition: null });
    const patchDraft = (changes) => patchEditor({ draft: { ...get().editor.draft, ...changes } });

    function runGuardedTransition(transition) {
        if (hasUnsavedChanges(get().editor)) {
            patchEditor({ pendingTransition: transition });
        } else {
            transition();
        }
    }

    function loadDraft(taskId, isFromNotification) {
        const task = selectTask(get(), taskId);
        const draft = task ? toTaskDraft(task, selectTaskTriggers(get(), taskId)) : EMPTY_DRAFT;
        patchEditor({
            isOpen: true,
            taskId: task?.id ?? createId(),
            isNew: !task,
            isFromNotification,
            draft,
            initialDraft: draft,
            pendingTransition: null,
        });
    }

    // A null taskId opens a new task.
    function requestOpenEditor(taskId, { isFromNotification = false } = {}) {
        const { editor } = get();
        if (editor.isOpen && editor.taskId === taskId) {
            patchEditor({ isFromNotification });
        } else {
            runGuardedTransition(() => loadDraft(taskId, isFromNotification));
        }
    }

    // Adds the trigger, or replaces the one with its id.
    function setDraftTrigger(triggerDraft) {
        const trigger = { ...parseDraft(triggerDraftSchema, triggerDraft), id: triggerDraft.id ?? createId() };
        const { triggers } = get().editor.draft;
        patchDraft({
            triggers: triggerDraft.id
                ? triggers.map((other) => (other.id === trigger.id ? trigger : other))
                : [...triggers, trigger],
        });
    }

    // Throws a ValidationError and keeps the draft when it is refused. A second tap finds the editor closed.
    function saveEditor() {
        const { editor, savedPlaces, submitDraft } = get();
        if (editor.isOpen && (editor.isNew || hasUnsavedChanges(editor))) {
            const triggers = editor.draft.triggers.map((trigger) => refreshSavedPlace(trigger, savedPlaces));
            submitDraft(editor.taskId, { ...editor.draft, triggers });
        }
        closeEditor();
    }

    return {
        requestOpenEditor,
        requestCloseEditor: () => runGuardedTransition(closeEditor),
        confirmDiscard: () => get().editor.pendingTransition?.(),
        cancelDiscard: () => patchEditor({ pendingTransition: null }),
        patchDraft,
        setDraftTrigger,
        removeDraftTrigger: (triggerId) =>
            patchDraft({ triggers: get().editor.draft.triggers.filter(({ id }) => id !== triggerId) }),
        saveEditor,
    };
}
