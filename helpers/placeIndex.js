import memoizeOne from 'memoize-one';
import { getDistanceM } from './distance';
import { normalizeText } from './textNormalization';

const MAX_RESULT_COUNT = 20;
const NEARBY_RADIUS_M = 25000;
// Bounds the work for a short query, which matches thousands of rows.
const MAX_PARTIAL_MATCH_COUNT = 150;

// Lower is better. LOCAL_BONUS is subtracted within LOCAL_RADIUS_M, so that in Paris "par" ranks Paris
// before the village of Par, while "lyon" still ranks the major city before Gare de Lyon.
const MATCH_RANKS = { exactMajorCity: 0, exact: 4, wholeWords: 6, namePrefix: 8, wordPrefixes: 10, none: Infinity };
const LOCAL_BONUS = 5;
const LOCAL_RADIUS_M = 50000;
const MIN_MAJOR_CITY_PROMINENCE = 6;

export const PLACE_KINDS = { town: 't', station: 's', airport: 'a' };
const KIND_WORDS = {
    [PLACE_KINDS.town]: '',
    [PLACE_KINDS.station]: createPlaceKey('train railway station gare de du dworzec stacja pkp محطة 역 駅'),
    [PLACE_KINDS.airport]: createPlaceKey('airport aéroport de du lotnisko مطار 공항 空港'),
};
const ALL_KIND_WORDS = new Set(Object.values(KIND_WORDS).join(' ').split(' '));

// The origin stays the same from one keystroke to the next.
const getSortedTiles = memoizeOne(sortTilesByDistance);

// Also equates "King's" with "Kings" and "St" with "Saint", and ignores the Arabic definite article.
export function createPlaceKey(name) {
    return normalizeText(name.replace(/['’]s\b/gi, 's'))
        .replace(/(^| )(?:st|ste|sainte|sankt)(?= )/g, '$1saint')
        .replace(/(^| )\u0627\u0644(?! )/g, '$1')
        .trim();
}

// assets/places/README.md describes the format. Rows stay unparsed until a query needs them.
export function parsePlaceIndex(text) {
    const [header, ...documents] = text.split('\n---\n');
    const addressBlock = header.split('addresses: |\n ')[1];
    if (addressBlock === undefined || documents.length === 0) {
        throw new Error(`text must be a list of places, got ${JSON.stringify(text.slice(0, 40))}`);
    }
    return { addresses: addressBlock.split('\n '), tiles: documents.map(parseTile) };
}

export function searchPlaces(index, text, origin) {
    const key = createPlaceKey(text);
    if (key === '') {
        return [];
    }
    const tiles = origin ? getSortedTiles(index.tiles, origin) : index.tiles;
    const nameMatches = findMatches(tiles, key);
    const matches = nameMatches.length > 0 ? nameMatches : findQualifiedMatches(index, tiles, key);
    return matches
        .map(({ place, name, rank }) => {
            const distanceM = origin ? getDistanceM(origin, place) : 0;
            const isLocal = origin && distanceM <= LOCAL_RADIUS_M;
            return { place, name, distanceM, rank: isLocal ? rank - LOCAL_BONUS : rank };
        })
        .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM || b.place.prominence - a.place.prominence)
        .slice(0, MAX_RESULT_COUNT)
        .map(({ place, name }) => createResult(index, place, name));
}

export function findNearbyPlaces(index, origin) {
    let nearest = [];
    let radiusM = NEARBY_RADIUS_M;
    for (const tile of getSortedTiles(index.tiles, origin)) {
        if (tile.distanceM > radiusM) {
            break;
        }
        for (const row of tile.rows.trim().split('\n')) {
            const distanceM = getDistanceM(origin, parsePosition(row));
            if (distanceM <= radiusM) {
                nearest.push({ row, distanceM });
            }
        }
        nearest = nearest.sort(compareDistances).slice(0, MAX_RESULT_COUNT);
        radiusM = nearest[MAX_RESULT_COUNT - 1]?.distanceM ?? NEARBY_RADIUS_M;
    }
    return nearest.map(({ row }) => parseRow(row)).map((place) => createResult(index, place, place.names[0]));
}

function parseTile(document) {
    const [boundsLine, rows] = document.split('\nplaces: |');
    const [south, west, north, east] = JSON.parse(boundsLine.slice('bounds:'.length));
    return { south, west, north, east, rows: `${rows}\n` };
}

function parsePosition(row) {
    const fields = row.split(';');
    return { lat: Number(fields[1]), lng: Number(fields[2]) };
}

function parseRow(row) {
    const [nameList, lat, lng, category, addressIndex] = row.trim().split(';');
    const nameFields = nameList.split('|');
    const names = [];
    for (let fieldIndex = 1; fieldIndex < nameFields.length; fieldIndex += 2) {
        names.push({ label: nameFields[fieldIndex - 1] || nameFields[0], key: nameFields[fieldIndex] });
    }
    const prominence = Number(category.slice(1));
    return { names, lat: Number(lat), lng: Number(lng), kind: category[0], prominence, addressIndex };
}

function compareDistances(a, b) {
    return a.distanceM - b.distanceM;
}

function sortTilesByDistance(tiles, origin) {
    return tiles
        .map(({ south, west, north, east, rows }) => {
            const lat = Math.min(Math.max(origin.lat, south), north);
            const lng = Math.min(Math.max(origin.lng, west), east);
            return { rows, distanceM: getDistanceM(origin, { lat, lng }) };
        })
        .sort(compareDistances);
}

// Each word of a stored key follows a space, so a leading space restricts a search to word starts.
function findMatches(tiles, key) {
    const query = { key: ` ${key}`, words: key.split(' ').map((word) => ` ${word}`) };
    const longestWord = query.words.reduce((longest, word) => (word.length > longest.length ? word : longest));
    const exactField = `|${query.key}|`;
    const matches = [];
    for (const { rows } of tiles) {
        const substring = matches.length < MAX_PARTIAL_MATCH_COUNT ? longestWord : exactField;
        for (const row of findRows(rows, substring, query.words)) {
            const match = matchPlace(parseRow(row), query);
            if (match.rank !== MATCH_RANKS.none) {
                matches.push(match);
            }
        }
    }
    return matches;
}

// Handles a name with its kind or region, such as "gare montparnasse" or "paris texas".
function findQualifiedMatches(index, tiles, key) {
    const words = key.split(' ');
    const nameWords = words.filter((word) => !ALL_KIND_WORDS.has(word));
    if (words.length === 1 || nameWords.length === 0) {
        return [];
    }
    const leadingWords = nameWords.length > 1 ? nameWords.slice(0, -1) : nameWords;
    const leadingMatches = findMatches(tiles, leadingWords.join(' '));
    const candidates = leadingMatches.length > 0 ? leadingMatches : findMatches(tiles, nameWords[0]);
    return candidates.filter(({ place, name }) => {
        const addressKey = normalizeText(index.addresses[place.addressIndex]);
        const description = `${name.key} ${KIND_WORDS[place.kind]} ${addressKey}`;
        return words.every((word) => description.includes(` ${word}`));
    });
}

function findRows(rows, substring, requiredWords) {
    const matchingRows = [];
    // A search that starts with a space stops at every word, so the tile is first tested without it.
    let offset = requiredWords.every((word) => rows.includes(word.slice(1))) ? rows.indexOf(substring) : -1;
    while (offset !== -1) {
        const rowEnd = rows.indexOf('\n', offset);
        const row = rows.slice(rows.lastIndexOf('\n', offset), rowEnd);
        if (requiredWords.every((word) => row.includes(word))) {
            matchingRows.push(row);
        }
        offset = rows.indexOf(substring, rowEnd);
    }
    return matchingRows;
}

function matchPlace(place, query) {
    const ranks = place.names.map(({ key }) => getMatchRank(key, place.prominence, query));
    const rank = Math.min(...ranks);
    return { place, name: place.names[ranks.indexOf(rank)], rank };
}

function getMatchRank(key, prominence, query) {
    if (key === query.key) {
        return prominence >= MIN_MAJOR_CITY_PROMINENCE ? MATCH_RANKS.exactMajorCity : MATCH_RANKS.exact;
    }
    if (!query.words.every((word) => key.includes(word))) {
        return MATCH_RANKS.none;
    }
    if (query.words.every((word) => key.endsWith(word) || key.includes(`${word} `))) {
        return MATCH_RANKS.wholeWords;
    }
    return key.startsWith(query.key) ? MATCH_RANKS.namePrefix : MATCH_RANKS.wordPrefixes;
}

function isLatinName({ key }) {
    return /[a-z]/.test(key);
}

// Under a name in another script, the address starts with the Latin name for those who cannot read it.
function createResult(index, { names, addressIndex, lat, lng }, name) {
    const region = index.addresses[addressIndex];
    const latinLabel = names.find(isLatinName)?.label;
    const needsLatinLabel = latinLabel !== undefined && !isLatinName(name) && !region.startsWith(latinLabel);
    return { name: name.label, address: needsLatinLabel ? `${latinLabel}, ${region}` : region, lat, lng };
}
