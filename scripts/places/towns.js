import { createPlaceKey, PLACE_KINDS } from '../../helpers/placeIndex';
import { getAdditionalTownNames, getForeignScriptNames, getLocalName, getNativeNames, hasNativeScript } from './names';
import { createNeighborFinder } from './spatialIndex';

const DEFAULT_MIN_POPULATION = 50000;
const COUNTRY_CODES_BY_MIN_POPULATION = {
    1200: 'PL',
    2000: 'FR GB IE LU MC NZ GF GP MQ NC PF RE YT',
    5000: 'CA',
    10000: 'AU BE CH US',
    25000: 'BF BJ CD CG CI CM GA GH GN HT JM KE MG ML NE SG SN TD TG ZA',
};
const MIN_POPULATIONS = new Map(
    Object.entries(COUNTRY_CODES_BY_MIN_POPULATION).flatMap(([population, countryCodes]) =>
        countryCodes.split(' ').map((countryCode) => [countryCode, Number(population)]),
    ),
);
const MIN_TRANSLATED_POPULATION = 300000;
const CAPITAL_FEATURE_CODE = 'PPLC';
// Historical, abandoned and destroyed places.
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW'];
const SAME_POSITION_RADIUS_KM = 0.1;
const SAME_NAME_RADIUS_KM = 12;

export function hasName(town, name) {
    const key = createPlaceKey(name);
    return [town.name, ...town.alternateNames].some((townName) => createPlaceKey(townName) === key);
}

function isIncluded(town) {
    const minPopulation = MIN_POPULATIONS.get(town.countryCode) ?? DEFAULT_MIN_POPULATION;
    return (
        !EXCLUDED_FEATURE_CODES.includes(town.featureCode) &&
        (hasNativeScript(town) || town.featureCode === CAPITAL_FEATURE_CODE || town.population >= minPopulation)
    );
}

function mergeTowns(towns, candidates) {
    const findTowns = createNeighborFinder(towns);
    const newTowns = candidates
        .filter((candidate) => findTowns(candidate, SAME_POSITION_RADIUS_KM).length === 0)
        .filter((candidate) => !findTowns(candidate, SAME_NAME_RADIUS_KM).some((town) => hasName(town, candidate.name)))
        .map((candidate) => ({ alternateNames: [], population: 0, ...candidate }));
    return [...towns, ...newTowns];
}

// A ward takes the region of the largest city around it, and an estimate of its share of the population.
function describeWard(ward, findTowns) {
    const [city] = findTowns(ward, 20).sort((a, b) => b.population - a.population);
    return { ...ward, region: city.region, population: city.population / 25 };
}

export function selectTowns(allTowns, wards, recentTowns) {
    const includedTowns = allTowns.filter(isIncluded);
    const findTowns = createNeighborFinder(includedTowns);
    const describedWards = wards.map((ward) => describeWard(ward, findTowns));
    return mergeTowns(mergeTowns(includedTowns, describedWards), recentTowns.filter(hasNativeScript));
}

// The station list has each European city under its local name, with translations.
function getEuropeanNames(town, findStationCities) {
    const city = findStationCities(town, SAME_NAME_RADIUS_KM).find(({ name, translatedNames }) =>
        [name, ...translatedNames].map(createPlaceKey).includes(createPlaceKey(town.name)),
    );
    if (city === undefined) {
        return [];
    }
    const translatedNames = city.translatedNames.filter((name) => hasName(town, name));
    return [translatedNames.includes(town.name) ? city.name : town.name, ...translatedNames];
}

export function createTownPlaces(towns, stations) {
    const findStationCities = createNeighborFinder(stations.filter(({ isCity }) => isCity));
    return towns.map((town) => {
        const isTranslated = town.population >= MIN_TRANSLATED_POPULATION || town.featureCode === CAPITAL_FEATURE_CODE;
        const labels = [
            getLocalName(town),
            ...getEuropeanNames(town, findStationCities),
            town.name,
            ...getAdditionalTownNames(town),
            ...getNativeNames(town),
            ...(isTranslated ? getForeignScriptNames(town) : []),
        ].filter(Boolean);
        // People omit the administrative suffix: "Gangnam" for "Gangnam-gu".
        const aliases = labels.map((label) => label.replace(/(?<=..)(-gu|-si|-shi| City|[区市町구])$/, ''));
        return { ...town, kind: PLACE_KINDS.town, labels, aliases };
    });
}
