import { useState } from 'react';
import { View } from 'react-native';
import BrowsePlacesButton from '../components/location/BrowsePlacesButton';
import LocationSearchBar from '../components/location/LocationSearchBar';
import MapFallback from '../components/location/MapFallback';
import PickerMap from '../components/location/PickerMap';
import PinPanel from '../components/location/PinPanel';
import PlaceSearchResults from '../components/location/PlaceSearchResults';
import SavedAndNearbyPlaces from '../components/location/SavedAndNearbyPlaces';
import Panel from '../components/Panel';
import PanelHeading from '../components/PanelHeading';
import PanelLayout from '../components/PanelLayout';
import ScreenFrame from '../components/ScreenFrame';
import StackHeader from '../components/StackHeader';
import { useLocale, useServices, useStyles } from '../hooks/appContext';
import { useLocationPicker } from '../hooks/useLocationPicker';

export default function LocationPickerScreen({ navigation, route }) {
    const { trigger, isPlaceOnly = false } = route.params;
    const { tw } = useStyles();
    const { t } = useLocale();
    const hasMap = Boolean(useServices().MapView);
    const picker = useLocationPicker(trigger, navigation.goBack);
    const [searchBarHeight, setSearchBarHeight] = useState(0);
    const [panelHeight, setPanelHeight] = useState(0);
    const { pin, isSearching } = picker;

    const handleSearchBarLayout = ({ nativeEvent }) => setSearchBarHeight(nativeEvent.layout.height);
    const handlePanelLayout = ({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height);

    const panel = pin ? (
        <PinPanel
            picker={picker}
            isPlaceOnly={isPlaceOnly}
            onPlaceSaved={isPlaceOnly ? () => navigation.popTo('Tabs') : picker.handleSelect}
            onLayout={handlePanelLayout}
        />
    ) : (
        <Panel maxHeight="45%" onLayout={handlePanelLayout}>
            <PanelHeading
                title={t('location.chooseTitle')}
                subtitle={t(hasMap ? 'location.chooseHint' : 'location.noMapBody')}
            />
            <SavedAndNearbyPlaces lookup={picker.lookup} origin={picker.center} onSelect={picker.handleSelect} />
        </Panel>
    );

    return (
        <ScreenFrame hasBottomInset={isSearching}>
            <StackHeader
                title={t(isPlaceOnly ? 'places.newPlace' : 'trigger.names.location')}
                onBack={navigation.goBack}
            >
                {pin && !isSearching && <BrowsePlacesButton picker={picker} />}
            </StackHeader>
            <View style={tw`flex-1`}>
                {hasMap && <PickerMap picker={picker} searchBarHeight={searchBarHeight} panelHeight={panelHeight} />}
                <PanelLayout panel={!isSearching && panel}>
                    <LocationSearchBar picker={picker} onLayout={handleSearchBarLayout} />
                    {isSearching && <PlaceSearchResults picker={picker} />}
                    {!isSearching && !hasMap && (
                        <MapFallback hasPin={pin !== null} onUseMyLocation={picker.handleUseMyLocation} />
                    )}
                </PanelLayout>
            </View>
        </ScreenFrame>
    );
}
