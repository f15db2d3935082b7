import findKey from 'lodash/findKey';
import sortBy from 'lodash/sortBy';
import { normalizeDigits } from '../textNormalization';
import { resolveFireDate } from './resolveFireDate';

/*
 * A chrono locale builds its parsers on import, so a language is loaded on first use. Each module exports:
 * - normalizePhrases(text): respells what chrono misses, and replaces what it would misread with "#".
 * - chrono: parsers only. The stock refiners read words such as "cat" and "et" as time zones.
 * - UNSUPPORTED_PATTERNS: past, ambiguous or unrepresentable phrases that rule out a suggestion.
 * - CLOCK_MARKER_PATTERN: what distinguishes a time of day from any other number.
 * - DAY_PERIOD_PATTERNS and REPEAT_PATTERNS: the key of the first matching pattern applies.
 * - USES_24_HOUR_CLOCK: whether a bare 8 always means 08:00.
 */
const LANGUAGE_LOADERS = {
    en: () => require('./languages/en'),
    ar: () => require('./languages/ar'),
    pl: () => require('./languages/pl'),
    ko: () => require('./languages/ko'),
    ja: () => require('./languages/ja'),
    fr: () => require('./languages/fr'),
};

const DATE_WITHOUT_DST_CHANGE = new Date(2025, 0, 10);

// chrono only implies the day of "in 3 months".
function assignRelativeMonthDay({ start }) {
    if (start.tags().has('result/relativeDate') && start.isCertain('month')) {
        start.assign('day', start.get('day'));
    }
}

function getResultType({ start, text }, clockMarkerPattern) {
    if (start.tags().has('result/relativeDateAndTime')) {
        return 'offset';
    }
    if (start.isCertain('hour')) {
        return clockMarkerPattern.test(text) ? 'clock' : null;
    }
    return start.isCertain('day') || start.isCertain('weekday') ? 'day' : null;
}

function hasOverlap(first, second) {
    return first.index < second.index + second.text.length && second.index < first.index + first.text.length;
}

function removeShorterOverlaps(results) {
    const keptResults = [];
    for (const result of sortBy(results, ({ text }) => -text.length)) {
        if (!keptResults.some((keptResult) => hasOverlap(keptResult, result))) {
            keptResults.push(result);
        }
    }
    return sortBy(keptResults, 'index');
}

function findResults(text, grammar, referenceDate) {
    const results = grammar.chrono.parse(text, referenceDate);
    results.forEach(assignRelativeMonthDay);
    return removeShorterOverlaps(
        results
            .map((result) => ({ ...result, type: getResultType(result, grammar.CLOCK_MARKER_PATTERN) }))
            .filter(({ type }) => type !== null),
    );
}

// chrono adds "in 4 hours" in local time, which is an hour late when the sum falls in a daylight saving gap.
function getOffsetMs(text, grammar) {
    const result = findResults(text, grammar, DATE_WITHOUT_DST_CHANGE).find(({ type }) => type === 'offset');
    return result.start.date() - DATE_WITHOUT_DST_CHANGE;
}

// Returns { fireDate, repeat }, or null when title names no unambiguous future time.
export function parseTime(title, language, now) {
    const grammar = LANGUAGE_LOADERS[language]();
    const plainText = normalizeDigits(title.normalize('NFKC')).toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ');
    const text = grammar.normalizePhrases(plainText.trim());
    if (grammar.UNSUPPORTED_PATTERNS.some((pattern) => pattern.test(text))) {
        return null;
    }

    const results = findResults(text, grammar, now);
    const expression = {
        offsetMs: results.some(({ type }) => type === 'offset') ? getOffsetMs(text, grammar) : null,
        clock: results.find(({ type }) => type === 'clock'),
        days: results.filter(({ type }) => type === 'day'),
        dayPeriod: findKey(grammar.DAY_PERIOD_PATTERNS, (pattern) => pattern.test(text)),
        repeat: findKey(grammar.REPEAT_PATTERNS, (pattern) => pattern.test(text)) ?? 'none',
    };
    const fireDate = resolveFireDate(expression, grammar.USES_24_HOUR_CLOCK, now);
    return fireDate ? { fireDate, repeat: expression.repeat } : null;
}
