import { I18nManager } from 'react-native';
import { DIRECTION_STORAGE_KEY } from '../simulator/options';

const GESTURE_START_EVENTS = ['mousedown', 'touchstart'];
const GESTURE_EVENTS = [...GESTURE_START_EVENTS, 'mousemove', 'touchmove', 'mouseup', 'touchend'];

// As on a phone, forceRTL takes effect at the next start.
const isRTL = window.localStorage.getItem(DIRECTION_STORAGE_KEY) === 'rtl';
let activeSlider = null;

Object.assign(I18nManager, {
    isRTL,
    getConstants: () => ({ isRTL }),
    forceRTL: (shouldForce) => window.localStorage.setItem(DIRECTION_STORAGE_KEY, shouldForce ? 'rtl' : 'ltr'),
});

// The web slider draws its track mirrored, but still derives its value from the distance to its left edge.
function mirrorSliderEvent(event) {
    if (GESTURE_START_EVENTS.includes(event.type)) {
        activeSlider = event.target.closest('[role="slider"]');
    }
    if (activeSlider !== null) {
        const { left, right } = activeSlider.getBoundingClientRect();
        for (const point of event.changedTouches ?? [event]) {
            Object.defineProperty(point, 'pageX', { value: left + right - point.clientX });
        }
    }
}

if (isRTL) {
    document.documentElement.dir = 'rtl';
    GESTURE_EVENTS.forEach((type) => window.addEventListener(type, mirrorSliderEvent, { capture: true }));
}
