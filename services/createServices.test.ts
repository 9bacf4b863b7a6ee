import { createFakeDevice } from '../dev/fakes/fakeDevice';
import { createTestContext } from '../test/support/createTestContext';
import { createDatabaseFile, type DatabaseFile } from '../test/support/sqlJsDatabase';
import { createServiceLoader, createServices } from './createServices';

function createDevice({ openDatabase }: DatabaseFile = createDatabaseFile()) {
    return createFakeDevice({ platform: 'ios', currentTime: 0, openDatabase });
}

/** Returns the bytes of a database that holds one item, after running `sql` on it. */
async function buildDatabaseBytes(sql = ''): Promise<Uint8Array> {
    const { database, databaseFile, saveLink, closeServices } = await createTestContext();
    await saveLink();
    await database.execAsync(sql);
    await closeServices();
    return databaseFile.getBytes();
}

it.each([
    ['user_version', { user_version: 1 }],
    ['journal_mode', { journal_mode: 'wal' }],
    ['busy_timeout', { timeout: 5000 }],
    ['secure_delete', { secure_delete: 1 }],
])('sets PRAGMA %s', async (pragmaName, expectedRow) => {
    const { database } = await createTestContext();

    expect(await database.getFirstAsync(`PRAGMA ${pragmaName}`, [])).toEqual(expectedRow);
});

it('keeps an item across a relaunch', async () => {
    const { saveImage, relaunchApp } = await createTestContext();
    const item = await saveImage();

    const { itemService } = await relaunchApp();

    expect(await itemService.getItem(item.id)).toEqual(item);
});

it('runs no sweep', async () => {
    const { saveLink, advanceClockTo, relaunchApp } = await createTestContext();
    await saveLink();
    advanceClockTo('2027-02-01T10:00Z');

    const { itemService } = await relaunchApp({ skipMaintenance: true });

    expect(await itemService.countItems()).toBe(1);
});

describe.each([
    [
        'a newer schema',
        () => buildDatabaseBytes('PRAGMA user_version = 99; PRAGMA journal_mode = DELETE'),
        'newerVersion',
    ],
    ['a missing table', () => buildDatabaseBytes('DROP TABLE items'), 'damaged'],
    ['a missing settings row', () => buildDatabaseBytes('DELETE FROM settings'), 'damaged'],
    ['tables but no schema version', () => buildDatabaseBytes('PRAGMA user_version = 0'), 'damaged'],
    ['missing pages', async () => (await buildDatabaseBytes()).slice(0, 8192), 'damaged'],
    ['no SQLite header', async () => new Uint8Array(4096).fill(7), 'damaged'],
])('a database with %s', (_description, buildBytes, expectedCode) => {
    it(`is rejected as ${expectedCode}`, async () => {
        const device = createDevice(createDatabaseFile(await buildBytes()));

        await expect(createServices(device)).rejects.toMatchObject({ name: 'DatabaseOpenError', code: expectedCode });
    });

    it('is not written to', async () => {
        const originalBytes = await buildBytes();
        const databaseFile = createDatabaseFile(originalBytes);

        await Promise.allSettled([createServices(createDevice(databaseFile))]);

        expect(Buffer.compare(databaseFile.getBytes(), originalBytes)).toBe(0);
    });
});

it('closes a database that it rejects', async () => {
    const databaseFile = createDatabaseFile(await buildDatabaseBytes('PRAGMA user_version = 99'));

    await Promise.allSettled([createServices(createDevice(databaseFile))]);

    expect(databaseFile.getOpenDatabase).toThrow('no open connection');
});

it('rejects as unavailable when the file cannot be opened', async () => {
    const device = createDevice();
    jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('unable to open database file'));

    await expect(createServices(device)).rejects.toMatchObject({ code: 'unavailable' });
});

describe('createServiceLoader', () => {
    it('shares one instance among concurrent callers', async () => {
        const loadServices = createServiceLoader(createDevice());

        const [firstServices, secondServices] = await Promise.all([loadServices(), loadServices()]);

        expect(secondServices).toBe(firstServices);
    });

    it('tries again after a failure', async () => {
        const device = createDevice();
        jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));
        const loadServices = createServiceLoader(device);
        await Promise.allSettled([loadServices()]);

        const { itemService } = await loadServices();

        expect(await itemService.countItems()).toBe(0);
    });
});
