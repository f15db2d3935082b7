import { useState } from 'react';
import { useAppStore, useServices } from './appContext';
import { useAsyncResult } from './useAsyncResult';
import { usePermissionRequests } from './usePermissionRequests';
import { useRequiredPermission } from './useRequiredPermission';

// status is 'locating', 'denied', 'notFound' or null.
export function useUserPosition() {
    const { locationProvider } = useServices();
    const { fixCapability } = usePermissionRequests();
    const permission = useRequiredPermission('foregroundLocation');
    const areServicesEnabled = useAppStore((state) => state.permissions.locationServices);
    const canLocate = permission === 'granted' && areServicesEnabled;
    const lastKnown = useAsyncResult(canLocate ? locationProvider.getLastKnownPosition : null);
    const current = useAsyncResult(canLocate ? locationProvider.getCurrentPosition : null);
    const [request, setRequest] = useState({ status: null, position: null });

    const fixAccess = () => fixCapability(areServicesEnabled ? 'foregroundLocation' : 'locationServices');

    async function locateUser() {
        if (!canLocate) {
            await fixAccess();
        }
        setRequest({ status: 'locating', position: null });
        // A rejected request reaches the user as 'notFound'.
        const position = await locationProvider.getCurrentPosition().catch(() => null);
        setRequest({ status: position ? null : 'notFound', position });
        return position;
    }

    const position = request.position ?? current.value ?? lastKnown.value;

    function getStatus() {
        if (permission === 'denied' || !areServicesEnabled) {
            return 'denied';
        }
        return position === null && current.isLoading ? 'locating' : request.status;
    }

    return { position, status: getStatus(), locateUser, fixAccess };
}
