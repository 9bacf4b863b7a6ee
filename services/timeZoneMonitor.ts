import { createLeaseRegistry } from '../utils/leaseRegistry';
import { createTaskTracker } from '../utils/taskTracker';
import { hasActiveCapture, type ServiceContext } from './serviceContext';

export type TimeZoneMonitor = ReturnType<typeof createTimeZoneMonitor>;

/** Hermes caches the UTC offset for the life of the runtime, so a time-zone change requires a reload. */
export function createTimeZoneMonitor(context: ServiceContext) {
    const { adapters, backgroundTasks, activeCaptures } = context;
    const { appLifecycle, locale, logError } = adapters;
    const launchTimeZone = locale.getTimeZone();
    const reloadBlockers = createLeaseRegistry();
    /** Separate from `backgroundTasks`, which a check waits for. */
    const runningChecks = createTaskTracker(logError);
    let isReloading = false;

    async function reloadIfTimeZoneChanged(): Promise<void> {
        if (locale.getTimeZone() === launchTimeZone) return;
        await backgroundTasks.waitUntilIdle();
        if (isReloading || reloadBlockers.hasLeases() || hasActiveCapture(context)) return;
        isReloading = true;
        try {
            await appLifecycle.reloadRuntime();
        } catch (error) {
            isReloading = false;
            throw error;
        }
    }

    function checkTimeZone(): void {
        void runningChecks.trackTask(reloadIfTimeZoneChanged());
    }

    reloadBlockers.subscribeToReleases(checkTimeZone);
    activeCaptures.subscribeToReleases(checkTimeZone);

    return { checkTimeZone, blockReload: reloadBlockers.acquireLease, waitUntilIdle: runningChecks.waitUntilIdle };
}
