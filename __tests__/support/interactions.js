import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

// Longer than the sheet animation and the search debounce, and far shorter than the undo timeout.
const ANIMATION_DURATION_MS = 300;

export async function advanceTimers(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushAnimations() {
    await advanceTimers(ANIMATION_DURATION_MS);
}

// In stacking order: a native Modal covers every sheet.
function getOpenDialogs() {
    const sheets = screen.root.findAll(({ type, props }) => type === 'View' && props.role === 'dialog');
    return [...sheets, ...screen.root.findAllByType('Modal')];
}

export function getOpenDialogTitles() {
    return getOpenDialogs().map(({ props }) => props['aria-label']);
}

// An open sheet or dialog blocks the controls behind it.
function getTopLayerQueries() {
    return within(getOpenDialogs().at(-1) ?? screen.root);
}

export async function fireAndFlush(element, eventName, ...args) {
    await fireEventAsync(element, eventName, ...args);
    await flushAnimations();
}

async function pressByRole(role, name) {
    await fireAndFlush(getTopLayerQueries().getByRole(role, { name }), 'press');
}

export const pressButton = (name) => pressByRole('button', name);
export const pressCheckbox = (name) => pressByRole('checkbox', name);
export const pressRadio = (name) => pressByRole('radio', name);
export const pressTab = (name) => pressByRole('tab', name);

// Both presses arrive before React renders the result of the first.
export async function doublePressButton(name) {
    const button = getTopLayerQueries().getByRole('button', { name });
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await flushAnimations();
}

export async function typeText(label, text) {
    const input = getTopLayerQueries()
        .getAllByLabelText(label)
        .find(({ type }) => type === 'TextInput');
    await fireAndFlush(input, 'changeText', text);
}

// Role queries do not recognise Android's native switch.
export async function setSwitch(label, value) {
    await fireAndFlush(getTopLayerQueries().getByLabelText(label), 'valueChange', value);
}

// While a Modal is open, Android sends the back button to it and not to BackHandler.
export async function pressAndroidBack() {
    const topDialog = getOpenDialogs().at(-1);
    if (topDialog?.type === 'Modal') {
        await fireAndFlush(topDialog, 'requestClose');
        return;
    }
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await flushAnimations();
}
