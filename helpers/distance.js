import { getDistance } from 'geolib';

export function getDistanceM(from, to) {
    return getDistance([from.lng, from.lat], [to.lng, to.lat]);
}
