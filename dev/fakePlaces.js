import sortBy from 'lodash/sortBy';
import { getDistanceM } from '../helpers/distance';
import { Unavailable } from '../helpers/Unavailable';

const NEARBY_RADIUS_M = 5000;

export const FAKE_PLACES = [
    { name: 'Central Gym', address: '1 High St', lat: 51.5, lng: -0.12 },
    { name: 'Elm Street Pharmacy', address: '82 Elm Street', lat: 51.5235, lng: -0.1065 },
    { name: 'Corner Café', address: '5 Market Square', lat: 51.5105, lng: -0.1268 },
    { name: 'City Library', address: '30 College Road', lat: 51.5142, lng: -0.1365 },
    { name: 'Riverside Market', address: '12 Quay Lane', lat: 51.5052, lng: -0.1189 },
    { name: 'Post Office', address: '47 Station Road', lat: 51.5031, lng: -0.1421 },
];

function sortByDistance(places, origin) {
    return sortBy(places, (place) => getDistanceM(origin, place));
}

export function createFakePlaces({ state }) {
    let isFailing = false;

    function loadPlaces() {
        if (!state.isOnline) {
            throw new Unavailable('offline');
        }
        if (isFailing) {
            throw new Unavailable('failed');
        }
        return FAKE_PLACES.map((place) => ({ ...place }));
    }

    return {
        service: {
            search(text, origin) {
                const query = text.trim().toLowerCase();
                const matches = loadPlaces().filter(({ name }) => query !== '' && name.toLowerCase().includes(query));
                return origin ? sortByDistance(matches, origin) : matches;
            },
            nearby(lat, lng) {
                const origin = { lat, lng };
                const matches = loadPlaces().filter((place) => getDistanceM(origin, place) <= NEARBY_RADIUS_M);
                return sortByDistance(matches, origin);
            },
        },
        controls: {
            setPlaceSearchFailing(shouldFail) {
                isFailing = shouldFail;
            },
        },
    };
}
