import { Directory, Paths, type File } from 'expo-file-system';
import type { StorageDirectory } from '../interfaces/fileStorage';

export const STORAGE_DIRECTORY_NAMES: StorageDirectory[] = ['items', 'thumbnails'];

export function getStorageDirectory(name: StorageDirectory): Directory {
    return new Directory(Paths.document, name);
}

export function ensureDirectoryExists(directory: Directory): void {
    directory.create({ idempotent: true, intermediates: true });
}

/** `list` throws on iOS when `directory` is missing. */
export function listEntries(directory: Directory): (Directory | File)[] {
    return directory.exists ? directory.list() : [];
}

/** `delete` throws on both platforms when `entry` is missing. */
export function deleteIfExists(entry: Directory | File): void {
    if (entry.exists) entry.delete();
}
