import { createPlaceKey } from '../../helpers/placeIndex';
import additionalNames from './additionalNames.json';

const ARAB_COUNTRY_CODES = 'AE BH DJ DZ EG EH IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' ');

// GeoNames does not tag alternate names with a language, so it is inferred from the script.
// The Arabic range excludes the letters that only Persian and Urdu use.
const ARABIC_PATTERN = /^[\u0621-\u0652 ]+$/;
const HANGUL_PATTERN = /^[\p{Script=Hangul} ]+$/u;
const HIRAGANA_PATTERN = /^\p{Script=Hiragana}+$/u;
const KATAKANA_PATTERN = /^[\p{Script=Katakana}ー・]+$/u;
const HAN_PATTERN = /^(?=.*\p{Script=Han})[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]+$/u;

const NATIVE_PATTERNS = {
    ...Object.fromEntries(ARAB_COUNTRY_CODES.map((countryCode) => [countryCode, ARABIC_PATTERN])),
    JP: HAN_PATTERN,
    KR: HANGUL_PATTERN,
};

export function hasNativeScript({ countryCode }) {
    return countryCode in NATIVE_PATTERNS;
}

// A name that recurs within its country is listed under its region.
export function getAdditionalTownNames({ name, region, countryCode }) {
    return additionalNames[region]?.[name] ?? additionalNames[countryCode]?.[name] ?? [];
}

export function getAdditionalAirportNames({ iataCode }) {
    return additionalNames.airports[iataCode] ?? [];
}

function filterNames(town, pattern) {
    return town.alternateNames
        .map((name) => name.replace(/\p{Format}/gu, ''))
        .filter((name) => pattern.test(name))
        .sort((a, b) => a.length - b.length);
}

export function getNativeNames(town) {
    if (!hasNativeScript(town)) {
        return [];
    }
    // "Riyadh" is listed with and without the article. Both have one key, and the first label is kept.
    const names = filterNames(town, NATIVE_PATTERNS[town.countryCode]).sort(
        (a, b) => createPlaceKey(a).length - createPlaceKey(b).length || b.startsWith('ال') - a.startsWith('ال'),
    );
    return [...names, ...filterNames(town, HIRAGANA_PATTERN).slice(0, 1)];
}

// Alternate names include historical ones. A name counts as current if most of the others contain it.
export function getLocalName(town) {
    if (!hasNativeScript(town)) {
        return undefined;
    }
    const isNative = (name) => NATIVE_PATTERNS[town.countryCode].test(name);
    const names = getNativeNames(town).filter(isNative);
    const keys = names.map(createPlaceKey);
    const isCurrent = (name) => keys.filter((key) => key.includes(createPlaceKey(name))).length > keys.length / 2;
    return getAdditionalTownNames(town).find(isNative) ?? names.find(isCurrent);
}

export function getForeignScriptNames(town) {
    const usesHan = ['CN', 'HK', 'KR', 'TW'].includes(town.countryCode);
    return [
        ...filterNames(town, ARABIC_PATTERN).slice(0, 4),
        ...filterNames(town, KATAKANA_PATTERN).slice(0, 2),
        ...filterNames(town, HANGUL_PATTERN)
            .slice(0, 2)
            .map((name) => name.replace(/ 시$/, '')),
        ...(usesHan ? filterNames(town, HAN_PATTERN).slice(0, 1) : []),
    ];
}
