import { getDistanceM } from '../../../helpers/distance';
import { buildCirclePolygon, getCircleBounds, parseCoordinates } from '../../../services/map/geometry';

const LONDON = { lat: 51.5, lng: -0.12 };
const SVALBARD = { lat: 78.22, lng: 15.63 };
const ANTIMERIDIAN = { lat: -16.8, lng: 179.999 };

describe('buildCirclePolygon', () => {
    test.each([LONDON, SVALBARD, ANTIMERIDIAN])('puts every vertex radiusM from %j', (center) => {
        const [ring] = buildCirclePolygon(center, 2000).coordinates;

        const deviationsM = ring.map((vertex) => Math.abs(getDistanceM(center, parseCoordinates(vertex)) - 2000));
        expect(Math.max(...deviationsM)).toBeLessThan(5);
    });

    test('closes the ring', () => {
        const [ring] = buildCirclePolygon(LONDON, 200).coordinates;

        expect(ring.at(-1)).toEqual(ring[0]);
    });

    test('does not wrap at the antimeridian', () => {
        const [ring] = buildCirclePolygon(ANTIMERIDIAN, 2000).coordinates;

        expect(Math.min(...ring.map(([lng]) => lng))).toBeGreaterThan(179);
    });
});

test('getCircleBounds returns the corners as [lng, lat]', () => {
    expect(getCircleBounds({ lat: 60, lng: 10 }, 1112)).toEqual({
        ne: [expect.closeTo(10.02, 3), expect.closeTo(60.01, 3)],
        sw: [expect.closeTo(9.98, 3), expect.closeTo(59.99, 3)],
    });
});

test.each([
    [-0.12, -0.12],
    [190, -170],
    [-190, 170],
])('parseCoordinates reads longitude %d as %d', (lng, expectedLng) => {
    expect(parseCoordinates([lng, 51.5])).toEqual({ lat: 51.5, lng: expectedLng });
});
