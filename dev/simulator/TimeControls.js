import { format } from 'date-fns/format';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import PanelSection from './PanelSection';
import { useDeviceValue } from './useDeviceValue';

const STEP_MINUTES = { '+1 min': 1, '+15 min': 15, '+1 hour': 60, '+1 day': 24 * 60 };

export default function TimeControls({ device }) {
    const time = useDeviceValue(device, () => format(device.getNow(), 'EEE d MMM, HH:mm'));

    return (
        <PanelSection title="Clock" status={time}>
            <div className="panel-row">
                {Object.entries(STEP_MINUTES).map(([label, minutes]) => (
                    <button key={label} onClick={() => device.advanceTime(minutesToMilliseconds(minutes))}>
                        {label}
                    </button>
                ))}
            </div>
        </PanelSection>
    );
}
