import type { DevicePlatform } from '../dev/fakes/fakeNotifierTypes';
import { createTestContext } from '../test/support/createTestContext';
import type { NotificationResponse } from './interfaces/notifier';

/** The reminder was delivered at 2027-01-13T11:00Z, the time is 11:10, and the item expires on January 20. */
async function createContextWithDeliveredReminder(platform: DevicePlatform = 'ios') {
    const context = await createTestContext({ platform });
    const item = await context.saveLink({ title: 'Tides' });
    context.advanceClockTo('2027-01-13T11:10Z');

    function respondToLatestNotification(type: NotificationResponse['type']) {
        const { notificationId } = context.notifier.listDeliveredNotifications().at(-1);
        return context.notifier.respondToNotification(notificationId, type);
    }

    return { ...context, item, respondToLatestNotification };
}

describe.each([
    ['ios', 'running'],
    ['ios', 'killed'],
    ['android', 'running'],
    ['android', 'killed'],
] as const)('on %s with the app %s', (platform, appState) => {
    async function performAction(type: 'done' | 'snooze1h') {
        const context = await createContextWithDeliveredReminder(platform);
        if (appState === 'killed') await context.closeServices();
        context.respondToLatestNotification(type);
        await context.waitUntilIdle();
        context.advanceClockTo('2027-01-13T11:30Z');
        return appState === 'killed' ? { ...context, ...(await context.relaunchApp()) } : context;
    }

    it('Done completes the item at the time of the action', async () => {
        const { itemService, item } = await performAction('done');

        expect(await itemService.getItem(item.id)).toMatchObject({
            status: 'completed',
            completedAt: Date.parse('2027-01-13T11:10Z'),
        });
    });

    it('Snooze 1h applies once, counted from the action', async () => {
        const { itemService, item } = await performAction('snooze1h');

        expect(await itemService.getItem(item.id)).toMatchObject({
            remindAt: Date.parse('2027-01-13T12:10Z'),
            snoozeCount: 1,
        });
    });

    it('Snooze 1h leaves exactly one request', async () => {
        const { listFireTimes } = await performAction('snooze1h');

        expect(await listFireTimes()).toEqual(['2027-01-13T12:10:00.000Z']);
    });

    it('an action dismisses its notification', async () => {
        const { notifier } = await performAction('done');

        expect(notifier.listPresentedNotifications()).toEqual([]);
    });

    it('an applied action leaves the queue', async () => {
        const { notifier } = await performAction('done');

        expect(await notifier.listQueuedResponses()).toEqual([]);
    });
});

describe('after Snooze 1h on a killed iOS app', () => {
    async function snoozeWhileKilled() {
        const context = await createContextWithDeliveredReminder('ios');
        await context.closeServices();
        context.respondToLatestNotification('snooze1h');
        return context;
    }

    it('applies a following Done', async () => {
        const { item, advanceClockTo, respondToLatestNotification, relaunchApp } = await snoozeWhileKilled();
        advanceClockTo('2027-01-13T12:30Z');
        respondToLatestNotification('done');

        const { itemService } = await relaunchApp();

        expect(await itemService.getItem(item.id)).toMatchObject({ status: 'completed', snoozeCount: 1 });
    });

    it('applies the queued snooze before a Done that arrives through the listener', async () => {
        const { item, advanceClockTo, respondToLatestNotification, relaunchApp } = await snoozeWhileKilled();
        advanceClockTo('2027-01-13T12:30Z');
        const { itemService, waitUntilIdle } = await relaunchApp({ skipMaintenance: true });

        respondToLatestNotification('done');
        await waitUntilIdle();

        expect(await itemService.getItem(item.id)).toMatchObject({ status: 'completed' });
    });

    it('does not repeat the snoozed notification after its delivery', async () => {
        const { notifier, advanceClockTo, relaunchApp, listFireTimes } = await snoozeWhileKilled();
        advanceClockTo('2027-01-13T15:00Z');
        await notifier.dismissNotification(notifier.listPresentedNotifications()[0].notificationId);

        await relaunchApp();

        expect(await listFireTimes()).toEqual([]);
    });

    it('keeps the natively scheduled request while the queue cannot be read', async () => {
        const { notifier, relaunchApp, listFireTimes } = await snoozeWhileKilled();
        jest.spyOn(notifier, 'listQueuedResponses').mockRejectedValue(new Error('Reading the queue failed'));

        await relaunchApp();

        expect(await listFireTimes()).toEqual(['2027-01-13T12:10:00.000Z']);
    });
});

it('ignores an action from an outdated notification', async () => {
    const { itemService, item, respondToLatestNotification, waitUntilIdle } =
        await createContextWithDeliveredReminder();
    await itemService.snoozeItems([item.id], Date.parse('2027-01-14T09:00Z'));

    respondToLatestNotification('done');
    await waitUntilIdle();

    expect(await itemService.getItem(item.id)).toMatchObject({ status: 'active' });
});

it('applies an action at the next launch when its write failed', async () => {
    const context = await createContextWithDeliveredReminder();
    jest.spyOn(context.database, 'runAsync').mockRejectedValue(new Error('disk I/O error'));
    context.respondToLatestNotification('done');

    const { itemService } = await context.relaunchApp();

    expect(await itemService.getItem(context.item.id)).toMatchObject({ status: 'completed' });
});

it('has scheduled the snooze when handleResponse resolves in a headless runtime', async () => {
    const { item, clock, relaunchApp, listFireTimes } = await createContextWithDeliveredReminder('android');
    const { notificationResponseService } = await relaunchApp({ skipMaintenance: true });

    await notificationResponseService.handleResponse({
        type: 'snooze1h',
        notificationId: item.notificationId,
        respondedAt: clock.getCurrentTime(),
    });

    expect(await listFireTimes()).toEqual(['2027-01-13T12:10:00.000Z']);
});

it.each(['tap', 'snooze1h', 'done'] as const)('handles a queued %s before the sweep', async (type) => {
    const context = await createContextWithDeliveredReminder();
    await context.closeServices();
    context.advanceClockTo('2027-01-21T10:00Z');
    context.respondToLatestNotification(type);

    const { itemService } = await context.relaunchApp();

    expect(await itemService.countItems()).toBe(1);
});

describe('a tap', () => {
    it('is reported once although it is also queued', async () => {
        const context = await createContextWithDeliveredReminder();
        const listener = jest.fn();
        context.notificationResponseService.subscribeToTaps(listener);

        const tap = context.respondToLatestNotification('tap');
        await context.waitUntilIdle();

        expect(listener.mock.calls).toEqual([[tap]]);
    });

    it('from a cold start is reported to the first listener only', async () => {
        const context = await createContextWithDeliveredReminder();
        await context.closeServices();
        context.respondToLatestNotification('tap');
        const { notificationResponseService } = await context.relaunchApp();
        const listeners = [jest.fn(), jest.fn()];

        for (const listener of listeners) notificationResponseService.subscribeToTaps(listener);

        expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 0]);
    });

    it('stops pinning its item when the app leaves the foreground', async () => {
        const context = await createContextWithDeliveredReminder();
        context.respondToLatestNotification('tap');
        context.appLifecycle.setForeground(false);
        context.advanceClockTo('2027-01-21T10:00Z');

        await context.expiryService.sweepExpiredItems();

        expect(await context.itemService.countItems()).toBe(0);
    });
});
