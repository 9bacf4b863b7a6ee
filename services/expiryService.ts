import { DAY_MS } from '../utils/durations';
import type { CleanupService } from './cleanupService';
import type { NotificationService } from './notificationService';
import type { ResponseProcessor } from './responseProcessor';
import type { ServiceContext } from './serviceContext';

interface ExpiryServiceDependencies {
    cleanupService: CleanupService;
    notificationService: NotificationService;
    responseProcessor: ResponseProcessor;
}

export type ExpiryService = ReturnType<typeof createExpiryService>;

/** Delays expiry while the response queue fails. Waiting without a limit would disable expiry. */
const QUEUE_FAILURE_DELAY_MS = 3 * DAY_MS;

export function createExpiryService(context: ServiceContext, dependencies: ExpiryServiceDependencies) {
    const { adapters, removalRepository, settingsService, itemChanges, pinnedItemIds, backgroundTasks } = context;
    const { cleanupService, notificationService, responseProcessor } = dependencies;

    /** Files and rows are deleted in the background, including those that an interrupted removal left. */
    async function sweepExpiredItems(): Promise<void> {
        // A queued response can complete, snooze or open an item that would otherwise expire now.
        const isQueueProcessed = await responseProcessor.processQueuedResponses();
        const sweepTime = adapters.clock.getCurrentTime() - (isQueueProcessed ? 0 : QUEUE_FAILURE_DELAY_MS);
        const excludedItemIds = pinnedItemIds.listLeasedValues();
        const markedCount = await removalRepository.markOutdatedItemsExpired(sweepTime, excludedItemIds);
        if (markedCount > 0) {
            itemChanges.emit({ itemIds: 'all' });
            void notificationService.reconcileNotifications();
        }
        void backgroundTasks.trackTask(cleanupService.purgeExpiredItems());
        await settingsService.reloadSettings();
    }

    return { sweepExpiredItems, pinItem: pinnedItemIds.acquireLease };
}
