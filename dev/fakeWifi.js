import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

export const NEARBY_NETWORKS = ['LabNet', 'LabNet Guest', 'Library', 'Corner Café'];

export function createFakeWifi({ state, isAndroid, appProcess, permissions, eventQueue }) {
    state.wifi ??= { ssid: null, connectionCount: 0, isSsidReadable: true, isMonitored: false, lastSample: null };
    const { wifi } = state;

    function hasLocationAccess() {
        return (
            permissions.isGranted('locationServices') &&
            permissions.isGranted('preciseLocation') &&
            (appProcess.isForeground() || permissions.isGranted('backgroundLocation'))
        );
    }

    function getCurrentNetwork() {
        const isConnected = wifi.ssid !== null;
        return {
            isConnected,
            ssid: wifi.isSsidReadable && hasLocationAccess() ? wifi.ssid : null,
            connectionId: isConnected && isAndroid ? `${state.bootCount}:${wifi.connectionCount}` : null,
        };
    }

    function sampleNetwork() {
        const network = getCurrentNetwork();
        if (wifi.isMonitored && !isEqual(network, wifi.lastSample)) {
            wifi.lastSample = network;
            eventQueue.enqueueEvent('wifi', network);
        }
    }

    // iOS suspends a background app, so it misses every change between two samples.
    function handleNetworkChange() {
        if (isAndroid ? !state.isForceStopped : appProcess.isForeground()) {
            sampleNetwork();
        }
    }

    function setSsidReadable(isReadable) {
        wifi.isSsidReadable = isReadable;
        handleNetworkChange();
    }

    appProcess.onStart(handleNetworkChange);

    return {
        sampleNetwork,
        handleNetworkChange,
        service: {
            setEnabled(isEnabled) {
                wifi.isMonitored = isEnabled;
                if (!isEnabled) {
                    wifi.lastSample = null;
                }
                handleNetworkChange();
            },
            getCurrentNetwork,
            scanNetworks: () =>
                isAndroid && hasLocationAccess() ? uniq([wifi.ssid, ...NEARBY_NETWORKS].filter(Boolean)) : [],
        },
        events: {
            connectWifi(ssid) {
                if (ssid !== wifi.ssid) {
                    wifi.ssid = ssid;
                    wifi.connectionCount += 1;
                    handleNetworkChange();
                }
            },
            disconnectWifi() {
                wifi.ssid = null;
                handleNetworkChange();
            },
            // A change of access point keeps the connection, but the SSID is briefly unknown.
            roamWifi() {
                const wasReadable = wifi.isSsidReadable;
                setSsidReadable(false);
                setSsidReadable(wasReadable);
            },
            setSsidReadable,
        },
    };
}
