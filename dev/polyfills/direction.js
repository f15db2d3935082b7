import { I18nManager } from 'react-native';
import { DIRECTION_STORAGE_KEY } from '../simulator/options';

// As on a phone, forceRTL takes effect at the next start.
const direction = window.localStorage.getItem(DIRECTION_STORAGE_KEY) ?? 'ltr';
const isRTL = direction === 'rtl';

document.documentElement.dir = direction;

Object.assign(I18nManager, {
    isRTL,
    getConstants: () => ({ isRTL }),
    forceRTL: (shouldForce) => window.localStorage.setItem(DIRECTION_STORAGE_KEY, shouldForce ? 'rtl' : 'ltr'),
});
