import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../../services/notifier';
import { runTask } from './support/taskManagerMock';

jest.mock('expo-notifications', () => require('./support/notificationsMock'));
jest.mock('expo-task-manager', () => require('./support/taskManagerMock'));

const handler = jest.fn();

function buildResponse({ actionIdentifier = 'done', date = 1801468800, content = { data: { taskId: 'task-1' } } }) {
    return { actionIdentifier, notification: { date, request: { identifier: 'request-1', content } } };
}

function emitResponse(fields) {
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(buildResponse(fields));
}

function getUniqueKeyCount() {
    return new Set(handler.mock.calls.map(([{ key }]) => key)).size;
}

beforeEach(() => {
    jest.resetAllMocks();
});

describe('onAction', () => {
    test.each([
        ['done', 'done'],
        ['snooze', 'snooze'],
        [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
    ])('reports %s as %s', (actionIdentifier, action) => {
        createNotifier().onAction(handler);

        emitResponse({ actionIdentifier });

        expect(handler.mock.calls).toMatchObject([[{ action, taskId: 'task-1', notificationId: 'request-1' }]]);
    });

    test('reports a null taskId for a notification without a task', () => {
        createNotifier().onAction(handler);

        emitResponse({ content: { data: { isReminder: true } } });

        expect(handler.mock.calls).toMatchObject([[{ taskId: null }]]);
    });

    test('assigns each delivery of a repeating request its own key', () => {
        createNotifier().onAction(handler);

        emitResponse({ date: 1801468800 });
        emitResponse({ date: 1801555200 });

        expect(getUniqueKeyCount()).toBe(2);
    });

    test('consumes the tap that launched the app', () => {
        const response = buildResponse({ actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER });
        Notifications.getLastNotificationResponse.mockReturnValue(response);

        createNotifier().onAction(handler);

        expect(handler.mock.calls).toMatchObject([[{ action: 'open', taskId: 'task-1' }]]);
        expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
    });
});

if (Platform.OS === 'android') {
    describe('onAction with the app killed', () => {
        function runRegisteredTask() {
            const [taskName] = Notifications.registerTaskAsync.mock.lastCall;
            return runTask(taskName, { data: buildResponse({ content: { dataString: '{"taskId":"task-1"}' } }) });
        }

        beforeEach(() => createNotifier().onAction(handler));

        test('reads taskId from dataString', async () => {
            await runRegisteredTask();

            expect(handler.mock.calls).toMatchObject([[{ action: 'done', taskId: 'task-1' }]]);
        });

        test('assigns a response the same key in the task and in the listener', async () => {
            await runRegisteredTask();
            emitResponse({ actionIdentifier: 'done' });

            expect(handler).toHaveBeenCalledTimes(2);
            expect(getUniqueKeyCount()).toBe(1);
        });

        test("settles the task with the handler's promise", async () => {
            handler.mockRejectedValue(new Error('Write failed'));

            await expect(runRegisteredTask()).rejects.toThrow('Write failed');
        });
    });
}

if (Platform.OS === 'ios') {
    test('onAction registers no background task', () => {
        createNotifier().onAction(handler);

        expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
    });
}

test('onDelivery reports the id of the notification', () => {
    createNotifier().onDelivery(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

    listener({ date: 1801468800, request: { identifier: 'request-1' } });

    expect(handler).toHaveBeenCalledWith('request-1');
});
