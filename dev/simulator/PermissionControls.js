import { PERMISSION_NAMES } from '../../helpers/availability';
import { FIXED_IOS_STATUS } from '../fakePermissions';
import { options } from './options';
import PanelSelect from './PanelSelect';
import { useDeviceValue } from './useDeviceValue';

const PERMISSION_LABELS = {
    notifications: 'Notifications',
    exactAlarms: 'Exact alarms',
    batteryExemption: 'Battery exemption',
    locationServices: 'Location services',
    foregroundLocation: 'Location while in use',
    preciseLocation: 'Precise location',
    backgroundLocation: 'Location always',
    contacts: 'Contacts',
    callSms: 'Call log and SMS',
    calendar: 'Calendar',
};
const STATE_LABELS = { granted: 'Granted', undetermined: 'Not asked', blocked: 'Denied' };
const EDITABLE_NAMES = PERMISSION_NAMES.filter((name) => options.platform === 'android' || !(name in FIXED_IOS_STATUS));

export default function PermissionControls({ device }) {
    const permissions = useDeviceValue(device, () => device.getState().permissions);
    const openedSettings = useDeviceValue(device, device.getOpenedSettings);
    const grantedCount = EDITABLE_NAMES.filter((name) => permissions[name] === 'granted').length;

    // The key expands the list again each time the app opens the system settings.
    return (
        <details key={openedSettings.length} open={openedSettings.length > 0}>
            <summary>
                Permissions <span>{`${grantedCount} of ${EDITABLE_NAMES.length} granted`}</span>
            </summary>
            {openedSettings.length > 0 && (
                <p role="status">A phone would open its settings at “{PERMISSION_LABELS[openedSettings.at(-1)]}”.</p>
            )}
            {EDITABLE_NAMES.map((name) => (
                <label key={name}>
                    {PERMISSION_LABELS[name]}
                    <PanelSelect
                        name={`${PERMISSION_LABELS[name]} permission`}
                        labels={STATE_LABELS}
                        value={permissions[name]}
                        onChange={(permissionState) => device.setPermission(name, permissionState)}
                    />
                </label>
            ))}
        </details>
    );
}
