const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];
const TOOLING_FILES = [
    '*.config.js',
    '{__tests__,e2e,benchmarks,scripts}/**',
    'dev/*.config.js',
    'modules/*/plugin/**',
];

const WHOLE_LIBRARY_IMPORTS = ['lodash', 'date-fns', 'chrono-node'].map((name) => ({
    name,
    message: 'Import by subpath: Metro bundles the whole package otherwise.',
}));
const REACT_NATIVE_IMPORTS = {
    regex: '^(react$|react-native|@react-n|expo)',
    message: 'This directory runs without UI and must not import React Native or Expo.',
};

function restrictImports(files, forbiddenDirectories, ...otherPatterns) {
    const layerPattern = {
        regex: `^(\\.{1,2}/)+(${forbiddenDirectories.join('|')})(/|$)`,
        message: 'See the import table in docs/architecture.md.',
    };
    const options = { paths: WHOLE_LIBRARY_IMPORTS, patterns: [layerPattern, ...otherPatterns] };
    return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

const OUTER_DIRECTORIES = [...UI_DIRECTORIES, 'services', 'modules', 'dev'];
const INTL_MEMBERS = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'];
const MISSING_IN_HERMES = [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    ...INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
].map((member) => ({ ...member, message: 'Hermes does not implement it.' }));
const ITERATOR_HELPER_CALL = {
    selector:
        'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
        ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes does not implement iterator helpers.',
};
const PHYSICAL_DIRECTION_CLASS = {
    selector: 'TemplateElement[value.raw=/(^|\\s)-?(m[lr]|p[lr]|left|right|border-[lr]|rounded-[tb]?[lr])-/]',
    message: 'Use a start or end class so that the layout is mirrored in Arabic.',
};

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/build/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
    expoConfig,
    { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' } },
    {
        ignores: TOOLING_FILES,
        rules: {
            'no-console': 'error',
            'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
            'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL, PHYSICAL_DIRECTION_CLASS],
        },
    },
    { files: TOOLING_FILES, languageOptions: { globals: globals.node } },
    {
        files: ['__tests__/**', 'benchmarks/*.benchmark.js'],
        languageOptions: { globals: { ...globals.jest, setProcessTimeZone: 'readonly' } },
    },
    restrictImports(['index.js'], ['dev']),
    restrictImports(['App.js', `{${UI_DIRECTORIES}}/**`], ['services', 'reminders', 'modules', 'dev']),
    restrictImports(['services/**'], [...UI_DIRECTORIES, 'store', 'reminders', 'locales', 'dev']),
    restrictImports(['reminders/**'], OUTER_DIRECTORIES, REACT_NATIVE_IMPORTS),
    restrictImports(['locales/**'], [...OUTER_DIRECTORIES, 'reminders', 'store'], REACT_NATIVE_IMPORTS),
    restrictImports(['store/**'], [...OUTER_DIRECTORIES, 'reminders', 'locales'], REACT_NATIVE_IMPORTS),
    restrictImports(['helpers/**'], [...OUTER_DIRECTORIES, 'reminders', 'locales', 'store'], REACT_NATIVE_IMPORTS),
]);
