import { casual, Chrono } from 'chrono-node/ar';
import { createParser, getMonthDayComponents } from '../parsers';

const HOUR_WORDS = [
    'الواحدة',
    'الثانية',
    'الثالثة',
    'الرابعة',
    'الخامسة',
    'السادسة',
    'السابعة',
    'الثامنة',
    'التاسعة',
    'العاشرة',
    'الحادية عشر',
    'الثانية عشر',
];
// Reversed so that "twelfth" is tried before "second", which is its prefix.
const HOUR_WORD_PATTERN = new RegExp(`الساعة (${[...HOUR_WORDS].reverse().join('|')})ة?`, 'g');
const FRACTION_MINUTES = { نصف: 30, نص: 30, ثلث: 20, ربع: 15 };
const HOUR_FRACTION_PATTERN = /(?<=الساعة )(\d+) (و|الا) ?(?:ال)?(نصف|نص|ثلث|ربع)ا?/g;
const DIACRITICS_PATTERN = /[\u064b-\u0652\u0640]/g;
// Without the article, "Sunday" means "someone" and "Monday" means "two".
const BARE_WEEKDAY_PATTERN = /(?<![ء-ي]|كل |يوم )(احد|اثنين)(?![ء-ي])/g;
// The abbreviations of p.m. and a.m. also stand for metres and pages, and then a noun follows.
const QUANTITY_PATTERN = /(?<!الساعة |[\d:])\d+ ?[مص] (?!غدا|بكرة|اليوم|يوم)/g;

function formatFractionalHour(match, hour, operator, fraction) {
    const minutes = FRACTION_MINUTES[fraction];
    return operator === 'و' ? `${hour}:${minutes}` : `${hour - 1 || 12}:${60 - minutes}`;
}

// chrono expects a final ta marbuta, which is often typed as ha.
export function normalizePhrases(text) {
    return text
        .replace(DIACRITICS_PATTERN, '')
        .replace(/[أإ]/g, 'ا')
        .replace(/ه(?![ء-ي])/g, 'ة')
        .replace(/(?<![ء-ي])(الغد|بكرا)(?![ء-ي])/g, 'بكرة')
        .replace(/بعد غدا(?![ء-ي])/g, 'بعد غد')
        .replace(/بعد نص ساعة/g, 'بعد نصف ساعة')
        .replace(/دقايق/g, 'دقائق')
        .replace(/(?<!الساعة |[\d:])(?=\d\d? (الصبح|الظهر|العصر|المسا|بالليل))/g, 'الساعة ')
        .replace(/الشهر (القادم|المقبل)/g, '#')
        .replace(/هذا (?=الصباح|المساء)/g, 'اليوم في ')
        .replace(HOUR_WORD_PATTERN, (match, word) => `الساعة ${HOUR_WORDS.indexOf(word) + 1}`)
        .replace(HOUR_FRACTION_PATTERN, formatFractionalHour)
        .replace(BARE_WEEKDAY_PATTERN, '#')
        .replace(QUANTITY_PATTERN, '# ')
        .replace(/(?<!يوم |بتاريخ )\b\d\/\d\b(?!\/)/g, '#');
}

export const chrono = new Chrono({
    parsers: [createParser(/يوم (\d\d?)(?=$| من كل شهر| الساعة)/, getMonthDayComponents), ...casual.parsers],
    refiners: [],
});

const PAST_DAY = /(?<![ء-ي])(امس|البارحة|امبارح|الماضية?)(?![ء-ي])/;
const OTHER_REPEAT = /(?<![ء-ي])كل (\d|يومين|اسبوعين|شهرين|ساعة|ساعتين|سنة)/;
export const UNSUPPORTED_PATTERNS = [PAST_DAY, OTHER_REPEAT];

export const CLOCK_MARKER_PATTERN = /الساعة|\d:\d\d|\d ?[ء-ي]/;

// The nouns have other meanings, such as "back" and a given name, so they count only after a day, hour or preposition.
function createDayPeriodPattern(adverbs, nouns) {
    const context = '(\\d|غدا?|بكرة|اليوم|السبت|الاحد|الاثنين|الثلاثاء|الاربعاء|الخميس|الجمعة|كل|في|عند)';
    return new RegExp(`(?<![ء-ي])(${adverbs}|${context} (ال)?(${nouns})|(${nouns}) (اليوم|بكرة|غدا?|يوم))(?![ء-ي])`);
}

export const DAY_PERIOD_PATTERNS = {
    morning: createDayPeriodPattern('صباحا|فجرا', 'صباح|صبح'),
    afternoon: createDayPeriodPattern('عصرا|بعد الظهر|بعد العصر', 'عصر'),
    noon: createDayPeriodPattern('ظهرا', '(?<!في ال)ظهر'),
    evening: createDayPeriodPattern('مساءا?(?! الخير)', 'مساء|مسا'),
    midnight: /منتصف الليل/,
    night: createDayPeriodPattern('ليلا|الليلة|بالليل|كل ليلة', 'ليل'),
};

export const REPEAT_PATTERNS = {
    weekly: /(?<![ء-ي])(اسبوعيا|كل (اسبوع|(يوم )?(ال)?(سبت|احد|اثنين|ثلاثاء|اربعاء|خميس|جمعة)))/,
    daily: /(?<![ء-ي])(يوميا|كل (يوم|صباح|مساء|ليلة))(?![ء-ي])/,
    monthly: /(?<![ء-ي])(شهريا|كل شهر)/,
};

export const USES_24_HOUR_CLOCK = false;
