import { normalizeDigits } from './textNormalization';

const MAX_PLAIN_TEXT_LENGTH = 100;
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const LINK_PATTERN = /\b(?:geo:|https?:\/\/).*/i;
const LINK_NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const LINK_PAIR = `${LINK_NUMBER},[+ ]*${LINK_NUMBER}(?=$|[\\s,;&/?#(]|\\+\\()`;
// In order of precedence: a link can hold both a marker and the centre of the view.
const LINK_COORDINATE_PATTERNS = [
    `^.*!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
    `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${LINK_PAIR}`,
    `[?&]m?lat=${LINK_NUMBER}&m?(?:lon|lng)=${LINK_NUMBER}`,
    `/(?:place|search)/${LINK_PAIR}`,
    `[?&](?:ll|center)=${LINK_PAIR}`,
    `[?&]cp=${LINK_NUMBER}~${LINK_NUMBER}`,
    `@${LINK_PAIR}`,
    `#map=[\\d.]+/${LINK_NUMBER}/${LINK_NUMBER}`,
    // "geo:0,0?q=" is the conventional prefix of a query, not a position.
    `^geo:(?![0.]+,[0.]+\\?)${LINK_PAIR}`,
].map((source) => new RegExp(source, 'i'));

const NUMBER = '\\d+(?:[.,]\\d+)?';
const ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
const PAIR_PATTERNS = [
    `^(${ANGLE})${SEPARATOR}(${ANGLE})$`,
    `^(${ANGLE} ?[NSEW])${SEPARATOR}?(${ANGLE} ?[NSEW])$`,
    `^([NSEW] ?${ANGLE})${SEPARATOR}?([NSEW] ?${ANGLE})$`,
].map((source) => new RegExp(source));
const INTEGER_PATTERN = /^[+-]?\d+$/;
// "52,23,21" can be 52.23 and 21, or 52 and 23.21.
const AMBIGUOUS_COMMAS_PATTERN = /^[+-]?\d+,\d+,\d+$/;

export function parseCoordinates(text) {
    const visibleText = normalizeDigits(text).replace(DIRECTION_MARK_PATTERN, '');
    const link = visibleText.match(LINK_PATTERN)?.[0];
    const position = link === undefined ? parsePlainText(visibleText) : parseLink(link);
    return position !== null && Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}

function parseLink(link) {
    // Only ASCII escapes are decoded: decodeURIComponent throws on a truncated multi-byte sequence.
    const decodedLink = link.replace(/%[2-7][\da-f]/gi, (escape) => decodeURIComponent(escape));
    const match = findFirstMatch(decodedLink, LINK_COORDINATE_PATTERNS);
    return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function parsePlainText(text) {
    const pairText = normalizeSymbols(text);
    if (pairText.length > MAX_PLAIN_TEXT_LENGTH || AMBIGUOUS_COMMAS_PATTERN.test(pairText)) {
        return null;
    }
    const angles = findFirstMatch(pairText, PAIR_PATTERNS)?.slice(1);
    // Two bare integers are more likely a house number, a time or one decimal number.
    if (angles === undefined || angles.every((angle) => INTEGER_PATTERN.test(angle))) {
        return null;
    }
    const [latitude, longitude] = /[EW]/.test(angles[0]) ? angles.reverse() : angles;
    if (/[EW]/.test(latitude) || /[NS]/.test(longitude)) {
        return null;
    }
    const lat = parseAngle(latitude);
    const lng = parseAngle(longitude);
    return lat === null || lng === null ? null : { lat, lng };
}

function normalizeSymbols(text) {
    return text
        .replace(/[º˚]/g, '°')
        .normalize('NFKC')
        .toUpperCase()
        .replace(/\b(?:LATITUDE|LAT)\b[:=]?(.*)\b(?:LONGITUDE|LONG|LON|LNG)\b[:=]?/s, '$1')
        .replace(/\u066b/g, '.')
        .replace(/[\u060c、]/g, ',')
        .replace(/\u061b/g, ';')
        .replace(/[−–]/g, '-')
        .replace(/[′’‘]/g, "'")
        .replace(/''|[”“]/g, '"')
        .replace(/O/g, 'W') // French writes west as "ouest".
        .replace(/[\s()[\]]+/g, ' ')
        .trim();
}

function parseAngle(angle) {
    const [degrees, minutes = 0, seconds = 0] = angle
        .match(NUMBER_PATTERN)
        .map((number) => Number(number.replace(',', '.')));
    if (minutes >= 60 || seconds >= 60) {
        return null;
    }
    const magnitude = degrees + minutes / 60 + seconds / 3600;
    return /[-SW]/.test(angle) ? -magnitude : magnitude;
}

function findFirstMatch(text, patterns) {
    return patterns.map((pattern) => text.match(pattern)).find((match) => match !== null);
}
