import { FakeDeviceError } from '../../dev/FakeDeviceError';
import { launchRecordingApp } from './launchRecordingApp';

function writeKeys(services, keys) {
    return Promise.allSettled(keys.map((key) => services.storage.setItem(key, 'value')));
}

describe('fault injection', () => {
    test('fails only the selected calls', async () => {
        const { device, services } = await launchRecordingApp();
        device.failCalls('storage.setItem', { skipCount: 1, count: 2 });

        await writeKeys(services, ['a', 'b', 'c', 'd']);

        expect(device.getStorageKeys()).toEqual(['a', 'd']);
    });

    test('rejects every call after the process is killed', async () => {
        const { device, services } = await launchRecordingApp();
        device.killAppBeforeCall('storage.setItem', { skipCount: 1 });

        await writeKeys(services, ['a', 'b', 'c']);

        expect(device.getStorageKeys()).toEqual(['a']);
    });

    test('throws a reconciliation error that no fake produced', async () => {
        const { device, store } = await launchRecordingApp();

        store.setState({ reconciliationError: new TypeError('task is undefined') });

        await expect(device.connectWifi('LabNet')).rejects.toThrow('task is undefined');
    });

    test('tolerates a reconciliation error that a fake produced', async () => {
        const { device, store } = await launchRecordingApp();

        store.setState({ reconciliationError: new FakeDeviceError('Injected failure') });

        await expect(device.connectWifi('LabNet')).resolves.toBeUndefined();
    });
});

describe('storage', () => {
    test('cannot read a value over 2 MB on Android', async () => {
        const { services } = await launchRecordingApp();

        await services.storage.setItem('tasks', 'ż'.repeat(1_100_000));

        await expect(services.storage.getItem('tasks')).rejects.toThrow(FakeDeviceError);
    });

    test('answers null after a failed read on iOS', async () => {
        const { device, services } = await launchRecordingApp('ios');
        device.setStoredValue('tasks', '[]');
        device.failCalls('storage.getItem');

        await expect(services.storage.getItem('tasks')).rejects.toThrow(FakeDeviceError);

        expect(await services.storage.getItem('tasks')).toBeNull();
    });
});

describe('permissions', () => {
    test.each([
        ['android', ['denied', 'denied', 'blocked']],
        ['ios', ['denied', 'blocked', 'blocked']],
    ])('on %s, three refused requests return %j', async (platform, expectedResults) => {
        const { device, services } = await launchRecordingApp(platform);
        await device.setPermission('calendar', 'undetermined');
        device.setPromptResponse('calendar', 'denied');

        const results = await Promise.all(expectedResults.map(() => services.permissions.request('calendar')));

        expect(results).toEqual(expectedResults);
    });
});
