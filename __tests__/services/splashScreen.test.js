import * as SplashScreen from 'expo-splash-screen';
import { createSplashScreen } from '../../services/splashScreen';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));

beforeEach(() => {
    jest.clearAllMocks();
});

test('keeps the splash screen visible from the start', () => {
    createSplashScreen();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hideAsync).not.toHaveBeenCalled();
});

test('hides the splash screen on request', async () => {
    await createSplashScreen().hide();

    expect(SplashScreen.hideAsync).toHaveBeenCalled();
});
