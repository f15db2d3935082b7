import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import DeviceFrame from './DeviceFrame';
import Launcher from './Launcher';
import { layoutStore } from './layoutStore';
import NotificationBanner from './NotificationBanner';
import { options } from './options';
import Panel from './Panel';
import { useDeviceValue } from './useDeviceValue';
import './device.css';
import './panel.css';

// Everything that is drawn around and above the app.
export default function Simulator({ simulator }) {
    const { device } = simulator;
    const isFramed = useStore(layoutStore, (layout) => layout.isFramed);
    const isAppOpen = useDeviceValue(device, device.isAppInForeground);
    const notifications = useDeviceValue(device, device.getPresentedNotifications);
    const [hiddenBannerKeys, setHiddenBannerKeys] = useState([]);
    const openedSettingsCount = useDeviceValue(device, device.getOpenedSettings).length;
    const [lastToggle, setLastToggle] = useState({ isExpanded: false, openedSettingsCount });
    // The panel stands in for the system settings, so it expands when the app opens them.
    const isPanelExpanded = lastToggle.isExpanded || openedSettingsCount > lastToggle.openedSettingsCount;

    const hideBanner = useCallback((bannerKey) => setHiddenBannerKeys((keys) => [...keys, bannerKey]), []);
    const banners = notifications
        .map((notification) => ({ ...notification, bannerKey: `${notification.id}:${notification.deliveredAt}` }))
        .filter(({ bannerKey }) => !isAppOpen || !hiddenBannerKeys.includes(bannerKey))
        .reverse();

    return (
        <>
            <div className="device">
                {!isAppOpen && <Launcher device={device} />}
                {isFramed && <DeviceFrame device={device} />}
                <div className="banners">
                    {banners.map((banner) => (
                        <NotificationBanner
                            key={banner.bannerKey}
                            device={device}
                            banner={banner}
                            onTimeout={hideBanner}
                        />
                    ))}
                </div>
            </div>
            {options.hasPanel && (isFramed || isPanelExpanded) && (
                <Panel
                    simulator={simulator}
                    hiddenBannerCount={notifications.length - banners.length}
                    onShowBanners={() => setHiddenBannerKeys([])}
                />
            )}
            {options.hasPanel && !isFramed && (
                <button
                    className="panel-handle"
                    aria-label="Simulator"
                    aria-expanded={isPanelExpanded}
                    title="Simulator"
                    onClick={() => setLastToggle({ isExpanded: !isPanelExpanded, openedSettingsCount })}
                />
            )}
        </>
    );
}
