export type StorageDirectory = 'items' | 'thumbnails';

/**
 * A `path` is relative to the app sandbox and has the form `<StorageDirectory>/<file name>`.
 * A `sourceUri` is a temporary URI from a share, a file picker or the thumbnail generator.
 */
export interface FileStorage {
    /** Returns null when the size is unknown. */
    getSourceSize(sourceUri: string): Promise<number | null>;
    /** Reads at most `maxByteCount` bytes from the start of the file. Rejects when the file is unreadable. */
    readSourceBytes(sourceUri: string, maxByteCount: number): Promise<Uint8Array>;
    /** Deletes `sourceUri` if it is a cached copy that the app owns. Any other URI is a no-op. */
    deleteCachedSource(sourceUri: string): Promise<void>;
    /**
     * Deletes the cached copies left by incoming shares, file pickers, thumbnails and outgoing shares. Keeps this
     * runtime's latest outgoing copy, which its receiver may not have opened yet; `deleteFile` deletes that one.
     */
    clearCaches(): Promise<void>;
    /** May leave a partial file at `path` when it rejects. */
    copyFile(sourceUri: string, path: string): Promise<void>;
    renameFile(oldPath: string, newPath: string): Promise<void>;
    /** Also deletes the file's outgoing copy. A missing `path` is a no-op. */
    deleteFile(path: string): Promise<void>;
    /** Returns null when `path` does not exist. */
    getFileSize(path: string): Promise<number | null>;
    /** Returns the path of every file in `directory`. */
    listFiles(directory: StorageDirectory): Promise<string[]>;
    /** The result is valid until the app restarts: the iOS container moves on every update. */
    getFileUri(path: string): string;
    /** Returns the total size of the files in both storage directories. */
    getUsedBytes(): Promise<number>;
    getAvailableBytes(): Promise<number>;
}

export interface ThumbnailGenerator {
    /** Writes a small upright JPEG to the cache and returns its URI. Rejects when the image cannot be decoded. */
    createThumbnail(imageUri: string): Promise<string>;
}
