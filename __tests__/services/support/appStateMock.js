import { AppState } from 'react-native';

const listeners = new Set();

export function mockAppState(initialState) {
    listeners.clear();
    AppState.currentState = initialState;
    AppState.addEventListener.mockImplementation((_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
}

export function setAppState(state) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
}
