import { I18n } from 'i18n-js';
import pick from 'lodash/pick';
import * as pluralRules from 'make-plural';
import { LANGUAGES } from '../helpers/constants';
import ar from './ar.json';
import en from './en.json';
import fr from './fr.json';
import ja from './ja.json';
import ko from './ko.json';
import pl from './pl.json';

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
for (const [language, getPluralCategory] of Object.entries(pick(pluralRules, LANGUAGES))) {
    i18n.pluralization.register(language, (_i18n, count) => [getPluralCategory(count), 'other']);
}
