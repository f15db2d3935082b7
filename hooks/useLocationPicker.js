import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { DEFAULT_RADIUS_M } from '../helpers/constants';
import { parseCoordinates } from '../helpers/coordinateParsing';
import { useAppStore } from './appContext';
import { useBackHandler } from './useBackHandler';
import { usePlaceLookup } from './usePlaceLookup';
import { useTriggerForm } from './useTriggerForm';
import { useUserPosition } from './useUserPosition';

const NEW_TRIGGER = {
    type: 'location',
    label: '',
    lat: null,
    lng: null,
    radiusM: DEFAULT_RADIUS_M,
    direction: 'arrive',
    savedPlaceId: null,
    timeWindow: null,
};

export function useLocationPicker(initialTrigger, onClose) {
    const form = useTriggerForm(initialTrigger ?? NEW_TRIGGER, onClose);
    const user = useUserPosition();
    const [query, setQuery] = useState('');
    const [address, setAddress] = useState('');

    const { lat, lng, label, savedPlaceId } = form.trigger;
    const savedPlace = useAppStore((state) => state.savedPlaces.find(({ id }) => id === savedPlaceId));
    const pin = useMemo(() => (lat === null ? null : { lat, lng }), [lat, lng]);
    const center = pin ?? user.position;
    const searchText = parseCoordinates(query) ? '' : query.trim();
    const lookup = usePlaceLookup(searchText, center);
    const isSearching = searchText !== '';
    useBackHandler(isSearching, () => setQuery(''));

    // place is a saved place, a search result or bare coordinates.
    function movePin(place) {
        form.patchTrigger({ lat: place.lat, lng: place.lng, label: place.name ?? '', savedPlaceId: place.id ?? null });
        setAddress(place.address ?? '');
    }

    function handleSelect(place) {
        Keyboard.dismiss();
        setQuery('');
        movePin(place);
    }

    function handleQueryChange(text) {
        setQuery(text);
        const coordinates = parseCoordinates(text);
        if (coordinates) {
            movePin(coordinates);
        }
    }

    async function handleUseMyLocation() {
        const position = await user.locateUser();
        if (position) {
            handleSelect(position);
        }
    }

    return {
        form,
        user,
        lookup,
        pin,
        center,
        place: pin && { ...pin, id: savedPlace?.id, name: label, address: savedPlace?.address ?? address },
        query,
        searchText,
        isSearching,
        handleSelect,
        handleQueryChange,
        handleUseMyLocation,
    };
}
