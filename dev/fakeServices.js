import merge from 'lodash/merge';
import noop from 'lodash/noop';
import { version } from '../package.json';

// The asynchronous members of docs/services.md. The call interceptor wraps each result in a promise.
export function collectAsyncServices({ state, isAndroid }, fakes) {
    return {
        notifier: fakes.notifier.service,
        locationProvider: fakes.location.service,
        eventQueue: {
            ...fakes.eventQueue.service,
            getPendingEvents() {
                if (!isAndroid) {
                    fakes.wifi.sampleNetwork();
                }
                return fakes.eventQueue.service.getPendingEvents();
            },
        },
        callSmsMonitor: fakes.callSms.service,
        wifiMonitor: fakes.wifi.service,
        lifecycle: fakes.lifecycle.service,
        permissions: fakes.permissions.service,
        storage: fakes.storage.service,
        localization: fakes.localization.service,
        calendarProvider: fakes.calendar.service,
        contactsProvider: fakes.contacts.service,
        connectivity: { isOnline: () => state.isOnline },
        placeSearch: fakes.places.service,
        backupFiles: fakes.backupFiles.service,
        // These change no device state. getServiceCalls lists them.
        haptics: { playSuccess: noop, playImpact: noop },
        splashScreen: { hide: noop },
    };
}

// The services of one process instance, whose subscriptions end when it is killed.
export function createInstanceServices({ state, isAndroid, createId }, fakes, instance) {
    const createSubscriber = (eventName) => (handler) => instance.subscribe(eventName, handler);

    return merge(fakes.calls.wrapServices(instance), {
        platform: state.platform,
        appVersion: version,
        createId,
        clock: { getNow: fakes.clock.controls.getNow, onTick: createSubscriber('tick') },
        notifier: { onAction: createSubscriber('action'), onDelivery: createSubscriber('delivery') },
        locationProvider: {
            onRegionReport: createSubscriber('regionReport'),
            onPositionChange: createSubscriber('positionChange'),
        },
        eventQueue: { onEvents: createSubscriber('events') },
        callSmsMonitor: { isSupported: isAndroid },
        wifiMonitor: { canScan: isAndroid },
        lifecycle: {
            getBootCount: () => (isAndroid ? state.bootCount : null),
            onForeground: createSubscriber('foreground'),
        },
        localization: fakes.localization.syncMethods,
        connectivity: { onChange: createSubscriber('connectivityChange') },
    });
}
