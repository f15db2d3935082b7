import ContactControls from './ContactControls';
import DeviceControls from './DeviceControls';
import LocationControls from './LocationControls';
import PermissionControls from './PermissionControls';
import TimeControls from './TimeControls';
import { useDeviceValue } from './useDeviceValue';
import WifiControls from './WifiControls';

export default function Panel({ simulator, hiddenBannerCount, onShowBanners }) {
    const { device } = simulator;
    const isAppOpen = useDeviceValue(device, device.isAppInForeground);

    return (
        <aside className="panel" dir="ltr" lang="en" aria-label="Simulator">
            <h2>Simulator</h2>
            <div className="panel-row">
                <button className="primary" onClick={simulator.loadSampleData}>
                    Load sample tasks
                </button>
                <button onClick={() => (isAppOpen ? device.killApp() : device.launchApp())}>
                    {isAppOpen ? 'Close app' : 'Open app'}
                </button>
            </div>
            {hiddenBannerCount > 0 && <button onClick={onShowBanners}>Show notifications ({hiddenBannerCount})</button>}
            <TimeControls device={device} />
            <LocationControls device={device} />
            <WifiControls device={device} />
            {device.getState().platform === 'android' && <ContactControls device={device} />}
            <DeviceControls device={device} onReset={simulator.resetDevice} />
            <PermissionControls device={device} />
        </aside>
    );
}
