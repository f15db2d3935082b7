import { computeDestinationPoint } from 'geolib';
import times from 'lodash/times';

const CIRCLE_VERTEX_COUNT = 72;

// Computed at longitude 0 and then translated: a shape that crosses the antimeridian needs longitudes beyond ±180.
function getDestination({ lat, lng }, distanceM, bearingDegrees) {
    const { latitude, longitude } = computeDestinationPoint([0, lat], distanceM, bearingDegrees);
    return [lng + longitude, latitude];
}

export function buildCirclePolygon(center, radiusM) {
    const vertices = times(CIRCLE_VERTEX_COUNT, (index) =>
        getDestination(center, radiusM, (index * 360) / CIRCLE_VERTEX_COUNT),
    );
    return { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
}

export function getCircleBounds(center, radiusM) {
    const [, north] = getDestination(center, radiusM, 0);
    const [east] = getDestination(center, radiusM, 90);
    const [, south] = getDestination(center, radiusM, 180);
    const [west] = getDestination(center, radiusM, 270);
    return { ne: [east, north], sw: [west, south] };
}

// The map repeats horizontally, so a longitude that it reports can lie beyond ±180.
export function parseCoordinates([lng, lat]) {
    return { lat, lng: lng - 360 * Math.round(lng / 360) };
}
