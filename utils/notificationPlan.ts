import type { Item } from './itemTypes';
import { buildItemNotificationId, buildOverflowNotificationId, buildSummaryNotificationId } from './notificationIds';

export type NotifiableItem = Pick<Item, 'id' | 'title' | 'sourceHost' | 'remindAt' | 'notificationId'>;

/** The unnotified items that share one `remindAt`. */
export interface ReminderGroup {
    remindAt: number;
    itemCount: number;
    /** Null unless every item of the group stores the same `notificationId`. */
    notificationId: string | null;
}

export interface PlannedNotification {
    notificationId: string;
    /** Null for a summary and for the overflow prompt, which cover a whole group. */
    itemId: string | null;
    title: string;
    body: string;
    /** Equals `remindAt` of every covered item, so it can be in the past. */
    fireAt: number;
    /** The `notificationId` that the covered items currently store. */
    storedId: string | null;
}

interface NotificationPlan {
    /** The `remindAt` values whose items each get their own notification. */
    individualTimes: number[];
    groupNotifications: PlannedNotification[];
}

export function planItemNotification(item: NotifiableItem): PlannedNotification {
    return {
        notificationId: buildItemNotificationId(item.id, item.remindAt),
        itemId: item.id,
        title: item.title,
        body: item.sourceHost === null ? 'Time to check this' : `Time to check this · ${item.sourceHost}`,
        fireAt: item.remindAt,
        storedId: item.notificationId,
    };
}

function planSummary({ remindAt, itemCount, notificationId }: ReminderGroup): PlannedNotification {
    return {
        notificationId: buildSummaryNotificationId(remindAt, itemCount),
        itemId: null,
        title: `${itemCount} items are due`,
        body: 'Time to check your inbox',
        fireAt: remindAt,
        storedId: notificationId,
    };
}

function planOverflowPrompt({ remindAt, notificationId }: ReminderGroup): PlannedNotification {
    return {
        notificationId: buildOverflowNotificationId(remindAt),
        itemId: null,
        title: 'More items are due',
        body: 'Open Soonbox to keep your reminders coming',
        fireAt: remindAt,
        storedId: notificationId,
    };
}

/**
 * Plans at most `maxPendingCount` notifications for `groups`, which ascend by `remindAt`: one per item while they fit.
 * Above the limit, a group merges into a summary, farthest group first. When even the groups exceed the limit, the
 * last notification asks the user to open the app.
 */
export function planNotifications(groups: ReminderGroup[], maxPendingCount: number): NotificationPlan {
    const plan: NotificationPlan = { individualTimes: [], groupNotifications: [] };
    const overflowGroup = groups.length > maxPendingCount ? groups[maxPendingCount - 1] : undefined;
    const coveredGroups = groups.slice(0, maxPendingCount);
    let excessCount = coveredGroups.reduce((total, { itemCount }) => total + itemCount, 0) - maxPendingCount;

    for (const group of coveredGroups.reverse()) {
        if (group === overflowGroup) plan.groupNotifications.unshift(planOverflowPrompt(group));
        else if (excessCount > 0 && group.itemCount > 1) plan.groupNotifications.unshift(planSummary(group));
        else plan.individualTimes.unshift(group.remindAt);
        excessCount -= group.itemCount - 1;
    }
    return plan;
}
