import { Mutex } from 'async-mutex';

import type { FileEntry } from '../utils/captureTypes';
import type { ServiceContext } from './serviceContext';

export type ThumbnailService = ReturnType<typeof createThumbnailService>;

export function createThumbnailService({ adapters, itemRepository, itemChanges, fileMutex }: ServiceContext) {
    const { fileStorage, thumbnailGenerator } = adapters;
    /** A decoded photo takes tens of megabytes of native memory, so only one decode runs at a time. */
    const decodeMutex = new Mutex();
    const previewsBySourceUri = new Map<string, Promise<string | null>>();

    /** Returns null for an undecodable image, which is valid content and shows an icon instead. */
    function generateThumbnail(imageUri: string): Promise<string | null> {
        return thumbnailGenerator.createThumbnail(imageUri).catch(() => null);
    }

    /** Returns a cache URI, or null for a PDF and for an undecodable image. */
    async function createPreviewThumbnail({ kind, sourceUri }: FileEntry): Promise<string | null> {
        if (kind !== 'image') return null;
        // The key is gone when the capture ended while this decode was queued.
        const generateIfNeeded = async () => (previewsBySourceUri.has(sourceUri) ? generateThumbnail(sourceUri) : null);
        const preview = previewsBySourceUri.get(sourceUri) ?? decodeMutex.runExclusive(generateIfNeeded);
        previewsBySourceUri.set(sourceUri, preview);
        return preview;
    }

    async function deletePreviewThumbnail(sourceUri: string): Promise<void> {
        const preview = previewsBySourceUri.get(sourceUri);
        previewsBySourceUri.delete(sourceUri);
        const cacheUri = await preview;
        if (cacheUri) await fileStorage.deleteCachedSource(cacheUri);
    }

    async function storeThumbnail(itemId: string, cacheUri: string): Promise<void> {
        const thumbnailPath = `thumbnails/${itemId}.jpg`;
        let isReferenced = false;
        try {
            await fileStorage.copyFile(cacheUri, thumbnailPath);
            isReferenced = await itemRepository.updateThumbnailPath(itemId, thumbnailPath);
        } finally {
            if (!isReferenced) await fileStorage.deleteFile(thumbnailPath);
        }
        if (isReferenced) itemChanges.emit({ itemIds: [itemId] });
    }

    /** Reads the stored file, because the source URI stops being readable when its capture ends. */
    function createItemThumbnail(itemId: string, filePath: string): Promise<void> {
        return decodeMutex.runExclusive(async () => {
            if (!(await itemRepository.recordThumbnailAttempt(itemId))) return;
            const cacheUri = await generateThumbnail(fileStorage.getFileUri(filePath));
            if (cacheUri === null) return;
            try {
                await fileMutex.runExclusive(() => storeThumbnail(itemId, cacheUri));
            } finally {
                await fileStorage.deleteCachedSource(cacheUri);
            }
        });
    }

    /** Creates the thumbnails that a failure or the end of the process interrupted. */
    async function createMissingThumbnails(): Promise<void> {
        const items = await itemRepository.listMissingThumbnails();
        for (const { id, filePath } of items) await createItemThumbnail(id, filePath);
    }

    /** Runs `task` while no thumbnail is being written to the cache or copied from it. */
    function runBetweenDecodes(task: () => Promise<void>): Promise<void> {
        return decodeMutex.runExclusive(task);
    }

    return {
        createPreviewThumbnail,
        deletePreviewThumbnail,
        createItemThumbnail,
        createMissingThumbnails,
        runBetweenDecodes,
    };
}
