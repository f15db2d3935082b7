import { mergeTriggerDraft } from '../helpers/triggerArming';
import { selectTaskTriggers } from '../store/selectors';
import { useAppStore } from './appContext';
import { useNow } from './useNow';

// The trigger that saving this draft would store.
export function useTriggerPreview(draft) {
    const now = useNow();
    const storedTrigger = useAppStore((state) =>
        selectTaskTriggers(state, state.editor.taskId).find(({ id }) => id === draft.id),
    );
    return { trigger: mergeTriggerDraft(draft, storedTrigger, now), now };
}
