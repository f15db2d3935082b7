import { Asset } from 'expo-asset';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { getDistanceM } from '../../helpers/distance';
import { findNearbyPlaces, parsePlaceIndex, searchPlaces } from '../../helpers/placeIndex';

const loadPlaceIndex = once(async () => {
    const response = await fetch(Asset.fromModule(require('../../assets/places/places.yaml')).uri);
    return parsePlaceIndex(await response.text());
});

// The fake runs first, so that it still decides when a search is offline or fails.
export function addBundledPlaces(fakePlaceSearch) {
    return {
        async search(text, origin) {
            const fakePlaces = await fakePlaceSearch.search(text, origin);
            return [...fakePlaces, ...searchPlaces(await loadPlaceIndex(), text, origin)];
        },
        async nearby(lat, lng) {
            const fakePlaces = await fakePlaceSearch.nearby(lat, lng);
            const bundledPlaces = findNearbyPlaces(await loadPlaceIndex(), { lat, lng });
            return sortBy([...fakePlaces, ...bundledPlaces], (place) => getDistanceM({ lat, lng }, place));
        },
    };
}
