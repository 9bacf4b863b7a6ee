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

export function createExpiryService(context: ServiceContext, dependencies: ExpiryServiceDependencies) {
    const { adapters, removalRepository, settingsService, itemChanges, pinnedItemIds } = context;
    const { cleanupService, notificationService, responseProcessor } = dependencies;

    /** Also finishes any removal that an earlier sweep or deletion left incomplete. */
    async function sweepExpiredItems(): Promise<void> {
        // A queued response can complete, snooze or open an item that would otherwise expire now.
        await responseProcessor.processQueuedResponses();
        const now = adapters.clock.getCurrentTime();
        const markedCount = await removalRepository.markOutdatedItemsExpired(now, pinnedItemIds.listLeasedValues());
        if (markedCount > 0) {
            itemChanges.emit({ itemIds: 'all' });
            void notificationService.reconcileNotifications();
        }
        await settingsService.reloadSettings();
        await cleanupService.purgeExpiredItems();
    }

    return { sweepExpiredItems, pinItem: pinnedItemIds.acquireLease };
}
