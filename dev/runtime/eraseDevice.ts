import { deleteBrowserDatabase } from '../browser/browserDatabase';
import { deleteBrowserFiles } from '../browser/browserFileStorage';
import type { ResetOptions } from '../controls/devControlsTypes';
import { useDeviceStore } from './deviceStore';

/** Deletes everything that the preview has stored and applies `options`. The app must be stopped. */
export async function eraseDevice({ currentTime, isClockFrozen, ...deviceOptions }: ResetOptions = {}): Promise<void> {
    const requestedTime = currentTime === undefined ? null : Date.parse(currentTime);
    if (Number.isNaN(requestedTime)) throw new Error(`currentTime ${currentTime} is not an ISO 8601 date and time`);

    await Promise.all([deleteBrowserDatabase(), deleteBrowserFiles()]);
    const realTime = Date.now();
    useDeviceStore.setState(({ isInstalled }) => ({
        ...useDeviceStore.getInitialState(),
        ...Object.fromEntries(Object.entries(deviceOptions).filter(([, value]) => value !== undefined)),
        isInstalled,
        frozenTime: isClockFrozen ? realTime : null,
        clockOffsetMs: (requestedTime ?? realTime) - realTime,
    }));
}
