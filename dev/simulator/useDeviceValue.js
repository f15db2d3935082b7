import { useSyncExternalStore } from 'react';

// The device mutates its state in place, so snapshots are compared as JSON.
export function useDeviceValue(device, getValue) {
    return JSON.parse(useSyncExternalStore(device.subscribe, () => JSON.stringify(getValue())));
}
