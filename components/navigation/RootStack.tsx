import { DarkTheme, NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useAppContext';
import { ReviewScreen } from '../screens/ReviewScreen';
import { ViewerScreen } from '../screens/ViewerScreen';
import { colors } from '../ui/themeTokens';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routeTypes';

const Stack = createNativeStackNavigator<RootRoutes>();

const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background, card: colors.background },
};

// The full-screen back gesture of iOS 26 would compete with PDF paging and image panning.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

interface RootStackProps {
    onAddPress: () => void;
}

export function RootStack({ onAddPress }: RootStackProps) {
    const { notificationResponseService } = useServices();
    const navigationRef = useNavigationContainerRef<RootRoutes>();
    const [isReady, setIsReady] = useState(false);

    // React Navigation drops actions until it is ready. The service holds a cold-start tap until then.
    useEffect(() => {
        if (!isReady) return;
        return notificationResponseService.subscribeToTaps(({ itemId }) => {
            navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
            if (itemId !== null) navigationRef.navigate('Viewer', { itemId });
        });
    }, [isReady, navigationRef, notificationResponseService]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            documentTitle={{ enabled: false }}
            onReady={() => setIsReady(true)}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                <Stack.Screen name="Tabs">{() => <MainTabs onAddPress={onAddPress} />}</Stack.Screen>
                <Stack.Screen name="Viewer" component={ViewerScreen} />
                <Stack.Screen name="Review" component={ReviewScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
