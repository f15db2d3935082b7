import floor from 'lodash/floor';
import { useState } from 'react';
import { View } from 'react-native';
import { TASK_COLORS } from '../../helpers/constants';
import { useLocale, useStyles } from '../../hooks/appContext';
import { TASK_COLOR_VALUES } from '../../tailwind';
import Icon from '../Icon';
import Section from '../Section';
import Touchable from '../Touchable';

const TOUCH_TARGET_SIZE = 44;

export default function ColorSwatches({ value, onChange }) {
    const { tw, colors } = useStyles();
    const { t } = useLocale();
    const [width, setWidth] = useState(0);
    // One row where full-size touch targets fit, otherwise two even rows.
    const columnCount =
        width >= TASK_COLORS.length * TOUCH_TARGET_SIZE ? TASK_COLORS.length : Math.ceil(TASK_COLORS.length / 2);

    function renderSwatch(color) {
        const isSelected = color === value;
        const isNone = color === 'none';
        const colorValue = TASK_COLOR_VALUES[color] ?? colors.outline;
        return (
            <Touchable
                key={color}
                role="radio"
                aria-checked={isSelected}
                aria-label={t(`colors.${color}`)}
                style={[tw`h-11 items-center justify-center`, { width: `${floor(100 / columnCount, 1)}%` }]}
                onPress={() => onChange(color)}
            >
                <View
                    style={[tw`rounded-full border-2 p-0.5`, { borderColor: isSelected ? colorValue : 'transparent' }]}
                >
                    <View
                        style={[
                            tw`h-7.5 w-7.5 items-center justify-center rounded-full`,
                            isNone ? tw`border border-outline` : { backgroundColor: colorValue },
                        ]}
                    >
                        {(isSelected || isNone) && (
                            <Icon
                                name={isSelected ? 'checkmark' : 'remove'}
                                size={18}
                                color={isNone ? 'textMuted' : 'surface'}
                            />
                        )}
                    </View>
                </View>
            </Touchable>
        );
    }

    return (
        <Section title={t('editor.color')}>
            <View
                role="radiogroup"
                aria-label={t('editor.color')}
                style={tw`card-shadow flex-row flex-wrap rounded-card bg-surface py-2`}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                {TASK_COLORS.map(renderSwatch)}
            </View>
        </Section>
    );
}
