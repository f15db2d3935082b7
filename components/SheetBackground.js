import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';

// The library's own background and handle have accessibility labels that are always English.
export default function SheetBackground({ style }) {
    const { tw } = useStyles();
    return (
        <View style={[style, tw`items-center rounded-t-sheet bg-surface`, { pointerEvents: 'none' }]}>
            <View style={tw`mt-2.5 h-1 w-10 rounded-full bg-border`} />
        </View>
    );
}
