import { I18n } from 'i18n-js';
import { LANGUAGES } from '../helpers/constants';
import ar from './ar.json';
import en from './en.json';
import fr from './fr.json';
import ja from './ja.json';
import ko from './ko.json';
import pl from './pl.json';

// i18n-js requires the CommonJS build. An import would add the ES module build to the bundle as well.
const pluralRules = require('make-plural');

// Each language is listed under its own name, whatever the current language.
export const LANGUAGE_NAMES = {
    en: 'English',
    ar: 'العربية',
    pl: 'Polski',
    ko: '한국어',
    ja: '日本語',
    fr: 'Français',
};

export const i18n = new I18n({ en, ar, pl, ko, ja, fr }, { enableFallback: true });

// i18n-js applies the English plural rule to every language unless told otherwise.
for (const language of LANGUAGES) {
    i18n.pluralization.register(language, (_i18n, count) => [pluralRules[language](count), 'other']);
}
