import { View } from 'react-native';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import FieldError from '../FieldError';

const COUNTER_THRESHOLD = 0.9;

// There is no maxLength, because it would cut pasted text without a message.
export default function LimitedTextField({ value, lengthLimit, error, ...inputProps }) {
    const { tw } = useStyles();
    const { isolateText } = useLocale();
    const length = [...value].length;

    return (
        <>
            <AppTextInput multiline scrollEnabled={false} value={value} {...inputProps} />
            <View style={tw`flex-row justify-end gap-3`}>
                <FieldError error={error} style={tw`flex-1`} />
                {length >= lengthLimit * COUNTER_THRESHOLD && (
                    <AppText variant="caption" color={error ? 'danger' : 'textMuted'}>
                        {isolateText(`${length}/${lengthLimit}`)}
                    </AppText>
                )}
            </View>
        </>
    );
}
