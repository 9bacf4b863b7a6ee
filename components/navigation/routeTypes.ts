import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
    Inbox: undefined;
    Done: undefined;
    Settings: undefined;
};

export type RootRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Viewer: { itemId: string };
    Review: { itemIds: string[] };
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type RootScreenProps<RouteName extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, RouteName>;
