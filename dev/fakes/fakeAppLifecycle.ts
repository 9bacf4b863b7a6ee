import type { AppLifecycle } from '../../services/interfaces/deviceAdapters';
import { createEventEmitter } from '../../utils/eventEmitter';

export interface FakeAppLifecycle extends AppLifecycle {
    isSplashScreenVisible: boolean;
    reloadCount: number;
    /** Notifies the listeners only when the value changes. */
    setForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
    const foregroundChanges = createEventEmitter<boolean>();
    let isInForeground = true;

    const appLifecycle: FakeAppLifecycle = {
        isSplashScreenVisible: true,
        reloadCount: 0,
        isInForeground: () => isInForeground,
        subscribeToForegroundChanges: foregroundChanges.subscribe,
        hideSplashScreen() {
            appLifecycle.isSplashScreenVisible = false;
        },
        async reloadRuntime() {
            appLifecycle.reloadCount += 1;
        },
        setForeground(nextIsInForeground) {
            if (nextIsInForeground === isInForeground) return;
            isInForeground = nextIsInForeground;
            foregroundChanges.emit(isInForeground);
        },
    };
    return appLifecycle;
}
