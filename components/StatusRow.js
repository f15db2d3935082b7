import { ActivityIndicator, View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import AppText from './AppText';

// Stands in a Card that has no rows to show.
export default function StatusRow({ message, isLoading = false }) {
    const { tw, colors } = useStyles();
    return (
        <View style={tw`min-h-14 flex-row items-center gap-3 px-4 py-2`}>
            {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
            <AppText variant="label" weight="Regular" color="textMuted" style={tw`shrink`}>
                {message}
            </AppText>
        </View>
    );
}
