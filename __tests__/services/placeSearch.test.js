import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createPlaceSearch } from '../../services/placeSearch';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const LOCAL_URI = 'file:///cache/ExponentAsset-1.yaml';
const LIST_TEXT = `addresses: |
 England, United Kingdom
 Wales, United Kingdom
---
bounds: [50.701,-2.998,51.588,-1.291]
places: |
 Newport| newport|;51.588;-2.998;t5;1
 Newport| newport|;50.701;-1.291;t2;0
`;
const WELSH_NEWPORT = { name: 'Newport', address: 'Wales, United Kingdom', lat: 51.588, lng: -2.998 };
const ENGLISH_NEWPORT = { name: 'Newport', address: 'England, United Kingdom', lat: 50.701, lng: -1.291 };

function setUpPlaceSearch({ isOnline = true } = {}) {
    const files = { [LOCAL_URI]: LIST_TEXT };
    const downloadAsync = jest.fn().mockResolvedValue({ localUri: LOCAL_URI });
    const connectivity = { isOnline: jest.fn().mockResolvedValue(isOnline) };
    Asset.fromModule.mockReturnValue({ downloadAsync });
    File.mockImplementation((uri) => ({ text: async () => files[uri] }));
    return { placeSearch: createPlaceSearch(connectivity), connectivity, downloadAsync, files };
}

describe('placeSearch', () => {
    test('searches the downloaded asset', async () => {
        const { placeSearch } = setUpPlaceSearch();

        expect(await placeSearch.search('newp')).toEqual([WELSH_NEWPORT, ENGLISH_NEWPORT]);
    });

    test('orders matches by their distance from the origin', async () => {
        const { placeSearch } = setUpPlaceSearch();

        expect(await placeSearch.search('newp', { lat: 50.9, lng: -1.4 })).toEqual([ENGLISH_NEWPORT, WELSH_NEWPORT]);
    });

    test('lists nearby places', async () => {
        const { placeSearch } = setUpPlaceSearch();

        expect(await placeSearch.nearby(50.7, -1.3)).toEqual([ENGLISH_NEWPORT]);
    });

    test('keeps the list that a search with empty text loaded', async () => {
        const { placeSearch, downloadAsync } = setUpPlaceSearch();
        await placeSearch.search('');

        downloadAsync.mockRejectedValue(new Error('No space left on device'));

        expect(await placeSearch.search('newport')).toHaveLength(2);
    });

    test.each([
        ['search', ['newport']],
        ['nearby', [50.7, -1.3]],
    ])('%s rejects while offline', async (method, parameters) => {
        const { placeSearch } = setUpPlaceSearch({ isOnline: false });

        await expect(placeSearch[method](...parameters)).rejects.toMatchObject({
            name: 'Unavailable',
            reason: 'offline',
        });
    });

    test('rejects while offline after the list has loaded', async () => {
        const { placeSearch, connectivity } = setUpPlaceSearch();
        await placeSearch.search('');

        connectivity.isOnline.mockResolvedValue(false);

        await expect(placeSearch.search('newport')).rejects.toMatchObject({ reason: 'offline' });
    });

    test('reports a failed load with its cause', async () => {
        const { placeSearch, downloadAsync } = setUpPlaceSearch();
        const cause = new Error('No space left on device');
        downloadAsync.mockRejectedValue(cause);

        await expect(placeSearch.search('newport')).rejects.toMatchObject({
            name: 'Unavailable',
            reason: 'failed',
            cause,
        });
    });

    test('reports an empty file as a failed load', async () => {
        const { placeSearch, files } = setUpPlaceSearch();
        files[LOCAL_URI] = '';

        await expect(placeSearch.search('newport')).rejects.toMatchObject({ reason: 'failed' });
    });

    test('retries after a failed load', async () => {
        const { placeSearch, downloadAsync } = setUpPlaceSearch();
        downloadAsync.mockRejectedValueOnce(new Error('No space left on device'));
        await expect(placeSearch.search('newport')).rejects.toMatchObject({ reason: 'failed' });

        expect(await placeSearch.search('newport')).toHaveLength(2);
    });
});
