import { useEffect, useState, useSyncExternalStore } from 'react';

import { useAppContext } from './useAppContext';
import { useSettings } from './useSettings';

/** Returns the number of expired items to report. Each one is reported once, while the app is in the foreground. */
export function useExpiredCount() {
    const { adapters, services } = useAppContext();
    const { appLifecycle, logError } = adapters;
    const { unreportedExpiredCount } = useSettings();
    const isInForeground = useSyncExternalStore(appLifecycle.subscribeToForegroundChanges, appLifecycle.isInForeground);
    const [expiredCount, setExpiredCount] = useState(0);

    useEffect(() => {
        if (unreportedExpiredCount === 0 || !isInForeground) return;
        services.settingsService
            .consumeExpiredCount()
            .then((newCount) => setExpiredCount((count) => count + newCount), logError);
    }, [isInForeground, logError, services, unreportedExpiredCount]);

    return { expiredCount, clearExpiredCount: () => setExpiredCount(0) };
}
