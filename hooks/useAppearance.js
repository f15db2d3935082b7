import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

// Resolves the setting to 'light' or 'dark', and applies it to native views such as the keyboard.
export function useAppearance(store) {
    const appearance = useStore(store, (state) => state.settings.appearance);
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

    useEffect(() => {
        Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }, [appearance]);

    return appearance === 'system' ? systemColorScheme : appearance;
}
