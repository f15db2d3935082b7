import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStyles } from '../hooks/appContext';
import AppText from './AppText';
import Button from './Button';

// The dialog is open while it is mounted. Each entry of buttons holds the props of a Button.
export default function Dialog({ title, message, buttons, onShow, onClose, children }) {
    const { tw } = useStyles();
    const isMotionReduced = useReducedMotion();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={isMotionReduced ? 'none' : 'fade'}
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onShow={onShow}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-black/50`}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={tw`grow items-center justify-center px-6 py-12`}
                >
                    <View style={tw`w-full max-w-96 gap-3 rounded-sheet bg-surface p-5`}>
                        <AppText role="heading" variant="heading">
                            {title}
                        </AppText>
                        {message && <AppText color="textMuted">{message}</AppText>}
                        {children}
                        <View style={tw`mt-2 flex-row flex-wrap-reverse gap-2`}>
                            {buttons.map((buttonProps) => (
                                <Button
                                    key={buttonProps.label}
                                    style={tw`min-h-12 min-w-[48%] grow`}
                                    {...buttonProps}
                                />
                            ))}
                        </View>
                    </View>
                </ScrollView>
            </KeyboardAvoidingView>
        </Modal>
    );
}
