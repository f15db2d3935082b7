import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { SimulatorPage } from './SimulatorPage';

// The simulated clock is frozen at Wednesday 10 March 2027, 10:00 in Europe/Warsaw, until a test advances it.
const DEFAULT_URL_PARAMETERS = { now: '2027-03-10T09:00:00Z', frame: 'none', panel: 'hidden' };

export const test = baseTest.extend({
    // See dev/simulator/options.js.
    urlParameters: [{}, { option: true }],
    expectedBrowserErrors: [[], { option: true }],

    // Every test starts from a fresh install, and fails on a console error or an uncaught exception.
    async page({ page, locale, urlParameters, expectedBrowserErrors }, provide) {
        const browserErrors = [];
        page.on('pageerror', (error) => browserErrors.push(error.stack));
        page.on('console', (message) => {
            if (message.type() === 'error') {
                browserErrors.push(`${message.text()} (${message.location().url})`);
            }
        });

        await page.goto(`/?${new URLSearchParams({ ...DEFAULT_URL_PARAMETERS, ...urlParameters })}`);
        // The first start in Arabic reloads the app to apply the layout direction.
        if (locale === 'ar') {
            await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
        }
        await expect(new AppPage(page, locale).getText('taskList.empty.title')).toBeVisible();

        await provide(page);

        expect(browserErrors, 'console errors and uncaught exceptions').toEqual(expectedBrowserErrors);
    },

    app: ({ page, locale }, provide) => provide(new AppPage(page, locale)),
    simulator: ({ page }, provide) => provide(new SimulatorPage(page)),
});

export { expect };
