import { flushPromises } from '../../test/support/flushPromises';
import { pauseNextCall } from '../../test/support/pauseNextCall';
import { createDatabaseFile } from '../../test/support/sqlJsDatabase';
import { initializeConnection } from './connection';

it('starts no statement while a query is running', async () => {
    const nativeDatabase = await createDatabaseFile().openDatabase();
    const { database } = await initializeConnection(nativeDatabase);
    const execSpy = jest.spyOn(nativeDatabase, 'execAsync');
    const pausedQuery = pauseNextCall(nativeDatabase, 'getAllAsync');
    void database.getAllAsync('SELECT id FROM items', []);
    await pausedQuery;

    void database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
    await flushPromises();

    expect(execSpy).not.toHaveBeenCalled();
});
