import { normalizeText } from './textNormalization';

const INDEX_KEY_LENGTH = 2;
const CONTEXT_LENGTH = 32;

// normalizeText decomposes Hangul and folds kana, so the words of a pattern need the same treatment.
export function createAlternation(commaSeparatedWords) {
    return `(?:${commaSeparatedWords.split(',').map(normalizeText).join('|')})`;
}

const JAPANESE_HONORIFICS = createAlternation('さん,ちゃん,くん,さま,様,君,氏,先生,先輩,部長,課長,社長');
const JAPANESE_PARTICLES = createAlternation('で,に,へ,を,の,と,は,が,も,から,まで');
const JAPANESE_SUFFIXES = `${JAPANESE_HONORIFICS}|${createAlternation('着い,到着,出た,出る,行く,行っ,帰っ')}`;
const KOREAN_PARTICLES = createAlternation(
    '님,씨,이,가,은,는,을,를,의,에,서,게,께,한테,와,과,랑,하고,로,으로,도,까지,부터',
);

const LETTER = 'a-z0-9\\u0370-\\u052f';
const HAN = '\\u3005\\u3400-\\u9fff';
const KANA = '\\u3041-\\u309f\\u30fc';
const JAMO = '\\u1100-\\u11ff';

// The script of a name's first character decides what may precede it, and that of its last what may follow.
const SCRIPT_BOUNDARIES = [
    { script: HAN, prefix: '[日曜時分半朝昼夜晩後週方]', suffix: JAPANESE_SUFFIXES },
    {
        script: KANA,
        prefix: `${JAPANESE_PARTICLES}|たら|あした`,
        suffix: `${JAPANESE_PARTICLES}(?!ー)|${JAPANESE_SUFFIXES}`,
    },
    { script: JAMO, suffix: `${KOREAN_PARTICLES}{1,3}(?![${JAMO}])` },
    { script: 'ء-ي', prefix: '(?:^| )[وف]?[بل]?(?:ال)?' },
].map(compileBoundary);
const DEFAULT_BOUNDARY = compileBoundary({ script: LETTER });

// Each rule is the end of a nominative and the endings that replace it in the other cases.
const POLISH_DECLENSIONS = [
    [/(?<=[sc]k)i$/, ['iego', 'iemu', 'im']],
    [/(?<=[sc]k|[nw])a$/, ['iej', 'ej']],
    [/a$/, ['y', 'i', 'e', 'ie']],
    [/ia$/, ['i']],
    [/ka$/, ['ce']],
    [/ga$/, ['dze']],
    [/t[ao]?$/, ['cie']],
    [/d[ao]?$/, ['dzie']],
    [/r[ao]?$/, ['rze']],
    [/ek$/, ['ka', 'ku', 'kowi', 'kiem']],
    [/el$/, ['la', 'lowi', 'lem']],
    [/o$|(?<=[^aeiouy])$/, ['a', 'u', 'owi', 'em', 'iem', 'ie']],
];

function compileBoundary({ script, prefix = '^', suffix = '$' }) {
    return {
        scriptPattern: new RegExp(`[${script}]`),
        prefixPattern: new RegExp(`(?:^|[^${script}]|${prefix})$`),
        suffixPattern: new RegExp(`^(?:$|[^${script}]|${suffix})`),
    };
}

function getBoundary(character) {
    return SCRIPT_BOUNDARIES.find(({ scriptPattern }) => scriptPattern.test(character)) ?? DEFAULT_BOUNDARY;
}

function getWordForms(word, language) {
    if (language !== 'pl' || word.length <= INDEX_KEY_LENGTH) {
        return [word];
    }
    const inflectedForms = POLISH_DECLENSIONS.filter(([pattern]) => pattern.test(word)).flatMap(([pattern, endings]) =>
        endings.map((ending) => word.replace(pattern, ending)),
    );
    return [word, ...inflectedForms];
}

// A trie of words. Children are grouped by their first characters because a title may have no spaces to split on.
function createNode(word) {
    // Inflection changes at most the last two characters.
    return { word, stem: word.slice(0, -2), values: [], children: null };
}

function getOrCreateChild(node, word) {
    const key = word.slice(0, INDEX_KEY_LENGTH);
    node.children ??= new Map();
    const siblings = node.children.get(key) ?? new Map();
    const child = siblings.get(word) ?? createNode(word);
    node.children.set(key, siblings.set(word, child));
    return child;
}

// Emoji are dropped, so that "Mum ❤️" matches "call Mum".
export function splitName(name) {
    return normalizeText(name).match(/[^ \u200d\u2190-\u2bff\ud800-\udfff\ufe0f]+/g) ?? [];
}

// entries is an array of { words, value }, where words comes from splitName.
export function createNameIndex(entries) {
    const root = createNode('');
    for (const { words, value } of entries) {
        words.reduce(getOrCreateChild, root).values.push(value);
    }
    return root;
}

function findChildren({ children }, text, offset) {
    const matchingChildren = [];
    for (let keyLength = 1; keyLength <= INDEX_KEY_LENGTH && offset + keyLength <= text.length; keyLength++) {
        children?.get(text.slice(offset, offset + keyLength))?.forEach((child) => {
            if (text.startsWith(child.stem, offset)) {
                matchingChildren.push(child);
            }
        });
    }
    return matchingChildren;
}

function findNameEnds(node, text, offset, language) {
    const nameEnds = [];
    for (const child of findChildren(node, text, offset)) {
        for (const form of getWordForms(child.word, language).filter((word) => text.startsWith(word, offset))) {
            const end = offset + form.length;
            if (child.values.length > 0 && getBoundary(text[end - 1]).suffixPattern.test(text.slice(end))) {
                nameEnds.push({ values: child.values, end });
            }
            nameEnds.push(...findNameEnds(child, text, text[end] === ' ' ? end + 1 : end, language));
        }
    }
    return nameEnds;
}

function isInsideLongerMatch(match, matches) {
    return matches.some(
        ({ start, end }) => start <= match.start && end >= match.end && end - start > match.end - match.start,
    );
}

export function normalizeTitle(title) {
    // The Arabic article loses its alef after the preposition lam.
    return normalizeText(title).replace(/(^| )([وف]?)لل/g, '$1$2لال');
}

// text comes from normalizeTitle. Returns { values, textBefore, textAfter } for each name, in order of appearance.
export function findNames(text, nameIndex, language) {
    const matches = [];
    for (let start = 0; start < text.length; start++) {
        for (const { values, end } of findNameEnds(nameIndex, text, start, language)) {
            const textBefore = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
            if (getBoundary(text[start]).prefixPattern.test(textBefore)) {
                matches.push({ values, start, end, textBefore, textAfter: text.slice(end) });
            }
        }
    }
    return matches.filter((match) => !isInsideLongerMatch(match, matches));
}
