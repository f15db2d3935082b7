import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import difference from 'lodash/difference';
import escapeRegExp from 'lodash/escapeRegExp';
import en from '../../locales/en.json';
import { getMessagesByKey } from './support/translations';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['components', 'helpers', 'hooks', 'locales', 'navigation', 'reminders', 'screens', 'store'];
const NAMESPACES = Object.keys(en).join('|');

const CALL_ARGUMENT_PATTERN = /\bt\(\s*'([^']+)'/g;
// A key also reaches t() through a ternary or a lookup table, where only its namespace identifies it.
const NAMESPACED_LITERAL_PATTERN = new RegExp(`['"]((?:${NAMESPACES})(?:\\.\\w+)+)['"]`, 'g');
const NAMESPACED_TEMPLATE_PATTERN = new RegExp(`\`((?:${NAMESPACES})\\.[^\`]+)\``, 'g');

function listSourceFiles(directory) {
    return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
        .filter((fileName) => fileName.endsWith('.js'))
        .map((fileName) => path.join(directory, fileName));
}

function findCaptures(pattern) {
    return ['App.js', ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)]
        .map((filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'))
        .flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));
}

// Each expression of the template stands for one segment of the key.
function matchesTemplate(key, template) {
    const staticParts = template.split(/\$\{[^}]+\}/).map(escapeRegExp);
    return new RegExp(`^${staticParts.join('\\w+')}$`).test(key);
}

const definedKeys = Object.keys(getMessagesByKey('en'));
const literalKeys = [CALL_ARGUMENT_PATTERN, NAMESPACED_LITERAL_PATTERN].flatMap(findCaptures);
const keyTemplates = findCaptures(NAMESPACED_TEMPLATE_PATTERN);

test('every literal key in the source exists in en.json', () => {
    expect(difference(literalKeys, definedKeys)).toEqual([]);
});

test('every key template in the source matches a key in en.json', () => {
    const isUnmatched = (template) => !definedKeys.some((key) => matchesTemplate(key, template));

    expect(keyTemplates.filter(isUnmatched)).toEqual([]);
});

test('every key in en.json is used as a literal or matches a key template', () => {
    const isUnmatched = (key) => !keyTemplates.some((template) => matchesTemplate(key, template));

    expect(difference(definedKeys, literalKeys).filter(isUnmatched)).toEqual([]);
});
