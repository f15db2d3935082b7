import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/appContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackHandler } from '../hooks/useBackHandler';
import { MAX_CONTENT_WIDTH } from '../tailwind';
import AppText from './AppText';
import SheetBackdrop from './SheetBackdrop';
import SheetBackground from './SheetBackground';
import SheetContainer from './SheetContainer';

const MIN_BACKDROP_HEIGHT = 48;
const ANIMATION_CONFIG = { duration: 250 };

// The sheet is open while it is mounted.
export default function Sheet({ title, onClose, children }) {
    const { tw } = useStyles();
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const isScreenFocused = useIsFocused();
    const sheetRef = useRef(null);

    useEffect(() => {
        const sheet = sheetRef.current;
        Keyboard.dismiss();
        sheet.present();
        // The library leaves a sheet on screen if it is unmounted before its opening animation starts.
        return () => sheet.dismiss();
    }, []);
    // A sheet is drawn above the navigator, so it would cover a screen that a notification opens.
    useEffect(() => {
        if (!isScreenFocused) {
            onClose();
        }
    }, [isScreenFocused, onClose]);
    useBackHandler(isScreenFocused, onClose);
    useAnnouncement(title);

    // The library also reports the end of the closing animation that follows an unmount.
    function handleDismiss() {
        if (sheetRef.current) {
            onClose();
        }
    }

    return (
        <BottomSheetModal
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            stackBehavior="push"
            topInset={insets.top + MIN_BACKDROP_HEIGHT}
            animationConfigs={ANIMATION_CONFIG}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            containerComponent={SheetContainer}
            handleComponent={null}
            style={{ marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2) }}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView>
                <View
                    role="dialog"
                    aria-label={title}
                    aria-modal
                    style={[tw`gap-4 px-4 pt-7`, { paddingBottom: insets.bottom + 16 }]}
                    onAccessibilityEscape={onClose}
                >
                    <AppText role="heading" variant="heading" numberOfLines={2} style={tw`px-1`}>
                        {title}
                    </AppText>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
