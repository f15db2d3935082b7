import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { findNearbyPlaces, parsePlaceIndex, searchPlaces } from '../helpers/placeIndex';
import { Unavailable } from '../helpers/Unavailable';

async function loadPlaceIndex() {
    // In an Android release build the asset is a raw resource, which downloadAsync copies to a readable file.
    const asset = await Asset.fromModule(require('../assets/places/places.yaml')).downloadAsync();
    return parsePlaceIndex(await new File(asset.localUri).text());
}

export function createPlaceSearch(connectivity) {
    let indexPromise = null;

    async function getIndex() {
        if (!(await connectivity.isOnline())) {
            throw new Unavailable('offline');
        }
        indexPromise ??= loadPlaceIndex().catch((cause) => {
            indexPromise = null;
            throw new Unavailable('failed', { cause });
        });
        return indexPromise;
    }

    return {
        search: async (text, origin) => searchPlaces(await getIndex(), text, origin),
        nearby: async (lat, lng) => findNearbyPlaces(await getIndex(), { lat, lng }),
    };
}
