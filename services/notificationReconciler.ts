import { SECOND_MS } from '../utils/durations';
import { findDeliveredItems, getDeliveryCutoff } from '../utils/notificationDelivery';
import { getStoredNotificationId } from '../utils/notificationIds';
import { planItemNotification, type PlannedNotification, planNotifications } from '../utils/notificationPlan';
import type { ScheduledNotification } from './interfaces/notifier';
import type { ServiceContext } from './serviceContext';

/** The state of the system's notifications at the start of a pass. */
interface NotifierSnapshot {
    pendingRequests: Map<string, ScheduledNotification>;
    presentedIds: string[];
    takenAt: number;
}

interface PassOptions {
    /** Also replaces unchanged requests, because Android lists them even after their alarms are gone. */
    isFullPass: boolean;
    /** False when notification actions may still be queued. */
    isQueueProcessed: boolean;
}

/** iOS rejects a trigger time that has passed when the call arrives, and Android drops the request. */
const MIN_SCHEDULE_LEAD_MS = 5 * SECOND_MS;

/** The only JavaScript that schedules, cancels or dismisses notifications. Passes must not overlap. */
export function createNotificationReconciler({ adapters, itemRepository, notificationRepository }: ServiceContext) {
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

    /** A request that is no longer pending was delivered if its time has come, and was lost otherwise. */
    async function recordMissingRequests({ pendingRequests, takenAt }: NotifierSnapshot): Promise<void> {
        const deliveryCutoff = getDeliveryCutoff(takenAt);
        const pendingStoredIds = [...pendingRequests.keys()].map(getStoredNotificationId);
        const dueItems = await notificationRepository.listUnnotifiedItemsUntil(deliveryCutoff);
        const deliveredItems = findDeliveredItems(dueItems, new Set(pendingStoredIds), deliveryCutoff);
        const deliveredItemIds = deliveredItems.map(({ id }) => id);
        await notificationRepository.markItemsNotified(deliveredItemIds, takenAt, deliveryCutoff);
        await notificationRepository.resetLostReminders(deliveryCutoff, pendingStoredIds);
    }

    /** Returns the planned notifications, earliest first. Loads only the items that get their own. */
    async function loadPlan(): Promise<PlannedNotification[]> {
        const { maxPendingCount } = notifier;
        // One group beyond the limit proves the overflow. Later groups cannot affect the plan.
        const groups = await notificationRepository.listReminderGroups(maxPendingCount + 1);
        const { individualTimes, groupNotifications } = planNotifications(groups, maxPendingCount);
        // The limit holds even if an edit adds items between the two queries. That edit queues another pass.
        const maxItemCount = maxPendingCount - groupNotifications.length;
        const items = await notificationRepository.listUnnotifiedItemsAt(individualTimes, maxItemCount);
        const plan = [...items.map(planItemNotification), ...groupNotifications];
        return plan.sort((first, second) => first.fireAt - second.fireAt);
    }

    /** A request for an item that is already due can be the snooze that iOS scheduled for a queued action. */
    async function excludeNativeSnoozes(requests: ScheduledNotification[], now: number) {
        const itemIds = requests.flatMap(({ itemId }) => itemId ?? []);
        const items = await itemRepository.listItemSummaries('active', itemIds);
        return requests.filter(({ itemId }) => !items.some((item) => item.id === itemId && item.remindAt <= now));
    }

    async function cancelRequests(requests: ScheduledNotification[]): Promise<void> {
        const notificationIds = requests.map(({ notificationId }) => notificationId);
        // Cleared first: after a crash, an identifier without a pending request would count as delivered.
        await notificationRepository.clearNotificationIds(notificationIds.map(getStoredNotificationId));
        for (const notificationId of notificationIds) await notifier.cancel(notificationId).catch(logError);
    }

    async function dismissUnreferencedNotifications(notificationIds: string[]): Promise<void> {
        const storedIds = notificationIds.map(getStoredNotificationId);
        const unreferencedIds = await notificationRepository.listUnreferencedIds(storedIds);
        const outdatedIds = notificationIds.filter((id) => unreferencedIds.includes(getStoredNotificationId(id)));
        for (const notificationId of outdatedIds) await notifier.dismissNotification(notificationId).catch(logError);
    }

    function scheduleRequest({ itemId, title, body, fireAt, notificationId }: PlannedNotification): Promise<void> {
        return notifier.schedule(itemId, title, body, Math.max(fireAt, getEarliestTriggerTime()), notificationId);
    }

    async function ensureRequestExists(planned: PlannedNotification, snapshot: NotifierSnapshot): Promise<void> {
        const { notificationId, fireAt } = planned;
        // True when the process stopped between scheduling the request and recording its identifier.
        const isPresented = fireAt <= snapshot.takenAt && snapshot.presentedIds.includes(notificationId);
        if (!isPresented && !snapshot.pendingRequests.has(notificationId)) await scheduleRequest(planned);

        const storedId = getStoredNotificationId(notificationId);
        if (planned.storedId !== storedId) await notificationRepository.assignNotificationId(planned, storedId);
        if (planned.itemId !== null) return;
        // A summary with an outdated count is cancelled last, so that its items are never without a request.
        for (const id of snapshot.pendingRequests.keys()) {
            if (id !== notificationId && getStoredNotificationId(id) === storedId) await notifier.cancel(id);
        }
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

    async function runPass({ isFullPass, isQueueProcessed }: PassOptions): Promise<void> {
        const snapshot = await takeSnapshot();
        await recordMissingRequests(snapshot);
        const plan = await loadPlan();
        const plannedStoredIds = new Set(plan.map(({ notificationId }) => getStoredNotificationId(notificationId)));
        const isUnplanned = (id: string) => !plannedStoredIds.has(getStoredNotificationId(id));

        const requests = [...snapshot.pendingRequests.values()].filter((request) =>
            isUnplanned(request.notificationId),
        );
        await cancelRequests(isQueueProcessed ? requests : await excludeNativeSnoozes(requests, snapshot.takenAt));
        await dismissUnreferencedNotifications(snapshot.presentedIds.filter(isUnplanned));
        for (const planned of plan) await ensureRequestExists(planned, snapshot).catch(logError);
        for (const planned of plan) {
            if (shouldReplaceRequest(planned, snapshot, isFullPass)) await scheduleRequest(planned).catch(logError);
        }
    }

    return { runPass };
}
