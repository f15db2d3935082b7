import identity from 'lodash/identity';
import mapValues from 'lodash/mapValues';
import random from 'lodash/random';
import { startReminders } from '../reminders/startReminders';
import { createCallInterceptor } from './callInterceptor';
import { createFakeBackupFiles } from './fakeBackupFiles';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeCallSms } from './fakeCallSms';
import { createFakeClock } from './fakeClock';
import { createFakeContacts } from './fakeContacts';
import { createFakeEventQueue } from './fakeEventQueue';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeLocalization } from './fakeLocalization';
import { createFakeLocation } from './fakeLocation';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePermissions } from './fakePermissions';
import { createFakePlaces } from './fakePlaces';
import { createFakeProcess } from './fakeProcess';
import { collectAsyncServices, createInstanceServices } from './fakeServices';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystem } from './fakeSystem';
import { createFakeWifi } from './fakeWifi';

// Each fake adds its own keys. The state stays serialisable as JSON so that the preview can persist it.
function createInitialState(platform, now) {
    if (platform !== 'android' && platform !== 'ios') {
        throw new Error(`platform must be android or ios, got ${platform}`);
    }
    return {
        platform,
        now: new Date(now).getTime(),
        bootCount: 1,
        isOnline: true,
        isForceStopped: false,
        // The prefix keeps ids unique when a backup moves between devices; the counter keeps their order repeatable.
        idPrefix: random(0x10000000, 0xffffffff).toString(16),
        idCount: 0,
    };
}

// A fake can expose `service` (what the app calls), `events` (device methods that resolve once the app is idle)
// and `controls` (synchronous device methods).
function createFakes(baseContext, locale, notifyListeners) {
    const permissions = createFakePermissions(baseContext);
    const eventQueue = createFakeEventQueue(baseContext);
    const context = { ...baseContext, permissions, eventQueue };
    const fakes = {
        permissions,
        eventQueue,
        notifier: createFakeNotifier(context),
        location: createFakeLocation(context),
        wifi: createFakeWifi(context),
        callSms: createFakeCallSms(context),
        lifecycle: createFakeLifecycle(context),
        storage: createFakeStorage(context),
        calendar: createFakeCalendar(context),
        contacts: createFakeContacts(context),
        places: createFakePlaces(context),
        backupFiles: createFakeBackupFiles(),
        localization: createFakeLocalization(context, locale),
    };
    const timerSources = [context.appProcess, fakes.notifier, fakes.lifecycle];

    return {
        ...fakes,
        system: createFakeSystem(context, fakes),
        clock: createFakeClock({ ...context, getTimers: () => timerSources.flatMap((source) => source.getTimers()) }),
        calls: createCallInterceptor({
            asyncServices: collectAsyncServices(context, fakes),
            appProcess: context.appProcess,
            onCallFinished: notifyListeners,
            onCallFailed(name, [key]) {
                if (name === 'storage.getItem') {
                    fakes.storage.handleReadFailure(key);
                }
            },
        }),
    };
}

// savedState is an earlier result of getState() and replaces platform and now.
// extendServices maps the services of each new process before startApp receives them.
export function createFakeDevice({
    platform = 'android',
    now = Date.now(),
    regionCode = 'PL',
    simCountry = null,
    languageCodes = ['en'],
    savedState,
    extendServices = identity,
    startApp = startReminders,
} = {}) {
    const state = savedState ?? createInitialState(platform, now);
    const listeners = new Set();
    const notifyListeners = () => listeners.forEach((listener) => listener());

    const appProcess = createFakeProcess({ state, startApp: startInstance });
    const context = { state, isAndroid: state.platform === 'android', appProcess, createId };
    const fakes = createFakes(context, { regionCode, simCountry, languageCodes }, notifyListeners);

    function createId() {
        state.idCount += 1;
        return `${state.idPrefix}-0000-4000-8000-${String(state.idCount).padStart(12, '0')}`;
    }

    function startInstance(instance) {
        const services = extendServices(createInstanceServices(context, fakes, instance));
        return { store: startApp(services), services };
    }

    function wrapEvent(applyEvent) {
        return async (...args) => {
            const result = applyEvent(...args);
            notifyListeners();
            await result;
            await appProcess.waitUntilIdle();
            notifyListeners();
            return result;
        };
    }

    function subscribe(listener) {
        listeners.add(listener);
        return () => {
            listeners.delete(listener);
        };
    }

    const device = { getState: () => state, subscribe };
    for (const { events, controls } of Object.values(fakes)) {
        Object.assign(device, mapValues(events, wrapEvent), controls);
    }
    return device;
}
