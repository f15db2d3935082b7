import { AxeBuilder } from '@axe-core/playwright';
import { STATES } from '../states';
import { waitForAnimations } from '../support/animations';
import { expect, test } from '../support/fixtures';

const REPORTED_IMPACTS = ['serious', 'critical'];

async function findSeriousViolations(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

for (const colorScheme of ['light', 'dark']) {
    test.describe(colorScheme, () => {
        test.use({ colorScheme });

        for (const state of STATES.filter(({ isMain }) => isMain)) {
            test(`${state.name} has no serious or critical violation`, async ({ page, app, simulator }) => {
                await expect(await state.setUp({ page, app, simulator })).toBeVisible();
                await waitForAnimations(page);

                expect(await findSeriousViolations(page)).toEqual([]);
            });
        }
    });
}
