import { createDatabaseFile } from '../support/sqlJsDatabase';
import { convertToPath, DOCUMENT_PATH, fileSystem } from './fileSystem';
import { createMockState } from './nativeModule';

export const databaseStorage = createMockState(() => ({
    databaseFile: createDatabaseFile(),
    backupExcludedPaths: [] as string[],
}));

/** Replaces expo-sqlite. */
export const sqlite = {
    defaultDatabaseDirectory: `${DOCUMENT_PATH}/SQLite`,
    openDatabaseAsync: jest.fn(() => databaseStorage.databaseFile.openDatabase()),
};

/** Replaces react-native-blob-util. */
export const blobUtil = {
    ios: {
        excludeFromBackupKey: jest.fn(async (encodedPath: string) => {
            const path = convertToPath(`file://${encodedPath}`);
            if (!fileSystem.directories.has(path)) throw new Error(`path ${path} does not exist`);
            databaseStorage.backupExcludedPaths.push(path);
        }),
    },
};
