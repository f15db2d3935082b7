import { ScrollView, View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import AppText from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon, tint = 'primary', illustration, title, body, children }) {
    const { tw } = useStyles();
    const isPhoneLandscape = useIsPhoneLandscape();
    const graphic = illustration ?? (
        <View style={tw`h-24 w-24 items-center justify-center rounded-full bg-${tint}Muted`}>
            <Icon name={icon} size={44} color={tint} />
        </View>
    );

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow items-center justify-center gap-6 px-4 pb-24 pt-6`}
        >
            {!isPhoneLandscape && graphic}
            <View style={tw`max-w-80 gap-2`}>
                <AppText role="heading" variant="heading" style={tw`text-center`}>
                    {title}
                </AppText>
                {body && (
                    <AppText color="textMuted" style={tw`text-center`}>
                        {body}
                    </AppText>
                )}
            </View>
            {children && <View style={tw`gap-2`}>{children}</View>}
        </ScrollView>
    );
}
