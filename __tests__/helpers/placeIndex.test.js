import { readFileSync } from 'node:fs';
import { getDistanceM } from '../../helpers/distance';
import { createPlaceKey, findNearbyPlaces, parsePlaceIndex, searchPlaces } from '../../helpers/placeIndex';

const LIST_TEXT = readFileSync(require.resolve('../../assets/places/places.yaml'), 'utf8');
const ROWS = LIST_TEXT.split('\n')
    .filter((line) => line.includes('|;'))
    .map((line) => line.trim().split(';'));
const index = parsePlaceIndex(LIST_TEXT);

const ORIGINS = {
    Paris: { lat: 48.857, lng: 2.352 },
    Warsaw: { lat: 52.23, lng: 21.01 },
    London: { lat: 51.51, lng: -0.12 },
    Chicago: { lat: 41.88, lng: -87.63 },
    Dubai: { lat: 25.2, lng: 55.27 },
    Seoul: { lat: 37.5, lng: 127.03 },
    Tokyo: { lat: 35.66, lng: 139.7 },
};

function findFirstPlace(text, origin) {
    return searchPlaces(index, text, origin)[0];
}

describe('the bundled list', () => {
    test('is at most 2.5 MB', () => {
        expect(Buffer.byteLength(LIST_TEXT)).toBeLessThanOrEqual(2500000);
    });

    test('stores the keys that createPlaceKey produces', () => {
        const staleNames = ROWS.map(([names]) => names.split('|')).filter(
            ([label, key]) => key !== ` ${createPlaceKey(label)}`,
        );

        expect(staleNames).toEqual([]);
    });
});

describe('parsePlaceIndex', () => {
    test.each(['', '<html>Not found</html>'])('rejects %j', (text) => {
        expect(() => parsePlaceIndex(text)).toThrow('text must be a list of places');
    });
});

describe('searchPlaces', () => {
    describe.each([['none', undefined], ...Object.entries(ORIGINS)])('with origin %s', (_, origin) => {
        test.each([
            ['gare de lyon', 'Paris Gare de Lyon', 'France'],
            ['krakow glowny', 'Kraków Główny', 'Poland'],
            ['heathrow', 'London Heathrow Airport', 'United Kingdom'],
            ['서울', '서울', 'Seoul, South Korea'],
            ['東京', '東京', 'Tokyo, Japan'],
            ['القاهرة', 'القاهرة', 'Cairo, Egypt'],
            ['Warszawa', 'Warszawa', 'Poland'],
            ['Warsaw', 'Warsaw', 'Poland'],
            ['lodz', 'Łódź', 'Poland'],
            ['Londres', 'Londres', 'United Kingdom'],
            ['CDG', 'Charles de Gaulle International Airport', 'France'],
            ['Shibuya', 'Shibuya', 'Tokyo, Japan'],
            ['渋谷', '渋谷区', 'Shibuya, Tokyo, Japan'],
            ['부산', '부산', 'Busan, South Korea'],
            ['강남', '강남구', 'Seoul, South Korea'],
            ['دبي', 'دبي', 'United Arab Emirates'],
            ['الاسكندرية', 'الإسكندرية', 'Egypt'],
            ['New York', 'New York City', 'United States'],
        ])('%s returns %s first', (text, name, addressPart) => {
            expect(findFirstPlace(text, origin)).toMatchObject({ name, address: expect.stringContaining(addressPart) });
        });
    });

    test('returns the name, address and position of a place', () => {
        expect(findFirstPlace('krakow glowny')).toEqual({
            name: 'Kraków Główny',
            address: 'Lesser Poland, Poland',
            lat: 50.0672,
            lng: 19.9474,
        });
    });

    test.each([
        ['Paris', ORIGINS.Paris, 'Île-de-France, France'],
        ['Montreal', { lat: 45.5, lng: -73.57 }, 'Quebec, Canada'],
    ])('returns the nearer Saint-Lazare first in %s', (_, origin, expectedAddress) => {
        expect(findFirstPlace('saint lazare', origin).address).toBe(expectedAddress);
    });

    test('ranks a local prefix match before a distant village with the exact name', () => {
        expect(findFirstPlace('par', ORIGINS.Paris).name).toBe('Paris');
    });

    test('ranks a major city before a local place that is named after it', () => {
        expect(findFirstPlace('lyon', ORIGINS.Paris).name).toBe('Lyon');
    });

    test('ranks larger places first without an origin', () => {
        expect(findFirstPlace('tok', null).name).toBe('Tokyo');
    });

    test.each([
        ['words in any order', 'glowny krak', 'Kraków Główny'],
        ['"st" for "saint"', 'st etienne', 'Saint-Étienne'],
        ['a possessive apostrophe', 'london king’s cross', 'London Kings Cross'],
        ['a name without its Arabic article', 'قاهرة', 'القاهرة'],
        ['a trailing Arabic article', 'شبرا ال', 'شبرا الخيمة'],
        ['a partly composed Hangul syllable', '붓', '부산'],
        ['a name with its kind', 'gare montparnasse', 'Paris Montparnasse'],
    ])('accepts %s', (_, text, expectedName) => {
        expect(findFirstPlace(text).name).toBe(expectedName);
    });

    test('narrows a name by its region', () => {
        expect(searchPlaces(index, 'Paris, Texas')).toMatchObject([{ address: 'Texas, United States' }]);
    });

    test('finds an exact name among hundreds of nearer partial matches', () => {
        expect(searchPlaces(index, 'par', ORIGINS.Chicago).map(({ name }) => name)).toContain('Par');
    });

    test('returns at most 20 places', () => {
        expect(searchPlaces(index, 'a', ORIGINS.Paris)).toHaveLength(20);
    });

    test.each(['', '   ', '|;', 'zzzzqq', '52.23', '🥛'])('finds nothing for %j', (text) => {
        expect(searchPlaces(index, text, ORIGINS.Warsaw)).toEqual([]);
    });
});

describe('findNearbyPlaces', () => {
    test.each([...Object.entries(ORIGINS), ['the Tatras', { lat: 49.25, lng: 19.95 }]])(
        'returns the nearest 20 places within 25 km of %s',
        (_, origin) => {
            const expectedDistances = ROWS.map(([, lat, lng]) =>
                getDistanceM(origin, { lat: Number(lat), lng: Number(lng) }),
            )
                .filter((distanceM) => distanceM <= 25000)
                .sort((a, b) => a - b)
                .slice(0, 20);

            const distances = findNearbyPlaces(index, origin).map((place) => getDistanceM(origin, place));

            expect(distances).toEqual(expectedDistances);
        },
    );

    test('uses the local name, with the Latin name in the address', () => {
        expect(findNearbyPlaces(index, { lat: 37.495, lng: 127.063 })[0]).toMatchObject({
            name: '강남구',
            address: 'Gangnam-gu, Seoul, South Korea',
        });
    });

    test('finds nothing in the middle of the Atlantic', () => {
        expect(findNearbyPlaces(index, { lat: 30, lng: -40 })).toEqual([]);
    });
});
