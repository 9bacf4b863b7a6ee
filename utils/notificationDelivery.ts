import { SECOND_MS } from './durations';
import { buildOverflowNotificationId } from './notificationIds';
import type { NotifiableItem } from './notificationPlan';

/** Returns the latest `remindAt` that can have been delivered at `now`. iOS truncates trigger times to seconds. */
export function getDeliveryCutoff(now: number): number {
    return now + SECOND_MS;
}

/**
 * Delivery runs no JavaScript, so it is inferred: the request of a due item was scheduled and is no longer pending.
 * A delivered overflow prompt also covers the later due items, which had no request of their own.
 */
export function findDeliveredItems(
    items: NotifiableItem[],
    pendingIds: ReadonlySet<string>,
    deliveryCutoff: number,
): NotifiableItem[] {
    const hasDeliveredRequest = ({ notificationId }: NotifiableItem) =>
        notificationId !== null && !pendingIds.has(notificationId);
    const dueItems = items.filter(({ remindAt }) => remindAt <= deliveryCutoff);
    const promptedItem = dueItems.find(
        (item) => hasDeliveredRequest(item) && item.notificationId === buildOverflowNotificationId(item.remindAt),
    );
    const promptedAt = promptedItem?.remindAt ?? Infinity;
    return dueItems.filter(
        (item) => hasDeliveredRequest(item) || (item.notificationId === null && item.remindAt > promptedAt),
    );
}
