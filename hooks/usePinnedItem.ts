import { useEffect } from 'react';

import { useServices } from './useAppContext';

/** Protects the item from the sweep while the caller is mounted. */
export function usePinnedItem(itemId: string): void {
    const { expiryService } = useServices();
    useEffect(() => expiryService.pinItem(itemId), [expiryService, itemId]);
}
