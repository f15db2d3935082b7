import { max } from 'date-fns/max';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';
import { View } from 'react-native';
import { REPEAT_OPTIONS } from '../../helpers/constants';
import { getOccurrenceDate } from '../../helpers/recurrence';
import { getPresetDate, getUpcomingPresets } from '../../helpers/timePresets';
import { useLocale, useStyles } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { useTriggerForm } from '../../hooks/useTriggerForm';
import { useTriggerPreview } from '../../hooks/useTriggerPreview';
import { getScheduleText } from '../../locales/triggerText';
import { findPastTimeError } from '../../store/draftSchemas';
import AppText from '../AppText';
import Chip from '../Chip';
import FieldError from '../FieldError';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import DateTimeFields from './DateTimeFields';
import TriggerFormButtons from './TriggerFormButtons';

function getPresetFireAt(preset, now) {
    return startOfMinute(getPresetDate(preset, now)).toISOString();
}

function combineDayAndTime(day, time) {
    return set(startOfMinute(day), { hours: time.getHours(), minutes: time.getMinutes() }).toISOString();
}

export default function TimeSheet({ initialTrigger, onClose }) {
    const { tw } = useStyles();
    const locale = useLocale();
    const { t } = locale;
    const now = useNow();
    const form = useTriggerForm(
        initialTrigger ?? { type: 'time', fireAt: getPresetFireAt('oneHour', now), repeat: 'none' },
        onClose,
    );
    const preview = useTriggerPreview(form.trigger, now);
    const date = new Date(preview.fireAt);
    const error = form.error ?? findPastTimeError(form.trigger, now);
    const setFireAt = (fireAt) => form.patchTrigger({ fireAt });

    function getDayForNewTime() {
        const { repeat, fireAt } = form.trigger;
        if (repeat === 'monthly') {
            // The next occurrence may be clamped to the end of a short month, which would turn day 31 into day 28.
            return getOccurrenceDate(preview, 0);
        }
        // An elapsed one-off moves to today.
        return repeat === 'none' ? max([fireAt, now]) : new Date(fireAt);
    }

    function renderPreset(preset) {
        const fireAt = getPresetFireAt(preset, now);
        const isSelected = fireAt === form.trigger.fireAt;
        return (
            <Chip
                key={preset}
                role="radio"
                aria-checked={isSelected}
                label={t(`time.presets.${preset}`)}
                isSelected={isSelected}
                style={tw`grow px-2`}
                onPress={() => setFireAt(fireAt)}
            />
        );
    }

    const presets = getUpcomingPresets(now).filter((preset) => preset !== 'fifteenMinutes');
    const fields = [
        {
            label: t('time.date'),
            mode: 'date',
            value: date,
            onChange: (day) => setFireAt(combineDayAndTime(day, date)),
        },
        {
            label: t('time.time'),
            mode: 'time',
            value: date,
            onChange: (time) => setFireAt(combineDayAndTime(getDayForNewTime(), time)),
        },
    ];

    return (
        <Sheet title={t('trigger.names.time')} onClose={onClose}>
            <View style={tw`flex-row flex-wrap gap-2`}>{presets.map(renderPreset)}</View>
            <DateTimeFields fields={fields} />
            <FieldError error={error} style={tw`-mt-2 px-1`} />
            <Section title={t('time.repeat')}>
                <SegmentedControl
                    accessibilityLabel={t('time.repeat')}
                    options={REPEAT_OPTIONS}
                    value={form.trigger.repeat}
                    getLabel={(repeat) => t(`time.repeats.${repeat}`)}
                    onChange={(repeat) => form.patchTrigger({ repeat })}
                />
                {!error && (
                    <AppText variant="caption" color="textMuted" style={tw`px-1`}>
                        {getScheduleText(preview, locale, now)}
                    </AppText>
                )}
            </Section>
            <TriggerFormButtons form={form} />
        </Sheet>
    );
}
