import { format } from 'date-fns/format';
import { useEffect } from 'react';
import { useDeviceValue } from './useDeviceValue';

const BANNER_TIMEOUT_MS = 10000;

export default function NotificationBanner({ device, banner, onTimeout }) {
    const { id, bannerKey, taskId, title, body, deliveredAt } = banner;
    const labels = useDeviceValue(device, device.getNotificationLabels);

    useEffect(() => {
        const timeoutId = setTimeout(() => onTimeout(bannerKey), BANNER_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [bannerKey, onTimeout]);

    return (
        <div className="banner" role="alert" data-testid="notification">
            <button className="banner-content" onClick={() => device.pressNotificationAction(id, 'open')}>
                <small>Thereupon · {format(deliveredAt, 'HH:mm')}</small>
                <strong>{title}</strong>
                <span>{body}</span>
            </button>
            <button
                className="banner-dismiss"
                aria-label="Dismiss notification"
                onClick={() => device.dismissNotification(id)}
            >
                ×
            </button>
            {taskId !== null && labels !== null && (
                <div className="banner-actions">
                    <button onClick={() => device.pressNotificationAction(id, 'done')}>{labels.doneLabel}</button>
                    <button onClick={() => device.pressNotificationAction(id, 'snooze')}>{labels.snoozeLabel}</button>
                </div>
            )}
        </div>
    );
}
