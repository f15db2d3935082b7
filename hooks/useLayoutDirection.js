import { useEffect } from 'react';
import { I18nManager } from 'react-native';
import { useStore } from 'zustand';
import { canReloadWithoutLoss } from '../store/editorActions';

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
    const needsReload = I18nManager.isRTL !== isRightToLeft;
    // With two panes, Settings is reachable while a draft is unsaved.
    const canApplyDirection = useStore(
        store,
        (state) => state.loadStatus === 'ready' && (!needsReload || canReloadWithoutLoss(state)),
    );

    useEffect(() => {
        if (canApplyDirection) {
            applyLayoutDirection(isRightToLeft, store, services.localization);
        }
    }, [canApplyDirection, isRightToLeft, store, services]);
}
