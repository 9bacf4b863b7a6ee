import { createTestContext, type TestContext } from '../test/support/createTestContext';
import { pauseNextCall } from '../test/support/pauseNextCall';
import { MINUTE_MS } from '../utils/durations';

/** Gives the seeded items reminders one minute apart, from 11:00. */
function assignDistinctTime(index: number) {
    return { remindAt: Date.parse('2027-01-13T11:00Z') + index * MINUTE_MS };
}

async function countNotifierCalls({ notifier, waitUntilIdle }: TestContext, editItems: () => Promise<unknown>) {
    const methodNames = ['schedule', 'cancel', 'cancelAll', 'dismissNotification'] as const;
    const spies = methodNames.map((methodName) => jest.spyOn(notifier, methodName));
    await editItems();
    await waitUntilIdle();
    return spies.flatMap((spy) => spy.mock.calls).length;
}

describe('below the pending limit', () => {
    it.each<[string, number, (context: TestContext) => Promise<unknown>]>([
        ['a save', 1, ({ saveText }) => saveText()],
        ['a snooze', 2, ({ itemService }) => itemService.snoozeItems(['item-5'], Date.parse('2027-01-14T09:00Z'))],
        ['a completion', 1, ({ itemService }) => itemService.completeItems(['item-5'])],
        ['a deletion', 1, ({ itemService }) => itemService.deleteItems(['item-5'])],
        ['a rename', 1, ({ itemService }) => itemService.renameItem('item-5', 'Tides')],
    ])('the number of notifier calls for %s is %i', async (_description, expectedCallCount, editItems) => {
        const context = await createTestContext();
        await context.seedItems(50, assignDistinctTime);

        expect(await countNotifierCalls(context, () => editItems(context))).toBe(expectedCallCount);
    });
});

describe('above the pending limit', () => {
    it.each([
        ['ios', 62],
        ['android', 450],
    ] as const)('%s has %i requests for 1,000 items', async (platform, expectedCount) => {
        const { seedItems, listFireTimes } = await createTestContext({ platform });

        await seedItems(1000, assignDistinctTime);

        expect(await listFireTimes()).toHaveLength(expectedCount);
    });

    it.each([
        [62, 'Article 61'],
        [63, 'More items are due'],
    ])('the last notification for %i items is "%s"', async (itemCount, expectedTitle) => {
        const { seedItems, advanceClockTo, listDeliveredTitles } = await createTestContext();
        await seedItems(itemCount, assignDistinctTime);

        advanceClockTo('2027-01-13T12:01Z');

        expect(listDeliveredTitles().at(-1)).toBe(expectedTitle);
    });

    it('a completion changes only its own request, the next item and the prompt', async () => {
        const context = await createTestContext();
        await context.seedItems(200, assignDistinctTime);

        expect(await countNotifierCalls(context, () => context.itemService.completeItems(['item-5']))).toBe(4);
    });

    it('a launch after the prompt continues with the first future item', async () => {
        const { seedItems, advanceClockTo, relaunchApp, listFireTimes } = await createTestContext();
        await seedItems(123, assignDistinctTime);
        advanceClockTo('2027-01-13T13:00:30Z');

        await relaunchApp();

        expect(await listFireTimes()).toEqual(['2027-01-13T13:01:00.000Z', '2027-01-13T13:02:00.000Z']);
    });

    it('a completion lowers the count of a summary', async () => {
        const { itemService, notifier, seedItems, waitUntilIdle } = await createTestContext();
        await seedItems(100);

        await itemService.completeItems(['item-5']);
        await waitUntilIdle();

        expect(await notifier.listScheduledNotifications()).toMatchObject([{ title: '99 items are due' }]);
    });

    it('a summary splits when its items fit again', async () => {
        const { itemService, seedItems, waitUntilIdle, listFireTimes } = await createTestContext();
        await seedItems(63);

        await itemService.completeItems(['item-5']);
        await waitUntilIdle();

        expect(await listFireTimes()).toHaveLength(62);
    });

    it('the items of a delivered summary are not notified again when they fit', async () => {
        const { itemService, seedItems, advanceClockTo, waitUntilIdle, listFireTimes } = await createTestContext();
        await seedItems(63);
        advanceClockTo('2027-01-13T11:30Z');

        await itemService.completeItems(['item-5']);
        await waitUntilIdle();

        expect(await listFireTimes()).toEqual([]);
    });
});

it('runs one more pass for all edits made during a pass', async () => {
    const { itemService, notifier, seedItems, waitUntilIdle } = await createTestContext();
    await seedItems(4);
    const pausedCancel = pauseNextCall(notifier, 'cancel');
    await itemService.completeItems(['item-0']);
    const resumeCancel = await pausedCancel;
    const listScheduledNotifications = jest.spyOn(notifier, 'listScheduledNotifications');

    for (const itemId of ['item-1', 'item-2', 'item-3']) await itemService.completeItems([itemId]);
    resumeCancel();
    await waitUntilIdle();

    expect(listScheduledNotifications).toHaveBeenCalledTimes(1);
});

it('repeats a failed full pass on the next edit', async () => {
    const context = await createTestContext({ platform: 'android' });
    await context.seedItems(2);
    context.notifier.forceStop();
    jest.spyOn(context.notifier, 'listScheduledNotifications').mockRejectedValueOnce(new Error('Listing failed'));
    const { itemService, waitUntilIdle, advanceClockTo, listDeliveredTitles } = await context.relaunchApp();

    await itemService.completeItems(['item-0']);
    await waitUntilIdle();
    advanceClockTo('2027-01-13T11:00Z');

    expect(listDeliveredTitles()).toEqual(['Article 1']);
});
