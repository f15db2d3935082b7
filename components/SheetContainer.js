import { StyleSheet, View } from 'react-native';

// VoiceOver skips only the siblings of a modal view, so the flag is on the sheet's outermost view.
export default function SheetContainer({ children }) {
    return (
        <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
            {children}
        </View>
    );
}
