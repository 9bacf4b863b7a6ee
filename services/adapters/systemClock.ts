import { SECOND_MS } from '../../utils/durations';
import type { AppLifecycle, Clock } from '../interfaces/deviceAdapters';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

export function createSystemClock(appLifecycle: AppLifecycle): Clock {
    return {
        getCurrentTime: () => Date.now(),
        subscribeToTicks(listener) {
            const intervalId = setInterval(listener, TICK_INTERVAL_MS);
            // Timers are suspended in the background.
            const unsubscribe = appLifecycle.subscribeToForegroundChanges((isInForeground) => {
                if (isInForeground) listener();
            });
            return () => {
                clearInterval(intervalId);
                unsubscribe();
            };
        },
    };
}
