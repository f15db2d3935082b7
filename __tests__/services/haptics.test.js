import * as Haptics from 'expo-haptics';
import { createHaptics } from '../../services/haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(),
    impactAsync: jest.fn(),
}));

test('playSuccess plays the success notification', async () => {
    await createHaptics().playSuccess();

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('playImpact plays a medium impact', async () => {
    await createHaptics().playImpact();

    expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
});
