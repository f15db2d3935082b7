import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/appContext';

// Without hasBottomInset, a tab bar or a Panel below the content covers the bottom inset.
export default function ScreenFrame({ hasBottomInset = false, children }) {
    const { tw } = useStyles();
    const edges = hasBottomInset ? ['top', 'left', 'right', 'bottom'] : ['top', 'left', 'right'];
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding.
    return (
        <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
            <SafeAreaView edges={edges} style={tw`flex-1`}>
                {children}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}
