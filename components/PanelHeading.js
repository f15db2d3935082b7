import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import AppText from './AppText';

export default function PanelHeading({ title, subtitle, children }) {
    const { tw } = useStyles();
    return (
        <View style={tw`flex-row flex-wrap items-center gap-2 ps-1`}>
            <View style={tw`min-w-32 flex-1`}>
                <AppText role="heading" variant="heading" numberOfLines={2}>
                    {title}
                </AppText>
                <AppText variant="caption" color="textMuted">
                    {subtitle}
                </AppText>
            </View>
            {children}
        </View>
    );
}
