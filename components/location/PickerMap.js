import { View } from 'react-native';
import { useLocale, useServices, useStyles } from '../../hooks/appContext';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';

// Lies under the search bar and the panel, and centres the pin in the area that they leave visible.
export default function PickerMap({ picker, searchBarHeight, panelHeight }) {
    const { tw, colors, colorScheme } = useStyles();
    const { t } = useLocale();
    const { MapView } = useServices();
    const isBesidePanel = useIsPhoneLandscape();

    return (
        <View
            aria-hidden={picker.isSearching}
            style={[
                tw`absolute inset-y-0 start-0 ${isBesidePanel ? 'w-1/2' : 'w-full'}`,
                picker.isSearching && tw`opacity-0`,
            ]}
        >
            <MapView
                center={picker.center}
                pin={picker.pin}
                radiusM={picker.form.trigger.radiusM}
                userPosition={picker.user.position}
                padding={{ top: searchBarHeight, bottom: isBesidePanel ? 0 : panelHeight }}
                colorScheme={colorScheme}
                colors={{ pin: colors.accent, circle: colors.primary, user: colors.wifi }}
                accessibilityLabel={t('location.map')}
                onPress={picker.handleSelect}
            />
        </View>
    );
}
