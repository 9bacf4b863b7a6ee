import { createTestContext } from '../test/support/createTestContext';

/** The image is saved at 2027-01-13T10:00Z and expires at 2027-01-20T10:00Z. */
async function createContextWithImage() {
    const context = await createTestContext();

    async function sweepAtTime(isoTime: string) {
        context.advanceClockTo(isoTime);
        await context.expiryService.sweepExpiredItems();
        await context.waitUntilIdle();
    }

    return { ...context, item: await context.saveImage(), sweepAtTime };
}

it.each([
    ['keeps an active item just before expiresAt', '2027-01-20T09:59:59.999Z', 1],
    ['removes an active item at expiresAt', '2027-01-20T10:00Z', 0],
])('%s', async (_description, sweepTime, expectedCount) => {
    const { itemService, sweepAtTime } = await createContextWithImage();

    await sweepAtTime(sweepTime);

    expect(await itemService.countItems()).toBe(expectedCount);
});

it.each([
    ['keeps a completed item for 7 days, even past expiresAt', '2027-01-22T10:00Z', 1],
    ['removes a completed item after 7 days', '2027-01-22T10:00:00.001Z', 0],
])('%s', async (_description, sweepTime, expectedCount) => {
    const { itemService, item, advanceClockTo, sweepAtTime } = await createContextWithImage();
    advanceClockTo('2027-01-15T10:00Z');
    await itemService.completeItems([item.id]);

    await sweepAtTime(sweepTime);

    expect(await itemService.countItems()).toBe(expectedCount);
});

it('deletes the file and the thumbnail', async () => {
    const { sweepAtTime, listStoredPaths } = await createContextWithImage();

    await sweepAtTime('2027-01-21T10:00Z');

    expect(await listStoredPaths()).toEqual([]);
});

it('dismisses the notification', async () => {
    const { notifier, sweepAtTime } = await createContextWithImage();

    await sweepAtTime('2027-01-21T10:00Z');

    expect(notifier.listPresentedNotifications()).toEqual([]);
});

it('keeps an item that never expires', async () => {
    const { itemService, item, sweepAtTime } = await createContextWithImage();
    await itemService.extendExpiry(item.id, null);

    await sweepAtTime('2037-01-01T00:00Z');

    expect(await itemService.countItems()).toBe(1);
});

it('skips an item while one of its two pins remains', async () => {
    const { expiryService, itemService, item, sweepAtTime } = await createContextWithImage();
    const releaseFirstPin = expiryService.pinItem(item.id);
    expiryService.pinItem(item.id);
    releaseFirstPin();

    await sweepAtTime('2027-01-21T10:00Z');

    expect(await itemService.countItems()).toBe(1);
});

it('removes an item after its pin is released', async () => {
    const { expiryService, itemService, item, sweepAtTime } = await createContextWithImage();
    const releasePin = expiryService.pinItem(item.id);
    releasePin();

    await sweepAtTime('2027-01-21T10:00Z');

    expect(await itemService.countItems()).toBe(0);
});

it('emits a change only for a sweep that removes an item', async () => {
    const { itemService, sweepAtTime } = await createContextWithImage();
    const listener = jest.fn();
    itemService.subscribeToChanges(listener);

    await sweepAtTime('2027-01-14T10:00Z');
    await sweepAtTime('2027-01-21T10:00Z');

    expect(listener.mock.calls).toEqual([[{ itemIds: 'all' }]]);
});

describe('the expired count', () => {
    it('excludes completed items', async () => {
        const { itemService, settingsService, saveText, sweepAtTime } = await createContextWithImage();
        await itemService.completeItems([(await saveText()).id]);

        await sweepAtTime('2027-01-21T10:00Z');

        expect(await settingsService.consumeExpiredCount()).toBe(1);
    });

    it('accumulates across sweeps and launches', async () => {
        const { saveText, sweepAtTime, advanceClockTo, relaunchApp } = await createContextWithImage();
        await sweepAtTime('2027-01-21T10:00Z');
        await saveText();
        advanceClockTo('2027-01-29T10:00Z');

        const { settingsService } = await relaunchApp();

        expect(await settingsService.consumeExpiredCount()).toBe(2);
    });

    it('goes to only one of two concurrent consumers', async () => {
        const { settingsService, sweepAtTime } = await createContextWithImage();
        await sweepAtTime('2027-01-21T10:00Z');
        const { consumeExpiredCount } = settingsService;

        expect(await Promise.all([consumeExpiredCount(), consumeExpiredCount()])).toEqual([1, 0]);
    });
});
