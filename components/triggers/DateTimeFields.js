import { useState } from 'react';
import { View } from 'react-native';
import { useLocale, useServices, useStyles } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import Card from '../Card';
import ListRow from '../ListRow';

// A field is { label, subtitle, mode, value, onChange }. One picker is open at a time.
export default function DateTimeFields({ fields }) {
    const { colors, colorScheme } = useStyles();
    const { formatDate, formatTime, languageTag, uses24HourClock } = useLocale();
    const { DateTimePicker } = useServices();
    const now = useNow();
    const [openIndex, setOpenIndex] = useState(null);

    function renderField({ label, subtitle, mode, value, onChange }, index) {
        const isOpen = index === openIndex;
        return (
            <View key={label}>
                <ListRow
                    icon={mode === 'date' ? 'calendar' : 'time'}
                    tint="time"
                    title={label}
                    subtitle={subtitle}
                    value={mode === 'date' ? formatDate(value, now) : formatTime(value)}
                    endIcon={isOpen ? 'chevron-down' : 'chevron-forward'}
                    aria-expanded={isOpen}
                    onPress={() => setOpenIndex(isOpen ? null : index)}
                />
                {isOpen && (
                    <DateTimePicker
                        mode={mode}
                        value={value}
                        languageTag={languageTag}
                        uses24HourClock={uses24HourClock}
                        colorScheme={colorScheme}
                        accentColor={colors.primary}
                        accessibilityLabel={label}
                        onChange={onChange}
                        onClose={() => setOpenIndex(null)}
                    />
                )}
            </View>
        );
    }

    return <Card isInset>{fields.map(renderField)}</Card>;
}
