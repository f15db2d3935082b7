import { registerRootComponent } from 'expo';
import App from '../App';
import FakeDateTimePicker from './FakeDateTimePicker';
import { createFakeDevice } from './fakeDevice';
import FakeMapView from './FakeMapView';

const device = createFakeDevice({
    extendServices: (services) => ({ ...services, MapView: FakeMapView, DateTimePicker: FakeDateTimePicker }),
});
device.setPosition({ lat: 51.5083, lng: -0.1311 });
device.launchApp();
window.simulator = { device, getStore: () => device.getLastStartedApp().store };

registerRootComponent(() => <App {...device.getLastStartedApp()} />);
