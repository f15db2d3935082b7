import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEditorRouteInsertion, useNotificationTap } from '../hooks/useEditorRoute';
import AppSettingsScreen from '../screens/AppSettingsScreen';
import SavedPlacesScreen from '../screens/SavedPlacesScreen';
import TaskListScreen from '../screens/TaskListScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator({ navigation }) {
    useEditorRouteInsertion(navigation);
    useNotificationTap(navigation);

    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tab.Screen name="tasks" component={TaskListScreen} />
            <Tab.Screen name="places" component={SavedPlacesScreen} />
            <Tab.Screen name="settings" component={AppSettingsScreen} />
        </Tab.Navigator>
    );
}
