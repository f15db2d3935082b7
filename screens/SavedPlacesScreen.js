import AddButton from '../components/AddButton';
import CardList from '../components/CardList';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import SavedPlaceMenu from '../components/location/SavedPlaceMenu';
import ScreenFrame from '../components/ScreenFrame';
import TabHeader from '../components/TabHeader';
import { formatAddress, joinDetails } from '../helpers/labels';
import { useLocale, useStyles } from '../hooks/appContext';
import { useSavedPlaces } from '../hooks/useSavedPlaces';

export default function SavedPlacesScreen({ navigation }) {
    const { tw } = useStyles();
    const { t, isolateText } = useLocale();
    const { places, selection, openMenu, setStep, clearSelection, handleDelete } = useSavedPlaces();

    function renderRow(place) {
        const subtitle = joinDetails([
            isolateText(formatAddress(place)),
            place.taskCount > 0 && t('places.taskCount', { count: place.taskCount }),
        ]);
        return (
            <ListRow
                icon="bookmark"
                tint="location"
                title={isolateText(place.name)}
                subtitle={subtitle}
                endIcon="ellipsis-horizontal"
                onPress={() => openMenu(place)}
            />
        );
    }

    return (
        <ScreenFrame>
            <TabHeader title={t('tabs.places')} />
            {places.length > 0 ? (
                <CardList data={places} renderRow={renderRow} contentContainerStyle={tw`pb-24 pt-1`} />
            ) : (
                <EmptyState
                    icon="bookmark"
                    tint="location"
                    title={t('places.empty.title')}
                    body={t('places.empty.body')}
                />
            )}
            <AddButton
                accessibilityLabel={t('places.add')}
                style={tw`absolute bottom-4 end-5`}
                onPress={() => navigation.navigate('LocationPicker', { isPlaceOnly: true })}
            />
            {selection && (
                <SavedPlaceMenu
                    {...selection}
                    onStepChange={setStep}
                    onDelete={handleDelete}
                    onClose={clearSelection}
                />
            )}
        </ScreenFrame>
    );
}
