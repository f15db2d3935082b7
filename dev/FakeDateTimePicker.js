import { TextInput } from 'react-native';
import { formatPickerValue, parsePickerText, PICKER_FORMATS } from './pickerText';

export default function FakeDateTimePicker({ mode, value, accessibilityLabel, onChange, onClose }) {
    function handleChangeText(text) {
        const date = parsePickerText(text, { mode, value });
        if (date !== null) {
            onChange(date);
        }
    }

    return (
        <TextInput
            key={mode}
            accessibilityLabel={accessibilityLabel}
            defaultValue={formatPickerValue(value, mode)}
            placeholder={PICKER_FORMATS[mode]}
            onChangeText={handleChangeText}
            onSubmitEditing={() => onClose()}
        />
    );
}
