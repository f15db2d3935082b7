import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import AppText from './AppText';

export default function Section({ title, children }) {
    const { tw } = useStyles();
    return (
        <View style={tw`gap-2`}>
            <AppText role="heading" variant="caption" weight="SemiBold" color="textMuted" style={tw`px-1`}>
                {title}
            </AppText>
            {children}
        </View>
    );
}
