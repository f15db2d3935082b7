// The device events that affect several fakes at once.
export function createFakeSystem({ state, isAndroid, appProcess }, fakes) {
    const { permissions, eventQueue, notifier, location, wifi, lifecycle } = fakes;

    function launchApp() {
        appProcess.moveToForeground();
        notifier.replayLastResponse();
        return appProcess.getLastStartedApp();
    }

    // iOS keeps notifications and regions when the user quits an app.
    function forceStopApp() {
        appProcess.kill();
        if (isAndroid) {
            state.isForceStopped = true;
            notifier.handleForceStop();
            location.handleForceStop();
            lifecycle.handleForceStop();
        }
    }

    function rebootDevice({ downtimeMs = 0 } = {}) {
        appProcess.kill();
        state.now += downtimeMs;
        state.bootCount += 1;
        if (state.isForceStopped) {
            return;
        }
        notifier.handleBoot();
        lifecycle.handleBoot();
        eventQueue.enqueueSystemEvent('boot');
        location.events.reportRegions();
        wifi.handleNetworkChange();
    }

    function setPermission(name, permissionState) {
        const wasGranted = permissions.isGranted(name);
        permissions.setPermission(name, permissionState);
        if (permissions.isGranted(name) === wasGranted) {
            return;
        }
        location.handlePermissionChange();
        if (name === 'notifications') {
            eventQueue.enqueueSystemEvent('notificationSetting');
        }
        // Android sends no broadcast when exact alarms are revoked.
        if (name === 'exactAlarms' && !wasGranted) {
            eventQueue.enqueueSystemEvent('exactAlarms');
        }
        // The user changes a permission in the system settings and then returns to the open app.
        if (appProcess.isForeground()) {
            appProcess.moveToForeground();
        }
    }

    function notifyTimeZoneChange() {
        notifier.handleLocalTimeChange();
        fakes.localization.handleTimeZoneChange();
        eventQueue.enqueueSystemEvent('timeZone');
    }

    function rewindClock(durationMs) {
        state.now -= durationMs;
        notifier.handleLocalTimeChange();
        eventQueue.enqueueSystemEvent('clock');
    }

    function setOnline(isOnline) {
        state.isOnline = isOnline;
        appProcess.emitInForeground('connectivityChange', isOnline);
    }

    function getMonitorState() {
        const { wakeUpAt, locationCheck } = state.lifecycle;
        return {
            wifi: state.wifi.isMonitored,
            callSms: state.isCallSmsMonitored,
            locationUpdates: state.location.areUpdatesEnabled,
            locationCheck: locationCheck !== null,
            wakeUpAt: wakeUpAt === null ? null : new Date(wakeUpAt).toISOString(),
        };
    }

    return {
        events: {
            launchApp,
            moveAppToBackground: appProcess.moveToBackground,
            killApp: appProcess.kill,
            forceStopApp,
            rebootDevice,
            setPermission,
            notifyTimeZoneChange,
            rewindClock,
            setOnline,
        },
        controls: {
            getMonitorState,
            getLastStartedApp: appProcess.getLastStartedApp,
            isAppInForeground: appProcess.isForeground,
            waitUntilIdle: appProcess.waitUntilIdle,
        },
    };
}
