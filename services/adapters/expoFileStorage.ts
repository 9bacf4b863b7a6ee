import { File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage } from '../interfaces/fileStorage';
import type { OutgoingCache } from './outgoingCache';
import { clearSourceCache, deleteCachedSource } from './sourceCache';
import {
    deleteIfExists,
    ensureDirectoryExists,
    getStorageDirectory,
    listEntries,
    STORAGE_DIRECTORY_NAMES,
} from './storageDirectories';

function getStoredFile(path: string): File {
    return new File(Paths.document, path);
}

export function createExpoFileStorage(outgoingCache: OutgoingCache): FileStorage {
    return {
        async getSourceSize(sourceUri) {
            // `size` is 0 for an unreadable file and for a content provider that reports no size.
            return new File(sourceUri).size || null;
        },
        async readSourceBytes(sourceUri, maxByteCount) {
            // `File.slice` would load the whole file, and the default mode would create a missing one on Android.
            const fileHandle = new File(sourceUri).open(FileMode.ReadOnly);
            try {
                return await fileHandle.readBytes(maxByteCount);
            } finally {
                fileHandle.close();
            }
        },
        deleteCachedSource,
        async clearCaches() {
            clearSourceCache();
            outgoingCache.deletePreviousCopies();
        },
        async copyFile(sourceUri, path) {
            const destination = getStoredFile(path);
            ensureDirectoryExists(destination.parentDirectory);
            await new File(sourceUri).copy(destination, { overwrite: true });
        },
        async renameFile(oldPath, newPath) {
            await getStoredFile(oldPath).move(getStoredFile(newPath), { overwrite: true });
        },
        async deleteFile(path) {
            const storedFile = getStoredFile(path);
            outgoingCache.deleteCopy(storedFile);
            deleteIfExists(storedFile);
        },
        async getFileSize(path) {
            const storedFile = getStoredFile(path);
            return storedFile.exists ? storedFile.size : null;
        },
        async listFiles(directory) {
            return listEntries(getStorageDirectory(directory)).map((file) => `${directory}/${file.name}`);
        },
        getFileUri: (path) => Paths.join(Paths.document, path),
        async getUsedBytes() {
            return STORAGE_DIRECTORY_NAMES.reduce((total, name) => total + (getStorageDirectory(name).size ?? 0), 0);
        },
        getAvailableBytes: async () => Paths.availableDiskSpace,
    };
}
