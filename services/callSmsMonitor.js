import { Platform } from 'react-native';
import ContextEvents from '../modules/context-events';

export function isCallSmsSupported() {
    return Platform.OS === 'android' && ContextEvents.isCallSmsSupported();
}

export function createCallSmsMonitor() {
    const isSupported = isCallSmsSupported();

    async function setEnabled(isEnabled) {
        if (isSupported) {
            await ContextEvents.setCallSmsMonitoring(isEnabled);
        }
    }

    return { isSupported, setEnabled };
}
