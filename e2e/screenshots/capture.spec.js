import path from 'node:path';
import { waitForAnimations } from '../support/animations';
import { expect, test } from '../support/fixtures';
import { CONTACT_STATES } from './states/contact';
import { EDITOR_STATES } from './states/editor';
import { ICON_STATES } from './states/icons';
import { LOCATION_STATES } from './states/location';
import { PLACES_STATES } from './states/places';
import { SETTINGS_STATES } from './states/settings';
import { SYSTEM_STATES } from './states/system';
import { TABLET_STATES } from './states/tablet';
import { TASK_LIST_STATES } from './states/taskList';
import { TIME_STATES } from './states/time';
import { WIFI_STATES } from './states/wifi';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

// A state is { name, isMain, options, setUp }. setUp returns a locator that is visible once the state is on screen.
const STATES_BY_SCREEN = {
    tasks: TASK_LIST_STATES,
    editor: EDITOR_STATES,
    time: TIME_STATES,
    location: LOCATION_STATES,
    contact: CONTACT_STATES,
    wifi: WIFI_STATES,
    places: PLACES_STATES,
    settings: SETTINGS_STATES,
    tablet: TABLET_STATES,
    system: [...SYSTEM_STATES, ...ICON_STATES],
};

// The title is the image's path, so `--grep ar-320/` selects a variant and `--grep /editor-` a screen.
function defineCapture(variant, screenName, state) {
    const imageName = `${variant.name}/${screenName}-${state.name}`;

    test.describe(() => {
        test.use({ ...variant.options, ...state.options });

        test(imageName, async ({ page, app, simulator, colorScheme }) => {
            const stateLocator = await state.setUp({ page, app, simulator, colorScheme });
            await expect(stateLocator).toBeVisible();
            await waitForAnimations(page);
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`), animations: 'disabled' });
        });
    });
}

for (const variant of VARIANTS) {
    for (const [screenName, states] of Object.entries(STATES_BY_SCREEN)) {
        for (const state of states.filter(({ isMain }) => isMain || variant.includesAllStates)) {
            defineCapture(variant, screenName, state);
        }
    }
}
