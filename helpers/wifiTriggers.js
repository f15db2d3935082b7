function isUnreadable(network) {
    return network.isConnected && network.ssid === null;
}

// Records the connection that exists at arming, so that only a later one fires.
export function getInitialWifiState(trigger, network) {
    if (isUnreadable(network) && network.connectionId === null) {
        return { connectedNow: null };
    }
    return { connectedNow: network.ssid === trigger.ssid, lastConnectionId: network.connectionId };
}

// On Android a new connectionId implies a disconnect, even one that was never reported. iOS has no such id.
function isNewConnection(trigger, { connectionId }) {
    return connectionId === null ? trigger.connectedNow === false : connectionId !== trigger.lastConnectionId;
}

function evaluateWifiTrigger(trigger, network) {
    if (trigger.ssid !== network.ssid) {
        return { trigger, changes: { connectedNow: false, state: 'armed' }, isMatch: false };
    }
    const changes = { connectedNow: true, lastConnectionId: network.connectionId };
    return { trigger, changes, isMatch: isNewConnection(trigger, network) };
}

export function evaluateWifiEvent(triggers, network, occurredAt) {
    if (isUnreadable(network)) {
        return [];
    }
    return triggers
        .filter(({ ssid, connectedNow }) => ssid === network.ssid || connectedNow !== false)
        .filter(({ armedAt }) => new Date(armedAt) <= occurredAt)
        .map((trigger) => evaluateWifiTrigger(trigger, network));
}

export function findCaseVariant(typedSsid, visibleSsids) {
    if (visibleSsids.includes(typedSsid)) {
        return null;
    }
    return visibleSsids.find((ssid) => ssid.toLowerCase() === typedSsid.toLowerCase()) ?? null;
}
