import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../../services/interfaces/database';
import { useDeviceStore } from '../runtime/deviceStore';
import { createProcessDatabase } from './processDatabase';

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
            return createProcessDatabase(await openDatabaseAsync(DATABASE_NAME));
    }
}

/** The database must be closed. */
export function deleteBrowserDatabase(): Promise<void> {
    return deleteDatabaseAsync(DATABASE_NAME);
}

/** The database must be closed. */
export async function executeBrowserSql(sql: string): Promise<void> {
    const database = await openDatabaseAsync(DATABASE_NAME);
    try {
        await database.withTransactionAsync(() => database.execAsync(sql));
    } finally {
        await database.closeAsync();
    }
}
