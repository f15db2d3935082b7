import { createStore } from 'zustand/vanilla';
import { options, setUrlParameter } from './options';

const SCREEN_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1112, height: 834 } };
const MIN_FRAMED_WINDOW_WIDTHS = { phone: 900, tablet: 1200 };
const FRAME_MARGIN = 24;
const PANEL_COLUMN_WIDTH = options.hasPanel ? 368 : 0;

function computeLayout(deviceSize) {
    const { innerWidth, innerHeight } = window;
    if (!options.hasFrame || innerWidth < MIN_FRAMED_WINDOW_WIDTHS[deviceSize]) {
        return { deviceSize, isFramed: false, screen: { left: 0, top: 0, width: innerWidth, height: innerHeight } };
    }
    const width = Math.min(SCREEN_SIZES[deviceSize].width, innerWidth - PANEL_COLUMN_WIDTH - 2 * FRAME_MARGIN);
    const height = Math.min(SCREEN_SIZES[deviceSize].height, innerHeight - 2 * FRAME_MARGIN);
    const left = Math.round((innerWidth - PANEL_COLUMN_WIDTH - width) / 2);
    const top = Math.round((innerHeight - height) / 2);
    return { deviceSize, isFramed: true, screen: { left, top, width, height } };
}

function applyLayout({ isFramed, screen }) {
    document.documentElement.classList.toggle('framed', isFramed);
    for (const [name, value] of Object.entries(screen)) {
        document.documentElement.style.setProperty(`--screen-${name}`, `${value}px`);
    }
}

// The rectangle of the browser window that the simulated screen occupies.
export const layoutStore = createStore(() => computeLayout(options.deviceSize));

export function setDeviceSize(deviceSize) {
    setUrlParameter('size', deviceSize);
    layoutStore.setState(computeLayout(deviceSize));
}

export function startLayoutUpdates() {
    applyLayout(layoutStore.getState());
    layoutStore.subscribe(applyLayout);
    window.addEventListener('resize', () => layoutStore.setState(({ deviceSize }) => computeLayout(deviceSize)));
}
