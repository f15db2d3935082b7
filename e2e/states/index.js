import { CONTACT_STATES } from './contact';
import { EDITOR_STATES } from './editor';
import { ICON_STATES } from './icons';
import { LOCATION_STATES } from './location';
import { PLACES_STATES } from './places';
import { SETTINGS_STATES } from './settings';
import { SYSTEM_STATES } from './system';
import { TABLET_STATES } from './tablet';
import { TASK_LIST_STATES } from './taskList';
import { TIME_STATES } from './time';
import { WIFI_STATES } from './wifi';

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

// A state is { name, isMain, options, setUp }:
// - setUp starts from a fresh install, and returns a locator that is visible once the state is on screen.
// - isMain adds the state to every screenshot variant and to the accessibility scan.
// - options are Playwright test options.
export const STATES = Object.entries(STATES_BY_SCREEN).flatMap(([screenName, states]) =>
    states.map((state) => ({ ...state, name: `${screenName}-${state.name}` })),
);
