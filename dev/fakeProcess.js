import { isCausedByFakeDevice } from './FakeDeviceError';

const HEADLESS_TEARDOWN_DELAY_MS = 2000;

// The app's JavaScript process. startApp receives the new instance and returns its { store, services }.
export function createFakeProcess({ state, startApp }) {
    const startListeners = [];
    const killListeners = [];
    const pendingHandlers = new Set();
    const unexpectedErrors = [];
    let current = null;
    let lastStartedApp = null;

    function recordError(error) {
        if (error && !isCausedByFakeDevice(error)) {
            unexpectedErrors.push(error);
        }
    }

    // The next run clears reconciliationError, so reading it only when the app is idle would miss some errors.
    function recordReconciliationError({ reconciliationError }, previousState) {
        if (reconciliationError !== previousState.reconciliationError) {
            recordError(reconciliationError);
        }
    }

    function runHandler(handler, payload) {
        const promise = Promise.resolve(handler(payload))
            .catch(recordError)
            .finally(() => pendingHandlers.delete(promise));
        pendingHandlers.add(promise);
    }

    function createInstance(isForeground) {
        const instance = { isAlive: true, isForeground, hasUi: isForeground, lastEventAt: state.now, handlers: {} };
        instance.subscribe = (eventName, handler) => {
            instance.handlers[eventName] ??= new Set();
            instance.handlers[eventName].add(handler);
            if (eventName === 'foreground' && instance.isForeground) {
                runHandler(handler);
            }
            return () => {
                instance.handlers[eventName].delete(handler);
            };
        };
        return instance;
    }

    function start({ isForeground }) {
        const instance = createInstance(isForeground);
        current = instance;
        lastStartedApp = startApp(instance);
        instance.store = lastStartedApp.store;
        instance.store.subscribe(recordReconciliationError);
        startListeners.forEach((listener) => listener());
    }

    // The app runs handlers serially, so awaiting one inside a service call would deadlock.
    function emit(eventName, payload) {
        if (current !== null) {
            current.lastEventAt = state.now;
            current.handlers[eventName]?.forEach((handler) => runHandler(handler, payload));
        }
    }

    function emitInForeground(eventName, payload) {
        if (current?.isForeground) {
            emit(eventName, payload);
        }
    }

    function startAndEmit(eventName, payload) {
        if (state.isForceStopped) {
            return;
        }
        if (current === null) {
            start({ isForeground: false });
        }
        emit(eventName, payload);
    }

    function moveToForeground() {
        state.isForceStopped = false;
        if (current === null) {
            start({ isForeground: true });
            return;
        }
        Object.assign(current, { isForeground: true, hasUi: true });
        emit('foreground');
        emit('tick');
    }

    function moveToBackground() {
        if (current !== null) {
            current.isForeground = false;
        }
    }

    function kill() {
        if (current !== null) {
            current.isAlive = false;
            current = null;
            killListeners.forEach((listener) => listener());
        }
    }

    async function waitUntilIdle() {
        do {
            await Promise.all(pendingHandlers);
            await current?.store.getState().waitUntilIdle();
        } while (pendingHandlers.size > 0);

        if (unexpectedErrors.length > 0) {
            throw unexpectedErrors.splice(0)[0];
        }
    }

    function getTimers() {
        const isHeadless = current !== null && !current.hasUi;
        return isHeadless ? [{ dueAt: current.lastEventAt + HEADLESS_TEARDOWN_DELAY_MS, run: kill }] : [];
    }

    return {
        emitInForeground,
        startAndEmit,
        moveToForeground,
        moveToBackground,
        kill,
        waitUntilIdle,
        getTimers,
        getLastStartedApp: () => lastStartedApp,
        isForeground: () => current?.isForeground ?? false,
        onStart: (listener) => startListeners.push(listener),
        onKill: (listener) => killListeners.push(listener),
    };
}
