import difference from 'lodash/difference';
import isObject from 'lodash/isObject';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import * as pluralCategories from 'make-plural/pluralCategories';
import { LANGUAGES } from '../../helpers/constants';
import { getMessagesByKey, getStrings } from './support/translations';

const ENGLISH_MESSAGES = getMessagesByKey('en');
const CARDINAL_CATEGORIES = mapValues(pluralCategories, 'cardinal');
// These forms can express the count in words, such as the Arabic dual.
const COUNT_OPTIONAL_CATEGORIES = ['zero', 'one', 'two'];

function getPlaceholders(text) {
    return text.match(/%\{[^}]*\}/g) ?? [];
}

function getEnglishText(key) {
    const message = ENGLISH_MESSAGES[key] ?? '';
    return message.other ?? message;
}

function isPlaceholderMissing({ key, pluralCategory, text }) {
    const optionalPlaceholders = COUNT_OPTIONAL_CATEGORIES.includes(pluralCategory) ? ['%{count}'] : [];
    return difference(getPlaceholders(getEnglishText(key)), getPlaceholders(text), optionalPlaceholders).length > 0;
}

function hasUnknownPlaceholder({ key, text }) {
    return difference(getPlaceholders(text), getPlaceholders(getEnglishText(key))).length > 0;
}

function isAppNameMissing({ key, text }) {
    return getEnglishText(key).includes('Thereupon') && !text.includes('Thereupon');
}

describe.each(difference(LANGUAGES, ['en']))('%s.json compared with en.json', (language) => {
    const keys = Object.keys(getMessagesByKey(language));

    test('lacks no key', () => {
        expect(difference(Object.keys(ENGLISH_MESSAGES), keys)).toEqual([]);
    });

    test('has no extra key', () => {
        expect(difference(keys, Object.keys(ENGLISH_MESSAGES))).toEqual([]);
    });

    test('keeps the app name untranslated', () => {
        expect(getStrings(language).filter(isAppNameMissing)).toEqual([]);
    });
});

describe.each(LANGUAGES)('%s.json', (language) => {
    const strings = getStrings(language);

    test('has exactly the CLDR categories of the language in every plural message', () => {
        const expectedCategories = new Set(CARDINAL_CATEGORIES[language]);
        const pluralMessages = pickBy(getMessagesByKey(language), isObject);

        expect(mapValues(pluralMessages, (forms) => new Set(Object.keys(forms)))).toEqual(
            mapValues(pickBy(ENGLISH_MESSAGES, isObject), () => expectedCategories),
        );
    });

    test('lacks no placeholder', () => {
        expect(strings.filter(isPlaceholderMissing)).toEqual([]);
    });

    test('has no unknown placeholder', () => {
        expect(strings.filter(hasUnknownPlaceholder)).toEqual([]);
    });

    test.each([
        ['blank string', /^\s*$/],
        ['non-Latin digit', /(?![0-9])\p{Decimal_Number}/u],
        ['U+202F, which Poppins lacks', /\u202F/],
    ])('has no %s', (_description, pattern) => {
        expect(strings.filter(({ text }) => pattern.test(text))).toEqual([]);
    });
});

test('fr.json has U+00A0 before double punctuation and inside guillemets', () => {
    const missingSpacePattern = /[^\u00A0][:;?!»]|«[^\u00A0]/;

    expect(getStrings('fr').filter(({ text }) => missingSpacePattern.test(text))).toEqual([]);
});

// The OS takes the direction of a notification from its first strong character.
test('ar.json starts every notification string with an Arabic letter', () => {
    const notificationStrings = getStrings('ar').filter(({ key }) => /^(notification|wifiService)\./.test(key));

    expect(notificationStrings.filter(({ text }) => !/^\p{Script=Arabic}/u.test(text))).toEqual([]);
});
