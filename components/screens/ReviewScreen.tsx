import { useState } from 'react';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../navigation/routeTypes';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ItemLoader } from '../viewer/ItemLoader';

/** Shows the items that were due when the review started, one after another. */
export function ReviewScreen({ route }: RootScreenProps<'Review'>) {
    const { itemIds } = route.params;
    const [index, setIndex] = useState(0);
    const itemId = itemIds[index];
    const positionLabel = `${index + 1} of ${itemIds.length}`;
    const closeReview = useCloseScreen();
    useAnnouncement(positionLabel);

    function showNextItem() {
        if (index + 1 < itemIds.length) setIndex(index + 1);
        else closeReview();
    }

    if (itemId === undefined) throw new Error(`index ${index} is outside itemIds of length ${itemIds.length}`);
    return (
        <ItemLoader
            key={itemId}
            itemId={itemId}
            positionLabel={positionLabel}
            onFinished={showNextItem}
            onBack={closeReview}
        />
    );
}
