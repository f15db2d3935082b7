import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedControl({ accessibilityLabel, options, value, getLabel, onChange }) {
    const { tw } = useStyles();
    // Two segments share the width equally. More take the width of their labels, and wrap when they do not fit.
    const sizeClasses = options.length === 2 ? 'flex-1' : 'grow';

    return (
        <View
            role="radiogroup"
            aria-label={accessibilityLabel}
            style={tw`flex-row flex-wrap rounded-field bg-surfaceMuted`}
        >
            {options.map((option) => {
                const isSelected = option === value;
                return (
                    <Touchable
                        key={option}
                        role="radio"
                        aria-checked={isSelected}
                        style={tw`min-h-11 p-1 ${sizeClasses}`}
                        onPress={() => onChange(option)}
                    >
                        <View
                            style={tw`grow justify-center rounded-[11px] px-1.5 py-1 ${isSelected ? 'card-shadow bg-surfaceRaised' : ''}`}
                        >
                            <AppText
                                variant="label"
                                weight={isSelected ? 'SemiBold' : 'Medium'}
                                color={isSelected ? 'text' : 'textMuted'}
                                style={tw`text-center`}
                            >
                                {getLabel(option)}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
