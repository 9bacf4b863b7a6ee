import {
    deliverNotification,
    describeOnPlatform,
    IS_ANDROID,
    nativeModules,
    notificationCenter,
    respondToNotification,
} from '../../test/nativeMocks';
import { flushPromises } from '../../test/support/flushPromises';
import { createDeviceAdapters } from './createDeviceAdapters';

const NOW = Date.parse('2027-01-13T09:00:00Z');
const REMIND_AT = Date.parse('2027-01-13T09:30:00Z');
const ITEM_NOTIFICATION_ID = `item:a:${REMIND_AT}`;
const SUMMARY_ID = `summary:${REMIND_AT}:3`;

const { setNotificationCategoryAsync } = nativeModules.ExpoNotificationCategoriesModule;

function createNotifier() {
    const { notifier } = createDeviceAdapters();
    return {
        notifier,
        scheduleItem: (at = REMIND_AT) =>
            notifier.schedule('a', 'Mercury', 'Time to check this', at, ITEM_NOTIFICATION_ID),
        scheduleSummary: () => notifier.schedule(null, '3 items are due', 'Open Soonbox', REMIND_AT, SUMMARY_ID),
    };
}

beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

it('stays below the pending limit of the platform', () => {
    expect(createNotifier().notifier.maxPendingCount).toBe(IS_ANDROID ? 450 : 62);
});

describe('schedule', () => {
    it('sets a date trigger on the reminders channel', async () => {
        await createNotifier().scheduleItem();

        expect(notificationCenter.pendingRequests.get(ITEM_NOTIFICATION_ID)?.trigger).toEqual({
            type: 'date',
            timestamp: REMIND_AT,
            channelId: 'reminders',
        });
    });

    it('gives an item its deep link, category and thread, and no badge', async () => {
        await createNotifier().scheduleItem();

        expect(notificationCenter.pendingRequests.get(ITEM_NOTIFICATION_ID)?.content).toEqual({
            title: 'Mercury',
            body: 'Time to check this',
            sound: true,
            categoryIdentifier: 'reminder',
            threadIdentifier: 'reminders',
            data: { url: 'soonbox:///viewer?itemId=a', fireAt: REMIND_AT },
        });
    });

    it('gives a summary no action buttons', async () => {
        await createNotifier().scheduleSummary();

        expect(notificationCenter.pendingRequests.get(SUMMARY_ID)?.content).not.toHaveProperty('categoryIdentifier');
    });

    it('registers two action buttons that do not open the app', async () => {
        await createNotifier().scheduleItem();

        expect(notificationCenter.categories.get('reminder')).toEqual([
            { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: false } },
            { identifier: 'snooze1h', buttonTitle: 'Snooze 1h', options: { opensAppToForeground: false } },
        ]);
    });

    it('registers the category once for several requests', async () => {
        const { scheduleItem, scheduleSummary } = createNotifier();

        await scheduleItem();
        await scheduleSummary();

        expect(setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
    });

    it('retries a failed category registration', async () => {
        const { scheduleItem } = createNotifier();
        setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Registration failed'));
        await Promise.allSettled([scheduleItem()]);

        await scheduleItem();

        expect([...notificationCenter.categories.keys()]).toEqual(['reminder']);
    });
});

describe('listScheduledNotifications', () => {
    it('returns the values that an item was scheduled with', async () => {
        const { notifier, scheduleItem } = createNotifier();

        await scheduleItem();

        expect(await notifier.listScheduledNotifications()).toEqual([
            {
                notificationId: ITEM_NOTIFICATION_ID,
                itemId: 'a',
                title: 'Mercury',
                body: 'Time to check this',
                fireAt: REMIND_AT,
            },
        ]);
    });

    it('returns a summary without an item', async () => {
        const { notifier, scheduleSummary } = createNotifier();

        await scheduleSummary();

        expect(await notifier.listScheduledNotifications()).toMatchObject([{ itemId: null, fireAt: REMIND_AT }]);
    });

    it('returns a fire time that is later than the time in the identifier', async () => {
        const { notifier, scheduleItem } = createNotifier();

        await scheduleItem(REMIND_AT + 5000);

        expect(await notifier.listScheduledNotifications()).toMatchObject([{ fireAt: REMIND_AT + 5000 }]);
    });

    describeOnPlatform('ios', () => {
        it('returns the new fire time of a snooze that Swift scheduled', async () => {
            const { notifier, scheduleItem } = createNotifier();
            await scheduleItem();
            deliverNotification(ITEM_NOTIFICATION_ID);
            jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-13T09:45:00Z'));

            respondToNotification(ITEM_NOTIFICATION_ID, 'snooze1h');

            expect(await notifier.listScheduledNotifications()).toMatchObject([
                { fireAt: Date.parse('2027-01-13T10:45:00Z') },
            ]);
        });
    });
});

describe('cancellation', () => {
    it('cancels one request', async () => {
        const { notifier, scheduleItem, scheduleSummary } = createNotifier();
        await scheduleItem();
        await scheduleSummary();

        await notifier.cancel(ITEM_NOTIFICATION_ID);

        expect([...notificationCenter.pendingRequests.keys()]).toEqual([SUMMARY_ID]);
    });

    it('cancels every request', async () => {
        const { notifier, scheduleItem, scheduleSummary } = createNotifier();
        await scheduleItem();
        await scheduleSummary();

        await notifier.cancelAll();

        expect(notificationCenter.pendingRequests.size).toBe(0);
    });
});

describe('presentation', () => {
    it('lists a delivered notification', async () => {
        const { notifier, scheduleItem } = createNotifier();
        await scheduleItem();

        deliverNotification(ITEM_NOTIFICATION_ID);

        expect(await notifier.listPresentedNotificationIds()).toEqual([ITEM_NOTIFICATION_ID]);
    });

    it('dismisses a delivered notification', async () => {
        const { notifier, scheduleItem } = createNotifier();
        await scheduleItem();
        deliverNotification(ITEM_NOTIFICATION_ID);

        await notifier.dismissNotification(ITEM_NOTIFICATION_ID);

        expect(notificationCenter.presentedRequests.size).toBe(0);
    });

    it('shows a notification in the foreground without a badge', async () => {
        const handlerModule = nativeModules.ExpoNotificationsHandlerModule;
        createNotifier();

        handlerModule.emit('onHandleNotification', { id: '1', notification: { request: { content: {} } } });
        await flushPromises();

        expect(handlerModule.handleNotificationAsync.mock.calls).toEqual([
            ['1', { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }],
        ]);
    });
});
