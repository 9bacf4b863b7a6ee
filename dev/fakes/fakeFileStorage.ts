import type { FileStorage } from '../../services/interfaces/fileStorage';
import type { SharedFile } from '../../utils/captureTypes';

export const DEFAULT_AVAILABLE_BYTES = 64_000_000_000;

/** A sparse file: `bytes` holds its start, and the rest, up to `size`, reads as zeros. */
export interface FakeFile {
    bytes: Uint8Array;
    size: number;
}

export interface SourceFileOptions {
    bytes: Uint8Array;
    fileName: string | null;
    mimeType: string | null;
    /** The size that the sending app declares. Defaults to the length of `bytes`. */
    fileSize?: number | null;
    /** The size on disk. Defaults to the larger of `fileSize` and the length of `bytes`. */
    actualSize?: number;
}

export interface FakeFileStorage extends FileStorage {
    /** Adds a file to the cache, as an incoming share or a file picker does. */
    addSourceFile(options: SourceFileOptions): SharedFile & { uri: string };
    /** A copy that needs more than `byteCount` writes what fits and rejects. */
    setAvailableBytes(byteCount: number): void;
    /** Returns the number of bytes that `readSourceBytes` has returned. */
    getBytesReadCount(): number;
    listCachedSources(): string[];
    /** Returns the cached or stored file at `uri`. Throws when there is none. */
    getFileByUri(uri: string): FakeFile;
}

interface FakeFileStorageOptions {
    /** Pairs of path and file. */
    initialFiles?: [string, FakeFile][];
    /** Must return the same URI for the same arguments. `file` is undefined when `path` does not exist. */
    resolveUri?: (path: string, file: FakeFile | undefined) => string;
    /** Awaited after each change to a stored file. `file` is null after a deletion. */
    persistFile?: (path: string, file: FakeFile | null) => Promise<void>;
}

export function createFakeFileStorage({
    initialFiles,
    resolveUri = (path) => `file:///sandbox/${path}`,
    persistFile,
}: FakeFileStorageOptions = {}): FakeFileStorage {
    const filesByPath = new Map(initialFiles);
    const sourcesByUri = new Map<string, FakeFile>();
    let availableBytes = DEFAULT_AVAILABLE_BYTES;
    let bytesReadCount = 0;
    let sourceCount = 0;

    function getFileByUri(uri: string) {
        const file = sourcesByUri.get(uri) ?? [...filesByPath].find((entry) => resolveUri(...entry) === uri)?.[1];
        if (!file) throw new Error(`No file exists at uri ${uri}`);
        return file;
    }

    async function writeFile(path: string, file: FakeFile) {
        availableBytes += (filesByPath.get(path)?.size ?? 0) - file.size;
        filesByPath.set(path, file);
        await persistFile?.(path, file);
    }

    async function deleteFile(path: string) {
        availableBytes += filesByPath.get(path)?.size ?? 0;
        filesByPath.delete(path);
        await persistFile?.(path, null);
    }

    return {
        getSourceSize: async (sourceUri) => sourcesByUri.get(sourceUri)?.size ?? null,
        async readSourceBytes(sourceUri, maxByteCount) {
            const file = getFileByUri(sourceUri);
            const bytes = new Uint8Array(Math.min(file.size, maxByteCount));
            bytes.set(file.bytes.subarray(0, bytes.length));
            bytesReadCount += bytes.length;
            return bytes;
        },
        async deleteCachedSource(sourceUri) {
            sourcesByUri.delete(sourceUri);
        },
        clearCaches: async () => sourcesByUri.clear(),
        async copyFile(sourceUri, path) {
            const source = getFileByUri(sourceUri);
            const size = Math.min(source.size, availableBytes);
            await writeFile(path, { bytes: source.bytes.subarray(0, size), size });
            // Like expo-file-system, the error has no code that identifies a full disk.
            if (size < source.size) throw new Error(`Copy to ${path} failed after ${size} of ${source.size} bytes`);
        },
        async renameFile(oldPath, newPath) {
            const file = filesByPath.get(oldPath);
            if (!file) throw new Error(`No file exists at oldPath ${oldPath}`);
            await Promise.all([deleteFile(oldPath), writeFile(newPath, file)]);
        },
        deleteFile,
        getFileSize: async (path) => filesByPath.get(path)?.size ?? null,
        listFiles: async (directory) => [...filesByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
        getFileUri: (path) => resolveUri(path, filesByPath.get(path)),
        getUsedBytes: async () => [...filesByPath.values()].reduce((total, file) => total + file.size, 0),
        getAvailableBytes: async () => availableBytes,
        addSourceFile({ bytes, fileName, mimeType, fileSize = bytes.length, actualSize }) {
            const file = { bytes, size: actualSize ?? Math.max(fileSize ?? 0, bytes.length) };
            sourceCount += 1;
            const uri = resolveUri(`cache/source-${sourceCount}`, file);
            sourcesByUri.set(uri, file);
            return { uri, fileName, mimeType, fileSize };
        },
        setAvailableBytes(byteCount) {
            availableBytes = byteCount;
        },
        getBytesReadCount: () => bytesReadCount,
        listCachedSources: () => [...sourcesByUri.keys()],
        getFileByUri,
    };
}
