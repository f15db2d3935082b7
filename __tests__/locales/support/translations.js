import { i18n } from '../../../locales/i18n';

const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];

// A message is a string, or an object of plural forms by CLDR category.
function isMessage(node) {
    return typeof node === 'string' || Object.keys(node).every((name) => PLURAL_CATEGORIES.includes(name));
}

function collectMessageEntries(node, path) {
    if (isMessage(node)) {
        return [[path.join('.'), node]];
    }
    return Object.entries(node).flatMap(([name, child]) => collectMessageEntries(child, [...path, name]));
}

export function getMessagesByKey(language) {
    return Object.fromEntries(collectMessageEntries(i18n.translations[language], []));
}

// One entry per string. pluralCategory is null for a message without plural forms.
export function getStrings(language) {
    return Object.entries(getMessagesByKey(language)).flatMap(([key, message]) =>
        typeof message === 'string'
            ? [{ key, pluralCategory: null, text: message }]
            : Object.entries(message).map(([pluralCategory, text]) => ({ key, pluralCategory, text })),
    );
}
