import memoizeOne from 'memoize-one';
import { LANGUAGES } from '../helpers/constants';
import { createDateFormatters } from './dateFormatters';
import { createDistanceFormatter } from './distanceFormatter';
import { i18n } from './i18n';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

function resolveLanguage(languageSetting, { languageCodes }) {
    return [languageSetting, ...languageCodes].find((code) => LANGUAGES.includes(code)) ?? 'en';
}

export function createLocale(languageSetting, deviceLocale) {
    const language = resolveLanguage(languageSetting, deviceLocale);
    const isRightToLeft = language === 'ar';
    // Repeats follow Gregorian months, and counts in translations have Latin digits, so dates do the same.
    const languageTag = `${[language, deviceLocale.regionCode].filter(Boolean).join('-')}-u-ca-gregory-nu-latn`;
    const t = (key, values) => i18n.t(key, { ...values, locale: language });
    return {
        ...deviceLocale,
        language,
        languageTag,
        isRightToLeft,
        isSystemRightToLeft: resolveLanguage('system', deviceLocale) === 'ar',
        t,
        // Keeps the character order of a phone number, an SSID or a Latin name inside Arabic text.
        isolateText: (text) => (isRightToLeft ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text),
        formatDistance: createDistanceFormatter(languageTag, deviceLocale.usesMetricSystem, t),
        ...createDateFormatters(languageTag, deviceLocale.uses24HourClock, t),
    };
}

const getLocale = memoizeOne(createLocale);

export function selectLocale(state) {
    return getLocale(state.settings.language, state.deviceLocale);
}
