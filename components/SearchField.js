import { View } from 'react-native';
import { useLocale, useStyles } from '../hooks/appContext';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ value, style, onChangeText, ...inputProps }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    return (
        <View
            style={[tw`field-shadow min-h-12 flex-row items-center gap-2.5 rounded-field bg-surface pe-1 ps-4`, style]}
        >
            <Icon name="search" size={18} color="textMuted" />
            <AppTextInput
                value={value}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={tw`min-w-0 flex-1`}
                onChangeText={onChangeText}
                {...inputProps}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    color="outline"
                    accessibilityLabel={t('common.clearSearch')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}
