/* eslint import/no-unresolved: off -- These packages are installed only to generate the list. */
import { around } from 'geokdbush';
import KDBush from 'kdbush';

// Returns a function that lists the places of origin's country within radiusKm, nearest first.
export function createNeighborFinder(places) {
    const tree = new KDBush(places.length);
    places.forEach(({ lat, lng }) => tree.add(lng, lat));
    tree.finish();
    return (origin, radiusKm) =>
        around(tree, origin.lng, origin.lat, Infinity, radiusKm)
            .map((index) => places[index])
            .filter((place) => place.countryCode === origin.countryCode);
}
