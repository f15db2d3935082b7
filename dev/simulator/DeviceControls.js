import { useStore } from 'zustand';
import { layoutStore, setDeviceSize } from './layoutStore';
import { options, reloadWithParameter } from './options';
import PanelSection from './PanelSection';
import PanelSelect from './PanelSelect';
import { useDeviceValue } from './useDeviceValue';

export default function DeviceControls({ device, onReset }) {
    const deviceSize = useStore(layoutStore, (layout) => layout.deviceSize);
    const isOnline = useDeviceValue(device, () => device.getState().isOnline);

    return (
        <PanelSection title="Device" status="Each platform keeps its own data">
            <div className="panel-row">
                <PanelSelect
                    name="Platform"
                    labels={{ android: 'Android', ios: 'iOS' }}
                    value={options.platform}
                    onChange={(platform) => reloadWithParameter('platform', platform)}
                />
                <PanelSelect
                    name="Size"
                    labels={{ phone: 'Phone', tablet: 'Tablet' }}
                    value={deviceSize}
                    onChange={setDeviceSize}
                />
            </div>
            <div className="panel-row">
                <label>
                    <input type="checkbox" checked={!isOnline} onChange={() => device.setOnline(!isOnline)} />
                    Offline
                </label>
                <label>
                    <input
                        type="checkbox"
                        defaultChecked={options.hasMapToken}
                        onChange={({ target }) => reloadWithParameter('map', target.checked ? 'token' : 'none')}
                    />
                    Map token
                </label>
            </div>
            <div className="panel-row">
                <button onClick={() => device.rebootDevice()}>Reboot</button>
                <button onClick={onReset}>Reset</button>
            </div>
        </PanelSection>
    );
}
