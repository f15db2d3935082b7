import { createPlaceKey, PLACE_KINDS } from '../../helpers/placeIndex';
import { getAdditionalAirportNames, getLocalName } from './names';
import { hasName } from './towns';

const CATCHMENT_RADIUS_KM = 60;
const GENERIC_WORDS = ['airport', 'international', 'regional', 'municipal'];
const NATIVE_SUFFIXES = { JP: '空港', KR: '공항' };

// The source has English names only, so a native name is derived from the town that the name mentions.
function getNativeLabels(airport, towns) {
    const key = ` ${createPlaceKey(airport.name)} `;
    const suffix = NATIVE_SUFFIXES[airport.countryCode];
    return towns
        .filter((town) => key.includes(` ${createPlaceKey(town.name)} `))
        .map(getLocalName)
        .filter(Boolean)
        .map((name) => (suffix ? `${name.replace(/[市町]$/, '')}${suffix}` : `مطار ${name}`));
}

// "Heathrow" for "London Heathrow Airport", unless that would compete with a town of the same name.
function getShortNames(airport, towns) {
    const omittedWords = [...GENERIC_WORDS, ...createPlaceKey(airport.municipality).split(' ')];
    const shortName = createPlaceKey(airport.name)
        .split(' ')
        .filter((word) => !omittedWords.includes(word))
        .join(' ');
    return shortName === '' || towns.some((town) => hasName(town, shortName)) ? [] : [shortName];
}

function getMunicipalityNames({ name, municipality }) {
    return createPlaceKey(name).includes(createPlaceKey(municipality)) ? [] : [`${municipality} airport`];
}

export function createAirportPlaces(airports, findTowns) {
    return airports.map((airport) => {
        const towns = findTowns(airport, CATCHMENT_RADIUS_KM);
        const aliases = airport.isLarge ? [...getShortNames(airport, towns), ...getMunicipalityNames(airport)] : [];
        return {
            ...airport,
            kind: PLACE_KINDS.airport,
            labels: [airport.name, ...getAdditionalAirportNames(airport), ...getNativeLabels(airport, towns)],
            aliases: [airport.iataCode, ...aliases],
            region: towns[0]?.region,
            population: airport.isLarge ? 100000 : 3000,
        };
    });
}
