import { readFileSync } from 'node:fs';
import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js';

import type { Database, SqlValue } from '../../services/interfaces/database';

/** An in-memory database file whose committed content survives closing and reopening. */
export interface DatabaseFile {
    /** Closes any earlier connection without committing its open transaction, as the end of a process does. */
    openDatabase(): Promise<Database>;
    /** Returns the connection from the latest `openDatabase` call. */
    getOpenDatabase(): Database;
    /** Returns the content as of the last time that a connection closed. */
    getBytes(): Uint8Array;
}

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

function loadSqlJs(): Promise<SqlJsStatic> {
    sqlJsPromise ??= initSqlJs({
        wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer,
    });
    return sqlJsPromise;
}

function adaptDatabase(sqlJsDatabase: SqlJsDatabase, closeConnection: () => void): Database {
    let isInTransaction = false;

    async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
        const statement = sqlJsDatabase.prepare(sql, parameters);
        try {
            const rows: Row[] = [];
            while (statement.step()) rows.push(statement.getAsObject() as Row);
            return rows;
        } finally {
            statement.free();
        }
    }

    return {
        getAllAsync,
        async getFirstAsync<Row>(sql: string, parameters: SqlValue[]) {
            const [firstRow = null] = await getAllAsync<Row>(sql, parameters);
            return firstRow;
        },
        async execAsync(sql) {
            sqlJsDatabase.exec(sql);
        },
        async runAsync(sql, parameters) {
            sqlJsDatabase.run(sql, parameters);
            return { changes: sqlJsDatabase.getRowsModified() };
        },
        async withTransactionAsync(task) {
            sqlJsDatabase.exec('BEGIN');
            isInTransaction = true;
            try {
                await task();
                sqlJsDatabase.exec('COMMIT');
            } catch (error) {
                sqlJsDatabase.exec('ROLLBACK');
                throw error;
            } finally {
                isInTransaction = false;
            }
        },
        async closeAsync() {
            if (isInTransaction) sqlJsDatabase.exec('ROLLBACK');
            closeConnection();
        },
    };
}

export function createDatabaseFile(initialBytes: Uint8Array = new Uint8Array()): DatabaseFile {
    let bytes = initialBytes;
    let openConnection: Database | null = null;

    return {
        async openDatabase() {
            await openConnection?.closeAsync();
            const sqlJs = await loadSqlJs();
            const sqlJsDatabase = new sqlJs.Database(new Uint8Array(bytes));
            const connection: Database = adaptDatabase(sqlJsDatabase, () => {
                if (openConnection !== connection) return;
                openConnection = null;
                bytes = sqlJsDatabase.export();
                sqlJsDatabase.close();
            });
            openConnection = connection;
            return connection;
        },
        getOpenDatabase() {
            if (openConnection === null) throw new Error('The database file has no open connection');
            return openConnection;
        },
        getBytes: () => bytes,
    };
}
