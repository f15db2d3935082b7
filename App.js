import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FONT_SOURCES } from './assets/fonts';
import ErrorBoundary from './components/ErrorBoundary';
import { AppContext } from './hooks/appContext';
import { useAppearance } from './hooks/useAppearance';
import { useLayoutDirection } from './hooks/useLayoutDirection';
import { selectLocale } from './locales/locale';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/CrashScreen';
import { STYLES_BY_COLOR_SCHEME } from './tailwind';

export default function App({ services, store }) {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const isStoreLoaded = useStore(store, (state) => state.loadStatus !== 'loading');
    const locale = useStore(store, selectLocale);
    const colorScheme = useAppearance(store);
    const styles = STYLES_BY_COLOR_SCHEME[colorScheme];
    const context = useMemo(() => ({ services, store, locale, styles }), [services, store, locale, styles]);
    useLayoutDirection(context);

    // After a font error the system font is used.
    const isReady = isStoreLoaded && (areFontsLoaded || fontError !== null);
    useEffect(() => {
        if (isReady) {
            services.splashScreen.hide();
        }
    }, [isReady, services]);

    if (!isReady) {
        return null;
    }
    return (
        <AppContext value={context}>
            <GestureHandlerRootView style={styles.tw`flex-1 bg-background`}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <ErrorBoundary fallback={<CrashScreen />}>
                        <BottomSheetModalProvider>
                            <RootNavigator />
                        </BottomSheetModalProvider>
                    </ErrorBoundary>
                </SafeAreaProvider>
                <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            </GestureHandlerRootView>
        </AppContext>
    );
}
