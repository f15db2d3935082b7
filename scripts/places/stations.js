import { createPlaceKey, PLACE_KINDS } from '../../helpers/placeIndex';
import { hasName } from './towns';

// Other countries contribute only the main station of each city.
const FULLY_COVERED_COUNTRY_CODES = ['BE', 'CH', 'FR', 'GB', 'IE', 'LU', 'PL'];
const STATION_SUFFIXES = { BE: '(gare)', FR: '(gare)', LU: '(gare)', PL: '(stacja)' };
const NON_RAILWAY_PATTERN =
    /\b(bus|autobusowy|coach|routiere|mairie|eglise|gendarmerie|noctil\w*|ministere|lycee|ecole|vip|taa|commercial|urb|urbaine)\b/;

// In the source, French coach stops have a railway code too, and Irish stations have none.
function isRailway({ countryCode, hasRailwayCode, hasSncfStationCode }) {
    return countryCode === 'FR' ? hasSncfStationCode : hasRailwayCode || countryCode === 'IE';
}

// The source does not suggest suburban stations, for which it sells no tickets.
function isSuburban(station) {
    return station.countryCode === 'PL' || (station.hasRailwayCode && station.region === 'Île-de-France');
}

function isIncluded(station) {
    if (station.isCity || NON_RAILWAY_PATTERN.test(createPlaceKey(station.name))) {
        return false;
    }
    if (!FULLY_COVERED_COUNTRY_CODES.includes(station.countryCode)) {
        return station.isMain && station.isSuggestable && station.hasRailwayCode;
    }
    return (station.isSuggestable && isRailway(station)) || isSuburban(station);
}

// People omit the city that they are in: "Saint-Lazare" for "Paris St-Lazare".
function getShortNames(station, parent) {
    const key = createPlaceKey(station.name);
    const prefix = parent?.isCity ? `${createPlaceKey(parent.name)} ` : null;
    return prefix !== null && key.startsWith(prefix) ? [key.slice(prefix.length)] : [];
}

export function createStationPlaces(stations, findTowns) {
    const stationsById = new Map(stations.map((station) => [station.id, station]));
    return stations
        .map((station) => ({ ...station, region: findTowns(station, 15)[0]?.region }))
        .filter(isIncluded)
        .map((station) => {
            const isNamedAfterTown = findTowns(station, 6).some((town) => hasName(town, station.name));
            const suffix = STATION_SUFFIXES[station.countryCode] ?? 'Station';
            const aliases = getShortNames(station, stationsById.get(station.parentId));
            return {
                ...station,
                kind: PLACE_KINDS.station,
                labels: [isNamedAfterTown ? `${station.name} ${suffix}` : station.name],
                aliases,
                population: station.isMain || aliases.length > 0 ? 50000 : 3000,
            };
        });
}
