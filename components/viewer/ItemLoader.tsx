import { useEffect, useEffectEvent, useState } from 'react';

import { useItem } from '../../hooks/useItem';
import { LabelButton } from '../ui/LabelButton';
import { RetryMessage } from '../ui/RetryMessage';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { StatusMessage } from '../ui/StatusMessage';
import { ItemViewer } from './ItemViewer';
import { ViewerHeader } from './ViewerHeader';

interface ItemLoaderProps {
    itemId: string;
    /** Set during a review, such as '2 of 5'. */
    positionLabel?: string;
    /** Called when the item has been completed, snoozed, restored, deleted or skipped. */
    onFinished: () => void;
    onBack: () => void;
}

/** Loads one item into the viewer. Key it by `itemId`. */
export function ItemLoader({ itemId, positionLabel, onFinished, onBack }: ItemLoaderProps) {
    const { result: latestResult, reloadItem } = useItem(itemId);
    const [frozenResult, setFrozenResult] = useState<typeof latestResult | null>(null);
    const result = frozenResult ?? latestResult;
    const skipItem = useEffectEvent(onFinished);
    const shouldSkip =
        positionLabel !== undefined && result.status === 'loaded' && result.value?.item.status !== 'active';

    useEffect(() => {
        if (shouldSkip) skipItem();
    }, [shouldSkip]);

    // Freezing keeps the item on screen during the exit transition, although it has been completed or deleted.
    async function runFinalAction(action: () => Promise<boolean>) {
        if (frozenResult) return;
        setFrozenResult(result);
        if (await action()) onFinished();
        else setFrozenResult(null);
    }

    if (result.status === 'loaded' && result.value && !shouldSkip) {
        return (
            <ItemViewer
                // Closes an open sheet when a notification action completes the item.
                key={result.value.item.status}
                {...result.value}
                positionLabel={positionLabel}
                runFinalAction={runFinalAction}
                onFinished={onFinished}
                onBack={onBack}
            />
        );
    }
    return (
        <ScreenLayout header={<ViewerHeader onBack={onBack} />}>
            {result.status === 'failed' && <RetryMessage title="Couldn't open this item" onRetry={reloadItem} />}
            {result.status === 'loaded' && !shouldSkip && (
                <ScreenScrollView>
                    <StatusMessage
                        icon="file-tray-outline"
                        color="accentText"
                        title="This item is no longer in your inbox"
                        description="It was deleted, or it expired."
                    >
                        <LabelButton label="Back to Inbox" onPress={onBack} />
                    </StatusMessage>
                </ScreenScrollView>
            )}
        </ScreenLayout>
    );
}
