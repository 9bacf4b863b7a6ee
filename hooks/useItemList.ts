import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ItemChange } from '../services/itemService';
import { mergeItemListChange } from '../utils/itemListMerge';
import type { ItemSummary, ListStatus } from '../utils/itemTypes';
import { useAppContext } from './useAppContext';

/** Loads the list for `status` once, then queries only the items that change. `items` is null until it has loaded. */
export function useItemList(status: ListStatus) {
    const { adapters, services, undoStore } = useAppContext();
    const { itemService } = services;
    const hiddenItemIds = useStore(undoStore, (state) => state.hiddenItemIds);
    const [storedItems, setStoredItems] = useState<ItemSummary[] | null>(null);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        if (hasFailed) return;

        async function applyChange({ itemIds }: ItemChange) {
            if (itemIds === 'all') {
                setStoredItems(await itemService.listItemSummaries(status));
                return;
            }
            const changedItems = await itemService.listItemSummaries(status, itemIds);
            setStoredItems(
                (items) => items && mergeItemListChange(items, { changedItemIds: itemIds, changedItems }, status),
            );
        }

        // Changes are chained so that a slow query cannot overwrite the result of a later one.
        let lastChange = Promise.resolve();
        function enqueueChange(change: ItemChange) {
            lastChange = lastChange
                .then(() => applyChange(change))
                .catch((error: unknown) => {
                    adapters.logError(error);
                    setHasFailed(true);
                });
        }

        enqueueChange({ itemIds: 'all' });
        return itemService.subscribeToChanges(enqueueChange);
    }, [adapters, hasFailed, itemService, status]);

    const items = useMemo(
        () => storedItems && storedItems.filter((item) => !hiddenItemIds.has(item.id)),
        [hiddenItemIds, storedItems],
    );

    return { items, hasFailed, retryLoad: () => setHasFailed(false) };
}
