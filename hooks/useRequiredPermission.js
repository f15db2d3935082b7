import { useCallback } from 'react';
import { useAppStore } from './appContext';
import { useAsyncResult } from './useAsyncResult';
import { usePermissionRequests } from './usePermissionRequests';

// Prompts once on mount, and follows later changes in the system settings. Gives 'pending', 'granted' or 'denied'.
export function useRequiredPermission(name) {
    const { requestPermission } = usePermissionRequests();
    const isGranted = useAppStore((state) => state.permissions[name]);
    const { isLoading } = useAsyncResult(useCallback(() => requestPermission(name), [requestPermission, name]));
    if (isLoading) {
        return 'pending';
    }
    return isGranted ? 'granted' : 'denied';
}
