import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

// is24Hour is Android-only. iOS takes the hour cycle from the locale's Unicode extension.
function addHourCycle(languageTag, uses24HourClock) {
    const extendedTag = languageTag.includes('-u-') ? languageTag : `${languageTag}-u`;
    return `${extendedTag}-hc-${uses24HourClock ? 'h23' : 'h12'}`;
}

export default function InlineDateTimePicker({
    mode,
    value,
    languageTag,
    uses24HourClock,
    colorScheme,
    accentColor,
    accessibilityLabel,
    onChange,
}) {
    return (
        <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={value}
            locale={addHourCycle(languageTag, uses24HourClock)}
            themeVariant={colorScheme}
            accentColor={accentColor}
            accessibilityLabel={accessibilityLabel}
            style={styles.picker}
            onValueChange={(_event, date) => onChange(date)}
        />
    );
}
