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

    // The system page opens when the OS has no prompt left to show.
    async function requestOrOpenSettings(name) {
        if ((await requestPermission(name)) === 'blocked') {
            await permissions.openSettings(name);
        }
    }

    // reason is the name of a missing capability.
    async function fixCapability(reason) {
        if (reason === 'backgroundLocationSetting') {
            await updateSettings({ backgroundLocation: true });
        } else if (reason === 'backgroundLocation') {
            setLocationRationaleVisible(true);
        } else {
            await requestOrOpenSettings(reason);
        }
    }

    async function requestTriggerPermissions(triggerType) {
        const names = getRelevantCapabilities(triggerType);
        for (const name of names.filter((candidate) => PROMPTED_PERMISSIONS.includes(candidate))) {
            await requestPermission(name);
        }
        if (
            names.includes('backgroundLocation') &&
            isGranted('foregroundLocation') &&
            !isGranted('backgroundLocation')
        ) {
            setLocationRationaleVisible(true);
        }
    }

    return { requestPermission, requestOrOpenSettings, fixCapability, requestTriggerPermissions };
}

export function usePermissionRequests() {
    const { permissions } = useServices();
    const store = useStoreApi();
    return useMemo(() => createPermissionRequests(permissions, store), [permissions, store]);
}
