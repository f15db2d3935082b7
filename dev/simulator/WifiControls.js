import { useState } from 'react';
import { NEARBY_NETWORKS } from '../fakeWifi';
import PanelSection from './PanelSection';
import { useDeviceValue } from './useDeviceValue';

export default function WifiControls({ device }) {
    const connectedSsid = useDeviceValue(device, () => device.getState().wifi.ssid);
    const [ssid, setSsid] = useState(NEARBY_NETWORKS[0]);

    function handleSubmit(event) {
        event.preventDefault();
        device.connectWifi(ssid);
    }

    return (
        <PanelSection title="Network" status={connectedSsid === null ? 'No Wi-Fi' : `On ${connectedSsid}`}>
            <form className="panel-row" onSubmit={handleSubmit}>
                <input
                    aria-label="SSID"
                    list="nearby-networks"
                    required
                    value={ssid}
                    onChange={({ target }) => setSsid(target.value)}
                />
                <datalist id="nearby-networks">
                    {NEARBY_NETWORKS.map((network) => (
                        <option key={network} value={network} />
                    ))}
                </datalist>
                <button disabled={ssid === connectedSsid}>Join</button>
                <button type="button" disabled={connectedSsid === null} onClick={() => device.disconnectWifi()}>
                    Leave
                </button>
            </form>
        </PanelSection>
    );
}
