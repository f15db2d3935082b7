import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { evaluateModel } from '../oracle/evaluateModel';
import { ALL_TYPES, createModel, interruptModel } from '../oracle/model';
import { allowObsoleteRequests } from '../oracle/timeRules';
import { DEVICE_COMMANDS } from './deviceCommands';
import { summarizeModelTasks, summarizeStoredTasks } from './observations';
import { USER_COMMANDS } from './userCommands';

// Steps have distinct timestamps, so each delivery can be attributed to one of them.
const STEP_INTERVAL_MS = 1000;

// Only a fault that the app actually encounters interrupts the model.
async function runWithFault({ model, device }, fault, runCommand) {
    if (!fault) {
        await runCommand();
        return;
    }
    const { callName, skipCount, effect } = fault;
    device.startRecordingCalls();
    if (effect === 'kill') {
        device.killAppBeforeCall(callName, { skipCount });
    } else {
        device.failCalls(callName, { skipCount, count: effect === 'failOnce' ? 1 : Infinity });
    }
    await runCommand();
    await device.waitUntilIdle();
    device.clearFailures();
    if (device.getServiceCalls().filter(({ name }) => name === callName).length > skipCount) {
        interruptModel(model, callName);
    }
}

// After a rejected read, Retry restarts the process.
function isProcessLost({ callName, effect }) {
    return effect === 'kill' || effect === 'failThenKill' || callName === 'storage.getItem';
}

async function runDeviceCommand(context, { name, ...parameters }, fault) {
    const command = DEVICE_COMMANDS[name](context, parameters);
    if (command) {
        await runWithFault(context, fault, command.runEvent);
        command.updateModel();
        evaluateModel(context.model, command.reconciledTypes);
    }
}

// A change that the app did not report as saved can be stored in full, in its triggers only, or not at all.
async function findStoredVersion({ model, device }, previousTasks) {
    const partiallyEditedTasks = previousTasks.map((task) => ({
        ...task,
        triggers: model.tasks.find(({ id }) => id === task.id).triggers,
    }));
    const storedTasks = await summarizeStoredTasks(device);
    const isStored = (tasks) => isEqual(summarizeModelTasks(tasks, model.now), storedTasks);
    return [model.tasks, previousTasks, partiallyEditedTasks].find(isStored) ?? model.tasks;
}

async function runUserCommand(context, { name, ...parameters }, fault) {
    const { model, device } = context;
    const command = USER_COMMANDS[name](model, parameters);
    if (!command) {
        return;
    }
    const { store } = device.getLastStartedApp();
    const previousTasks = cloneDeep(model.tasks);
    await runWithFault(context, fault, async () => {
        const pendingAction = command.runAction(store.getState());
        command.updateModel(store.getState());
        await pendingAction;
    });
    if (model.isInterrupted) {
        // The change is in effect until the process ends, even if it is lost then.
        evaluateModel(model);
        const changedTasks = model.tasks;
        if (isProcessLost(fault) && store.getState().saveError !== null) {
            model.tasks = await findStoredVersion(context, previousTasks);
        }
        allowObsoleteRequests(model, [...previousTasks, ...changedTasks], model.now + fault.launchDelayMs);
    }
    evaluateModel(model, ALL_TYPES);
}

// Starts the second command while the writes and the reconciliation of the first are in progress.
async function runConcurrentCommands(context, { first, second, microtaskCount }) {
    const pendingCommand = runUserCommand(context, first);
    evaluateModel(context.model);
    for (let index = 0; index < microtaskCount; index += 1) {
        await Promise.resolve();
    }
    // advanceTime would wait until the app is idle.
    context.device.getState().now += 1;
    context.model.now += 1;
    await Promise.all([pendingCommand, runUserCommand(context, second)]);
}

// The OS does not queue a button press, so the user repeats one that was interrupted.
async function recoverFromFault(context, command, fault) {
    if (isProcessLost(fault)) {
        await runDeviceCommand(context, { name: 'killApp' });
    }
    if (command.name === 'pressNotificationAction') {
        await runDeviceCommand(context, { name: 'retryLastResponse' });
    } else {
        await runDeviceCommand(context, { name: 'advanceTime', durationMs: fault.launchDelayMs });
    }
    Object.assign(context.model, { isInterrupted: false, arePermissionsUnreadable: false });
    await runDeviceCommand(context, { name: 'launchApp' });
}

async function runStep(context, { command, fault }) {
    const isDeviceCommand = command.name in DEVICE_COMMANDS;
    if (!isDeviceCommand && !context.model.isForeground) {
        await runStep(context, { command: { name: 'launchApp' } });
    }
    await runDeviceCommand(context, { name: 'advanceTime', durationMs: STEP_INTERVAL_MS });
    if (isDeviceCommand) {
        await runDeviceCommand(context, command, fault);
    } else if (command.name === 'runConcurrently') {
        await runConcurrentCommands(context, command);
    } else {
        await runUserCommand(context, command, fault);
    }
    if (context.model.isInterrupted) {
        await recoverFromFault(context, command, fault);
    }
}

// Applies each step to the fake device and to the model, then calls assertInvariant with both.
export async function runScenario({ platform, startAt, steps }, assertInvariant) {
    const context = { model: createModel(platform, startAt), device: createFakeDevice({ platform, now: startAt }) };
    await runDeviceCommand(context, { name: 'setPosition', positionM: context.model.positionM });
    await runDeviceCommand(context, { name: 'launchApp' });
    for (const step of steps) {
        await runStep(context, step);
        await assertInvariant(context, step);
    }
}
