import type { DevicePlatform } from '../dev/fakes/fakeNotifierTypes';
import { createTestContext } from '../test/support/createTestContext';
import { pauseNextCall } from '../test/support/pauseNextCall';
import { MINUTE_MS } from '../utils/durations';

/** The link is saved at 2027-01-13T10:00Z and is due at 11:00. */
async function createContextWithLink(platform: DevicePlatform) {
    const context = await createTestContext({ platform });
    return { ...context, item: await context.saveLink({ title: 'Tides' }) };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    it('replaces the request of a snoozed item', async () => {
        const { itemService, item, waitUntilIdle, listFireTimes } = await createContextWithLink(platform);

        await itemService.snoozeItems([item.id], Date.parse('2027-01-14T09:00Z'));
        await waitUntilIdle();

        expect(await listFireTimes()).toEqual(['2027-01-14T09:00:00.000Z']);
    });

    it('updates the request of a renamed item', async () => {
        const { itemService, notifier, item, waitUntilIdle } = await createContextWithLink(platform);

        await itemService.renameItem(item.id, 'Spring tides');
        await waitUntilIdle();

        expect(await notifier.listScheduledNotifications()).toMatchObject([{ title: 'Spring tides' }]);
    });

    it.each(['completeItems', 'deleteItems'] as const)('cancels the request after %s', async (methodName) => {
        const { itemService, item, waitUntilIdle, listFireTimes } = await createContextWithLink(platform);

        await itemService[methodName]([item.id]);
        await waitUntilIdle();

        expect(await listFireTimes()).toEqual([]);
    });

    it.each(['completeItems', 'deleteItems', 'snoozeItems'] as const)('dismisses after %s', async (methodName) => {
        const { itemService, notifier, item, advanceClockTo, waitUntilIdle } = await createContextWithLink(platform);
        advanceClockTo('2027-01-13T11:00Z');

        await itemService[methodName]([item.id], Date.parse('2027-01-14T09:00Z'));
        await waitUntilIdle();

        expect(notifier.listPresentedNotifications()).toEqual([]);
    });

    it('keeps the presented notification of an unchanged item', async () => {
        const { notifier, advanceClockTo, relaunchApp } = await createContextWithLink(platform);
        advanceClockTo('2027-01-13T12:00Z');

        await relaunchApp();

        expect(notifier.listPresentedNotifications()).toMatchObject([{ title: 'Tides' }]);
    });

    it('sets notifiedAt when it observes a delivery', async () => {
        const { item, advanceClockTo, relaunchApp } = await createContextWithLink(platform);
        advanceClockTo('2027-01-13T12:00Z');

        const { itemService } = await relaunchApp();

        expect(await itemService.getItem(item.id)).toMatchObject({ notifiedAt: Date.parse('2027-01-13T12:00Z') });
    });

    it('does not repeat a notification that the user cleared', async () => {
        const { notifier, item, advanceClockTo, relaunchApp, listFireTimes } = await createContextWithLink(platform);
        advanceClockTo('2027-01-13T12:00Z');
        await notifier.dismissNotification(item.notificationId);

        await relaunchApp();

        expect(await listFireTimes()).toEqual([]);
    });

    it('leaves a request within 5 seconds of its time untouched at launch', async () => {
        const { advanceClockTo, relaunchApp, listFireTimes } = await createContextWithLink(platform);
        advanceClockTo('2027-01-13T10:59:57Z');

        await relaunchApp();

        expect(await listFireTimes()).toEqual(['2027-01-13T11:00:00.000Z']);
    });

    it('schedules a lost request with a lead of at least 5 seconds', async () => {
        const { notifier, advanceClockTo, relaunchApp, listFireTimes } = await createContextWithLink(platform);
        await notifier.cancelAll();
        advanceClockTo('2027-01-13T10:59:57Z');

        await relaunchApp();

        expect(await listFireTimes()).toEqual(['2027-01-13T11:00:02.000Z']);
    });

    it('keeps the item with a null notificationId when scheduling fails', async () => {
        const { notifier, saveLink } = await createTestContext({ platform });
        jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));

        expect(await saveLink()).toMatchObject({ status: 'active', notificationId: null });
    });

    it('retries a failed request at the next launch, even when it is overdue', async () => {
        const { notifier, saveLink, advanceClockTo, relaunchApp, listFireTimes } = await createTestContext({
            platform,
        });
        jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
        await saveLink();
        advanceClockTo('2027-01-13T12:00Z');

        await relaunchApp();

        expect(await listFireTimes()).toEqual(['2027-01-13T12:00:05.000Z']);
    });

    it('does not repeat a presented notification whose identifier was never recorded', async () => {
        const { database, advanceClockTo, relaunchApp, listFireTimes } = await createContextWithLink(platform);
        await database.execAsync('UPDATE items SET notificationId = NULL');
        advanceClockTo('2027-01-13T12:00Z');

        await relaunchApp();

        expect(await listFireTimes()).toEqual([]);
    });

    it('does not record an identifier that a concurrent snooze made obsolete', async () => {
        const { itemService, notifier, item } = await createContextWithLink(platform);
        const pausedSchedule = pauseNextCall(notifier, 'schedule');
        await itemService.snoozeItems([item.id], Date.parse('2027-01-14T09:00Z'));
        const resumeSchedule = await pausedSchedule;
        await itemService.snoozeItems([item.id], Date.parse('2027-01-15T09:00Z'));
        const pausedNextPass = pauseNextCall(notifier, 'listScheduledNotifications');

        resumeSchedule();
        await pausedNextPass;

        expect(await itemService.getItem(item.id)).toMatchObject({ notificationId: null });
    });

    it.each([
        ['came due inside the Undo window', '2027-01-13T10:59:58Z'],
        ['was delivered before the completion', '2027-01-13T11:00:01Z'],
    ])('delivers exactly once a reminder that %s', async (_description, completionTime) => {
        const context = await createContextWithLink(platform);
        context.advanceClockTo(completionTime);
        await context.itemService.completeItems([context.item.id]);
        await context.waitUntilIdle();
        context.advanceClockTo('2027-01-13T11:00:02Z');

        await context.itemService.undoCompletion([context.item.id]);
        await context.waitUntilIdle();
        context.advanceClockTo('2027-01-13T11:01Z');

        expect(context.listDeliveredTitles()).toEqual(['Tides']);
    });
});

it('does not repeat a notification that iOS delivered a fraction of a second early', async () => {
    const { saveLink, advanceClockTo, relaunchApp, listFireTimes } = await createTestContext({ platform: 'ios' });
    await saveLink({ remindAt: Date.parse('2027-01-13T11:00:00.900Z') });
    advanceClockTo('2027-01-13T11:00:00.100Z');

    await relaunchApp();

    expect(await listFireTimes()).toEqual([]);
});

it('delivers a future reminder exactly once after an Android reboot and a launch', async () => {
    const { notifier, advanceClockTo, relaunchApp, listDeliveredTitles } = await createContextWithLink('android');
    notifier.rebootDevice(30 * MINUTE_MS);

    await relaunchApp();
    advanceClockTo('2027-01-13T12:00Z');

    expect(listDeliveredTitles()).toEqual(['Tides']);
});

describe('after an Android force-stop', () => {
    it.each([
        ['a future', '2027-01-13T10:30Z'],
        ['an overdue', '2027-01-13T11:30Z'],
    ])('delivers %s reminder exactly once', async (_description, launchTime) => {
        const { notifier, advanceClockTo, relaunchApp, listDeliveredTitles } = await createContextWithLink('android');
        notifier.forceStop();
        advanceClockTo(launchTime);

        const relaunchedContext = await relaunchApp();
        advanceClockTo('2027-01-13T12:00Z');
        await relaunchedContext.relaunchApp();
        advanceClockTo('2027-01-13T13:00Z');

        expect(listDeliveredTitles()).toEqual(['Tides']);
    });

    it('restores the alarms from a runtime that only captures a share', async () => {
        const { notifier, advanceClockTo, relaunchApp, listDeliveredTitles } = await createContextWithLink('android');
        notifier.forceStop();
        const { saveText } = await relaunchApp({ skipMaintenance: true });

        await saveText({ remindAt: Date.parse('2027-01-14T09:00Z') });
        advanceClockTo('2027-01-13T11:00Z');

        expect(listDeliveredTitles()).toEqual(['Tides']);
    });
});
