import { createTestContext } from '../support/createTestContext';

describe('while the response queue cannot be read', () => {
    /** The link is due at 2027-01-13T11:00Z and expires at 2027-01-20T10:00Z. */
    async function createContextWithFailingQueue() {
        const context = await createTestContext();
        jest.spyOn(context.notifier, 'listQueuedResponses').mockRejectedValue(new Error('Reading the queue failed'));
        return { ...context, item: await context.saveLink() };
    }

    it('a saved item is scheduled', async () => {
        const { listFireTimes } = await createContextWithFailingQueue();

        expect(await listFireTimes()).toEqual(['2027-01-13T11:00:00.000Z']);
    });

    it('the request of a completed item is cancelled', async () => {
        const { itemService, item, waitUntilIdle, listFireTimes } = await createContextWithFailingQueue();

        await itemService.completeItems([item.id]);
        await waitUntilIdle();

        expect(await listFireTimes()).toEqual([]);
    });

    it('an action that reaches the listener is applied', async () => {
        const { itemService, notifier, item, waitUntilIdle } = await createContextWithFailingQueue();

        notifier.respondToNotification(item.notificationId, 'done');
        await waitUntilIdle();

        expect(await itemService.getItem(item.id)).toMatchObject({ status: 'completed' });
    });

    it.each([
        ['an expired item is kept for 3 days', '2027-01-23T09:59Z', 1],
        ['an expired item is removed after 3 days', '2027-01-23T10:00Z', 0],
    ])('%s', async (_description, launchTime, expectedCount) => {
        const { advanceClockTo, relaunchApp } = await createContextWithFailingQueue();
        advanceClockTo(launchTime);

        const { itemService } = await relaunchApp();

        expect(await itemService.countItems()).toBe(expectedCount);
    });
});

describe('on a full disk', () => {
    /** Database writes fail until a file has been deleted. */
    async function createContextWithFullDisk() {
        const context = await createTestContext();
        const { database, fileStorage } = context;
        const items = [await context.saveImage(), await context.saveImage()];
        const { runAsync } = database;
        fileStorage.setAvailableBytes(0);
        jest.spyOn(database, 'runAsync').mockImplementation(async (sql, parameters) => {
            if ((await fileStorage.getAvailableBytes()) === 0) throw new Error('database or disk is full');
            return runAsync(sql, parameters);
        });
        return { ...context, items };
    }

    it('deleting an item removes only that item', async () => {
        const { itemService, items, listStoredPaths } = await createContextWithFullDisk();

        await itemService.deleteItems([items[0].id]);

        expect(await itemService.countItems()).toBe(1);
        expect(await listStoredPaths()).toEqual([items[1].filePath, items[1].thumbnailPath]);
    });

    it('"Delete all items" succeeds', async () => {
        const { itemService } = await createContextWithFullDisk();

        await itemService.deleteAllItems();

        expect(await itemService.countItems()).toBe(0);
    });
});

describe('the write-ahead log is empty', () => {
    it('after one item is deleted', async () => {
        const { database, itemService, saveText, waitUntilIdle } = await createTestContext();
        const item = await saveText();

        await itemService.deleteItems([item.id]);
        await waitUntilIdle();

        expect(await database.getFirstAsync('PRAGMA wal_checkpoint', [])).toMatchObject({ log: 0 });
    });

    it('after an item expires', async () => {
        const { database, expiryService, saveText, advanceClockTo, waitUntilIdle } = await createTestContext();
        await saveText();
        advanceClockTo('2027-01-21T10:00Z');

        await expiryService.sweepExpiredItems();
        await waitUntilIdle();

        expect(await database.getFirstAsync('PRAGMA wal_checkpoint', [])).toMatchObject({ log: 0 });
    });
});

it('stops retrying a thumbnail after three attempts', async () => {
    const { maintenanceService, thumbnailGenerator, saveImage, waitUntilIdle } = await createTestContext();
    const createThumbnail = jest.spyOn(thumbnailGenerator, 'createThumbnail');
    createThumbnail.mockRejectedValue(new Error('Decoding failed'));
    await saveImage();

    for (let launchCount = 0; launchCount < 5; launchCount += 1) await maintenanceService.runMaintenance('launch');
    await waitUntilIdle();

    expect(createThumbnail).toHaveBeenCalledTimes(3);
});

it('schedules again a reminder that fired while the clock was wrongly ahead', async () => {
    const { saveLink, advanceClockTo, relaunchApp, listFireTimes } = await createTestContext();
    await saveLink();
    advanceClockTo('2027-01-14T10:00Z');
    const relaunchedContext = await relaunchApp();
    advanceClockTo('2027-01-13T10:05Z');

    await relaunchedContext.relaunchApp();

    expect(await listFireTimes()).toEqual(['2027-01-13T11:00:00.000Z']);
});
