import { useRef, useState } from 'react';
import { findDraftErrors, findPastTimeError, triggerDraftSchema } from '../store/draftSchemas';
import { useActions, useServices } from './appContext';
import { usePermissionRequests } from './usePermissionRequests';

// The state and the actions that the time sheet and the three pickers share. A new trigger has no id.
export function useTriggerForm(initialTrigger, onClose) {
    const { clock } = useServices();
    const { setDraftTrigger, removeDraftTrigger } = useActions();
    const { requestTriggerPermissions } = usePermissionRequests();
    const [trigger, setTrigger] = useState(initialTrigger);
    const [error, setError] = useState(null);
    // The buttons stay on screen during the closing animation, where a second tap must do nothing.
    const isClosedRef = useRef(false);

    function closeAfter(applyChange) {
        if (!isClosedRef.current) {
            isClosedRef.current = true;
            applyChange();
            onClose();
        }
    }

    function patchTrigger(changes) {
        setTrigger((current) => ({ ...current, ...changes }));
        setError(null);
    }

    function submitTrigger(submitted) {
        const isTimeKept =
            submitted.id && submitted.fireAt === initialTrigger.fireAt && submitted.repeat === initialTrigger.repeat;
        const [schemaError] = findDraftErrors(triggerDraftSchema, submitted);
        const submitError = schemaError ?? (isTimeKept ? null : findPastTimeError(submitted, clock.getNow()));
        if (submitError) {
            setError(submitError);
            return;
        }
        closeAfter(() => {
            setDraftTrigger(submitted);
            if (!submitted.id) {
                requestTriggerPermissions(submitted.type);
            }
        });
    }

    return {
        trigger,
        error,
        patchTrigger,
        handleSubmit: () => submitTrigger(trigger),
        handleToggleEnabled: () => submitTrigger({ ...trigger, enabled: !trigger.enabled }),
        handleRemove: () => closeAfter(() => removeDraftTrigger(trigger.id)),
    };
}
