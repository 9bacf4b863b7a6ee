import type { Database } from '../../services/interfaces/database';

/**
 * A relaunch in the preview does not end the JavaScript runtime, so an unmounted screen can still start a query.
 * After `closeAsync`, such a query stays pending instead of failing.
 */
export function createProcessDatabase(database: Database): Database {
    let isClosed = false;

    function runUnlessClosed<Result>(runQuery: () => Promise<Result>): Promise<Result> {
        return isClosed ? new Promise(() => undefined) : runQuery();
    }

    return {
        execAsync: (sql) => runUnlessClosed(() => database.execAsync(sql)),
        runAsync: (sql, parameters) => runUnlessClosed(() => database.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) => runUnlessClosed(() => database.getAllAsync(sql, parameters)),
        getFirstAsync: (sql, parameters) => runUnlessClosed(() => database.getFirstAsync(sql, parameters)),
        withTransactionAsync: (task) => database.withTransactionAsync(task),
        closeAsync() {
            isClosed = true;
            return database.closeAsync();
        },
    };
}
