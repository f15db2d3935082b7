import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/appContext';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';

// Unlike a Sheet, a panel leaves the screen behind it usable. The footer stays visible while the content scrolls.
export default function Panel({ footer, maxHeight = '70%', onLayout, children }) {
    const { tw } = useStyles();
    const { bottom } = useSafeAreaInsets();
    const isPhoneLandscape = useIsPhoneLandscape();
    return (
        <View
            style={[
                tw`panel-shadow bg-surface pt-4`,
                isPhoneLandscape ? tw`w-1/2` : [tw`content-column rounded-t-sheet`, { maxHeight }],
                { paddingBottom: bottom },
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
