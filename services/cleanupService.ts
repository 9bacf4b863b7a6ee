import type { ItemPaths } from './database/removalRepository';
import { hasActiveCapture, type ServiceContext } from './serviceContext';
import type { ThumbnailService } from './thumbnailService';

export type CleanupService = ReturnType<typeof createCleanupService>;

function listPaths({ filePath, thumbnailPath }: ItemPaths): string[] {
    return [filePath, thumbnailPath].filter((path) => path !== null);
}

/** Frees the storage that no visible item uses. Every step can be interrupted and repeated. */
export function createCleanupService(context: ServiceContext, thumbnailService: ThumbnailService) {
    const { adapters, removalRepository, fileMutex } = context;
    const { fileStorage, logError } = adapters;

    /**
     * Deletes the files and then the rows of the items with status 'expired'.
     * A row stays for the next call when one of its files cannot be deleted.
     */
    async function purgeExpiredItems(): Promise<void> {
        const purgedIds: string[] = [];
        for (const item of await removalRepository.listExpiredItems()) {
            try {
                for (const path of listPaths(item)) await fileStorage.deleteFile(path);
                purgedIds.push(item.id);
            } catch (error) {
                logError(error);
            }
        }
        if (purgedIds.length > 0) await removalRepository.deleteRows(purgedIds);
        // Unconditional, because an earlier process can have stopped between the two steps.
        await removalRepository.truncateWriteAheadLog();
    }

    function deleteOrphanFiles(): Promise<void> {
        return fileMutex.runExclusive(async () => {
            const storedPaths = await Promise.all([
                fileStorage.listFiles('items'),
                fileStorage.listFiles('thumbnails'),
            ]);
            const referencedPaths = new Set((await removalRepository.listItemPaths('all')).flatMap(listPaths));
            const orphanPaths = storedPaths.flat().filter((path) => !referencedPaths.has(path));
            for (const path of orphanPaths) await fileStorage.deleteFile(path).catch(logError);
        });
    }

    /** Does nothing during a capture, whose source files are in the caches. */
    function clearUnusedCaches(): Promise<void> {
        return thumbnailService.runBetweenDecodes(async () => {
            if (!hasActiveCapture(context)) await fileStorage.clearCaches();
        });
    }

    /** Deletes the files of `itemIds` ahead of their rows, and empties the caches and the write-ahead log. */
    async function freeStorage(itemIds: string[] | 'all'): Promise<void> {
        const paths = (await removalRepository.listItemPaths(itemIds)).flatMap(listPaths);
        for (const path of paths) await fileStorage.deleteFile(path).catch(logError);
        await clearUnusedCaches().catch(logError);
        await removalRepository.truncateWriteAheadLog().catch(logError);
    }

    return { purgeExpiredItems, deleteOrphanFiles, clearUnusedCaches, freeStorage };
}
