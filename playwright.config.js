const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');

const PORT = process.env.E2E_PORT ?? '8090';
const BASE_URL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: BASE_URL,
        locale: 'en',
        timezoneId: 'Europe/Warsaw',
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e/specs', outputDir: 'test-results/e2e' },
        {
            name: 'screenshots',
            testDir: 'e2e/screenshots',
            outputDir: 'test-results/screenshots',
            // Reusing the browser context and skipping animations roughly halves the time of a capture.
            use: { deviceScaleFactor: 2, reuseContext: true, reducedMotion: 'reduce' },
        },
    ],
    webServer: {
        // The output directory is relative to the preview's project root, which must be the last argument.
        command: [
            'npx expo export --platform web --output-dir dist/e2e dev',
            `node e2e/support/staticServer.js dev/dist/e2e ${PORT}`,
        ].join(' && '),
        url: BASE_URL,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
        reuseExistingServer: !process.env.CI,
        timeout: 600_000,
    },
});
