// chrono has no Polish locale. Every locale exports the same core classes, and the Korean one is the smallest.
import { Chrono, ParsingComponents } from 'chrono-node/ko';
import deburr from 'lodash/deburr';
import {
    createParser,
    getClockComponents,
    getMonthDayComponents,
    getRelativeDay,
    getRelativeWeekday,
} from '../parsers';

const DAY_OFFSETS = { dzis: 0, dzisiaj: 0, jutro: 1, jutra: 1, pojutrze: 2 };
const WEEKDAY_STEMS = ['niedziel', 'poniedzial', 'wtor', 'srod', 'czwart', 'piat', 'sobot'];
const WEEKDAY = '((?:poniedzial|wtor|czwart|piat)(?:ek|ku|ki)|(?:niedziel|srod|sobot)[aeyi])\\b';
const DAY = '(?:dzis|dzisiaj|jutro|pojutrze|we? (?:\\w+ek|srode|sobote|niedziele))';
const MONTHS = 'stycznia|lutego|marca|kwietnia|maja|czerwca|lipca|sierpnia|wrzesnia|pazdziernika|listopada|grudnia';
const HOUR_WORDS =
    'pierwszej|drugiej|trzeciej|czwartej|piatej|szostej|siodmej|osmej|dziewiatej|dziesiatej|jedenastej|dwunastej';
const HOUR_WORD_PATTERN = new RegExp(`(?<=\\b(?:o|wpol do) )(?:${HOUR_WORDS})\\b`, 'g');
const NUMBER_WORDS = { dwa: 2, dwie: 2, trzy: 3, cztery: 4, piec: 5, dziesiec: 10, pietnascie: 15, dwadziescia: 20 };
const UNITS = {
    min: 'minute',
    godz: 'hour',
    h: 'hour',
    dzien: 'day',
    dni: 'day',
    tydzien: 'week',
    tygodni: 'week',
    miesiac: 'month',
    miesiec: 'month',
};
// "o" also means "by" and "about": "podnieść o 5 procent".
const QUANTITY_PATTERN =
    /\b(o|na|do|od) [\d.]+ ?(%|(zl|pln|euro?|proc|kg|[cmk]?m|min|dni|lata?|sztuk|stopni|osob|rzecz|minut|godzin|zlot)(e|i|y|ent|ych|ach)?\b)/g;
const COUNTED_NOUN_PATTERN =
    /\b(?<!(jutro|dzis|dzisiaj|pojutrze|\bwe? \w+) )o [1-5] (?!(w|we|z|u|do|na|po|nad|rano|dzis\w*|jutro|\w+c)\b)(?=[a-z])/g;
// "za" also means "for": "zapłacić za godzinę parkingu".
const PAYMENT_PATTERN = /\b(zaplac\w*|oplat\w*|rachunek|faktur\w*|czynsz) za\b/g;
const ABBREVIATED_WEEKDAYS = {
    pon: 'poniedzialek',
    wt: 'wtorek',
    sr: 'sroda',
    czw: 'czwartek',
    pt: 'piatek',
    sob: 'sobota',
    ndz: 'niedziela',
};

function getOrdinal(alternatives, word) {
    return alternatives.split('|').indexOf(word) + 1;
}

function getWeekday(word) {
    return WEEKDAY_STEMS.findIndex((stem) => word.startsWith(stem));
}

function getCalendarDate(day, month, year) {
    return { day: Number(day), month: Number(month), ...(year && { year: Number(year) }) };
}

export function normalizePhrases(text) {
    return deburr(text)
        .replace(HOUR_WORD_PATTERN, (word) => getOrdinal(HOUR_WORDS, word))
        .replace(/\b(pon|wt|sr|czw|pt|sob|ndz)\.?(?= (o )?\d)/g, (match, word) => `w ${ABBREVIATED_WEEKDAYS[word]}`)
        .replace(QUANTITY_PATTERN, '#')
        .replace(COUNTED_NOUN_PATTERN, '# ')
        .replace(PAYMENT_PATTERN, '#')
        .replace(/\bwpol do (\d+)/g, (match, hour) => `${hour - 1 || 12}:30`)
        .replace(/\bza pol (godz\w*|h)\b/g, 'za 30 min')
        .replace(/\bza poltorej godz\w*/g, 'za 90 min')
        .replace(/\bza kwadrans\b/g, 'za 15 min')
        .replace(
            /\bza (\d+)? ?(?:godz\w*|h) (?:i )?(\d+) ?min/g,
            (match, hours = 1, minutes) => `za ${hours * 60 + Number(minutes)} min`,
        )
        .replace(/\bw (ten )?weekend\b/g, 'w sobote');
}

export const chrono = new Chrono({
    parsers: [
        createParser(/\b(dzis|dzisiaj|jutr[oa]|pojutrze)\b/, ([word], reference) =>
            getRelativeDay(reference, DAY_OFFSETS[word]),
        ),
        createParser(new RegExp(`\\b${WEEKDAY}`), ([word]) => ({ weekday: getWeekday(word) })),
        createParser(new RegExp(`\\b(?:przyszl|nastepn)\\w+ (?:tygodniu we? )?${WEEKDAY}`), ([, word], reference) =>
            getRelativeWeekday(reference, 1, getWeekday(word)),
        ),
        createParser(/\b(przyszlym|nastepnym) tygodniu\b/, (match, reference) => getRelativeDay(reference, 7)),
        createParser(new RegExp(`\\b(\\d\\d?)(?:-?go)? (${MONTHS})\\b(?: (20\\d\\d))?`), ([, day, month, year]) =>
            getCalendarDate(day, getOrdinal(MONTHS, month), year),
        ),
        createParser(/\b(\d\d?)[./](0?[1-9]|1[0-2])[./](20\d\d)\b/, ([, day, month, year]) =>
            getCalendarDate(day, month, year),
        ),
        createParser(/\b(20\d\d)-(0[1-9]|1[0-2])-(\d\d)\b/, ([, year, month, day]) =>
            getCalendarDate(day, month, year),
        ),
        // Without a preposition or a time beside it, 12.10 may be a price.
        createParser(
            /(?:(?<=\b(?:do|dnia) )|\b(?=\S+ (?:o |godz|\d+:)))(\d\d?)[./](0[1-9]|1[0-2])\b/,
            ([, day, month]) => getCalendarDate(day, month),
        ),
        createParser(/\b(\d\d?)(?:-?go|\.? (?:dnia )?kazdego miesiaca)\b/, getMonthDayComponents),
        createParser(
            new RegExp(
                `\\bza (\\d{1,3}|${Object.keys(NUMBER_WORDS).join('|')})? ?(${Object.keys(UNITS).join('|')})(?:ut|in)?[ey]?\\b`,
            ),
            ([, amount = 1, unit], reference) =>
                ParsingComponents.createRelativeFromReference(reference, {
                    [UNITS[unit]]: NUMBER_WORDS[amount] ?? Number(amount),
                }),
        ),
        createParser(
            /\b(?:o|godz\.?|godzin(?:a|ie)) ([01]?\d|2[0-3])(?:[:.]([0-5]\d))?\b(?![:.,]\d)/,
            getClockComponents,
        ),
        createParser(
            new RegExp(`(?<=\\b${DAY} )(?:na |(?=\\d+\\.))([01]?\\d|2[0-3])(?:\\.([0-5]\\d))?(?=$|,| [a-z]{1,2} )`),
            getClockComponents,
        ),
        createParser(/\b([01]?\d|2[0-3]):([0-5]\d)\b/, getClockComponents),
    ],
    refiners: [],
});

const PAST_DAY = new RegExp(`wczoraj\\b|\\b(zeszl|ubiegl|ostatni|poprzedni)\\w* ${WEEKDAY}`);
const OTHER_REPEAT = /\bco (\d|drug|dwa|dwie|trzy|godzine|rok)|\bdni (robocze|powszednie)/;
export const UNSUPPORTED_PATTERNS = [PAST_DAY, OTHER_REPEAT];

export const CLOCK_MARKER_PATTERN = /^(o|na|godz)|[:.]/;

export const DAY_PERIOD_PATTERNS = {
    morning: /\b(rano|z rana|nad ranem)\b/,
    noon: /\bw poludnie\b/,
    afternoon: /\bpo ?poludniu\b/,
    evening: /\bwieczorem\b|\b(dzis|jutro|co|na) wieczor\b/,
    midnight: /\bo polnocy\b/,
    night: /\bw nocy\b/,
};

export const REPEAT_PATTERNS = {
    daily: /\b(codziennie|co (dzien|rano|wieczor)|kazdego dnia)\b/,
    weekly: new RegExp(`\\bco tydzien\\b|\\b(co|kazd[ya]) ${WEEKDAY}|\\bwe? (?=\\w+(ki|y)\\b)${WEEKDAY}`),
    monthly: /\b(co miesiac|kazdego miesiaca)\b/,
};

export const USES_24_HOUR_CLOCK = true;
