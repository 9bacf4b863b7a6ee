import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getApplicationId } from './applicationId';
import { deleteIfExists, listEntries } from './storageDirectories';

export const CONTENT_COPY_DIRECTORY_NAME = 'ContentCopies';

/** The cache directories in which expo-share-intent (Android), the pickers and the image manipulator leave files. */
const LIBRARY_DIRECTORY_NAMES = ['expo-share-intent', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

// The iOS share extension writes to the App Group root, beside files of the system, so its files are matched by name.
const SHARED_COPY_NAME = /^[\dA-F-]{36}\./;
const VIDEO_THUMBNAIL_NAME = /^[\dA-Za-z+]{50,}=?\.jpg$/;
export const SCREENSHOT_NAME = /^screenshot_[\dA-F-]{36}\.png$/;

function listCacheDirectories(): Directory[] {
    return [CONTENT_COPY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map((name) => new Directory(Paths.cache, name));
}

function listAppGroupDirectories(): Directory[] {
    return Object.values(Paths.appleSharedContainers);
}

/** Resolves `..` segments, and the two spellings that iOS uses for one path: /private/var and /var. */
function normalizeUri(uri: string): string {
    return Paths.join(uri).replace('file:///private/var/', 'file:///var/');
}

function deleteAppGroupFiles(namePattern: RegExp): void {
    listAppGroupDirectories()
        .flatMap(listEntries)
        .filter((entry) => namePattern.test(entry.name))
        .forEach(deleteIfExists);
}

/** Deletes the extra files that the iOS share extension and document picker write but never hand to the app. */
function deleteIntermediateFiles(): void {
    if (Platform.OS !== 'ios') return;
    deleteAppGroupFiles(SCREENSHOT_NAME);
    deleteAppGroupFiles(VIDEO_THUMBNAIL_NAME);
    deleteIfExists(new Directory(Paths.document.parentDirectory, 'tmp', `${getApplicationId()}-Inbox`));
}

/** True when `uri` is a temporary copy that the app owns. */
export function isCachedSource(uri: string): boolean {
    const directories = [...listCacheDirectories(), ...listAppGroupDirectories()];
    return directories.some((directory) => normalizeUri(uri).startsWith(normalizeUri(directory.uri)));
}

export async function deleteCachedSource(sourceUri: string): Promise<void> {
    if (!isCachedSource(sourceUri)) return;
    deleteIfExists(new File(sourceUri));
    deleteIntermediateFiles();
}

export function clearSourceCache(): void {
    listCacheDirectories().forEach(deleteIfExists);
    deleteAppGroupFiles(SHARED_COPY_NAME);
    deleteIntermediateFiles();
}
