import xor from 'lodash/xor';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WEEKDAYS } from '../../helpers/constants';
import { createDateAtMinute, getMinuteOfDay, sortWeekdays } from '../../helpers/timeWindows';
import { useLocale, useStyles } from '../../hooks/appContext';
import { findDraftErrors, timeWindowSchema } from '../../store/draftSchemas';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import FieldError from '../FieldError';
import Sheet from '../Sheet';
import DateTimeFields from './DateTimeFields';

const MIN_ONE_ROW_WIDTH = 375;
const MAX_ONE_ROW_LABEL_LENGTH = 4;
const DEFAULT_WINDOW = { weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };

export default function TimeWindowSheet({ initialWindow, onChange, onClose }) {
    const { tw } = useStyles();
    const { t, firstWeekday, getWeekdayName } = useLocale();
    const [timeWindow, setTimeWindow] = useState(initialWindow ?? DEFAULT_WINDOW);
    const [error] = findDraftErrors(timeWindowSchema, timeWindow);
    const { width, fontScale } = useWindowDimensions();
    const fitsOneRow =
        width / fontScale >= MIN_ONE_ROW_WIDTH &&
        WEEKDAYS.every((weekday) => getWeekdayName(weekday).length <= MAX_ONE_ROW_LABEL_LENGTH);
    const patchWindow = (changes) => setTimeWindow((current) => ({ ...current, ...changes }));

    function renderWeekday(weekday) {
        const isSelected = timeWindow.weekdays.includes(weekday);
        return (
            <Chip
                key={weekday}
                role="checkbox"
                aria-checked={isSelected}
                label={getWeekdayName(weekday)}
                isSelected={isSelected}
                style={tw`px-1 ${fitsOneRow ? 'flex-1' : 'min-w-[23.5%]'}`}
                onPress={() => patchWindow({ weekdays: xor(timeWindow.weekdays, [weekday]) })}
            />
        );
    }

    function createField(name, label) {
        return {
            label,
            mode: 'time',
            value: createDateAtMinute(timeWindow[name]),
            onChange: (date) => patchWindow({ [name]: getMinuteOfDay(date) }),
        };
    }

    function handleApply() {
        if (!error) {
            onChange(timeWindow);
        }
    }

    const endsNextDay = timeWindow.endMinute <= timeWindow.startMinute;
    const fields = [
        createField('startMinute', t('timeWindow.from')),
        { ...createField('endMinute', t('timeWindow.until')), subtitle: endsNextDay && t('timeWindow.nextDay') },
    ];

    return (
        <Sheet title={t('timeWindow.title')} onClose={onClose}>
            <View style={tw`flex-row flex-wrap gap-1`}>{sortWeekdays(WEEKDAYS, firstWeekday).map(renderWeekday)}</View>
            <FieldError error={error} style={tw`-mt-2 px-1`} />
            <DateTimeFields fields={fields} />
            <AppText variant="caption" color="textMuted" style={tw`-mt-2 px-1`}>
                {t('timeWindow.hint')}
            </AppText>
            <View style={tw`gap-2`}>
                {initialWindow && (
                    <Button variant="secondary" label={t('timeWindow.anyTime')} onPress={() => onChange(null)} />
                )}
                <Button label={t('timeWindow.apply')} onPress={handleApply} />
            </View>
        </Sheet>
    );
}
