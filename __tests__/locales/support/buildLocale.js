import { createLocale } from '../../../locales/locale';

export const DEVICE_LOCALE = {
    languageCodes: ['en'],
    regionCode: 'GB',
    uses24HourClock: true,
    usesMetricSystem: true,
    firstWeekday: 1,
};

export function buildLocale(languageSetting = 'en', deviceOverrides = {}) {
    return createLocale(languageSetting, { ...DEVICE_LOCALE, ...deviceOverrides });
}
