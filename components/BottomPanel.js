import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/appContext';

// Unlike a Sheet, a panel leaves the screen behind it usable. The footer stays visible while the content scrolls.
export default function BottomPanel({ footer, style, onLayout, children }) {
    const { tw } = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <View
            style={[
                tw`content-column panel-shadow max-h-[70%] rounded-t-sheet bg-surface pt-4`,
                { paddingBottom: bottom },
                style,
            ]}
            onLayout={onLayout}
        >
            <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`gap-3 px-4 pb-3 pt-1`}
            >
                {children}
            </ScrollView>
            {footer && <View style={tw`px-4 pb-4`}>{footer}</View>}
        </View>
    );
}
