import Slider from '@react-native-community/slider';
import sortedIndex from 'lodash/sortedIndex';
import { Platform, View } from 'react-native';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../helpers/constants';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';

// The steps are finer for small radii, where 50 m matters.
const RADIUS_STEPS_M = [MIN_RADIUS_M, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1200, 1500, MAX_RADIUS_M];

export default function RadiusSlider({ radiusM, onChange }) {
    const { tw, colors } = useStyles();
    const { t, formatDistance, isRightToLeft, isSystemRightToLeft } = useLocale();
    // UISlider takes its direction from the system language, not from I18nManager.
    const isInverted = Platform.OS === 'ios' && isRightToLeft !== isSystemRightToLeft;

    return (
        <View style={tw`-mb-2 px-1`}>
            <View style={tw`flex-row justify-between`}>
                <AppText weight="Medium">{t('location.radius')}</AppText>
                <AppText weight="SemiBold" color="primary">
                    {formatDistance(radiusM)}
                </AppText>
            </View>
            <Slider
                tapToSeek
                inverted={isInverted}
                accessibilityLabel={t('location.radius')}
                aria-valuemin={MIN_RADIUS_M}
                aria-valuemax={MAX_RADIUS_M}
                aria-valuenow={radiusM}
                accessibilityValue={{ text: formatDistance(radiusM) }}
                value={sortedIndex(RADIUS_STEPS_M, radiusM)}
                minimumValue={0}
                maximumValue={RADIUS_STEPS_M.length - 1}
                step={1}
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.primary}
                style={tw`h-11`}
                onValueChange={(index) => onChange(RADIUS_STEPS_M[Math.round(index)])}
            />
        </View>
    );
}
