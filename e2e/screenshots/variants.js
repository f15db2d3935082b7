import { PHONE, PHONE_LANDSCAPE, SMALL_PHONE, TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../support/viewports';

// options are Playwright test options. A variant without includesAllStates has only the states with isMain.
export const VARIANTS = [
    { name: 'light', includesAllStates: true, options: { viewport: PHONE, colorScheme: 'light' } },
    { name: 'dark', includesAllStates: true, options: { viewport: PHONE, colorScheme: 'dark' } },
    { name: 'en-320', options: { viewport: SMALL_PHONE, locale: 'en' } },
    { name: 'ar-320', options: { viewport: SMALL_PHONE, locale: 'ar' } },
    { name: 'pl-320', options: { viewport: SMALL_PHONE, locale: 'pl' } },
    { name: 'ja-320', options: { viewport: SMALL_PHONE, locale: 'ja' } },
    { name: 'fr-390', options: { viewport: PHONE, locale: 'fr' } },
    { name: 'ko-390', options: { viewport: PHONE, locale: 'ko' } },
    { name: 'en-phone-landscape', options: { viewport: PHONE_LANDSCAPE, locale: 'en' } },
    { name: 'en-tablet-landscape', options: { viewport: TABLET_LANDSCAPE, locale: 'en' } },
    { name: 'en-tablet-portrait', options: { viewport: TABLET_PORTRAIT, locale: 'en' } },
    { name: 'ar-tablet-landscape', options: { viewport: TABLET_LANDSCAPE, locale: 'ar' } },
    { name: 'ar-tablet-portrait', options: { viewport: TABLET_PORTRAIT, locale: 'ar' } },
];
