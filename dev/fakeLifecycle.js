import { GEOFENCE_PERMISSIONS } from './fakeLocation';
import { INEXACT_ALARM_DELAY_MS } from './fakeNotifier';

const LOCATION_CHECK_INTERVAL_MS = 15 * 60 * 1000;

// Android's wake-up alarm and periodic location check. iOS has neither.
export function createFakeLifecycle({ state, isAndroid, permissions, eventQueue }) {
    state.lifecycle ??= { wakeUpAt: null, locationCheck: null };
    const { lifecycle } = state;

    const isLocationUsable = () => GEOFENCE_PERMISSIONS.every(permissions.isGranted);

    function fireWakeUp() {
        lifecycle.wakeUpAt = null;
        eventQueue.enqueueSystemEvent('wakeUp');
    }

    function recordLocationCheck() {
        lifecycle.locationCheck = { checkedAt: state.now, wasUsable: isLocationUsable() };
    }

    function reportLocationChange() {
        recordLocationCheck();
        eventQueue.enqueueSystemEvent('locationSetting');
    }

    function getTimers() {
        const { wakeUpAt, locationCheck } = lifecycle;
        const timers = [];
        if (wakeUpAt !== null) {
            const delayMs = permissions.isGranted('exactAlarms') ? 0 : INEXACT_ALARM_DELAY_MS;
            timers.push({ dueAt: wakeUpAt + delayMs, run: fireWakeUp });
        }
        // A check that finds no change has no effect, so it needs no timer.
        if (locationCheck !== null && locationCheck.wasUsable !== isLocationUsable()) {
            const elapsedMs = (state.now - locationCheck.checkedAt) % LOCATION_CHECK_INTERVAL_MS;
            timers.push({ dueAt: state.now - elapsedMs + LOCATION_CHECK_INTERVAL_MS, run: reportLocationChange });
        }
        return timers;
    }

    return {
        getTimers,
        handleBoot() {
            lifecycle.wakeUpAt = null;
        },
        handleForceStop() {
            lifecycle.wakeUpAt = null;
            lifecycle.locationCheck = null;
        },
        service: {
            setWakeUp(date) {
                lifecycle.wakeUpAt = isAndroid && date !== null ? date.getTime() : null;
            },
            setLocationCheckEnabled(isEnabled) {
                if (!isEnabled) {
                    lifecycle.locationCheck = null;
                } else if (isAndroid && lifecycle.locationCheck === null) {
                    recordLocationCheck();
                }
            },
        },
    };
}
