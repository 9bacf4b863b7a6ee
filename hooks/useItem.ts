import { useCallback, useEffect } from 'react';

import type { Item } from '../utils/itemTypes';
import { useAppContext } from './useAppContext';
import { useAsyncResult } from './useAsyncResult';
import { usePinnedItem } from './usePinnedItem';

export interface LoadedItem {
    item: Item;
    isFileMissing: boolean;
}

/** Loads an item, follows its changes and protects it from the sweep. The value is null for a removed item. */
export function useItem(itemId: string) {
    const { adapters, services, undoStore } = useAppContext();
    const { itemService } = services;

    const loadItem = useCallback(async (): Promise<LoadedItem | null> => {
        const item = await itemService.getItem(itemId);
        if (!item || undoStore.getState().hiddenItemIds.has(itemId)) return null;
        return { item, isFileMissing: item.filePath !== null && !(await itemService.hasStoredFile(item)) };
    }, [itemId, itemService, undoStore]);
    const [result, reloadItem] = useAsyncResult(loadItem, adapters.logError);

    usePinnedItem(itemId);
    useEffect(
        () =>
            itemService.subscribeToChanges(({ itemIds }) => {
                if (itemIds === 'all' || itemIds.includes(itemId)) reloadItem();
            }),
        [itemId, itemService, reloadItem],
    );

    return { result, reloadItem };
}
