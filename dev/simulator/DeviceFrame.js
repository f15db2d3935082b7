import { format } from 'date-fns/format';
import { useDeviceValue } from './useDeviceValue';

export default function DeviceFrame({ device }) {
    const time = useDeviceValue(device, () => format(device.getNow(), 'HH:mm'));
    const networkName = useDeviceValue(device, () => {
        const { isOnline, wifi } = device.getState();
        return isOnline ? (wifi.ssid ?? '5G') : 'Offline';
    });

    return (
        <div className="device-frame" aria-hidden>
            <div className="status-bar">
                <span>{time}</span>
                <span className="status-bar-network">{networkName}</span>
            </div>
            <div className="home-indicator" />
        </div>
    );
}
