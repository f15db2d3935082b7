import { View } from 'react-native';
import { getUpcomingPresets } from '../../helpers/timePresets';
import { useLocale, useStyles } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import Button from '../Button';
import Chip from '../Chip';
import Section from '../Section';

export default function ReminderActions({ onComplete, onSnooze }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const now = useNow();
    return (
        <>
            <Button icon="checkmark" label={t('editor.markDone')} onPress={onComplete} />
            <Section title={t('snooze.title')}>
                <View style={tw`flex-row flex-wrap gap-2`}>
                    {getUpcomingPresets(now).map((preset) => (
                        <Chip
                            key={preset}
                            tint="time"
                            label={t(`snooze.${preset}`)}
                            style={tw`w-[45%] grow`}
                            onPress={() => onSnooze(preset)}
                        />
                    ))}
                </View>
            </Section>
        </>
    );
}
