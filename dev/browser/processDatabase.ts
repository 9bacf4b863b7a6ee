import { wrapStatements } from '../../services/database/wrapStatements';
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
        ...wrapStatements(database, runUnlessClosed),
        closeAsync() {
            isClosed = true;
            return database.closeAsync();
        },
    };
}
