import * as Network from 'expo-network';

// Both fields are optional, so only an explicit false means offline.
function isStateOnline({ isConnected, isInternetReachable }) {
    return isConnected !== false && isInternetReachable !== false;
}

async function isOnline() {
    return isStateOnline(await Network.getNetworkStateAsync());
}

function onChange(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
}

export function createConnectivity() {
    return { isOnline, onChange };
}
