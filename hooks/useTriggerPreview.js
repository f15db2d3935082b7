import { mergeTriggerDraft } from '../helpers/triggerArming';
import { selectTaskTriggers } from '../store/selectors';
import { useAppStore } from './appContext';

// The trigger that saving this draft would store.
export function useTriggerPreview(draft, now) {
    const storedTrigger = useAppStore((state) =>
        selectTaskTriggers(state, state.editor.taskId).find(({ id }) => id === draft.id),
    );
    return mergeTriggerDraft(draft, storedTrigger, now);
}
