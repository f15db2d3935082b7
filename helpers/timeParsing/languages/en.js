import { casual, Chrono } from 'chrono-node/en';
import { createParser, getMonthDayComponents, getRelativeDay } from '../parsers';

const FALSE_POSITIVE_PATTERNS = [
    // Names, possessives and ordinary words that chrono reads as a day.
    /\b(black friday|good friday|cyber monday|sunday (school|roast)|\w+day's|tomorrow's|tonight's)/g,
    /\b(this|next) month\b|\bmay(?= (be|have|need|not)\b)/g,
    /(?<!\b(on|by|next|this|every) )\b(sun|sat|wed|weekend|weekday)\b(?!\.? (at )?\d)/g,
    // Durations.
    /\b(for|within) (about |half |a |the )?([\d.]+ ?|[a-z]+ )(h|hr|hour|min|minute|day|week|month)s?\b/g,
    /(?<!\bin (about )?)\b[\d.]+ ?(hrs?|hours?|mins?|minutes?|days?|weeks?) (out|after|later)\b/g,
    // Measurements, fractions, prices and verses.
    /\+ ?\d+|\b(in|for) \d+ ?[smdwy]\b|\b24\/7\b|\b\d\/\d (?!at\b)(?=[a-z])/g,
    /\bat \d+\.(?!00|15|30|45)\d\d(?! ?[ap]m)/g,
    /\b(john|luke|mark|matthew|psalms?|genesis|romans|verse|ratio|scale) \d+:\d[1-46-9]\b/g,
];
// A bare hour counts only before punctuation or one of these words: "look at 5 flats" names no time.
const WORDS_AFTER_HOUR =
    "[ap]\\.?m|o'?clock|sharp|today|tonight|tomorrow|tmrw?|\\w+day|daily|every|each|this|next|" +
    'in|on|at|to|for|with|about|and|or|then|when|if|from|before|after|until|call|text|go|take|pick|buy';
const COUNTED_NOUN_PATTERN = new RegExp(
    `(?<!(day|tomorrow|tonight) )\\bat \\d+(\\.\\d+)?([%°$€£]| (?!(${WORDS_AFTER_HOUR})\\b)(?=[a-z]))`,
    'g',
);
const HOUR_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve'];
const HOUR_WORD_PATTERN = new RegExp(`\\b(at|half past) (${HOUR_WORDS.join('|')})\\b`, 'g');

export function normalizePhrases(text) {
    const respelledText = text
        .replace(/@ ?(?=\d)/g, 'at ')
        .replace(/(\d)t(?=\d\d:)/g, '$1 ')
        .replace(HOUR_WORD_PATTERN, (match, prefix, word) => `${prefix} ${HOUR_WORDS.indexOf(word) + 1}`)
        .replace(/\b((?:mon|tues|wednes|thurs|fri|satur|sun)day)s\b/g, 'every $1')
        .replace(/\bnext week (?:on )?(\w+day)\b/g, '$1 next week')
        .replace(/\bthis (?=morning|afternoon|evening)/g, 'today ')
        .replace(/\b(?:at )?half past (\d+)/g, 'at $1:30')
        .replace(/\ban hour and a half\b/g, '90 minutes');
    return [...FALSE_POSITIVE_PATTERNS, COUNTED_NOUN_PATTERN].reduce(
        (result, pattern) => result.replace(pattern, '# '),
        respelledText,
    );
}

export const chrono = new Chrono({
    parsers: [
        createParser(/\bday after tomorrow\b/, (match, reference) => getRelativeDay(reference, 2)),
        createParser(
            /(?<=\bthe |day )(\d\d?)(?:st|nd|rd|th)(?=$|[,.]| at | (of )?(every|each|the) month)/,
            getMonthDayComponents,
        ),
        ...casual.parsers,
    ],
    refiners: [],
});

const AMBIGUOUS_DATE = /(?<![\d/.-])0?([1-9]|1[0-2])(\/(?!0?\1\b)0?([1-9]|1[0-2])|[.-]0?([1-9]|1[0-2])[.-]\d{2,4})\b/;
const PAST_DAY = /\b(yesterday\b(?!'s)|last (night|\w+day)\b(?!'s))/;
const OTHER_REPEAT = /\b(every (other|second|\d+ |two|three|weekday|weekend|year|hour)|weekdays|weekends)/;
export const UNSUPPORTED_PATTERNS = [AMBIGUOUS_DATE, PAST_DAY, OTHER_REPEAT];

export const CLOCK_MARKER_PATTERN = /\d ?[ap]\.?m|\d:\d\d|\bat \d|o'?clock/;

export const DAY_PERIOD_PATTERNS = {
    morning: /(day|tomorrow|tmrw?|every|each|in the) morning\b/,
    noon: /\b(noon|midday)\b/,
    afternoon: /(day|tomorrow|tmrw?|every|each|in the) afternoon\b/,
    evening: /(day|tomorrow|tmrw?|every|each|in the) evening\b/,
    midnight: /\b(at|by) midnight\b/,
    night: /\btonight\b|(day|tomorrow|tmrw?|every|each|\bat) night\b/,
};

export const REPEAT_PATTERNS = {
    daily: /\b(every|each) (day|morning|afternoon|evening|night)\b|\b(daily|everyday)($| at | \d)/,
    weekly: /\b(every|each) (week|\w+day|mon|tue|wed|thu|fri|sat|sun)\b|\bweekly($| on )/,
    monthly: /\b(every|each) month\b|\bmonthly($| on )/,
};

export const USES_24_HOUR_CLOCK = false;
