import { isStorageFullError } from '../utils/errors';
import { getDefaultTitle, normalizeTitle } from '../utils/itemTitles';
import {
    applyCompletion,
    applyExpiryExtension,
    applyRestore,
    applySnooze,
    type ItemTransition,
    revertCompletion,
} from '../utils/itemTransitions';
import type { Item } from '../utils/itemTypes';
import type { CleanupService } from './cleanupService';
import type { NotificationService } from './notificationService';
import type { ServiceContext } from './serviceContext';

/** Not emitted when only `notificationId` or `notifiedAt` changes. */
export interface ItemChange {
    itemIds: string[] | 'all';
}

interface ItemServiceDependencies {
    cleanupService: CleanupService;
    notificationService: NotificationService;
}

export type ItemService = ReturnType<typeof createItemService>;

/** A mutation resolves after its commit and change event. Notifications are reconciled in the background. */
export function createItemService(context: ServiceContext, dependencies: ItemServiceDependencies) {
    const { adapters, itemRepository, removalRepository, settingsService, itemChanges, backgroundTasks } = context;
    const { cleanupService, notificationService } = dependencies;
    const { clock, fileStorage, logError } = adapters;

    function publishChange(itemIds: ItemChange['itemIds']): void {
        itemChanges.emit({ itemIds });
        void notificationService.reconcileNotifications();
    }

    async function commitTransition(itemIds: string[], transition: ItemTransition): Promise<void> {
        const changedIds = await itemRepository.transitionItems(itemIds, transition);
        if (changedIds.length > 0) publishChange(changedIds);
    }

    /** Marking commits the deletion. On a full disk the files go first, because the mark itself needs free space. */
    async function commitDeletion(itemIds: ItemChange['itemIds']): Promise<void> {
        try {
            await removalRepository.markItemsExpired(itemIds);
        } catch (error) {
            if (!isStorageFullError(error)) throw error;
            await cleanupService.freeStorage(itemIds);
            await removalRepository.markItemsExpired(itemIds);
        }
        publishChange(itemIds);
    }

    /** A failure is only logged, because the next sweep finishes the work. */
    function eraseDeletedContent(): Promise<void> {
        return backgroundTasks.trackTask(cleanupService.purgeExpiredItems().then(cleanupService.clearUnusedCaches));
    }

    return {
        getItem: itemRepository.getItem,
        listItemSummaries: itemRepository.listItemSummaries,
        searchItemIds: itemRepository.searchItemIds,
        countItems: itemRepository.countItems,
        subscribeToChanges: itemChanges.subscribe,

        /** Returns the size of the stored files, thumbnails, texts and URLs. */
        async getStorageUsedBytes(): Promise<number> {
            return (await fileStorage.getUsedBytes()) + (await itemRepository.sumContentBytes());
        },

        async hasStoredFile({ filePath }: Item): Promise<boolean> {
            return filePath !== null && (await fileStorage.getFileSize(filePath)) !== null;
        },

        completeItems(itemIds: string[]): Promise<void> {
            const now = clock.getCurrentTime();
            return commitTransition(itemIds, (state) => applyCompletion(state, now));
        },

        undoCompletion(itemIds: string[]): Promise<void> {
            return commitTransition(itemIds, revertCompletion);
        },

        snoozeItems(itemIds: string[], remindAt: number): Promise<void> {
            return commitTransition(itemIds, (state) => applySnooze(state, remindAt));
        },

        restoreItem(itemId: string, remindAt: number): Promise<void> {
            const now = clock.getCurrentTime();
            const { defaultExpiryDays } = settingsService.getSettings();
            return commitTransition([itemId], (state) => applyRestore(state, remindAt, now, defaultExpiryDays));
        },

        /** Adds `dayCount` days to the later of `expiresAt` and now. Null removes the expiry. */
        extendExpiry(itemId: string, dayCount: number | null): Promise<void> {
            const now = clock.getCurrentTime();
            return commitTransition([itemId], (state) => applyExpiryExtension(state, dayCount, now));
        },

        /** A blank `title` restores the default title. */
        async renameItem(itemId: string, title: string): Promise<void> {
            const item = await itemRepository.getItem(itemId);
            if (item === null) return;
            await itemRepository.updateTitle(item, normalizeTitle(title) || getDefaultTitle(item));
            publishChange([itemId]);
        },

        async deleteItems(itemIds: string[]): Promise<void> {
            await commitDeletion(itemIds);
            void eraseDeletedContent();
        },

        /** Resolves after the content is erased. */
        async deleteAllItems(): Promise<void> {
            await commitDeletion('all');
            await eraseDeletedContent();
            await cleanupService.deleteOrphanFiles().catch(logError);
        },
    };
}
