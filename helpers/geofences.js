import uniqBy from 'lodash/uniqBy';
import { getDistanceM } from './distance';

export const MAX_MONITORED_REGIONS = 20;

export function getRegionId({ lat, lng, radiusM }) {
    return `${lat},${lng},${radiusM}`;
}

// Triggers with the same centre and radius share a region.
export function getRegions(triggers) {
    const regions = triggers.map(({ lat, lng, radiusM }) => ({
        id: getRegionId({ lat, lng, radiusM }),
        lat,
        lng,
        radiusM,
    }));
    return uniqBy(regions, 'id');
}

export function chooseMonitoredRegions(regions, position) {
    const getBoundaryDistanceM = (region) => (position ? Math.abs(getDistanceM(position, region) - region.radiusM) : 0);
    return regions
        .map((region) => ({ region, distanceM: getBoundaryDistanceM(region) }))
        .sort((first, second) => first.distanceM - second.distanceM)
        .slice(0, MAX_MONITORED_REGIONS)
        .map(({ region }) => region);
}
