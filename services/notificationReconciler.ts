import { SECOND_MS } from '../utils/durations';
import { findDeliveredItems, getDeliveryCutoff } from '../utils/notificationDelivery';
import { type NotifiableItem, type PlannedNotification, planNotifications } from '../utils/notificationPlan';
import type { ScheduledNotification } from './interfaces/notifier';
import type { ServiceContext } from './serviceContext';

/** The state of the system's notifications at the start of a pass. */
interface NotifierSnapshot {
    pendingRequests: Map<string, ScheduledNotification>;
    presentedIds: string[];
    takenAt: number;
}

/** iOS rejects a trigger time that has passed when the call arrives, and Android drops the request. */
const MIN_SCHEDULE_LEAD_MS = 5 * SECOND_MS;

/** The only code that schedules, cancels or dismisses notifications. Passes must not overlap. */
export function createNotificationReconciler({ adapters, notificationRepository }: ServiceContext) {
    const { clock, notifier, logError } = adapters;

    function getEarliestTriggerTime(): number {
        return clock.getCurrentTime() + MIN_SCHEDULE_LEAD_MS;
    }

    async function takeSnapshot(): Promise<NotifierSnapshot> {
        const requests = await notifier.listScheduledNotifications();
        return {
            pendingRequests: new Map(requests.map((request) => [request.notificationId, request])),
            presentedIds: await notifier.listPresentedNotificationIds(),
            // Read last, so that a request that fired during the calls above is not mistaken for a lost future one.
            takenAt: clock.getCurrentTime(),
        };
    }

    /** Sets `notifiedAt` on the delivered items and returns the items that still need a notification. */
    async function recordDeliveries({ pendingRequests, takenAt }: NotifierSnapshot): Promise<NotifiableItem[]> {
        const deliveryCutoff = getDeliveryCutoff(takenAt);
        // One instant beyond the limit proves the overflow. Later instants cannot affect the plan.
        const items = await notificationRepository.listUnnotifiedItems(deliveryCutoff, notifier.maxPendingCount + 1);
        const deliveredItems = findDeliveredItems(items, new Set(pendingRequests.keys()), deliveryCutoff);
        if (deliveredItems.length === 0) return items;

        const deliveredItemIds = new Set(deliveredItems.map(({ id }) => id));
        await notificationRepository.markItemsNotified([...deliveredItemIds], takenAt, deliveryCutoff);
        return items.filter(({ id }) => !deliveredItemIds.has(id));
    }

    /** Clears the identifiers of future requests that the system lost, which would later count as delivered. */
    async function clearLostIds(items: NotifiableItem[], snapshot: NotifierSnapshot): Promise<NotifiableItem[]> {
        const isLost = (id: string | null): id is string => id !== null && !snapshot.pendingRequests.has(id);
        await notificationRepository.clearNotificationIds(items.map((item) => item.notificationId).filter(isLost));
        return items.map((item) => (isLost(item.notificationId) ? { ...item, notificationId: null } : item));
    }

    async function cancelUnplannedRequests(plannedIds: Set<string>, snapshot: NotifierSnapshot): Promise<void> {
        const unplannedIds = [...snapshot.pendingRequests.keys()].filter((id) => !plannedIds.has(id));
        // Cleared first: after a crash, an identifier without a pending request would count as delivered.
        await notificationRepository.clearNotificationIds(unplannedIds);
        for (const notificationId of unplannedIds) await notifier.cancel(notificationId).catch(logError);
    }

    async function dismissOutdatedNotifications(plannedIds: Set<string>, snapshot: NotifierSnapshot): Promise<void> {
        const unplannedIds = snapshot.presentedIds.filter((id) => !plannedIds.has(id));
        for (const notificationId of await notificationRepository.listUnreferencedIds(unplannedIds)) {
            await notifier.dismissNotification(notificationId).catch(logError);
        }
    }

    function scheduleRequest({ itemId, title, body, fireAt, notificationId }: PlannedNotification): Promise<void> {
        return notifier.schedule(itemId, title, body, Math.max(fireAt, getEarliestTriggerTime()), notificationId);
    }

    async function ensureRequestExists(planned: PlannedNotification, snapshot: NotifierSnapshot): Promise<void> {
        const { notificationId, fireAt, coveredItems } = planned;
        // True when the process stopped between scheduling the request and recording its identifier.
        const isPresented = fireAt <= snapshot.takenAt && snapshot.presentedIds.includes(notificationId);
        if (!isPresented && !snapshot.pendingRequests.has(notificationId)) await scheduleRequest(planned);

        const itemIds = coveredItems.filter((item) => item.notificationId !== notificationId).map(({ id }) => id);
        if (itemIds.length > 0) await notificationRepository.assignNotificationId(itemIds, notificationId, fireAt);
    }

    function shouldReplaceRequest(planned: PlannedNotification, snapshot: NotifierSnapshot, isFullPass: boolean) {
        const request = snapshot.pendingRequests.get(planned.notificationId);
        if (request === undefined) return false;
        const triggerTime = Math.max(request.fireAt, planned.fireAt);
        // Android keeps listing an overdue request whose alarm it dropped.
        if (triggerTime < snapshot.takenAt - MIN_SCHEDULE_LEAD_MS) return isFullPass;
        // A request this close to its time can fire before the replacement arrives, and would then be repeated.
        if (triggerTime <= getEarliestTriggerTime()) return false;
        return isFullPass || request.title !== planned.title;
    }

    /** A full pass also replaces unchanged requests, because Android lists them even after their alarms are gone. */
    async function runPass(isFullPass: boolean): Promise<void> {
        const snapshot = await takeSnapshot();
        const undeliveredItems = await recordDeliveries(snapshot);
        const items = await clearLostIds(undeliveredItems, snapshot);
        const plan = planNotifications(items, notifier.maxPendingCount);
        const plannedIds = new Set(plan.map(({ notificationId }) => notificationId));

        await cancelUnplannedRequests(plannedIds, snapshot);
        await dismissOutdatedNotifications(plannedIds, snapshot);
        for (const planned of plan) await ensureRequestExists(planned, snapshot).catch(logError);
        for (const planned of plan) {
            if (shouldReplaceRequest(planned, snapshot, isFullPass)) await scheduleRequest(planned).catch(logError);
        }
    }

    return { runPass };
}
