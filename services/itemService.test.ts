import { createTestContext } from '../test/support/createTestContext';

/** The link is saved at 2027-01-13T10:00Z, is due at 11:00 and expires after 7 days. */
async function createContextWithLink() {
    const context = await createTestContext();
    const item = await context.saveLink({ title: 'Tide tables' });
    return { ...context, item, getStoredItem: () => context.itemService.getItem(item.id) };
}

describe('completing', () => {
    it('records the completion time', async () => {
        const { itemService, item, getStoredItem } = await createContextWithLink();

        await itemService.completeItems([item.id]);

        expect(await getStoredItem()).toMatchObject({
            status: 'completed',
            completedAt: Date.parse('2027-01-13T10:00Z'),
        });
    });

    it('keeps the file', async () => {
        const { itemService, savePdf } = await createTestContext();
        const item = await savePdf();

        await itemService.completeItems([item.id]);

        expect(await itemService.hasStoredFile(item)).toBe(true);
    });

    it('is fully reverted by an undo', async () => {
        const { itemService, item, getStoredItem, waitUntilIdle } = await createContextWithLink();
        await itemService.completeItems([item.id]);
        await waitUntilIdle();

        await itemService.undoCompletion([item.id]);
        await waitUntilIdle();

        expect(await getStoredItem()).toEqual(item);
    });

    it('emits one change for a batch', async () => {
        const { itemService, seedItems, waitUntilIdle } = await createTestContext();
        await seedItems(3);
        const listener = jest.fn();
        itemService.subscribeToChanges(listener);

        await itemService.completeItems(['item-0', 'item-2', 'missing']);
        await waitUntilIdle();

        expect(listener.mock.calls).toEqual([[{ itemIds: ['item-0', 'item-2'] }]]);
    });

    it('rejects when the write fails', async () => {
        const { itemService, database, item } = await createContextWithLink();
        jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));

        await expect(itemService.completeItems([item.id])).rejects.toThrow('disk I/O error');
    });
});

describe('snoozing', () => {
    it('sets remindAt, counts the snooze and clears notifiedAt', async () => {
        const { itemService, seedItems } = await createTestContext();
        await seedItems(1, () => ({ notifiedAt: Date.parse('2027-01-13T09:00Z'), snoozeCount: 2 }));

        await itemService.snoozeItems(['item-0'], Date.parse('2027-01-14T09:00Z'));

        expect(await itemService.getItem('item-0')).toMatchObject({
            remindAt: Date.parse('2027-01-14T09:00Z'),
            snoozeCount: 3,
            notifiedAt: null,
        });
    });

    it('applies the expiry rule to each item of a batch', async () => {
        const { itemService, seedItems } = await createTestContext();
        const expiryTimes = [Date.parse('2027-01-15T10:00Z'), Date.parse('2027-02-01T10:00Z'), null];
        await seedItems(3, (index) => ({ expiresAt: expiryTimes[index] }));

        await itemService.snoozeItems(['item-0', 'item-1', 'item-2'], Date.parse('2027-01-18T10:00Z'));

        expect(await itemService.listItemSummaries('active')).toMatchObject([
            { expiresAt: Date.parse('2027-01-19T10:00Z') },
            { expiresAt: Date.parse('2027-02-01T10:00Z') },
            { expiresAt: null },
        ]);
    });

    it('ignores a completed item', async () => {
        const { itemService, item, getStoredItem } = await createContextWithLink();
        await itemService.completeItems([item.id]);

        await itemService.snoozeItems([item.id], Date.parse('2027-01-14T09:00Z'));

        expect(await getStoredItem()).toMatchObject({ status: 'completed', snoozeCount: 0 });
    });
});

it('computes the expiry of a restored item from the restore time and the current default', async () => {
    const { itemService, settingsService, item, getStoredItem, advanceClockTo } = await createContextWithLink();
    await itemService.completeItems([item.id]);
    await settingsService.updateSettings({ defaultExpiryDays: 3 });
    advanceClockTo('2027-01-15T12:00Z');

    await itemService.restoreItem(item.id, Date.parse('2027-01-15T20:00Z'));

    expect(await getStoredItem()).toMatchObject({
        status: 'active',
        completedAt: null,
        remindAt: Date.parse('2027-01-15T20:00Z'),
        expiresAt: Date.parse('2027-01-18T12:00Z'),
    });
});

it.each([
    ['from a future expiresAt', '2027-01-14T10:00Z', 7, Date.parse('2027-01-27T10:00Z')],
    ['from now when expiresAt has passed', '2027-01-21T10:00Z', 1, Date.parse('2027-01-22T10:00Z')],
    ['indefinitely', '2027-01-14T10:00Z', null, null],
])('extends the expiry %s', async (_description, currentTime, dayCount, expectedExpiresAt) => {
    const { itemService, item, getStoredItem, advanceClockTo } = await createContextWithLink();
    advanceClockTo(currentTime);

    await itemService.extendExpiry(item.id, dayCount);

    expect(await getStoredItem()).toMatchObject({ expiresAt: expectedExpiresAt });
});

it.each([
    [' Spring\ntides ', 'Spring tides'],
    [' ', 'news.example'],
])('renames an item with %j to %j', async (title, expectedTitle) => {
    const { itemService, item, getStoredItem } = await createContextWithLink();

    await itemService.renameItem(item.id, title);

    expect(await getStoredItem()).toMatchObject({ title: expectedTitle });
});

describe('deleting', () => {
    it('removes the row, the file and the thumbnail of only the given item', async () => {
        const { itemService, database, saveImage, savePdf, listStoredPaths, waitUntilIdle } = await createTestContext();
        const image = await saveImage();
        const pdf = await savePdf();

        await itemService.deleteItems([image.id]);
        await waitUntilIdle();

        expect(await database.getAllAsync('SELECT id FROM items', [])).toEqual([{ id: pdf.id }]);
        expect(await listStoredPaths()).toEqual([pdf.filePath]);
    });

    it('hides an item whose file cannot be deleted yet', async () => {
        const { itemService, fileStorage, savePdf } = await createTestContext();
        const item = await savePdf();
        jest.spyOn(fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));

        await itemService.deleteItems([item.id]);

        expect(await itemService.getItem(item.id)).toBeNull();
    });
});

describe('deleting all items', () => {
    async function deleteAllFromUsedApp() {
        const context = await createTestContext();
        await context.settingsService.updateSettings({ defaultExpiryDays: 30 });
        await context.saveText({ text: 'Locker code 4711' });
        await context.savePdf({ remindAt: Date.parse('2027-01-14T09:00Z') });
        await context.itemService.completeItems([(await context.saveImage()).id]);
        context.addImageSource();
        context.advanceClockTo('2027-01-13T12:00Z');
        await context.itemService.deleteAllItems();
        await context.waitUntilIdle();
        return context;
    }

    it('removes active and completed items', async () => {
        const { itemService } = await deleteAllFromUsedApp();

        expect(await itemService.countItems()).toBe(0);
    });

    it('removes stored and cached files', async () => {
        const { fileStorage, listStoredPaths } = await deleteAllFromUsedApp();

        expect([...(await listStoredPaths()), ...fileStorage.listCachedSources()]).toEqual([]);
    });

    it('removes pending and presented notifications', async () => {
        const { notifier, listFireTimes } = await deleteAllFromUsedApp();

        expect([...(await listFireTimes()), ...notifier.listPresentedNotifications()]).toEqual([]);
    });

    it('leaves no deleted text in the database file', async () => {
        const { databaseFile, closeServices } = await deleteAllFromUsedApp();
        await closeServices();

        expect(Buffer.from(databaseFile.getBytes()).includes('Locker code')).toBe(false);
    });

    it('keeps the settings', async () => {
        const { relaunchApp } = await deleteAllFromUsedApp();

        const { settingsService } = await relaunchApp();

        expect(settingsService.getSettings().defaultExpiryDays).toBe(30);
    });
});

it('reports a missing file', async () => {
    const { itemService, fileStorage, savePdf } = await createTestContext();
    const item = await savePdf();
    await fileStorage.deleteFile(item.filePath);

    expect(await itemService.hasStoredFile(item)).toBe(false);
});

it('counts files and the UTF-8 bytes of texts as used storage', async () => {
    const { itemService, fileStorage, savePayload } = await createTestContext();
    const file = fileStorage.addSourceFile({
        bytes: new Uint8Array(1000),
        fileName: null,
        mimeType: 'application/pdf',
    });
    await savePayload({ text: 'Köln\nBonn', files: [file] });

    expect(await itemService.getStorageUsedBytes()).toBe(1010);
});
