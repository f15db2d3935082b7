import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getPresetDate } from '../helpers/timePresets';
import { findDraftErrors, taskDraftSchema } from '../store/draftSchemas';
import { selectTask } from '../store/selectors';
import { catchValidationError } from '../store/ValidationError';
import { useActions, useAppStore, useServices } from './appContext';

export function useTaskEditor() {
    const { clock, haptics } = useServices();
    const actions = useActions();
    const { taskId, isNew, isOpen, isFromNotification, draft } = useAppStore((state) => state.editor);
    const isCompleted = useAppStore((state) => isOpen && selectTask(state, taskId)?.status === 'completed');
    const [refusal, setRefusal] = useState(null);

    // A length error shows while typing. The others show after Save, until the draft changes.
    const errors = [
        ...findDraftErrors(taskDraftSchema, draft).filter(({ rule }) => rule !== 'non_empty'),
        ...(refusal?.draft === draft ? [refusal.error] : []),
    ];

    function handleSave() {
        const error = catchValidationError(actions.saveEditor);
        if (error) {
            setRefusal({ draft, error });
            return false;
        }
        Keyboard.dismiss();
        return true;
    }

    function handleComplete() {
        if (handleSave()) {
            haptics.playSuccess();
            actions.completeTask(taskId);
        }
    }

    function handleSnooze(preset) {
        if (handleSave()) {
            actions.snoozeTask(taskId, getPresetDate(preset, clock.getNow()));
        }
    }

    return {
        draft,
        isNew,
        isCompleted,
        hasReminderActions: isFromNotification && !isCompleted,
        getError: (field) => errors.find((error) => error.field === field),
        clearRefusal: () => setRefusal(null),
        patchDraft: actions.patchDraft,
        handleSave,
        handleComplete,
        handleSnooze,
        handleClose: actions.requestCloseEditor,
        handleRestore: () => actions.restoreTask(taskId),
        handleDelete: () => actions.removeTask(taskId),
    };
}
