import { getSubjectName } from './labels';
import { normalizeDigits, normalizeText } from './textNormalization';

// An index holds normalised text, so that a keystroke only compares strings.

export function createSearchIndex(records, getTexts) {
    return records.map((record) => ({ record, text: normalizeText(getTexts(record).join(' ')) }));
}

// Every word of query must occur, in any order.
export function searchIndex(index, query) {
    const words = normalizeText(query).split(' ');
    return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ record }) => record);
}

export function createTaskIndex(tasks, getTriggers) {
    return createSearchIndex(tasks, (task) => [task.title, task.notes, ...getTriggers(task.id).map(getSubjectName)]);
}

function getDigits(text) {
    return normalizeDigits(text).replace(/\D/g, '');
}

// Sorted by normalised text, because on Android each Intl.Collator comparison is a call into Java.
export function createContactIndex(contacts) {
    const getTexts = ({ displayName, phoneNumbers }) => [displayName, ...phoneNumbers.map(getDigits)];
    return createSearchIndex(contacts, getTexts).sort((first, second) => (first.text < second.text ? -1 : 1));
}

// A typed number loses its spacing and its leading zeros, so "07700 900" finds "+44 7700 900123".
export function searchContacts(index, query) {
    const digits = /\p{L}/u.test(query) ? '' : getDigits(normalizeText(query)).replace(/^0+/, '');
    return searchIndex(index, digits || query);
}
