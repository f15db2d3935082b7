const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const IMAGE_DIRECTORY = path.join(__dirname, '..', 'assets', 'images');

const NO_BACKGROUND = '#background { display: none; }';
const ROUND_BACKGROUND = '#background { rx: 50%; }';
const WHITE_MARK = '#mark path { fill: white; }';

function scaleElement(selector, factor) {
    return `${selector} { scale: ${factor}; transform-origin: center; }`;
}

// Android launchers may crop an adaptive icon to a circle of 66/108 of its width.
const SAFE_ZONE_MARK = scaleElement('#mark', 0.64);

const ICONS = [
    { fileName: 'icon.png', sizePx: 1024, styles: [] },
    { fileName: 'adaptive-icon.png', sizePx: 1024, styles: [NO_BACKGROUND, SAFE_ZONE_MARK] },
    { fileName: 'monochrome-icon.png', sizePx: 1024, styles: [NO_BACKGROUND, SAFE_ZONE_MARK, WHITE_MARK] },
    { fileName: 'notification-icon.png', sizePx: 96, styles: [NO_BACKGROUND, scaleElement('#mark', 1.4), WHITE_MARK] },
    // Android 12 masks the splash icon with a circle. The disc also keeps the mark legible in both colour schemes.
    { fileName: 'splash-icon.png', sizePx: 1024, styles: [ROUND_BACKGROUND, scaleElement('#mark', 0.92)] },
];

async function generateIcons() {
    const svg = readFileSync(path.join(IMAGE_DIRECTORY, 'icon.svg'), 'utf8');
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
        const page = await browser.newPage();
        for (const { fileName, sizePx, styles } of ICONS) {
            await page.setViewportSize({ width: sizePx, height: sizePx });
            await page.setContent(
                `<style>body { margin: 0; } svg { display: block; } ${styles.join(' ')}</style>${svg}`,
            );
            // Chromium writes no alpha channel for an opaque image, which the App Store requires of icon.png.
            await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
        }
    } finally {
        await browser.close();
    }
}

generateIcons();
