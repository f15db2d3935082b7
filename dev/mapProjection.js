import clamp from 'lodash/clamp';

const METRES_PER_DEGREE = 111320;
const MIN_VISIBLE_SIZE = 120;
const RADIUS_TO_VISIBLE_SIZE_RATIO = 0.22;
const WORLD_CENTER = { lat: 0, lng: 0 };

// An equirectangular projection that puts center in the middle of the area inside padding.
export function createMapProjection({ center, radiusM, size, padding }) {
    const origin = center ?? WORLD_CENTER;
    const visibleHeight = Math.max(size.height - padding.top - padding.bottom, MIN_VISIBLE_SIZE);
    const originX = size.width / 2;
    const originY = padding.top + visibleHeight / 2;
    const pixelsPerMetre = center
        ? (Math.min(size.width, visibleHeight) * RADIUS_TO_VISIBLE_SIZE_RATIO) / radiusM
        : size.width / (360 * METRES_PER_DEGREE);
    const pixelsPerLat = pixelsPerMetre * METRES_PER_DEGREE;
    const pixelsPerLng = pixelsPerLat * Math.cos((origin.lat * Math.PI) / 180);

    return {
        pixelsPerMetre,
        toPoint: ({ lat, lng }) => ({
            x: originX + (lng - origin.lng) * pixelsPerLng,
            y: originY - (lat - origin.lat) * pixelsPerLat,
        }),
        toCoordinates: ({ x, y }) => ({
            lat: clamp(origin.lat - (y - originY) / pixelsPerLat, -85, 85),
            lng: clamp(origin.lng + (x - originX) / pixelsPerLng, -180, 180),
        }),
    };
}
