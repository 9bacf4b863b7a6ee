import type { Database } from '../interfaces/database';

type StatementWrapper = <Result>(runStatement: () => Promise<Result>) => Promise<Result>;

/** Routes each call on `database` through `wrapper`, except a transaction, whose own statements are wrapped. */
export function wrapStatements(database: Database, wrapper: StatementWrapper): Database {
    return {
        execAsync: (sql) => wrapper(() => database.execAsync(sql)),
        runAsync: (sql, parameters) => wrapper(() => database.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) => wrapper(() => database.getAllAsync(sql, parameters)),
        getFirstAsync: (sql, parameters) => wrapper(() => database.getFirstAsync(sql, parameters)),
        withTransactionAsync: (task) => database.withTransactionAsync(task),
        closeAsync: () => wrapper(() => database.closeAsync()),
    };
}
