import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../../services/interfaces/database';
import { useDeviceStore } from '../runtime/deviceStore';

const DATABASE_NAME = 'soonbox.db';
const FUTURE_SCHEMA_VERSION = 9999;

/** Opens the stored database, or reproduces the cause of `databaseErrorCode` without touching it. */
export async function openBrowserDatabase(): Promise<Database> {
    switch (useDeviceStore.getState().databaseErrorCode) {
        case 'unavailable':
            throw new Error(`Cannot open ${DATABASE_NAME} while databaseErrorCode is 'unavailable'`);
        case 'damaged':
            // SQLite's message on a phone. In the browser, expo-sqlite replaces it with a generic one.
            throw new Error(`Cannot open ${DATABASE_NAME}: file is not a database`);
        case 'newerVersion': {
            const database = await openDatabaseAsync(':memory:', { useNewConnection: true });
            await database.execAsync(`PRAGMA user_version = ${FUTURE_SCHEMA_VERSION}`);
            return database;
        }
        case null:
            return openDatabaseAsync(DATABASE_NAME);
    }
}

/** The database must be closed. */
export function deleteBrowserDatabase(): Promise<void> {
    return deleteDatabaseAsync(DATABASE_NAME);
}

/** The database must be closed. */
export async function replaceBrowserDatabase(bytes: Uint8Array): Promise<void> {
    const sourceDatabase = await deserializeDatabaseAsync(bytes);
    const destDatabase = await openDatabaseAsync(DATABASE_NAME);
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
}
