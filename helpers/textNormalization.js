const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Latin accents, Arabic diacritics and tatweel, then invisible hyphenation and direction marks.
// Kana voicing marks are kept because they distinguish words, and U+200D because it joins emoji.
const IGNORED_PATTERN =
    /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640\u00ad\u061c\u200b\u200c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// White space and the punctuation of the ASCII, Latin-1, modifier, Arabic, general and CJK blocks.
const SEPARATOR_PATTERN =
    /[\s!-/:-@[-`{-~¡§«¶·»¿\u02b9-\u02bf\u060c\u061b\u061f\u066a-\u066d\u06d4\u2010-\u205e\u2212\u3001-\u3003\u3008-\u3011\u3014-\u301f\u30a0\u30fb]+/g;

const LATIN_REPLACEMENTS = { ł: 'l', ø: 'o', ß: 'ss', œ: 'oe', æ: 'ae', ı: 'i', đ: 'd', ð: 'd', þ: 'th', ħ: 'h' };

// NFKD already reduces the letters with a hamza or madda to their base letter.
const ARABIC_REPLACEMENTS = [
    ['\u0671', '\u0627'], // Alef wasla to alef.
    ['\u0629', '\u0647'], // Teh marbuta to heh.
    ['\u0649', '\u064a'], // Alef maksura to yeh.
    ['\u06cc', '\u064a'], // Farsi yeh to yeh.
    ['\u06a9', '\u0643'], // Keheh to kaf.
];

// A Korean keyboard shows 붓 on the way to 부산, and 고 on the way to 과. Spelling final consonants and
// compound vowels as their keystrokes makes each intermediate text a prefix of the finished text.
// The keys are the first code point of a run of consecutive jamo.
const JAMO_KEYSTROKES = {
    0x116a: 'ㅗㅏ ㅗㅐ ㅗㅣ',
    0x116f: 'ㅜㅓ ㅜㅔ ㅜㅣ',
    0x1174: 'ㅡㅣ',
    0x11a8: 'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ',
    0x11b7: 'ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ',
};
const HANGUL_REPLACEMENTS = Object.entries(JAMO_KEYSTROKES).flatMap(([firstCodePoint, spellings]) =>
    spellings
        .normalize('NFKD')
        .split(' ')
        .map((keystrokes, index) => [String.fromCharCode(Number(firstCodePoint) + index), keystrokes]),
);

const FIRST_HIRAGANA = 0x3041;
const FIRST_KATAKANA = 0x30a1;
const KANA_COUNT = 86;
const KATAKANA_REPLACEMENTS = Array.from({ length: KANA_COUNT }, (_, index) => [
    String.fromCharCode(FIRST_KATAKANA + index),
    String.fromCharCode(FIRST_HIRAGANA + index),
]);

const REPLACEMENTS = new Map([
    ...Object.entries(LATIN_REPLACEMENTS),
    ...ARABIC_REPLACEMENTS,
    ...HANGUL_REPLACEMENTS,
    ...KATAKANA_REPLACEMENTS,
]);
const REPLACEABLE_PATTERN = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

export function normalizeDigits(text) {
    // Both digit ranges start at a multiple of 16.
    return text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

// The result is for comparison, not for display. The bundled list of places stores its keys in this
// form, so a change here requires generating that list again.
export function normalizeText(text) {
    // Hermes on Android calls into Java for normalize(), which ASCII text does not need.
    const foldedText = NON_ASCII_PATTERN.test(text) ? foldCharacters(text) : text.toLowerCase();
    return foldedText.replace(SEPARATOR_PATTERN, ' ').trim();
}

function foldCharacters(text) {
    return normalizeDigits(text)
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_PATTERN, '')
        .replace(REPLACEABLE_PATTERN, (character) => REPLACEMENTS.get(character));
}
