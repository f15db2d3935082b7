import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../../services/notifier';
import { createCodedError } from './support/codedError';

jest.mock('expo-notifications', () => require('./support/notificationsMock'));
jest.mock('expo-task-manager', () => require('./support/taskManagerMock'));

const NOW_MS = Date.parse('2027-02-01T08:00:00Z');
const FIRE_AT = new Date('2027-02-01T09:00:00Z');
const PAYLOAD = { id: 'request-1', taskId: 'task-1', title: 'Buy milk', body: 'Today 10:00', scheduleKey: 'key-1' };

let notifier;

function getLastRequest() {
    return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers({ now: NOW_MS });
    notifier = createNotifier();
});

test('presents a notification that is delivered in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toEqual({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    });
});

describe('configure', () => {
    beforeEach(() => notifier.configure({ channelName: 'Rappels', doneLabel: 'Fait', snoozeLabel: 'Reporter' }));

    test('registers Done and Snooze, which open the app only on iOS', () => {
        const options = { opensAppToForeground: Platform.select({ ios: true, android: false }) };

        expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('task', [
            { identifier: 'done', buttonTitle: 'Fait', options },
            { identifier: 'snooze', buttonTitle: 'Reporter', options },
        ]);
    });

    if (Platform.OS === 'android') {
        test('creates a high-importance channel with the given name', () => {
            expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
                'reminders',
                expect.objectContaining({ name: 'Rappels', importance: Notifications.AndroidImportance.HIGH }),
            );
        });
    }
});

describe('schedule', () => {
    test('adds a dated request with actions to the reminders channel', async () => {
        await notifier.schedule('request-1', FIRE_AT, PAYLOAD);

        expect(getLastRequest()).toMatchObject({
            identifier: 'request-1',
            content: { title: 'Buy milk', body: 'Today 10:00', categoryIdentifier: 'task' },
            trigger: { type: 'date', date: FIRE_AT.getTime(), channelId: 'reminders' },
        });
    });

    test('marks the request as time-sensitive', async () => {
        await notifier.schedule('request-1', FIRE_AT, PAYLOAD);

        expect(getLastRequest().content.interruptionLevel).toBe('timeSensitive');
    });

    test.each([-60000, 0, 400])('defers a fireAt that is %i ms from now to 5 seconds from now', async (offsetMs) => {
        await notifier.schedule('request-1', new Date(NOW_MS + offsetMs), PAYLOAD);

        expect(getLastRequest().trigger.date).toBe(NOW_MS + 5000);
    });

    test('omits the actions without a taskId', async () => {
        await notifier.schedule('request-1', FIRE_AT, { ...PAYLOAD, taskId: null });

        expect(getLastRequest().content).not.toHaveProperty('categoryIdentifier');
    });

    test('stores no null in the data', async () => {
        await notifier.schedule('request-1', FIRE_AT, { ...PAYLOAD, taskId: null, scheduleKey: null });

        expect(Object.values(getLastRequest().content.data)).not.toContain(null);
    });

    test('rejects when the OS refuses the request', async () => {
        const error = createCodedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
        Notifications.scheduleNotificationAsync.mockRejectedValue(error);

        await expect(notifier.schedule('request-1', FIRE_AT, PAYLOAD)).rejects.toBe(error);
    });
});

test.each([
    [{ repeat: 'daily' }, { type: 'daily' }],
    [
        { repeat: 'weekly', weekday: 0 },
        { type: 'weekly', weekday: 1 },
    ],
    [
        { repeat: 'weekly', weekday: 6 },
        { type: 'weekly', weekday: 7 },
    ],
    [
        { repeat: 'monthly', day: 28 },
        { type: 'monthly', day: 28 },
    ],
])('scheduleRepeating converts %j to %j', async (rule, expectedTrigger) => {
    await notifier.scheduleRepeating('request-1', { ...rule, hour: 9, minute: 30 }, PAYLOAD);

    expect(getLastRequest().trigger).toEqual({ ...expectedTrigger, hour: 9, minute: 30, channelId: 'reminders' });
});

test('show adds a request whose trigger names only the channel', async () => {
    await notifier.show(PAYLOAD);

    expect(getLastRequest()).toEqual(
        expect.objectContaining({ identifier: 'request-1', trigger: { channelId: 'reminders' } }),
    );
});

test.each([
    ['cancel', Notifications.cancelScheduledNotificationAsync],
    ['dismiss', Notifications.dismissNotificationAsync],
])('%s passes the id to the library', async (methodName, libraryFunction) => {
    await notifier[methodName]('request-1');

    expect(libraryFunction).toHaveBeenCalledWith('request-1');
});

describe('getScheduled', () => {
    test.each([PAYLOAD, { ...PAYLOAD, taskId: null, scheduleKey: null }])(
        'returns the payload that was scheduled with taskId $taskId',
        async (payload) => {
            await notifier.schedule(payload.id, FIRE_AT, payload);
            Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([getLastRequest()]);

            expect(await notifier.getScheduled()).toEqual([payload]);
        },
    );

    test('reads a null body as an empty string', async () => {
        const content = { title: 'Buy milk', body: null, data: { isReminder: true } };
        Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'request-1', content }]);

        expect(await notifier.getScheduled()).toMatchObject([{ body: '' }]);
    });
});

describe('getPresented', () => {
    test('returns deliveredAt in milliseconds', async () => {
        await notifier.show(PAYLOAD);
        const date = Platform.select({ ios: NOW_MS / 1000, android: NOW_MS });
        Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request: getLastRequest(), date }]);

        expect(await notifier.getPresented()).toEqual([{ id: 'request-1', taskId: 'task-1', deliveredAt: NOW_MS }]);
    });

    test("omits the Wi-Fi service's notification", async () => {
        const request = {
            identifier: 'expo-notifications://foreign_notifications?id=1',
            content: { title: 'Watching for Wi-Fi', data: { 'android.title': 'Watching for Wi-Fi' } },
        };
        Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request, date: NOW_MS }]);

        expect(await notifier.getPresented()).toEqual([]);
    });
});
