import type { ItemSummary, ListStatus } from './itemTypes';

/** Matches the ORDER BY clauses of the list queries. */
function isSortedBefore(first: ItemSummary, second: ItemSummary, status: ListStatus): boolean {
    const difference =
        status === 'active' ? first.remindAt - second.remindAt : (second.completedAt ?? 0) - (first.completedAt ?? 0);
    return difference === 0 ? first.id < second.id : difference < 0;
}

interface ItemListChange {
    changedItemIds: string[];
    /** The changed items that still belong in the list, in list order. */
    changedItems: ItemSummary[];
}

/** Applies a change to the sorted `items` in linear time. Unchanged items keep their object identity. */
export function mergeItemListChange(
    items: ItemSummary[],
    { changedItemIds, changedItems }: ItemListChange,
    status: ListStatus,
): ItemSummary[] {
    const staleItemIds = new Set(changedItemIds);
    const mergedItems: ItemSummary[] = [];
    let changedIndex = 0;
    for (const item of items) {
        if (staleItemIds.has(item.id)) continue;
        let changedItem = changedItems[changedIndex];
        while (changedItem && isSortedBefore(changedItem, item, status)) {
            mergedItems.push(changedItem);
            changedIndex += 1;
            changedItem = changedItems[changedIndex];
        }
        mergedItems.push(item);
    }
    return mergedItems.concat(changedItems.slice(changedIndex));
}
