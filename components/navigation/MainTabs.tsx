import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { UndoSnackbar } from '../itemList/UndoSnackbar';
import { DoneScreen } from '../screens/DoneScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routeTypes';

const Tabs = createBottomTabNavigator<TabRoutes>();

interface MainTabsProps {
    onAddPress: () => void;
}

export function MainTabs({ onAddPress }: MainTabsProps) {
    return (
        <>
            <Tabs.Navigator
                screenOptions={{ headerShown: false }}
                tabBar={({ state, navigation }) => (
                    <FloatingTabBar
                        selectedRouteName={state.routeNames[state.index]}
                        onTabPress={(routeName) => navigation.navigate(routeName)}
                        onAddPress={onAddPress}
                    />
                )}
            >
                <Tabs.Screen name="Inbox" component={InboxScreen} />
                <Tabs.Screen name="Done" component={DoneScreen} />
                <Tabs.Screen name="Settings" component={SettingsScreen} />
            </Tabs.Navigator>
            <UndoSnackbar />
        </>
    );
}
