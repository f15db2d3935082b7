import { useWindowDimensions, View } from 'react-native';
import { getSupportedTriggerTypes } from '../../helpers/availability';
import { useAppStore, useStyles } from '../../hooks/appContext';
import { selectCapabilities } from '../../store/selectors';
import Icon from '../Icon';
import { TRIGGER_ICONS } from '../triggers/triggerIcons';

const SIZE = 216;
const RING_RADIUS = 92;
const RING_STYLE = { width: 2 * RING_RADIUS, height: 2 * RING_RADIUS, borderRadius: RING_RADIUS };
// In a shorter window the full size would push the text under the add button.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 720;
const COMPACT_STYLE = { marginVertical: -SIZE / 5, transform: [{ scale: 0.68 }] };

// Spreads the tiles evenly around the ring, symmetric about its vertical axis.
function getTileTransform(index, tileCount) {
    const angle = ((2 * index - 1) * Math.PI) / tileCount;
    return [{ translateX: RING_RADIUS * Math.sin(angle) }, { translateY: -RING_RADIUS * Math.cos(angle) }];
}

export default function TriggerIllustration() {
    const { tw } = useStyles();
    const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
    const types = getSupportedTriggerTypes(useAppStore(selectCapabilities));

    return (
        <View
            aria-hidden
            style={[tw`items-center justify-center`, { width: SIZE, height: SIZE }, isCompact && COMPACT_STYLE]}
        >
            <View style={[tw`absolute border-2 border-dashed border-border`, RING_STYLE]} />
            <View style={tw`h-22 w-22 items-center justify-center rounded-full bg-primaryMuted`}>
                <Icon name="notifications" size={42} color="primary" />
            </View>
            {types.map((type, index) => (
                <View
                    key={type}
                    style={[
                        tw`absolute h-11 w-11 items-center justify-center rounded-field bg-${type}Muted`,
                        { transform: getTileTransform(index, types.length) },
                    ]}
                >
                    <Icon name={TRIGGER_ICONS[type]} size={22} color={type} />
                </View>
            ))}
        </View>
    );
}
