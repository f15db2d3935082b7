import { LANGUAGES } from '../../helpers/constants';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { selectLocale } from '../../locales/locale';
import { buildLocale, DEVICE_LOCALE } from './support/buildLocale';

describe('language resolution', () => {
    test.each([
        ['prefers the setting to the device language', 'ja', ['fr'], 'ja'],
        ['uses the device language for the system setting', 'system', ['fr', 'en'], 'fr'],
        ['skips an unsupported device language', 'system', ['de', 'pl', 'en'], 'pl'],
        ['skips a null device language', 'system', [null, 'ko'], 'ko'],
        ['falls back to English when no device language is supported', 'system', ['de', 'he'], 'en'],
    ])('%s', (_description, languageSetting, languageCodes, expectedLanguage) => {
        expect(buildLocale(languageSetting, { languageCodes }).language).toBe(expectedLanguage);
    });

    test.each([
        ['CA', 'fr-CA'],
        [null, 'fr'],
    ])('builds a valid language tag for regionCode %s', (regionCode, expectedBaseName) => {
        const { languageTag } = buildLocale('fr', { regionCode });

        expect(new Intl.Locale(languageTag).baseName).toBe(expectedBaseName);
    });

    test('has a display name for every language', () => {
        expect(Object.keys(LANGUAGE_NAMES)).toEqual(LANGUAGES);
    });
});

describe('text direction', () => {
    test('is right-to-left only in Arabic', () => {
        expect(LANGUAGES.filter((language) => buildLocale(language).isRightToLeft)).toEqual(['ar']);
    });

    test('wraps user text in a directional isolate in Arabic', () => {
        expect(buildLocale('ar').isolateText('+48 601 234 567')).toBe('\u2068+48 601 234 567\u2069');
    });

    test('leaves user text unchanged in a left-to-right language', () => {
        expect(buildLocale('pl').isolateText('+48 601 234 567')).toBe('+48 601 234 567');
    });
});

describe('interpolation', () => {
    test.each(['%{name}', '%{count}', '{{name}}', '$&', '$1', '$$', "$'", 'common.save'])(
        'keeps the user text %s literal',
        (name) => {
            expect(buildLocale().t('places.deleteTitle', { name })).toBe(`Delete ${name}?`);
        },
    );
});

describe('selectLocale', () => {
    const buildState = (settings) => ({ settings, deviceLocale: DEVICE_LOCALE });

    test('returns the same object when another setting changes', () => {
        const locale = selectLocale(buildState({ language: 'pl', appearance: 'light' }));

        expect(selectLocale(buildState({ language: 'pl', appearance: 'dark' }))).toBe(locale);
    });

    test('returns locales that translate independently', () => {
        const locales = ['pl', 'fr'].map((language) => selectLocale(buildState({ language })));

        expect(locales.map(({ t }) => t('tabs.tasks'))).toEqual(['Zadania', 'Tâches']);
    });
});
