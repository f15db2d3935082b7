import { I18nManager } from 'react-native';

const GESTURE_START_EVENTS = ['mousedown', 'touchstart'];
const GESTURE_EVENTS = [...GESTURE_START_EVENTS, 'mousemove', 'touchmove', 'mouseup', 'touchend'];
let activeSlider = null;

// The web slider caches its position while its screen is still sliding in, and measures again only after a resize.
function handleGestureStart({ target }) {
    activeSlider = target.closest('[role="slider"]');
    if (activeSlider !== null) {
        window.dispatchEvent(new Event('resize'));
    }
}

// Right to left, it draws its track mirrored but still derives its value from the distance to its left edge.
function mirrorSliderEvent(event) {
    if (activeSlider !== null && I18nManager.isRTL) {
        const { left, right } = activeSlider.getBoundingClientRect();
        for (const point of event.changedTouches ?? [event]) {
            Object.defineProperty(point, 'pageX', { value: left + right - point.clientX });
        }
    }
}

GESTURE_START_EVENTS.forEach((type) => window.addEventListener(type, handleGestureStart, { capture: true }));
GESTURE_EVENTS.forEach((type) => window.addEventListener(type, mirrorSliderEvent, { capture: true }));
