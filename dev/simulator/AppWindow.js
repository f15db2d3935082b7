import { useSyncExternalStore } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import App from '../../App';

export default function AppWindow({ device }) {
    const app = useSyncExternalStore(device.subscribe, () =>
        device.isAppInForeground() ? device.getLastStartedApp() : null,
    );

    // react-native-web resolves start and end styles from the nearest dir prop.
    return (
        <View dir={I18nManager.isRTL ? 'rtl' : 'ltr'} style={StyleSheet.absoluteFill}>
            {app && <App services={app.services} store={app.store} />}
        </View>
    );
}
