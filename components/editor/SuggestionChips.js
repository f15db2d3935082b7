import some from 'lodash/some';
import { View } from 'react-native';
import { useActions, useLocale, useStoreApi, useStyles } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import { useTriggerSuggestions } from '../../hooks/useTriggerSuggestions';
import { getTriggerSummary } from '../../locales/triggerText';
import Chip from '../Chip';
import { TRIGGER_ICONS } from '../triggers/triggerIcons';

export default function SuggestionChips() {
    const { tw } = useStyles();
    const locale = useLocale();
    const now = useNow();
    const store = useStoreApi();
    const { setDraftTrigger } = useActions();
    const { requestTriggerPermissions } = usePermissionRequests();
    const suggestions = useTriggerSuggestions();

    function handleAdd(suggestion) {
        // A second tap can arrive before the render that removes the chip.
        if (some(store.getState().editor.draft.triggers, suggestion)) {
            return;
        }
        setDraftTrigger(suggestion);
        requestTriggerPermissions(suggestion.type);
    }

    function renderChip(suggestion) {
        const summary = getTriggerSummary(suggestion, locale, now);
        const label = suggestion.direction === 'arrive' ? locale.t('location.arriveAt', { name: summary }) : summary;
        return (
            <Chip
                key={JSON.stringify(suggestion)}
                label={label}
                aria-label={locale.t('editor.addSuggestion', { name: label })}
                icon={TRIGGER_ICONS[suggestion.type]}
                endIcon="add"
                tint={suggestion.type}
                onPress={() => handleAdd(suggestion)}
            />
        );
    }

    return (
        suggestions.length > 0 && <View style={tw`flex-row flex-wrap gap-2 pb-2`}>{suggestions.map(renderChip)}</View>
    );
}
