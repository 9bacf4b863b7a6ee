const ITEM_NOTIFICATION_ID_PATTERN = /^item:(.+):(\d+)$/;

/** Identifies one occurrence of a reminder. The iOS action queue builds the same format in Swift. */
export function buildItemNotificationId(itemId: string, remindAt: number): string {
    return `item:${itemId}:${remindAt}`;
}

export function buildSummaryNotificationId(fireAt: number, itemCount: number): string {
    return `summary:${fireAt}:${itemCount}`;
}

export function buildOverflowNotificationId(fireAt: number): string {
    return `overflow:${fireAt}`;
}

/**
 * Returns the value that the items covered by `notificationId` store. It omits the count of a summary, so that adding
 * or removing one item does not rewrite the rows of the others.
 */
export function getStoredNotificationId(notificationId: string): string {
    return notificationId.replace(/^(summary:\d+):\d+$/, '$1');
}

/** Returns null for the identifier of a summary or of the overflow prompt. */
export function parseItemNotificationId(notificationId: string): { itemId: string; remindAt: number } | null {
    const [, itemId, remindAt] = ITEM_NOTIFICATION_ID_PATTERN.exec(notificationId) ?? [];
    return itemId === undefined ? null : { itemId, remindAt: Number(remindAt) };
}
