import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppContext } from './useAppContext';
import { useAsyncResult } from './useAsyncResult';

/** Measures the stored items, and follows their changes while the calling screen is focused. */
export function useStorageUsage() {
    const { adapters, services } = useAppContext();
    const { itemService } = services;
    const loadUsage = useCallback(
        async () => ({ itemCount: await itemService.countItems(), usedBytes: await itemService.getStorageUsedBytes() }),
        [itemService],
    );
    const [result, reloadUsage] = useAsyncResult(loadUsage, adapters.logError);

    useFocusEffect(
        useCallback(() => {
            reloadUsage();
            return itemService.subscribeToChanges(() => reloadUsage());
        }, [itemService, reloadUsage]),
    );

    return result;
}
