import { MAX_FILE_SIZE_BYTES } from '../utils/captureLimits';
import type { CaptureEntry, FileEntry } from '../utils/captureTypes';
import { CaptureError } from '../utils/errors';
import { getFileExtension } from '../utils/fileTypes';
import { createInitialState } from '../utils/itemTransitions';
import type { Item } from '../utils/itemTypes';
import type { ServiceContext } from './serviceContext';

/** Turns one entry into an item, atomically. The caller holds `fileMutex`. */
export function createEntryWriter({ adapters, itemRepository, settingsService }: ServiceContext) {
    const { clock, fileStorage, logError } = adapters;

    function buildItem(entry: CaptureEntry, title: string, remindAt: number): Item {
        const now = clock.getCurrentTime();
        return {
            ...createInitialState(remindAt, now, settingsService.getSettings().defaultExpiryDays),
            id: entry.id,
            kind: entry.kind,
            title,
            createdAt: now,
            url: entry.kind === 'link' ? entry.url : null,
            sourceHost: entry.kind === 'link' ? entry.sourceHost : null,
            text: entry.kind === 'text' ? entry.text : null,
            filePath: null,
            fileName: null,
            thumbnailPath: null,
            mimeType: null,
            fileSize: null,
        };
    }

    async function assertAvailableSpace({ fileSize }: FileEntry): Promise<void> {
        const availableBytes = await fileStorage.getAvailableBytes();
        if (availableBytes <= (fileSize ?? 0)) {
            throw new CaptureError('storageFull', `fileSize ${fileSize} does not fit availableBytes ${availableBytes}`);
        }
    }

    /** Returns the real size, which can differ from the declared one. */
    async function copySource(entry: FileEntry, path: string): Promise<number> {
        await assertAvailableSpace(entry);
        try {
            await fileStorage.copyFile(entry.sourceUri, path);
        } catch (error) {
            // The file system has no error code for a disk that filled up during the copy.
            await assertAvailableSpace(entry);
            throw error;
        }
        const fileSize = await fileStorage.getFileSize(path);
        if (!fileSize) throw new CaptureError('fileUnreadable', `The copy at path ${path} has fileSize ${fileSize}`);
        if (fileSize > MAX_FILE_SIZE_BYTES) {
            const message = `fileSize ${fileSize} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`;
            throw new CaptureError('fileTooLarge', message);
        }
        return fileSize;
    }

    async function writeFileEntry(entry: FileEntry, title: string, remindAt: number): Promise<Item> {
        const { id, fileName, mimeType } = entry;
        const filePath = `items/${id}.${getFileExtension(mimeType)}`;
        const temporaryPath = `${filePath}.tmp`;
        try {
            const fileSize = await copySource(entry, temporaryPath);
            await fileStorage.renameFile(temporaryPath, filePath);
            const item = { ...buildItem(entry, title, remindAt), filePath, fileName, mimeType, fileSize };
            await itemRepository.insertItem(item);
            return item;
        } catch (error) {
            for (const path of [temporaryPath, filePath]) await fileStorage.deleteFile(path).catch(logError);
            throw error;
        }
    }

    async function writeEntry(entry: CaptureEntry, title: string, remindAt: number): Promise<Item> {
        if (entry.kind === 'image' || entry.kind === 'pdf') return writeFileEntry(entry, title, remindAt);
        const item = buildItem(entry, title, remindAt);
        await itemRepository.insertItem(item);
        return item;
    }

    return { writeEntry };
}
