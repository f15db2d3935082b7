import { I18nManager, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import Icon from '../Icon';

const SWIPE_THRESHOLD = 80;

// An action is { label, icon, tint, onAction }. The library's left and right are not mirrored in Arabic.
export default function SwipeableRow({ startAction, endAction, isEnabled, style, children }) {
    const { tw } = useStyles();
    const [leftAction, rightAction] = I18nManager.isRTL ? [endAction, startAction] : [startAction, endAction];

    // The background extends under the rounded corners of the card.
    function renderAction({ label, icon, tint }) {
        return (
            <View aria-hidden style={tw`flex-row items-center gap-2 px-5`}>
                <View style={tw`absolute -inset-x-4 inset-y-0 bg-${tint}`} />
                <Icon name={icon} color="surface" />
                <AppText weight="SemiBold" color="surface" maxFontSizeMultiplier={1.3}>
                    {label}
                </AppText>
            </View>
        );
    }

    function handleOpen(swipeDirection) {
        const action = swipeDirection === 'right' ? leftAction : rightAction;
        action.onAction();
    }

    return (
        <Swipeable
            enabled={isEnabled}
            containerStyle={style}
            leftThreshold={SWIPE_THRESHOLD}
            rightThreshold={SWIPE_THRESHOLD}
            overshootLeft={false}
            overshootRight={false}
            renderLeftActions={() => renderAction(leftAction)}
            renderRightActions={() => renderAction(rightAction)}
            onSwipeableWillOpen={handleOpen}
        >
            {children}
        </Swipeable>
    );
}
