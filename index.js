import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { startReminders } from './reminders/startReminders';
import { createBackupFiles } from './services/backupFiles';
import { createCalendarProvider } from './services/calendarProvider';
import { createCallSmsMonitor } from './services/callSmsMonitor';
import { createClock } from './services/clock';
import { createConnectivity } from './services/connectivity';
import { createContactsProvider } from './services/contactsProvider';
import DateTimePicker from './services/DateTimePicker';
import { createEventQueue } from './services/eventQueue';
import { createHaptics } from './services/haptics';
import { createLifecycle } from './services/lifecycle';
import { createLocalization } from './services/localization';
import { createLocationProvider } from './services/locationProvider';
import { createMapView } from './services/map/createMapView';
import { createNotifier } from './services/notifier';
import { createPermissions } from './services/permissions';
import { createPlaceSearch } from './services/placeSearch';
import { createSplashScreen } from './services/splashScreen';
import { createStorage } from './services/storage';
import { createWifiMonitor } from './services/wifiMonitor';

const connectivity = createConnectivity();

const services = {
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    createId: randomUUID,
    backupFiles: createBackupFiles(),
    calendarProvider: createCalendarProvider(),
    callSmsMonitor: createCallSmsMonitor(),
    clock: createClock(),
    connectivity,
    contactsProvider: createContactsProvider(),
    eventQueue: createEventQueue(),
    haptics: createHaptics(),
    lifecycle: createLifecycle(),
    localization: createLocalization(),
    locationProvider: createLocationProvider(),
    notifier: createNotifier(),
    permissions: createPermissions(),
    placeSearch: createPlaceSearch(connectivity),
    splashScreen: createSplashScreen(),
    storage: createStorage(),
    wifiMonitor: createWifiMonitor(),
    DateTimePicker,
    MapView: createMapView(Constants.expoConfig.extra?.mapboxToken),
};

// At module scope, because a background launch evaluates this file without rendering a component.
const store = startReminders(services);

function Root() {
    // Required here, so that a background launch does not evaluate the UI and its libraries.
    const App = require('./App').default;
    return <App services={services} store={store} />;
}

registerRootComponent(Root);
