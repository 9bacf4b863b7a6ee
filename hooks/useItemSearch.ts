import { useEffect, useMemo, useState } from 'react';

import type { ItemSummary, ListStatus } from '../utils/itemTypes';
import { useAppContext } from './useAppContext';

const DEBOUNCE_MS = 60;

export type ItemSearch = ReturnType<typeof useItemSearch>;

/** Filters `items` by the search field. `query` is null while the field is closed. */
export function useItemSearch(status: ListStatus, items: ItemSummary[] | null) {
    const { services, runUserAction } = useAppContext();
    const [query, setQuery] = useState<string | null>(null);
    const [matchingItemIds, setMatchingItemIds] = useState<ReadonlySet<string> | null>(null);
    const trimmedQuery = query?.trim() ?? '';

    // Runs again when `items` changes, so that new and renamed items are matched too.
    useEffect(() => {
        if (trimmedQuery === '') return;
        let isLatestQuery = true;
        const timeoutId = setTimeout(() => {
            void runUserAction("Couldn't search", async () => {
                const itemIds = await services.itemService.searchItemIds(status, trimmedQuery);
                if (isLatestQuery) setMatchingItemIds(new Set(itemIds));
            });
        }, DEBOUNCE_MS);
        return () => {
            isLatestQuery = false;
            clearTimeout(timeoutId);
        };
    }, [items, runUserAction, services, status, trimmedQuery]);

    const visibleItems = useMemo(
        () => (items ?? []).filter((item) => matchingItemIds?.has(item.id) ?? true),
        [items, matchingItemIds],
    );

    function changeQuery(newQuery: string | null) {
        setQuery(newQuery);
        if (!newQuery?.trim()) setMatchingItemIds(null);
    }

    return {
        query,
        visibleItems,
        changeQuery,
        openSearch: () => changeQuery(''),
        closeSearch: () => changeQuery(null),
    };
}
