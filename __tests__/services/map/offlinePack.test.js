import { offlineManager } from '@rnmapbox/maps';
import { getCircleBounds } from '../../../services/map/geometry';
import { updateOfflinePack } from '../../../services/map/offlinePack';

jest.mock('@rnmapbox/maps', () => ({
    OfflinePackDownloadState: { Complete: 'complete' },
    offlineManager: { createPack: jest.fn(), deletePack: jest.fn(), getPacks: jest.fn(), unsubscribe: jest.fn() },
}));

const STYLE_URL = 'mapbox://styles/mapbox/streets-v11';
const LONDON = { lat: 51.5, lng: -0.12 };
const PARIS = { lat: 48.85, lng: 2.35 };
const WARSAW = { lat: 52.23, lng: 21.01 };
const ACTIVE_STATUS = { state: 'active', requiredResourceCount: 4 };
const COMPLETE_STATUS = { state: 'complete', requiredResourceCount: 4 };

let packs;

async function viewArea(center, zoom = 15) {
    jest.advanceTimersByTime(1000);
    await updateOfflinePack({ center, zoom, styleUrl: STYLE_URL });
    return packs.at(-1);
}

async function reportProgress(pack, status) {
    pack.status = async () => status;
    await pack.progressListener(pack, status);
}

async function downloadArea(center) {
    const pack = await viewArea(center);
    await reportProgress(pack, COMPLETE_STATUS);
    return pack;
}

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-02-01T08:00:00Z') });
    packs = [];
    offlineManager.getPacks.mockImplementation(async () => packs);
    offlineManager.createPack.mockImplementation(async (options, progressListener, errorListener) => {
        packs = [...packs, { ...options, progressListener, errorListener, status: async () => ACTIVE_STATUS }];
    });
    offlineManager.deletePack.mockImplementation(async (name) => {
        packs = packs.filter((pack) => pack.name !== name);
    });
});

test('downloads 3 km around the centre within a fixed zoom range', async () => {
    const { ne, sw } = getCircleBounds(LONDON, 3000);

    await viewArea(LONDON);

    expect(packs).toMatchObject([{ styleURL: STYLE_URL, bounds: [ne, sw], minZoom: 11, maxZoom: 14 }]);
});

test('downloads nothing for a view of the world', async () => {
    await viewArea(LONDON, 1);

    expect(packs).toEqual([]);
});

test('does not download the same area again', async () => {
    const londonPack = await downloadArea(LONDON);

    await viewArea({ lat: 51.501, lng: -0.121 });

    expect(packs).toEqual([londonPack]);
});

test('deletes the previous pack when the download completes', async () => {
    await downloadArea(LONDON);

    const parisPack = await downloadArea(PARIS);

    expect(packs).toEqual([parisPack]);
});

test.each([ACTIVE_STATUS, { state: 'complete', requiredResourceCount: 0 }])(
    'retains the previous pack while the download reports %j',
    async (status) => {
        const londonPack = await downloadArea(LONDON);

        await reportProgress(await viewArea(PARIS), status);

        expect(packs).toContain(londonPack);
    },
);

test('retains only the previous pack when the download fails', async () => {
    const londonPack = await downloadArea(LONDON);
    const parisPack = await viewArea(PARIS);

    await parisPack.errorListener(parisPack, { name: parisPack.name, message: 'No connection' });

    expect(packs).toEqual([londonPack]);
});

test('replaces an unfinished download', async () => {
    const londonPack = await downloadArea(LONDON);
    await viewArea(PARIS);

    const warsawPack = await viewArea(WARSAW);

    expect(packs).toEqual([londonPack, warsawPack]);
});

test('deletes the older pack after a completion event was missed', async () => {
    await downloadArea(LONDON);
    const parisPack = await viewArea(PARIS);
    parisPack.status = async () => COMPLETE_STATUS;

    const warsawPack = await viewArea(WARSAW);

    expect(packs).toEqual([parisPack, warsawPack]);
});
