import type { Item } from './itemTypes';
import { buildItemNotificationId, buildOverflowNotificationId, buildSummaryNotificationId } from './notificationIds';

export type NotifiableItem = Pick<Item, 'id' | 'title' | 'sourceHost' | 'remindAt' | 'notificationId'>;

export interface PlannedNotification {
    notificationId: string;
    /** Null for a summary and for the overflow prompt. */
    itemId: string | null;
    title: string;
    body: string;
    /** Equals `remindAt` of every covered item, so it can be in the past. */
    fireAt: number;
    coveredItems: NotifiableItem[];
}

/** Items that share one `remindAt`. */
type ItemGroup = [NotifiableItem, ...NotifiableItem[]];

function planItemNotification(item: NotifiableItem): PlannedNotification {
    return {
        notificationId: buildItemNotificationId(item.id, item.remindAt),
        itemId: item.id,
        title: item.title,
        body: item.sourceHost === null ? 'Time to check this' : `Time to check this · ${item.sourceHost}`,
        fireAt: item.remindAt,
        coveredItems: [item],
    };
}

function planGroupNotification(group: ItemGroup): PlannedNotification {
    if (group.length === 1) return planItemNotification(group[0]);
    const fireAt = group[0].remindAt;
    return {
        notificationId: buildSummaryNotificationId(fireAt, group.length),
        itemId: null,
        title: `${group.length} items are due`,
        body: 'Time to check your inbox',
        fireAt,
        coveredItems: group,
    };
}

function planOverflowPrompt(group: ItemGroup): PlannedNotification {
    const fireAt = group[0].remindAt;
    return {
        notificationId: buildOverflowNotificationId(fireAt),
        itemId: null,
        title: 'More items are due',
        body: 'Open Soonbox to keep your reminders coming',
        fireAt,
        coveredItems: group,
    };
}

/** Returns the groups in ascending order of `remindAt`. */
function groupByRemindAt(items: NotifiableItem[]): ItemGroup[] {
    const groups = new Map<number, ItemGroup>();
    for (const item of items) {
        const group = groups.get(item.remindAt);
        if (group) group.push(item);
        else groups.set(item.remindAt, [item]);
    }
    return [...groups.values()].sort((first, second) => first[0].remindAt - second[0].remindAt);
}

/**
 * Returns at most `maxPendingCount` notifications, earliest first: one per item while they fit. Above the limit, items
 * that share an instant merge into a summary, farthest instant first. When even the instants exceed the limit, the
 * last notification asks the user to open the app.
 */
export function planNotifications(items: NotifiableItem[], maxPendingCount: number): PlannedNotification[] {
    const groups = groupByRemindAt(items);
    if (groups.length > maxPendingCount) {
        const lastIndex = maxPendingCount - 1;
        return groups
            .slice(0, maxPendingCount)
            .map((group, index) => (index === lastIndex ? planOverflowPrompt(group) : planGroupNotification(group)));
    }

    const plan: PlannedNotification[] = [];
    let excessCount = items.length - maxPendingCount;
    for (const group of groups.reverse()) {
        if (excessCount > 0) {
            plan.unshift(planGroupNotification(group));
            excessCount -= group.length - 1;
        } else {
            plan.unshift(...group.map(planItemNotification));
        }
    }
    return plan;
}
