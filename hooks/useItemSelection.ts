import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ItemSummary } from '../utils/itemTypes';
import { useAppContext } from './useAppContext';

export function useIsSelecting(): boolean {
    return useStore(useAppContext().selectionStore, (state) => state.selectedItemIds.size > 0);
}

/** Returns the selected items among `items`, and deselects those that have left the list. */
export function useSelectedItems(items: ItemSummary[]): ItemSummary[] {
    const { selectionStore } = useAppContext();
    const selectedItemIds = useStore(selectionStore, (state) => state.selectedItemIds);
    const selectedItems = useMemo(() => items.filter((item) => selectedItemIds.has(item.id)), [items, selectedItemIds]);

    useEffect(() => {
        if (selectedItems.length < selectedItemIds.size) {
            selectionStore.getState().selectItems(selectedItems.map((item) => item.id));
        }
    }, [selectedItemIds, selectedItems, selectionStore]);

    return selectedItems;
}
