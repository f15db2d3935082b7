import { AppState, Platform } from 'react-native';
import ContextEvents from '../modules/context-events';
import { addForegroundListener } from './appState';

function getBootCount() {
    return Platform.OS === 'android' ? ContextEvents.getBootCount() : null;
}

async function setWakeUp(date) {
    if (Platform.OS === 'android') {
        await ContextEvents.setWakeUp(date ? date.getTime() : null);
    }
}

async function setLocationCheckEnabled(isEnabled) {
    if (Platform.OS === 'android') {
        await ContextEvents.setLocationCheck(isEnabled);
    }
}

function onForeground(handler) {
    addForegroundListener(handler);
    if (AppState.currentState === 'active') {
        handler();
    }
}

export function createLifecycle() {
    return { getBootCount, setWakeUp, setLocationCheckEnabled, onForeground };
}
