import { HOUR_MS } from '../utils/durations';
import type { Unsubscribe } from '../utils/eventEmitter';
import type { CleanupService } from './cleanupService';
import type { ExpiryService } from './expiryService';
import type { NotificationService } from './notificationService';
import type { PermissionService } from './permissionService';
import type { ResponseProcessor } from './responseProcessor';
import type { ServiceContext } from './serviceContext';
import type { ThumbnailService } from './thumbnailService';
import type { TimeZoneMonitor } from './timeZoneMonitor';

type MaintenanceTrigger = 'launch' | 'foreground' | 'backgroundTask';

interface MaintenanceServiceDependencies {
    cleanupService: CleanupService;
    expiryService: ExpiryService;
    notificationService: NotificationService;
    permissionService: PermissionService;
    responseProcessor: ResponseProcessor;
    thumbnailService: ThumbnailService;
    timeZoneMonitor: TimeZoneMonitor;
}

export type MaintenanceService = ReturnType<typeof createMaintenanceService>;

const MIN_BACKGROUND_SWEEP_INTERVAL_MS = 6 * HOUR_MS;

export function createMaintenanceService(context: ServiceContext, dependencies: MaintenanceServiceDependencies) {
    const { adapters, settingsService, backgroundTasks } = context;
    const {
        cleanupService,
        expiryService,
        notificationService,
        permissionService,
        responseProcessor,
        thumbnailService,
        timeZoneMonitor,
    } = dependencies;

    function isSweepDue(trigger: MaintenanceTrigger): boolean {
        if (trigger !== 'backgroundTask') return true;
        const elapsedMs = adapters.clock.getCurrentTime() - settingsService.getSettings().lastPurgeAt;
        // elapsedMs is negative after the clock has been set back.
        return elapsedMs < 0 || elapsedMs >= MIN_BACKGROUND_SWEEP_INTERVAL_MS;
    }

    async function runSequence(trigger: MaintenanceTrigger): Promise<void> {
        const itemUpdate = isSweepDue(trigger)
            ? expiryService.sweepExpiredItems()
            : responseProcessor.processQueuedResponses();
        await Promise.all([itemUpdate, permissionService.refreshPermissionState()].map(backgroundTasks.trackTask));
        void notificationService.rescheduleAllNotifications();
        void backgroundTasks.trackTask(cleanupService.deleteOrphanFiles());
        void backgroundTasks.trackTask(cleanupService.clearUnusedCaches());
        if (trigger === 'launch') void backgroundTasks.trackTask(thumbnailService.createMissingThumbnails());
    }

    /** Resolves once the Inbox can be shown, and never rejects. Scheduling and cleanup continue in the background. */
    function runMaintenance(trigger: MaintenanceTrigger): Promise<void> {
        return backgroundTasks.trackTask(runSequence(trigger));
    }

    function startForegroundMaintenance(): Unsubscribe {
        // On Android, the runtime can be much older than the main root.
        timeZoneMonitor.checkTimeZone();
        return adapters.appLifecycle.subscribeToForegroundChanges((isInForeground) => {
            if (!isInForeground) return;
            void runMaintenance('foreground');
            timeZoneMonitor.checkTimeZone();
        });
    }

    return { runMaintenance, startForegroundMaintenance, blockReload: timeZoneMonitor.blockReload };
}
