import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';
import maxBy from 'lodash/maxBy';
import { getCircleBounds } from './geometry';

const PACK_RADIUS_M = 3000;
// Mapbox downloads zoom levels 11 to 14 as one unit, and scales those vector tiles for closer views.
const MIN_ZOOM = 11;
const MAX_ZOOM = 14;
// The centre of a view wider than a city does not identify an area.
const MIN_VIEWED_ZOOM = 10;

// A download that has not counted its resources yet also reports the state Complete.
function isDownloadComplete({ state, requiredResourceCount }) {
    return state === OfflinePackDownloadState.Complete && requiredResourceCount > 0;
}

async function getCompletePacks() {
    const packs = await offlineManager.getPacks();
    const statuses = await Promise.all(packs.map((pack) => pack.status()));
    return packs.filter((_pack, index) => isDownloadComplete(statuses[index]));
}

function deletePack(name) {
    offlineManager.unsubscribe(name);
    return offlineManager.deletePack(name);
}

async function deletePacksExcept(retainedName) {
    const packs = await offlineManager.getPacks();
    await Promise.all(packs.filter(({ name }) => name !== retainedName).map(({ name }) => deletePack(name)));
}

// createPack resolves when the download starts. The previous pack is retained unless the download completes.
function startDownload(center, styleUrl, areaKey) {
    const name = `viewed-area-${Date.now()}`;
    const { ne, sw } = getCircleBounds(center, PACK_RADIUS_M);

    async function handleProgress(_pack, status) {
        if (isDownloadComplete(status)) {
            await deletePacksExcept(name);
        }
    }

    function handleError() {
        return deletePack(name);
    }

    return offlineManager.createPack(
        { name, styleURL: styleUrl, bounds: [ne, sw], minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, metadata: { areaKey } },
        handleProgress,
        handleError,
    );
}

export async function updateOfflinePack({ center, zoom, styleUrl }) {
    if (zoom < MIN_VIEWED_ZOOM) {
        return;
    }
    // Two decimals are about 1 km, well within PACK_RADIUS_M.
    const areaKey = `${styleUrl}@${center.lat.toFixed(2)},${center.lng.toFixed(2)}`;
    const completePacks = await getCompletePacks();
    const matchingPack = completePacks.find(({ metadata }) => metadata.areaKey === areaKey);
    const retainedPack = matchingPack ?? maxBy(completePacks, 'name');
    await deletePacksExcept(retainedPack?.name);
    if (!matchingPack) {
        await startDownload(center, styleUrl, areaKey);
    }
}
