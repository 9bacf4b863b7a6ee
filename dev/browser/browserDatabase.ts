import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../../services/interfaces/database';
import { useDeviceStore } from '../runtime/deviceStore';

const DATABASE_NAME = 'soonbox.db';
const FUTURE_SCHEMA_VERSION = 9999;
const DAMAGED_FILE_BYTES = new Uint8Array(4096).fill(1);

/** Opens the stored database, or reproduces the cause of `databaseErrorCode` with a database in memory. */
export async function openBrowserDatabase(): Promise<Database> {
    switch (useDeviceStore.getState().databaseErrorCode) {
        case 'unavailable':
            throw new Error(`Cannot open ${DATABASE_NAME} while databaseErrorCode is 'unavailable'`);
        case 'damaged':
            return deserializeDatabaseAsync(DAMAGED_FILE_BYTES);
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
