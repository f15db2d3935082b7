import { Platform } from 'react-native';
import ContextEvents from '../../modules/context-events';
import { createCallSmsMonitor } from '../../services/callSmsMonitor';
import { createEventQueue } from '../../services/eventQueue';
import { createWifiMonitor } from '../../services/wifiMonitor';
import { runTask } from './support/taskManagerMock';

jest.mock('../../modules/context-events', () => require('./support/contextEventsMock'));
jest.mock('expo-task-manager', () => require('./support/taskManagerMock'));

beforeEach(() => {
    jest.resetAllMocks();
});

describe('eventQueue', () => {
    test('returns the pending events', async () => {
        const events = [{ id: 'event-1', type: 'system', occurredAt: 1801468800000, payload: { reason: 'boot' } }];
        ContextEvents.getPendingEvents.mockResolvedValue(events);

        expect(await createEventQueue().getPendingEvents()).toEqual(events);
    });

    test('acknowledges events by id', async () => {
        await createEventQueue().acknowledgeEvents(['event-1']);

        expect(ContextEvents.acknowledgeEvents).toHaveBeenCalledWith(['event-1']);
    });

    if (Platform.OS === 'android') {
        test("registers a task that settles with the handler's promise", async () => {
            createEventQueue().onEvents(() => Promise.reject(new Error('Write failed')));
            const [taskName] = ContextEvents.registerEventTask.mock.lastCall;

            await expect(runTask(taskName)).rejects.toThrow('Write failed');
        });
    }

    if (Platform.OS === 'ios') {
        test('runs the handler on onEventsQueued', () => {
            const handler = jest.fn();
            createEventQueue().onEvents(handler);
            const listenersByEventName = Object.fromEntries(ContextEvents.addListener.mock.calls);

            listenersByEventName.onEventsQueued();

            expect(handler).toHaveBeenCalledTimes(1);
        });
    }
});

describe('callSmsMonitor', () => {
    if (Platform.OS === 'android') {
        test.each([true, false])("reports the build's isSupported of %s", (isSupported) => {
            ContextEvents.isCallSmsSupported.mockReturnValue(isSupported);

            expect(createCallSmsMonitor().isSupported).toBe(isSupported);
        });

        test.each([true, false])('sets monitoring to %s', async (isEnabled) => {
            ContextEvents.isCallSmsSupported.mockReturnValue(true);

            await createCallSmsMonitor().setEnabled(isEnabled);

            expect(ContextEvents.setCallSmsMonitoring).toHaveBeenCalledWith(isEnabled);
        });
    }

    if (Platform.OS === 'ios') {
        test('is not supported', () => {
            expect(createCallSmsMonitor().isSupported).toBe(false);
        });

        test('ignores setEnabled', async () => {
            await expect(createCallSmsMonitor().setEnabled(true)).resolves.toBeUndefined();
        });
    }
});

describe('wifiMonitor', () => {
    test("passes the foreground service's labels", async () => {
        const labels = { channelName: 'Wi-Fi', title: 'Watching for Wi-Fi', body: 'For your reminders' };

        await createWifiMonitor().setEnabled(true, labels);

        expect(ContextEvents.setWifiMonitoring).toHaveBeenCalledWith(true, labels);
    });

    test('returns the current network', async () => {
        const network = { isConnected: true, ssid: 'LabNet', connectionId: null };
        ContextEvents.getCurrentNetwork.mockResolvedValue(network);

        expect(await createWifiMonitor().getCurrentNetwork()).toEqual(network);
    });

    test('can scan only on Android', () => {
        expect(createWifiMonitor().canScan).toBe(Platform.select({ android: true, ios: false }));
    });

    if (Platform.OS === 'android') {
        test('returns the scanned SSIDs', async () => {
            ContextEvents.scanNetworks.mockResolvedValue(['LabNet', 'Library']);

            expect(await createWifiMonitor().scanNetworks()).toEqual(['LabNet', 'Library']);
        });
    }

    if (Platform.OS === 'ios') {
        test('returns no SSID from a scan', async () => {
            expect(await createWifiMonitor().scanNetworks()).toEqual([]);
        });
    }
});
