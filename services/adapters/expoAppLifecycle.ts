import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { AppLifecycle } from '../interfaces/deviceAdapters';
import { logError } from './errorLog';

function isInForeground(): boolean {
    return AppState.currentState !== 'background';
}

/** Keeps the splash screen visible until `hideSplashScreen`, so it must be called before the first render. */
export function createExpoAppLifecycle(): AppLifecycle {
    SplashScreen.preventAutoHideAsync().catch(logError);

    return {
        isInForeground,
        subscribeToForegroundChanges(listener) {
            let wasInForeground = isInForeground();
            const subscription = AppState.addEventListener('change', () => {
                if (isInForeground() === wasInForeground) return;
                wasInForeground = isInForeground();
                listener(wasInForeground);
            });
            return () => subscription.remove();
        },
        hideSplashScreen: () => SplashScreen.hide(),
        reloadRuntime: () => reloadAppAsync(),
    };
}
