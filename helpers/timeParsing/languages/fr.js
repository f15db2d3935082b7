import { casual, Chrono } from 'chrono-node/fr';
import deburr from 'lodash/deburr';
import { createParser, getClockComponents, getMonthDayComponents, getRelativeDay } from '../parsers';

const FALSE_POSITIVE_PATTERNS = [
    // Abbreviated weekdays are also ordinary words and names.
    /\b(lun|mar|mer|jeu|ven|sam|dim)\b(?!\.? \d)|(\b(a|avec|chez|de|la|le|un|voir)|appeler) (sam|mer|jeu)\b/g,
    /\b(la veille|mois prochain|ce mois)\b/g,
    /\b(pendant|durant|en|de) (\d+ ?|[a-z]+ )(h\d*|heures?|min|minutes?|jours?|semaines?|mois)\b/g,
    /\bpour (\d+ ?|[a-z]+ )(min|minutes?|jours?|semaines?|mois)\b/g,
    // A small number of hours without "à" or a day is a duration: "réviser 2h".
    /(?<!\b(a|vers|avant|pour|dans|de|demain|hui|matin|midi|soir|\w+di|dimanche) )\b[1-5]h\d*\b(?! du | de l'apres)/g,
    /(?<!\ble )\b\d\/\d\b(?!\/)|\b24h(\/24)?\b/g,
];
const HOUR_WORDS = ['une', 'deux', 'trois', 'quatre', 'cinq', 'six', 'sept', 'huit', 'neuf', 'dix', 'onze'];
const HOUR_WORD_PATTERN = new RegExp(`\\b(?<!dix[- ]|vingt[- ]|et[- ])(${HOUR_WORDS.join('|')}) heures?\\b`, 'g');

export function normalizePhrases(text) {
    const respelledText = deburr(text)
        .replace(/\bune demi[- ]heure\b/g, '30 minutes')
        .replace(/\bun quart d'heure\b/g, '15 minutes')
        .replace(HOUR_WORD_PATTERN, (match, word) => `${HOUR_WORDS.indexOf(word) + 1}h`)
        .replace(/\bmidi(?= et (demi|quart)| moins )/g, '12h')
        .replace(/(\d) ?(?:heures?|h)(?: ?([0-5]\d))?\b/g, '$1h$2')
        .replace(/\bde (\d+h\d*) a \d+h\d*/g, 'a $1')
        .replace(/(\dh) et demie?\b/g, (match, hour) => `${hour}30`)
        .replace(/(\dh) et quart\b/g, (match, hour) => `${hour}15`)
        .replace(/(\d+)h moins (?:le )?quart\b/g, (match, hour) => `${hour - 1}h45`)
        .replace(/\bdans (\d+)h(\d\d)/g, (match, hours, minutes) => `dans ${hours * 60 + Number(minutes)} minutes`)
        .replace(/\b(apres[- ]midi|aprem)\b/g, 'apres-midi')
        .replace(/\bcet? (?=matin|midi|apres-midi|soir)/g, "aujourd'hui ")
        .replace(/\bce week-?end\b/g, 'samedi')
        .replace(/\btous les (\w+di|dimanche|jour|matin|midi|soir)s?\b/g, 'chaque $1');
    return FALSE_POSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '#'), respelledText);
}

export const chrono = new Chrono({
    parsers: [
        createParser(/\bapres[- ]demain\b/, (match, reference) => getRelativeDay(reference, 2)),
        createParser(/\b([01]?\d|2[0-3])h([0-5]\d)?\b/, getClockComponents),
        createParser(/\ble (\d\d?)(?:er)?(?=$|,| a \d| du mois$| de chaque mois)/, getMonthDayComponents),
        createParser(
            /(?<=\b(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche) )(\d\d?)(?=$| a \d)/,
            getMonthDayComponents,
        ),
        ...casual.parsers,
    ],
    refiners: [],
});

const PAST_DAY = /(?<!d')\bhier\b|(di|dimanche) (dernier|passe)\b/;
const OTHER_REPEAT = /\b(tous|toutes) les (\d|deux|trois|ans|heures)|\bsur deux\b|\ben semaine\b/;
const MINUTES_BEFORE_HOUR = /\dh moins\b/;
export const UNSUPPORTED_PATTERNS = [PAST_DAY, OTHER_REPEAT, MINUTES_BEFORE_HOUR];

export const CLOCK_MARKER_PATTERN = /^\D*\d+(h|:\d\d)/;

export const DAY_PERIOD_PATTERNS = {
    morning: /(hui|demain|di|dimanche|chaque|\ble|\bau|[\dh] du) matin\b/,
    noon: /(hui|demain|di|dimanche|chaque|\ba|vers|avant) midi\b/,
    afternoon: /(hui |demain |di |dimanche |chaque |l')apres-midi\b/,
    midnight: /\b(a|vers|avant) minuit\b/,
    evening: /(hui|demain|di|dimanche|chaque|\ble|\bau|[\dh] du) soir\b/,
    night: /\bcette nuit\b/,
};

export const REPEAT_PATTERNS = {
    daily: /\bchaque (jour|matin|midi|apres-midi|soir)\b/,
    weekly: /\bchaque (semaine|\w+di|dimanche)\b|\btoutes les semaines\b/,
    monthly: /\b(chaque|tous les) mois\b/,
};

export const USES_24_HOUR_CLOCK = true;
