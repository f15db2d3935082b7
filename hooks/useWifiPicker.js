import { useState } from 'react';
import { findCaseVariant } from '../helpers/wifiTriggers';
import { useAppStore, useServices } from './appContext';
import { useAsyncResult } from './useAsyncResult';
import { useTriggerForm } from './useTriggerForm';

const NEW_TRIGGER = { type: 'wifi', ssid: '', timeWindow: null };
const SSID_PERMISSIONS = ['locationServices', 'foregroundLocation', 'preciseLocation'];

export function useWifiPicker(initialTrigger, onClose) {
    const { wifiMonitor } = useServices();
    const form = useTriggerForm(initialTrigger ?? NEW_TRIGGER, onClose);
    const missingPermission = useAppStore((state) => SSID_PERMISSIONS.find((name) => !state.permissions[name]) ?? null);
    const canRead = missingPermission === null;
    const current = useAsyncResult(canRead ? wifiMonitor.getCurrentNetwork : null);
    const scan = useAsyncResult(canRead && wifiMonitor.canScan ? wifiMonitor.scanNetworks : null);
    // Null until the user types or picks.
    const [typedName, setTypedName] = useState(null);

    const { ssid } = form.trigger;
    const currentSsid = current.value?.ssid ?? null;
    const nearbySsids = (scan.value ?? []).filter((nearbySsid) => nearbySsid !== currentSsid);
    const visibleSsids = currentSsid === null ? nearbySsids : [currentSsid, ...nearbySsids];

    function handleSelect(selectedSsid) {
        setTypedName('');
        form.patchTrigger({ ssid: selectedSsid });
    }

    function handleType(text) {
        setTypedName(text);
        form.patchTrigger({ ssid: text.trim() });
    }

    function retryLoad() {
        current.retryLoad();
        scan.retryLoad();
    }

    return {
        form,
        missingPermission,
        canScan: wifiMonitor.canScan,
        currentNetwork: current.value,
        nearbySsids,
        isScanning: scan.isLoading,
        hasFailed: current.error !== null || scan.error !== null,
        typedName: typedName ?? (visibleSsids.includes(ssid) ? '' : ssid),
        caseVariant: findCaseVariant(ssid, visibleSsids),
        handleSelect,
        handleType,
        retryLoad,
    };
}
