import type { Database } from '../../services/interfaces/database';

/**
 * A relaunch in the preview does not end the JavaScript runtime, so unmounted screens can still be querying.
 * Closing the returned connection waits for their running queries, and leaves later ones pending.
 */
export function createProcessDatabase(database: Database): Database {
    const runningQueries = new Set<Promise<unknown>>();
    let isClosed = false;

    function trackQuery<Result>(runQuery: () => Promise<Result>): Promise<Result> {
        if (isClosed) return new Promise(() => undefined);
        const query = runQuery();
        runningQueries.add(query);
        return query.finally(() => runningQueries.delete(query));
    }

    return {
        execAsync: (sql) => trackQuery(() => database.execAsync(sql)),
        runAsync: (sql, parameters) => trackQuery(() => database.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) => trackQuery(() => database.getAllAsync(sql, parameters)),
        getFirstAsync: (sql, parameters) => trackQuery(() => database.getFirstAsync(sql, parameters)),
        withTransactionAsync: (task) => database.withTransactionAsync(task),
        async closeAsync() {
            isClosed = true;
            await Promise.allSettled(runningQueries);
            await database.closeAsync();
        },
    };
}
