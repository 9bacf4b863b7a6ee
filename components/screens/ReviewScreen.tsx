import { useState } from 'react';

import type { RootScreenProps } from '../navigation/routeTypes';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ItemLoader } from '../viewer/ItemLoader';

/** Shows the items that were due when the review started, one after another. */
export function ReviewScreen({ navigation, route }: RootScreenProps<'Review'>) {
    const { itemIds } = route.params;
    const [index, setIndex] = useState(0);
    const itemId = itemIds[index];
    const positionLabel = `${index + 1} of ${itemIds.length}`;
    useAnnouncement(positionLabel);

    function closeReview() {
        if (navigation.isFocused()) navigation.goBack();
    }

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
