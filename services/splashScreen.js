import * as SplashScreen from 'expo-splash-screen';

export function createSplashScreen() {
    // Must run before the first render, which would otherwise hide the splash screen.
    SplashScreen.preventAutoHideAsync();

    return { hide: () => SplashScreen.hideAsync() };
}
