import { Directory, File, Paths } from 'expo-file-system';
import { removeFileExtension } from '../../utils/itemTitles';
import { truncateText } from '../../utils/text';
import { deleteIfExists, ensureDirectoryExists, listEntries } from './storageDirectories';

const DIRECTORY_NAME = 'OutgoingShare';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, and a file name holds 255 bytes. */
const MAX_BASE_NAME_LENGTH = 80;

/** Holds copies of stored files under their display names, because a receiving app sees the name on disk. */
export interface OutgoingCache {
    /** Returns the URI of the copy. */
    createCopy(storedFile: File, displayName: string): Promise<string>;
    deleteCopy(storedFile: File): void;
    /** Keeps the latest copy of this runtime: an Android receiver can open it after the user has returned. */
    deletePreviousCopies(): void;
}

/** `displayName` comes from another app and can be any string. */
function buildFileName(displayName: string, extension: string): string {
    const baseName = removeFileExtension(displayName).replace(/[/\\\0]/g, '_');
    return `${truncateText(baseName, MAX_BASE_NAME_LENGTH) || 'File'}${extension}`;
}

function getCopyDirectory(storedFile: File): Directory {
    return new Directory(Paths.cache, DIRECTORY_NAME, storedFile.name);
}

export function createOutgoingCache(): OutgoingCache {
    let latestDirectoryName: string | null = null;

    return {
        async createCopy(storedFile, displayName) {
            const directory = getCopyDirectory(storedFile);
            latestDirectoryName = directory.name;
            ensureDirectoryExists(directory);
            // The File constructor leaves `[`, `]` and `|` unencoded, which Android's URI parser rejects.
            const copy = new File(directory.uri + encodeURIComponent(buildFileName(displayName, storedFile.extension)));
            await storedFile.copy(copy, { overwrite: true });
            return copy.uri;
        },
        deleteCopy(storedFile) {
            deleteIfExists(getCopyDirectory(storedFile));
        },
        deletePreviousCopies() {
            listEntries(new Directory(Paths.cache, DIRECTORY_NAME))
                .filter((directory) => directory.name !== latestDirectoryName)
                .forEach(deleteIfExists);
        },
    };
}
