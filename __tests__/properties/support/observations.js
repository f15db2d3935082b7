import cloneDeep from 'lodash/cloneDeep';
import pick from 'lodash/pick';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { NATIONAL_NUMBERS, REGION_CENTERS_M, SSIDS } from './testData';

const SUBJECTS = [...Object.keys(REGION_CENTERS_M), ...SSIDS, ...Object.keys(NATIONAL_NUMBERS)];
const TASK_FIELDS = ['id', 'title', 'status', 'calendarSync'];
const TRIGGER_FIELDS = [
    'type',
    'enabled',
    'repeat',
    'startLocalDateTime',
    'label',
    'direction',
    'ssid',
    'displayName',
    'events',
];

export function getAppState(device) {
    return device.getLastStartedApp().store.getState();
}

// subject is the place, network or contact that the body names. It is null for a time or a snooze.
export function getDeliveries(device) {
    return device.getDeliveredNotifications().map(({ taskId, body, deliveredAt }) => ({
        taskId,
        subject: SUBJECTS.find((subject) => body.includes(subject)) ?? null,
        deliveredAt: Date.parse(deliveredAt),
    }));
}

function summarizeTask(task, triggers, snoozedUntil, now) {
    return {
        ...pick(task, TASK_FIELDS),
        snoozedUntil: Date.parse(snoozedUntil) > now ? snoozedUntil : null,
        triggers: triggers.map((trigger) => pick(trigger, TRIGGER_FIELDS)),
    };
}

export function summarizeModelTasks(tasks, now) {
    return tasks
        .filter(({ status }) => status !== 'deleted')
        .map((task) => summarizeTask(task, task.triggers, task.snooze?.fireAt, now));
}

export function summarizeAppTasks(device) {
    const { tasks, triggers } = getAppState(device);
    return tasks.map((task) => {
        const taskTriggers = triggers.filter(({ taskId }) => taskId === task.id);
        return summarizeTask(task, taskTriggers, task.snoozedUntil, device.getNow());
    });
}

// Launches the app on a copy of the device, so that the original stays unchanged.
export async function summarizeStoredTasks(device) {
    const deviceCopy = createFakeDevice({ savedState: cloneDeep(device.getState()) });
    await deviceCopy.launchApp();
    return summarizeAppTasks(deviceCopy);
}
