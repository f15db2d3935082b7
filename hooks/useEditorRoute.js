import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActions, useAppStore, useStoreApi } from './appContext';
import { useIsTwoPane } from './useIsTwoPane';

// The store decides whether the editor is open. These hooks keep the stack's TaskEditor route in step with it.

const isEditorRoute = ({ name }) => name === 'TaskEditor';

function updateRoutes(navigation, getRoutes) {
    const state = navigation.getState();
    const routes = getRoutes(state.routes);
    if (routes.length !== state.routes.length) {
        navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    }
}

function useNeedsEditorRoute() {
    const isOpen = useAppStore((state) => state.editor.isOpen);
    return !useIsTwoPane() && isOpen;
}

// The route goes under any picker that was opened from the two-pane layout.
export function useEditorRouteInsertion(navigation) {
    const needsRoute = useNeedsEditorRoute();
    useEffect(() => {
        if (needsRoute && !navigation.getState().routes.some(isEditorRoute)) {
            updateRoutes(navigation, ([tabsRoute, ...otherRoutes]) => [
                tabsRoute,
                { name: 'TaskEditor' },
                ...otherRoutes,
            ]);
        }
    }, [needsRoute, navigation]);
}

export function useEditorRouteRemoval(navigation) {
    const needsRoute = useNeedsEditorRoute();
    const store = useStoreApi();
    useEffect(() => {
        if (!needsRoute) {
            updateRoutes(navigation, (routes) => routes.filter((route) => !isEditorRoute(route)));
            return undefined;
        }
        return navigation.addListener('beforeRemove', (event) => {
            store.getState().requestCloseEditor();
            if (store.getState().editor.isOpen) {
                event.preventDefault();
            }
        });
    }, [needsRoute, navigation, store]);
}

export function useNotificationTap(navigation) {
    const tappedTaskId = useAppStore((state) => state.tappedTaskId);
    const isTwoPane = useIsTwoPane();
    const { clearTappedTask, requestOpenEditor } = useActions();
    useEffect(() => {
        if (tappedTaskId === null) {
            return;
        }
        clearTappedTask();
        // An open picker belongs to the previous draft, so it is closed.
        if (isTwoPane) {
            navigation.popTo('Tabs', { screen: 'tasks' });
        } else {
            updateRoutes(navigation, ([tabsRoute, ...otherRoutes]) => [
                tabsRoute,
                ...otherRoutes.filter(isEditorRoute),
            ]);
        }
        requestOpenEditor(tappedTaskId, { isFromNotification: true });
    }, [tappedTaskId, isTwoPane, navigation, clearTappedTask, requestOpenEditor]);
}
