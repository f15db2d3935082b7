import { useMemo } from 'react';
import { getRelevantCapabilities } from '../helpers/availability';
import { useServices, useStoreApi } from './appContext';

const PROMPTED_PERMISSIONS = ['notifications', 'foregroundLocation', 'callSms'];

function createPermissionRequests(permissions, store) {
    const { refreshDeviceState, requestReconciliation, setLocationRationaleVisible, updateSettings } = store.getState();
    const isGranted = (name) => store.getState().permissions[name];

    async function requestPermission(name) {
        await refreshDeviceState();
        if (isGranted(name)) {
            return 'granted';
        }
        const result = await permissions.request(name);
        await refreshDeviceState();
        requestReconciliation();
        return result;
    }

    // reason is the name of a missing capability. The system page opens when the OS has no prompt left to show.
    async function fixCapability(reason) {
        if (reason === 'backgroundLocationSetting') {
            await updateSettings({ backgroundLocation: true });
        } else if ((await requestPermission(reason)) === 'blocked') {
            await permissions.openSettings(reason);
        }
    }

    async function requestTriggerPermissions(triggerType) {
        const names = getRelevantCapabilities(triggerType);
        for (const name of names.filter((candidate) => PROMPTED_PERMISSIONS.includes(candidate))) {
            await requestPermission(name);
        }
        // Both app stores require an explanation before the prompt for background location.
        if (
            names.includes('backgroundLocation') &&
            isGranted('foregroundLocation') &&
            !isGranted('backgroundLocation')
        ) {
            setLocationRationaleVisible(true);
        }
    }

    return { requestPermission, fixCapability, requestTriggerPermissions };
}

export function usePermissionRequests() {
    const { permissions } = useServices();
    const store = useStoreApi();
    return useMemo(() => createPermissionRequests(permissions, store), [permissions, store]);
}
