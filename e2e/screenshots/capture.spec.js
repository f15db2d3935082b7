import path from 'node:path';
import { STATES } from '../states';
import { waitForAnimations } from '../support/animations';
import { expect, test } from '../support/fixtures';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

// The title is the image's path, so `--grep ar-320/` selects a variant and `--grep editor-` a screen.
function defineCapture(variant, state) {
    const imageName = `${variant.name}/${state.name}`;

    test.describe(() => {
        test.use({ ...variant.options, ...state.options });

        test(imageName, async ({ page, app, simulator, colorScheme }) => {
            await expect(await state.setUp({ page, app, simulator, colorScheme })).toBeVisible();
            await waitForAnimations(page);
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`), animations: 'disabled' });
        });
    });
}

for (const variant of VARIANTS) {
    for (const state of STATES.filter(({ isMain }) => isMain || variant.includesAllStates)) {
        defineCapture(variant, state);
    }
}
