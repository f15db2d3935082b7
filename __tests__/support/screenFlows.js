import { act, screen, within } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import { pressLatestNotification } from './fixtures';
import { fireAndFlush, flushAnimations, pressButton, typeText } from './interactions';

// The label of a row is its title, followed by its triggers and its colour.
export function getTaskRow(title) {
    return screen.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)}(,|$)`) });
}

export function getListedTitles() {
    return screen.queryAllByTestId('task-card').map((card) => within(card).getAllByText(/./)[0].props.children);
}

export async function openTask(title) {
    await fireAndFlush(getTaskRow(title), 'press');
}

export async function startNewTask(title) {
    await pressButton('Add task');
    await typeText('Title', title);
}

// Recognising a swipe or a drag needs native layout, so these emit the event that ends the gesture.
export async function swipeTask(title, direction) {
    await fireAndFlush(getTaskRow(title), 'swipeableWillOpen', direction);
}

export async function dragTask(title, targetIndex) {
    await fireAndFlush(getTaskRow(title), 'longPress');
    await fireAndFlush(getTaskRow(title), 'dragEnd', { from: getListedTitles().indexOf(title), to: targetIndex });
}

export async function openTriggerForm(typeName) {
    await pressButton('Add trigger');
    await pressButton(typeName);
}

// time has the format HH:mm.
export async function pickTime(label, time) {
    await pressButton(label);
    await typeText(label, time);
}

export async function addTimeTrigger(time) {
    await openTriggerForm('Time');
    await pickTime('Time', time);
    await pressButton('Add trigger');
}

export async function addWifiTrigger(ssid) {
    await openTriggerForm('Wi-Fi');
    await typeText('Type a network name', ssid);
    await pressButton('Add trigger');
}

// FakeMapView assumes a size of 390 by 700 points until it is laid out.
export async function dropPinAtMapCenter() {
    const map = screen.getByRole('button', { name: 'Map. Tap to drop a pin.' });
    await fireAndFlush(map, 'press', { nativeEvent: { locationX: 195, locationY: 350 } });
}

export async function tapLatestNotification(device) {
    await act(() => pressLatestNotification(device, 'open'));
    await flushAnimations();
}
