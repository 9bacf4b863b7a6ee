import { MINUTE_MS } from '../../utils/durations';
import { createTestContext } from '../support/createTestContext';
import { findUncoveredReminders, type ItemReminder } from './support/invariants';

const FIRST_REMIND_AT = Date.parse('2027-01-13T11:00Z');

describe.each(['ios', 'android'] as const)('with 1,000 active items on %s', (platform) => {
    describe.each([5, 700])('at %i distinct times', (timeCount) => {
        const remindTimes = Array.from({ length: timeCount }, (_, index) => FIRST_REMIND_AT + index * MINUTE_MS);
        const reminders = Array.from({ length: 1000 }, (_, index) => ({
            id: `item-${index}`,
            remindAt: remindTimes[index % timeCount],
        }));

        it('every item is announced when the user never opens the app', async () => {
            const { notifier, seedItems, advanceClockTo } = await createTestContext({ platform });
            await seedItems(reminders.length, (index) => reminders[index]);

            advanceClockTo('2027-01-15T00:00Z');

            expect(findUncoveredReminders(reminders, notifier.listDeliveredNotifications())).toEqual([]);
        });

        it('every item is announced at its own time when the user follows each prompt', async () => {
            const { clock, notifier, seedItems, waitUntilIdle } = await createTestContext({ platform });
            await seedItems(reminders.length, (index) => reminders[index]);
            const missedReminders: ItemReminder[] = [];

            for (const time of remindTimes) {
                clock.advanceClock(time - clock.getCurrentTime());
                const deliveries = notifier.listDeliveredNotifications().filter(({ fireAt }) => fireAt === time);
                const dueReminders = reminders.filter(({ remindAt }) => remindAt === time);
                missedReminders.push(...findUncoveredReminders(dueReminders, deliveries));
                const prompt = deliveries.find(({ title }) => title === 'More items are due');
                if (prompt) notifier.respondToNotification(prompt.notificationId, 'tap');
                await waitUntilIdle();
            }

            expect(missedReminders).toEqual([]);
        });
    });
});

it('completing one item under a summary writes only its own row', async () => {
    const { database, itemService, seedItems, waitUntilIdle } = await createTestContext();
    await seedItems(100);
    const runAsync = jest.spyOn(database, 'runAsync');

    await itemService.completeItems(['item-5']);
    await waitUntilIdle();

    const writeResults = await Promise.all(runAsync.mock.results.map(({ value }) => value));
    expect(writeResults.filter(({ changes }) => changes > 0)).toEqual([{ changes: 1 }]);
});
