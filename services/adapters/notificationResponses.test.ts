import { deliverNotification, describeOnPlatform, respondToNotification } from '../../test/nativeMocks';
import { createDeviceAdapters } from './createDeviceAdapters';

const NOW = Date.parse('2027-01-13T09:00:00Z');
const FIRST_ID = 'item:a:1';
const SECOND_ID = 'item:b:1';
const SUMMARY_ID = 'summary:1:3';
const TAP = { type: 'tap', notificationId: FIRST_ID, itemId: 'a' } as const;
const DONE = { type: 'done', notificationId: FIRST_ID, respondedAt: NOW } as const;
const SNOOZE = { type: 'snooze1h', notificationId: FIRST_ID, respondedAt: NOW } as const;

const { notifier } = createDeviceAdapters();

async function presentNotification(itemId: string | null, notificationId: string): Promise<void> {
    await notifier.schedule(itemId, 'Title', 'Body', NOW + 5000, notificationId);
    deliverNotification(notificationId);
}

beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(NOW);
    await presentNotification('a', FIRST_ID);
    await presentNotification('b', SECOND_ID);
});

describe.each([TAP, DONE, SNOOZE])('a $type response', (response) => {
    it('is reported once to a listener', () => {
        const listener = jest.fn();
        notifier.subscribeToResponses(listener);

        respondToNotification(FIRST_ID, response.type);

        expect(listener.mock.calls).toEqual([[response]]);
    });

    it('is not reported after unsubscribing', () => {
        const listener = jest.fn();
        const unsubscribe = notifier.subscribeToResponses(listener);

        unsubscribe();
        respondToNotification(FIRST_ID, response.type);

        expect(listener).not.toHaveBeenCalled();
    });

    it('is queued when there is no listener', async () => {
        respondToNotification(FIRST_ID, response.type);

        expect(await notifier.listQueuedResponses()).toEqual([response]);
    });

    it('leaves the queue when it is removed', async () => {
        respondToNotification(FIRST_ID, response.type);

        await notifier.removeQueuedResponse(response);

        expect(await notifier.listQueuedResponses()).toEqual([]);
    });

    it('is removed without a later tap on another notification', async () => {
        respondToNotification(FIRST_ID, response.type);
        respondToNotification(SECOND_ID, 'tap');

        await notifier.removeQueuedResponse(response);

        expect(await notifier.listQueuedResponses()).toEqual([{ type: 'tap', notificationId: SECOND_ID, itemId: 'b' }]);
    });
});

it('reports a tap on a summary without an item', async () => {
    await presentNotification(null, SUMMARY_ID);

    respondToNotification(SUMMARY_ID, 'tap');

    expect(await notifier.listQueuedResponses()).toEqual([{ type: 'tap', notificationId: SUMMARY_ID, itemId: null }]);
});

describeOnPlatform('ios', () => {
    it('queues every action, oldest first', async () => {
        respondToNotification(FIRST_ID, 'done');
        respondToNotification(SECOND_ID, 'snooze1h');

        expect(await notifier.listQueuedResponses()).toEqual([DONE, { ...SNOOZE, notificationId: SECOND_ID }]);
    });

    it('keeps the time of the action when the queue is read later', async () => {
        respondToNotification(FIRST_ID, 'snooze1h');

        jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-14T09:00:00Z'));

        expect(await notifier.listQueuedResponses()).toEqual([SNOOZE]);
    });
});
