import { Dimensions } from 'react-native';
import { layoutStore, startLayoutUpdates } from '../simulator/layoutStore';

// Reports the simulated screen instead of the browser window.
const listeners = new Set();
let dimensions = computeDimensions(layoutStore.getState());

function computeDimensions({ screen: { width, height } }) {
    const metrics = { width, height, scale: window.devicePixelRatio, fontScale: 1 };
    return { window: metrics, screen: metrics };
}

Object.assign(Dimensions, {
    get: (name) => dimensions[name],
    addEventListener(eventName, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    },
    removeEventListener: (eventName, listener) => listeners.delete(listener),
});

startLayoutUpdates();
layoutStore.subscribe((layout) => {
    dimensions = computeDimensions(layout);
    listeners.forEach((listener) => listener(dimensions));
});
