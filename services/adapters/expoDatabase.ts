import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Database } from '../interfaces/database';
import { logError } from './errorLog';
import { ensureDirectoryExists, getStorageDirectory, STORAGE_DIRECTORY_NAMES } from './storageDirectories';

const DATABASE_NAME = 'soonbox.db';

/** The attribute needs an existing directory, and covers the files that are added to it later. */
async function excludeUserDataFromBackup(): Promise<void> {
    const directories = [new Directory(defaultDatabaseDirectory), ...STORAGE_DIRECTORY_NAMES.map(getStorageDirectory)];
    for (const directory of directories) {
        ensureDirectoryExists(directory);
        // The library prepends the scheme and parses the result as a URL, so the path stays percent-encoded.
        await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
    }
}

/** On iOS, also keeps the database and the stored files out of iCloud Backup. Android's manifest disables backup. */
export async function openExpoDatabase(): Promise<Database> {
    if (Platform.OS === 'ios') await excludeUserDataFromBackup().catch(logError);
    return openDatabaseAsync(DATABASE_NAME);
}
