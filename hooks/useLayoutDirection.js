import { useEffect } from 'react';
import { I18nManager } from 'react-native';
import { useStore } from 'zustand';

// The direction is stored before the reload, so a reload that does not apply it cannot start a loop.
async function applyLayoutDirection(isRightToLeft, store, localization) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);

    const { runtimeState, patchRuntimeState, persistChanges, waitUntilIdle } = store.getState();
    const direction = isRightToLeft ? 'rtl' : 'ltr';
    if (I18nManager.isRTL === isRightToLeft) {
        patchRuntimeState({ reloadedForDirection: null });
    } else if (runtimeState.reloadedForDirection !== direction) {
        patchRuntimeState({ reloadedForDirection: direction });
        await waitUntilIdle();
        // A reload would discard changes that could not be saved.
        if (await persistChanges()) {
            await localization.reloadApp();
        }
    }
}

export function useLayoutDirection({ services, store, locale: { isRightToLeft } }) {
    const isLanguageKnown = useStore(store, (state) => state.loadStatus === 'ready');

    useEffect(() => {
        if (isLanguageKnown) {
            applyLayoutDirection(isRightToLeft, store, services.localization);
        }
    }, [isLanguageKnown, isRightToLeft, store, services]);
}
