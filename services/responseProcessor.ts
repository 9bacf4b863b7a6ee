import { Mutex } from 'async-mutex';

import { HOUR_MS } from '../utils/durations';
import { applyCompletion, applyNewTime, applySnooze, type ItemState } from '../utils/itemTransitions';
import { getDeliveryCutoff } from '../utils/notificationDelivery';
import { buildItemNotificationId, parseItemNotificationId } from '../utils/notificationIds';
import type { NotificationAction, NotificationResponse } from './interfaces/notifier';
import type { ServiceContext } from './serviceContext';
import type { TapDispatcher } from './tapDispatcher';

export type ResponseProcessor = ReturnType<typeof createResponseProcessor>;

/** Applies notification responses in the order in which the user gave them. A repeated response has no effect. */
export function createResponseProcessor(context: ServiceContext, tapDispatcher: TapDispatcher) {
    const { adapters, itemRepository, itemChanges } = context;
    const { clock, notifier, logError } = adapters;
    const responseMutex = new Mutex();

    function applySnoozeAction(itemId: string, state: ItemState, respondedAt: number): ItemState | null {
        const remindAt = respondedAt + HOUR_MS;
        // The identifier stays valid when the time does not change, so every repeated report would count as a snooze.
        const snoozedState = remindAt === state.remindAt ? applyNewTime(state, remindAt) : applySnooze(state, remindAt);
        if (snoozedState === null || remindAt > getDeliveryCutoff(clock.getCurrentTime())) return snoozedState;
        // An action this old comes from the iOS queue, whose native snooze has fired and must not be repeated.
        return { ...snoozedState, notificationId: buildItemNotificationId(itemId, remindAt) };
    }

    async function applyAction({ type, notificationId, respondedAt }: NotificationAction): Promise<void> {
        const occurrence = parseItemNotificationId(notificationId);
        if (occurrence === null) return;
        const itemIds = await itemRepository.transitionItems([occurrence.itemId], (state) => {
            if (state.remindAt !== occurrence.remindAt) return null;
            if (type === 'done') return applyCompletion(state, respondedAt);
            return applySnoozeAction(occurrence.itemId, state, respondedAt);
        });
        if (itemIds.length > 0) itemChanges.emit({ itemIds });
    }

    async function applyResponse(response: NotificationResponse): Promise<void> {
        if (response.type === 'tap') tapDispatcher.dispatchTap(response);
        else await applyAction(response);
    }

    async function consumeResponse(response: NotificationResponse): Promise<void> {
        await applyResponse(response);
        await notifier.removeQueuedResponse(response).catch(logError);
    }

    /** Logs a failure and returns false. The remaining responses stay queued. */
    function processQueuedResponses(): Promise<boolean> {
        return responseMutex.runExclusive(async () => {
            try {
                for (const response of await notifier.listQueuedResponses()) await consumeResponse(response);
                return true;
            } catch (error) {
                logError(error);
                return false;
            }
        });
    }

    /** Applies `response` after the older responses in the queue. */
    async function processResponse(response: NotificationResponse): Promise<void> {
        // A tap does not wait for the queue: it has to pin its item before a concurrent sweep.
        if (response.type === 'tap') tapDispatcher.dispatchTap(response);
        const isQueueProcessed = await processQueuedResponses();
        // After a failure `response` stays queued, because it can depend on an older snooze.
        await responseMutex.runExclusive(() =>
            isQueueProcessed ? consumeResponse(response) : applyResponse(response),
        );
    }

    return { processQueuedResponses, processResponse };
}
