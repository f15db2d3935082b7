import { View } from 'react-native';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../helpers/constants';
import { useLocale, useStyles } from '../../hooks/appContext';
import LimitedTextField from './LimitedTextField';
import SuggestionChips from './SuggestionChips';

export default function TaskTextFields({ draft, isNew, getError, onChange }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    return (
        <View style={tw`card-shadow rounded-card bg-surface px-4 py-2`}>
            <LimitedTextField
                variant="heading"
                label={t('editor.title')}
                placeholder={t('editor.titlePlaceholder')}
                value={draft.title}
                lengthLimit={MAX_TITLE_LENGTH}
                error={getError('title')}
                autoFocus={isNew && draft.title === ''}
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                onChangeText={(title) => onChange({ title })}
            />
            <LimitedTextField
                label={t('editor.notes')}
                value={draft.notes}
                lengthLimit={MAX_NOTES_LENGTH}
                error={getError('notes')}
                onChangeText={(notes) => onChange({ notes })}
            />
            <SuggestionChips />
        </View>
    );
}
