import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../../utils/durations';
import { getDeviceTime } from './deviceStore';
import { useLaunchStore } from './launchStore';

/** Returns the time of the simulated device, rounded down to the minute. */
export function useDeviceTime(): number {
    const clock = useLaunchStore((state) => state.dependencies?.adapters.clock);
    const subscribe = useCallback(
        (listener: () => void) => clock?.subscribeToTicks(listener) ?? (() => undefined),
        [clock],
    );
    return useSyncExternalStore(subscribe, () => Math.floor(getDeviceTime() / MINUTE_MS) * MINUTE_MS);
}
