import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorage } from '../../services/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createStorage();

test('reads back a written value', async () => {
    await storage.setItem('tasks', '[]');

    expect(await storage.getItem('tasks')).toBe('[]');
});

test('returns null for a missing key', async () => {
    expect(await storage.getItem('missing')).toBeNull();
});

test.each(['getItem', 'setItem'])('%s rejects when AsyncStorage rejects', async (methodName) => {
    AsyncStorage[methodName].mockRejectedValueOnce(new Error('Database is locked'));

    await expect(storage[methodName]('tasks', '[]')).rejects.toThrow('Database is locked');
});
