import type {
    CaptureDraft,
    CaptureEntry,
    CaptureErrorCode,
    CaptureFailure,
    DuplicateLink,
    SharePayload,
} from '../utils/captureTypes';
import { CaptureError, isStorageFullError } from '../utils/errors';
import { normalizeTitle } from '../utils/itemTitles';
import { applyNewTime } from '../utils/itemTransitions';
import { createEntryWriter } from './entryWriter';
import type { NotificationService } from './notificationService';
import type { PermissionService } from './permissionService';
import type { ServiceContext } from './serviceContext';
import { readShare } from './shareReader';
import type { ThumbnailService } from './thumbnailService';

interface SaveRequest {
    entries: CaptureEntry[];
    remindAt: number;
    /** Applies when there is exactly one entry. A blank title means the entry's default title. */
    title?: string;
    /** Its entry sets the time of its item instead of being inserted, provided that the item is still active. */
    duplicateToUpdate?: DuplicateLink;
    /** Called before each entry is saved. `entryNumber` starts at 1. */
    onProgress?: (entryNumber: number) => void;
}

interface CommitResult {
    savedItemIds: string[];
    failures: CaptureFailure[];
}

interface CaptureServiceDependencies {
    notificationService: NotificationService;
    permissionService: PermissionService;
    thumbnailService: ThumbnailService;
}

export type CaptureService = ReturnType<typeof createCaptureService>;

function listSourceUris({ files = [] }: SharePayload): string[] {
    return files.flatMap(({ uri }) => uri ?? []);
}

function getFailureCode(error: unknown): CaptureErrorCode {
    if (error instanceof CaptureError) return error.code;
    return isStorageFullError(error) ? 'storageFull' : 'saveFailed';
}

export function createCaptureService(context: ServiceContext, dependencies: CaptureServiceDependencies) {
    const { adapters, itemRepository, itemChanges, backgroundTasks, fileMutex, activeCaptures } = context;
    const { notificationService, permissionService, thumbnailService } = dependencies;
    const { fileStorage, logError } = adapters;
    const entryWriter = createEntryWriter(context);

    function prepareCapture(payload: SharePayload): Promise<CaptureDraft> {
        return readShare(adapters, payload);
    }

    /** Returns the first link entry whose normalized URL belongs to an active item. */
    async function findDuplicate(entries: CaptureEntry[]): Promise<DuplicateLink | null> {
        for (const entry of entries) {
            if (entry.kind !== 'link') continue;
            const item = await itemRepository.findActiveLink(entry.url);
            if (item !== null) return { entry, item };
        }
        return null;
    }

    /** Returns the id of the inserted or updated item. */
    async function commitEntry(entry: CaptureEntry, request: SaveRequest): Promise<string> {
        const { entries, remindAt, title = '', duplicateToUpdate } = request;
        if (duplicateToUpdate?.entry.id === entry.id) {
            const itemIds = [duplicateToUpdate.item.id];
            const [updatedId] = await itemRepository.transitionItems(itemIds, (state) => applyNewTime(state, remindAt));
            if (updatedId !== undefined) return updatedId;
        }
        // A double tap submits the same entry twice.
        if ((await itemRepository.getItem(entry.id)) !== null) return entry.id;

        const customTitle = entries.length === 1 ? normalizeTitle(title) : '';
        const { id, kind, filePath } = await entryWriter.writeEntry(entry, customTitle || entry.defaultTitle, remindAt);
        if (kind === 'image' && filePath !== null) {
            void backgroundTasks.trackTask(thumbnailService.createItemThumbnail(id, filePath));
        }
        return id;
    }

    async function commitEntries(request: SaveRequest): Promise<CommitResult> {
        const result: CommitResult = { savedItemIds: [], failures: [] };
        for (const [index, entry] of request.entries.entries()) {
            try {
                request.onProgress?.(index + 1);
                result.savedItemIds.push(await commitEntry(entry, request));
            } catch (error) {
                const code = getFailureCode(error);
                if (code === 'saveFailed') logError(error);
                result.failures.push({ entry, code });
            }
        }
        return result;
    }

    /** Never rejects. Only the first save waits for the permission prompt and for scheduling. */
    async function saveEntries(request: SaveRequest): Promise<CommitResult & { shouldOfferExactAlarms: boolean }> {
        const releaseLease = activeCaptures.acquireLease({});
        try {
            adapters.captureActivity?.setSaveInProgress(true);
            const result = await fileMutex.runExclusive(() => commitEntries(request));
            if (result.savedItemIds.length === 0) return { ...result, shouldOfferExactAlarms: false };
            itemChanges.emit({ itemIds: result.savedItemIds });

            const hasPrompted = await permissionService.requestPermissionOnce().catch(logError);
            if (!hasPrompted) {
                void notificationService.reconcileNotifications();
                return { ...result, shouldOfferExactAlarms: false };
            }
            const { notifications, exactAlarms } = permissionService.getPermissionState();
            return { ...result, shouldOfferExactAlarms: notifications === 'granted' && exactAlarms === 'denied' };
        } finally {
            releaseLease();
            adapters.captureActivity?.setSaveInProgress(false);
        }
    }

    async function deleteSource(sourceUri: string): Promise<void> {
        await thumbnailService.deletePreviewThumbnail(sourceUri);
        await fileStorage.deleteCachedSource(sourceUri);
    }

    async function deleteUnusedSources(payload: SharePayload): Promise<void> {
        // Taking the mutex waits for a running save. Sharing a file twice can give two captures the same URI.
        const usedUris = await fileMutex.runExclusive(() => activeCaptures.listLeasedValues().flatMap(listSourceUris));
        const unusedUris = listSourceUris(payload).filter((uri) => !usedUris.includes(uri));
        await Promise.all(unusedUris.map((uri) => deleteSource(uri).catch(logError)));
    }

    /** Blocks cache cleanup and runtime reload. The returned function ends the capture and deletes its cached files. */
    function beginCapture(payload: SharePayload): () => void {
        const releaseLease = activeCaptures.acquireLease(payload);
        return () => {
            void backgroundTasks.trackTask(deleteUnusedSources(payload));
            releaseLease();
        };
    }

    const { createPreviewThumbnail } = thumbnailService;
    return { prepareCapture, findDuplicate, saveEntries, createPreviewThumbnail, beginCapture };
}
