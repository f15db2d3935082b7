import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { I18nManager } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import DiscardChangesDialog from '../components/editor/DiscardChangesDialog';
import LocationRationaleDialog from '../components/location/LocationRationaleDialog';
import { useAppStore, useStyles } from '../hooks/appContext';
import AboutScreen from '../screens/AboutScreen';
import ContactPickerScreen from '../screens/ContactPickerScreen';
import HistoryScreen from '../screens/HistoryScreen';
import LoadFailureScreen from '../screens/LoadFailureScreen';
import LocationPickerScreen from '../screens/LocationPickerScreen';
import TaskEditorScreen from '../screens/TaskEditorScreen';
import WifiPickerScreen from '../screens/WifiPickerScreen';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

function createNavigationTheme({ colorScheme, colors: { primary, background, surface, text, border } }) {
    return {
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: { ...DefaultTheme.colors, primary, background, card: surface, text, border },
    };
}

export default function RootNavigator() {
    const styles = useStyles();
    const isLoaded = useAppStore((state) => state.loadStatus === 'ready');
    const animation = useReducedMotion() ? 'none' : 'slide_from_right';

    if (!isLoaded) {
        return <LoadFailureScreen />;
    }
    return (
        <NavigationContainer
            theme={createNavigationTheme(styles)}
            direction={I18nManager.isRTL ? 'rtl' : 'ltr'}
            documentTitle={{ enabled: false }}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: styles.tw`flex-1` }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
                {/* The back swipe would compete with the map and the slider. */}
                <Stack.Screen
                    name="LocationPicker"
                    component={LocationPickerScreen}
                    options={{ gestureEnabled: false }}
                />
                <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
                <Stack.Screen name="WifiPicker" component={WifiPickerScreen} />
                <Stack.Screen name="History" component={HistoryScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
            </Stack.Navigator>
            <DiscardChangesDialog />
            <LocationRationaleDialog />
        </NavigationContainer>
    );
}
