import { useState } from 'react';
import { View } from 'react-native';
import BottomPanel from '../components/BottomPanel';
import BrowsePlacesButton from '../components/location/BrowsePlacesButton';
import LocationSearchBar from '../components/location/LocationSearchBar';
import MapFallback from '../components/location/MapFallback';
import PinPanel from '../components/location/PinPanel';
import PlaceSearchResults from '../components/location/PlaceSearchResults';
import SavedAndNearbyPlaces from '../components/location/SavedAndNearbyPlaces';
import PanelHeading from '../components/PanelHeading';
import ScreenFrame from '../components/ScreenFrame';
import StackHeader from '../components/StackHeader';
import { useLocale, useServices, useStyles } from '../hooks/appContext';
import { useLocationPicker } from '../hooks/useLocationPicker';

export default function LocationPickerScreen({ navigation, route }) {
    const { trigger, isPlaceOnly = false } = route.params;
    const { tw, colors, colorScheme } = useStyles();
    const { t } = useLocale();
    const { MapView } = useServices();
    const picker = useLocationPicker(trigger, navigation.goBack);
    // The heights of the search bar and the panel, which cover the map's edges.
    const [padding, setPadding] = useState({ top: 0, bottom: 0 });
    const isSearching = picker.searchText !== '';

    function createLayoutHandler(edge) {
        return ({ nativeEvent: { layout } }) => setPadding((current) => ({ ...current, [edge]: layout.height }));
    }

    const panel = picker.pin ? (
        <PinPanel
            picker={picker}
            isPlaceOnly={isPlaceOnly}
            onPlaceSaved={isPlaceOnly ? () => navigation.popTo('Tabs') : picker.handleSelect}
            onLayout={createLayoutHandler('bottom')}
        />
    ) : (
        <BottomPanel style={tw`max-h-[45%]`} onLayout={createLayoutHandler('bottom')}>
            <PanelHeading
                title={t('location.chooseTitle')}
                subtitle={t(MapView ? 'location.chooseHint' : 'location.noMapBody')}
            />
            <SavedAndNearbyPlaces lookup={picker.lookup} origin={picker.center} onSelect={picker.handleSelect} />
        </BottomPanel>
    );

    return (
        <ScreenFrame>
            <StackHeader
                title={t(isPlaceOnly ? 'places.newPlace' : 'trigger.names.location')}
                onBack={navigation.goBack}
            >
                {picker.pin && !isSearching && <BrowsePlacesButton picker={picker} />}
            </StackHeader>
            <View style={tw`flex-1 justify-between`}>
                {MapView && (
                    <View aria-hidden={isSearching} style={tw`absolute inset-0 ${isSearching ? 'opacity-0' : ''}`}>
                        <MapView
                            center={picker.center}
                            pin={picker.pin}
                            radiusM={picker.form.trigger.radiusM}
                            userPosition={picker.user.position}
                            padding={padding}
                            colorScheme={colorScheme}
                            colors={{ pin: colors.accent, circle: colors.primary, user: colors.wifi }}
                            accessibilityLabel={t('location.map')}
                            onPress={picker.handleSelect}
                        />
                    </View>
                )}
                <LocationSearchBar picker={picker} onLayout={createLayoutHandler('top')} />
                {!MapView && !isSearching && (
                    <MapFallback hasPin={picker.pin !== null} onUseMyLocation={picker.handleUseMyLocation} />
                )}
                {isSearching ? <PlaceSearchResults picker={picker} /> : panel}
            </View>
        </ScreenFrame>
    );
}
