import { ScrollView, View } from 'react-native';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';

// Fills the map's area in a build without a Mapbox token.
export default function MapFallback({ hasPin, onUseMyLocation }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    return (
        <ScrollView
            style={tw`flex-1`}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow items-center justify-center gap-4 px-8 pb-4`}
        >
            <View
                style={tw`h-24 w-24 items-center justify-center rounded-full bg-locationMuted ${hasPin ? 'border-2 border-primary' : ''}`}
            >
                <Icon name={hasPin ? 'location' : 'map'} size={44} color={hasPin ? 'accent' : 'location'} />
            </View>
            {!hasPin && (
                <>
                    <AppText color="textMuted" style={tw`text-center`}>
                        {t('location.noMapTitle')}
                    </AppText>
                    <Button icon="locate" label={t('location.useMine')} onPress={onUseMyLocation} />
                </>
            )}
        </ScrollView>
    );
}
