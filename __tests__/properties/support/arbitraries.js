import * as fc from 'fast-check';
import { DAY_MS, MINUTE_MS, NATIONAL_NUMBERS, REGION_CENTERS_M, SSIDS } from './testData';

// In Europe/Warsaw: a month end, and a day and some minutes before each DST change.
const START_TIMES = [
    '2027-01-31T08:00+01:00',
    '2027-03-27T01:30+01:00',
    '2027-03-28T01:50+01:00',
    '2027-10-30T01:30+02:00',
    '2027-10-31T02:50+02:00',
];
const CONTACT_EVENTS = ['callIn', 'callOut', 'smsIn', 'smsOut'];
const OTHER_PERMISSIONS = ['locationServices', 'backgroundLocation', 'exactAlarms', 'callSms', 'calendar'];
const NOTIFIER_WRITES = ['notifier.show', 'notifier.schedule', 'notifier.cancel'];
const OTHER_CALLS = Object.entries({
    storage: ['getItem'],
    permissions: ['getStatus'],
    notifier: ['configure', 'scheduleRepeating', 'dismiss', 'getScheduled', 'getPresented'],
    locationProvider: ['getCurrentPosition', 'getLastKnownPosition', 'getRegionIds', 'setRegions'],
    eventQueue: ['getPendingEvents', 'acknowledgeEvents'],
    wifiMonitor: ['setEnabled', 'getCurrentNetwork'],
    callSmsMonitor: ['setEnabled'],
    lifecycle: ['setWakeUp'],
    calendarProvider: ['getCalendars', 'createEvent', 'updateEvent', 'deleteEvent'],
}).flatMap(([serviceName, methodNames]) => methodNames.map((methodName) => `${serviceName}.${methodName}`));

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const createCommand = (name, fields) => createRecord({ name: fc.constant(name), ...fields });
const createTrigger = (type, fields) => createRecord({ type: fc.constant(type), ...fields });
const chooseByWeight = (...entries) => fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const contactName = fc.constantFrom(...Object.keys(NATIONAL_NUMBERS));
const taskIndex = fc.nat(3);
const shortDurationMs = fc.constantFrom(0, 3000, ...[2, 9, 10, 16, 70].map((minutes) => minutes * MINUTE_MS), DAY_MS);

const timeTrigger = createTrigger('time', {
    repeat: fc.constantFrom('none', 'none', 'none', 'daily', 'weekly', 'monthly'),
    offsetMinutes: fc.constantFrom(1, 2, 10, 60, 90, 1440, 3000, -30),
});
const locationTrigger = createTrigger('location', {
    label: fc.constantFrom(...Object.keys(REGION_CENTERS_M)),
    direction: fc.constantFrom('arrive', 'leave'),
});
const wifiTrigger = createTrigger('wifi', { ssid: fc.constantFrom(...SSIDS) });
const contactTrigger = createTrigger('contact', {
    displayName: contactName,
    events: fc.constantFrom(CONTACT_EVENTS, ['callIn', 'smsIn'], ['smsOut']),
});
const trigger = chooseByWeight([3, timeTrigger], [2, locationTrigger], [1, wifiTrigger], [1, contactTrigger]);

const addTask = createCommand('addTask', { triggers: fc.array(trigger, { maxLength: 4 }), calendarSync: fc.boolean() });
const deactivateTask = fc.oneof(
    createCommand('completeTask', { taskIndex }),
    createCommand('removeTask', { taskIndex }),
);
const undoLastChange = createCommand('undoLastChange');

const userCommand = chooseByWeight(
    [3, addTask],
    [3, deactivateTask],
    [1, undoLastChange],
    [2, createCommand('restoreTask', { taskIndex })],
    [1, createCommand('snoozeTask', { taskIndex })],
    [1, createCommand('editTitle', { taskIndex })],
    [2, createCommand('editTrigger', { taskIndex, trigger })],
    [2, createCommand('toggleFirstTrigger', { taskIndex })],
    [1, createCommand('removeFirstTrigger', { taskIndex })],
);

const setPosition = createCommand('setPosition', { positionM: fc.constantFrom(0, 150, 300, 1000, 5000) });
const setNetwork = createCommand('setNetwork', { ssid: fc.constantFrom(null, ...SSIDS) });
const emitContactEvent = createCommand('emitContactEvent', {
    type: fc.constantFrom(...CONTACT_EVENTS),
    callerName: contactName,
});

const deviceCommand = chooseByWeight(
    [6, createCommand('advanceToNextDueTime', { offsetMs: fc.constantFrom(-1500, 0, MINUTE_MS, 6 * MINUTE_MS) })],
    [5, setPosition],
    [3, setNetwork],
    [3, emitContactEvent],
    [3, createCommand('pressNotificationAction', { action: fc.constantFrom('snooze', 'done') })],
    [2, createCommand('rebootDevice', { downtimeMs: shortDurationMs })],
    [3, createCommand('killApp')],
    [1, createCommand('moveAppToBackground')],
    [1, createCommand('launchApp')],
    [1, createCommand('dismissNotifications')],
    [1, createCommand('repeatLastResponse')],
    [1, createCommand('repeatRegionReports')],
    [1, createCommand('roamWifi')],
);

const togglePermission = createCommand('togglePermission', {
    permission: fc.oneof(fc.constant('notifications'), fc.constantFrom(...OTHER_PERMISSIONS)),
});
const advanceTime = createCommand('advanceTime', {
    durationMs: chooseByWeight([9, shortDurationMs], [1, fc.constantFrom(8 * DAY_MS, 32 * DAY_MS)]),
});
const concurrentCommands = fc.oneof(
    createCommand('runConcurrently', { first: userCommand, second: userCommand, microtaskCount: fc.nat(150) }),
    createCommand('runConcurrently', { first: deactivateTask, second: undoLastChange, microtaskCount: fc.nat(150) }),
);

// A fault lasts for one command. The user opens the app launchDelayMs later.
function createFault(callNames, skipCounts, effects = ['failOnce', 'fail', 'failThenKill', 'kill']) {
    return createRecord({
        callName: fc.constantFrom(...callNames),
        skipCount: fc.constantFrom(...skipCounts),
        effect: fc.constantFrom(...effects),
        launchDelayMs: shortDurationMs,
    });
}

export const anyFault = fc.option(
    fc.oneof(
        createFault(['storage.setItem'], [0, 0, 1, 1, 2, 3]),
        createFault(NOTIFIER_WRITES, [0, 0, 0, 1]),
        createFault(OTHER_CALLS, [0, 0, 0, 1]),
    ),
    { freq: 2 },
);

export const killBetweenWrites = createFault(['storage.setItem'], [0, 1, 2, 3, 4], ['kill']);

export function createScenarioArbitrary(fault) {
    const createStep = (command) => createRecord({ command, fault });
    const step = chooseByWeight(
        [12, createStep(deviceCommand)],
        [5, createStep(userCommand)],
        [2, createRecord({ command: advanceTime })],
        [1, createRecord({ command: concurrentCommands })],
    );
    function createRepetition(command, intermediateSteps) {
        return fc
            .tuple(createStep(command), intermediateSteps, fault)
            .map(([firstStep, steps, lastFault]) => [firstStep, steps, { ...firstStep, fault: lastFault }]);
    }

    // Independent steps would rarely undo in time, grant a revoked permission, or match the same trigger twice.
    const undoSteps = fc.tuple(
        createStep(deactivateTask),
        fc.array(step, { maxLength: 2 }),
        createStep(undoLastChange),
    );
    const stepGroup = chooseByWeight(
        [16, step],
        [1, undoSteps],
        [2, createRepetition(togglePermission, fc.array(step, { maxLength: 5 }))],
        [1, createRepetition(setPosition, createStep(setPosition))],
        [2, createRepetition(setNetwork, createStep(setNetwork))],
        [2, createRepetition(emitContactEvent, fc.array(step, { maxLength: 1 }))],
    );

    const initialSteps = fc.array(createStep(addTask), { minLength: 1, maxLength: 3 });
    const laterSteps = fc.array(stepGroup, { maxLength: 24, size: 'max' });
    return createRecord({
        startAt: fc.constantFrom(...START_TIMES),
        steps: fc.tuple(initialSteps, laterSteps).map((groups) => groups.flat(Infinity)),
    });
}
