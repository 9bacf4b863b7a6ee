import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { createFakeClock } from './fakeClock';
import { createFakeNotifier } from './fakeNotifier';
import type { DevicePlatform } from './fakeNotifierTypes';

function createNotifierContext(platform: DevicePlatform) {
    const clock = createFakeClock(() => 0);
    const notifier = createFakeNotifier({ platform, clock, initialState: { permissionStatus: 'granted' } });

    /** Schedules the identifiers '1' to `requestCount`, each that many minutes ahead. */
    async function scheduleRequests(requestCount: number) {
        for (let minute = 1; minute <= requestCount; minute += 1) {
            await notifier.schedule('a', 'Title', 'Body', minute * MINUTE_MS, String(minute));
        }
    }

    async function listPendingIds() {
        return (await notifier.listScheduledNotifications()).map(({ notificationId }) => notificationId);
    }

    return { clock, notifier, scheduleRequests, listPendingIds };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    it('shows nothing while the permission is denied', async () => {
        const { clock, notifier, scheduleRequests } = createNotifierContext(platform);
        notifier.setPermissionStatus('denied');
        await scheduleRequests(1);

        clock.advanceClock(MINUTE_MS);

        expect(await notifier.listPresentedNotificationIds()).toEqual([]);
    });

    it('keeps a delivered notification in the tray when it is cancelled', async () => {
        const { clock, notifier, scheduleRequests } = createNotifierContext(platform);
        await scheduleRequests(1);
        clock.advanceClock(MINUTE_MS);

        await notifier.cancel('1');

        expect(await notifier.listPresentedNotificationIds()).toEqual(['1']);
    });
});

describe('iOS behavior', () => {
    it('drops the oldest request when the 65th is added', async () => {
        const { scheduleRequests, listPendingIds } = createNotifierContext('ios');

        await scheduleRequests(65);

        expect(await listPendingIds()).toHaveLength(64);
        expect(await listPendingIds()).not.toContain('1');
    });

    it('rejects a past date', async () => {
        const { clock, scheduleRequests } = createNotifierContext('ios');
        clock.advanceClock(HOUR_MS);

        await expect(scheduleRequests(1)).rejects.toThrow('fireAt 60000 is not in the future');
    });

    it('schedules a snooze without a listener', async () => {
        const { clock, notifier, scheduleRequests, listPendingIds } = createNotifierContext('ios');
        await scheduleRequests(1);
        clock.advanceClock(MINUTE_MS);

        notifier.respondToNotification('1', 'snooze1h');

        expect(await listPendingIds()).toEqual(['item:a:3660000']);
    });
});

describe('Android behavior', () => {
    it('rejects the 501st alarm and still lists it', async () => {
        const { scheduleRequests, listPendingIds } = createNotifierContext('android');

        await expect(scheduleRequests(501)).rejects.toThrow('Alarm 501 exceeds');
        expect(await listPendingIds()).toHaveLength(501);
    });

    it('lists a request but never delivers it after a force-stop', async () => {
        const { clock, notifier, scheduleRequests, listPendingIds } = createNotifierContext('android');
        await scheduleRequests(1);

        notifier.forceStop();
        clock.advanceClock(HOUR_MS);

        expect(await listPendingIds()).toEqual(['1']);
        expect(notifier.listDeliveredNotifications()).toEqual([]);
    });

    it('drops the requests that came due during a reboot and delivers the later ones', async () => {
        const { clock, notifier, scheduleRequests } = createNotifierContext('android');
        await scheduleRequests(2);

        notifier.rebootDevice(MINUTE_MS);
        clock.advanceClock(MINUTE_MS);

        expect(await notifier.listPresentedNotificationIds()).toEqual(['2']);
    });
});
