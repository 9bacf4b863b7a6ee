import { Mutex } from 'async-mutex';

import { DatabaseOpenError } from '../../utils/errors';
import type { Database } from '../interfaces/database';
import { LATEST_SCHEMA_VERSION, migrateDatabase } from './migrations';
import { wrapStatements } from './wrapStatements';

export interface Connection {
    database: Database;
    /** Held for every write: a statement outside it would join the open transaction of another caller. */
    writeMutex: Mutex;
}

/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT, and of a schema that lacks a table. */
const CORRUPTION_PATTERN = /not a database|malformed|unsupported file format|no such table/i;

/** Only reads. A full integrity check would delay every launch in proportion to the size of the database. */
async function readValidSchemaVersion(database: Database): Promise<number> {
    const versionRow = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const schemaVersion = versionRow?.user_version ?? 0;
    if (schemaVersion > LATEST_SCHEMA_VERSION) {
        const message = `user_version ${schemaVersion} exceeds LATEST_SCHEMA_VERSION ${LATEST_SCHEMA_VERSION}`;
        throw new DatabaseOpenError('newerVersion', message);
    }

    const validationSql =
        schemaVersion === 0
            ? 'SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM sqlite_schema)'
            : 'SELECT (SELECT title FROM items LIMIT 1) FROM settings';
    if ((await database.getFirstAsync(validationSql, [])) === null) {
        throw new DatabaseOpenError('damaged', `The tables do not match user_version ${schemaVersion}`);
    }
    return schemaVersion;
}

export function convertOpenError(error: unknown): DatabaseOpenError {
    if (error instanceof DatabaseOpenError) return error;
    const code = CORRUPTION_PATTERN.test(String(error)) ? 'damaged' : 'unavailable';
    return new DatabaseOpenError(code, `Opening the database failed: ${String(error)}`, { cause: error });
}

/** expo-sqlite reads a result in several native calls, and a checkpoint between them fails with SQLITE_LOCKED. */
function serializeStatements(database: Database): Database {
    const statementMutex = new Mutex();
    return wrapStatements(database, (runStatement) => statementMutex.runExclusive(runStatement));
}

/** Configures and migrates `database`. Rejects before any write when it is damaged or has a newer schema. */
export async function initializeConnection(database: Database): Promise<Connection> {
    await database.execAsync('PRAGMA busy_timeout = 5000');
    const schemaVersion = await readValidSchemaVersion(database);
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    // Up to 32 MB, allocated on demand. A batch on thousands of items overflows the default cache of 2 MB.
    await database.execAsync('PRAGMA cache_size = -32000');
    await migrateDatabase(database, schemaVersion);
    return { database: serializeStatements(database), writeMutex: new Mutex() };
}
