import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { MAX_FILE_COUNT, MAX_FILE_SIZE_BYTES } from '../../utils/captureLimits';
import type { SharedFile } from '../../utils/captureTypes';
import { logError } from './errorLog';
import { CONTENT_COPY_DIRECTORY_NAME } from './sourceCache';
import { deleteIfExists, ensureDirectoryExists } from './storageDirectories';

async function cacheContentFile(file: SharedFile): Promise<SharedFile> {
    if (!file.uri?.startsWith('content://') || (file.fileSize ?? 0) > MAX_FILE_SIZE_BYTES) return file;
    const directory = new Directory(Paths.cache, CONTENT_COPY_DIRECTORY_NAME);
    const copy = new File(directory, randomUUID());
    try {
        ensureDirectoryExists(directory);
        await new File(file.uri).copy(copy);
        return { ...file, uri: copy.uri };
    } catch (error) {
        logError(error);
        deleteIfExists(copy);
        return file;
    }
}

/**
 * Replaces each content URI with a cached copy. A cloud provider can serve a pipe, which `FileHandle.readBytes`
 * rejects, and downloads the file while it is opened, which react-native-pdf does on the main thread.
 * A file over a capture limit or with a failed copy keeps its URI, so that the capture reports the reason.
 */
export async function cacheContentFiles(files: SharedFile[]): Promise<SharedFile[]> {
    return files.length > MAX_FILE_COUNT ? files : Promise.all(files.map(cacheContentFile));
}
