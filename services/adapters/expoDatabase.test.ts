import { blobUtil, databaseStorage, describeOnPlatform, DOCUMENT_PATH, sqlite } from '../../test/nativeMocks';
import { openExpoDatabase } from './expoDatabase';

it('opens one connection to soonbox.db in the default directory', async () => {
    await openExpoDatabase();

    expect(sqlite.openDatabaseAsync.mock.calls).toEqual([['soonbox.db']]);
});

describeOnPlatform('ios', () => {
    it('excludes the database and both storage directories from backup on the first launch', async () => {
        await openExpoDatabase();

        expect(databaseStorage.backupExcludedPaths).toEqual([
            `${DOCUMENT_PATH}/SQLite`,
            `${DOCUMENT_PATH}/items`,
            `${DOCUMENT_PATH}/thumbnails`,
        ]);
    });

    it('logs a failed backup exclusion instead of rejecting', async () => {
        const consoleError = jest.spyOn(console, 'error').mockImplementation();
        blobUtil.ios.excludeFromBackupKey.mockRejectedValueOnce(new Error('EUNSPECIFIED'));

        await openExpoDatabase();

        expect(consoleError).toHaveBeenCalledWith(new Error('EUNSPECIFIED'));
    });
});

describeOnPlatform('android', () => {
    it('does not call the iOS backup API', async () => {
        await openExpoDatabase();

        expect(blobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
    });
});
