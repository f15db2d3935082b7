import { FakeDeviceError } from './FakeDeviceError';

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;

export function createFakeStorage({ state, isAndroid, appProcess }) {
    state.storage ??= {};
    // After a failed read, iOS answers null for that key, and its next write makes the loss permanent.
    const evictedKeys = new Set();

    const getStoredValue = (key) => state.storage[key] ?? null;

    function setStoredValue(key, value) {
        if (typeof value !== 'string') {
            throw new Error(`value of ${key} must be a string, got ${typeof value}`);
        }
        state.storage[key] = value;
    }

    appProcess.onKill(() => evictedKeys.clear());

    return {
        handleReadFailure(key) {
            if (!isAndroid) {
                evictedKeys.add(key);
            }
        },
        service: {
            getItem(key) {
                const value = evictedKeys.has(key) ? null : getStoredValue(key);
                if (
                    isAndroid &&
                    value !== null &&
                    new TextEncoder().encode(value).length > ANDROID_MAX_READABLE_BYTES
                ) {
                    throw new FakeDeviceError(`Row too big to fit into CursorWindow, key: ${key}`);
                }
                return value;
            },
            setItem(key, value) {
                evictedKeys.forEach((evictedKey) => delete state.storage[evictedKey]);
                evictedKeys.clear();
                setStoredValue(key, value);
            },
        },
        controls: { getStoredValue, setStoredValue, getStorageKeys: () => Object.keys(state.storage) },
    };
}
