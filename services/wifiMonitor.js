import { Platform } from 'react-native';
import ContextEvents from '../modules/context-events';

export function createWifiMonitor() {
    const canScan = Platform.OS === 'android';

    return {
        canScan,
        setEnabled: (isEnabled, labels) => ContextEvents.setWifiMonitoring(isEnabled, labels),
        getCurrentNetwork: () => ContextEvents.getCurrentNetwork(),
        scanNetworks: async () => (canScan ? ContextEvents.scanNetworks() : []),
    };
}
