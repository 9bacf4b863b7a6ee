import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { useContentActions } from '../../hooks/useContentActions';
import type { LoadedItem } from '../../hooks/useItem';
import { ActiveItemActionBar, ItemActionBar } from '../itemList/ItemActionBar';
import { KIND_NAMES } from '../itemList/kindAppearances';
import { IconButton } from '../ui/IconButton';
import { LabelButton } from '../ui/LabelButton';
import { Overlay } from '../ui/Overlay';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ItemContent } from './ItemContent';
import { ItemStatusText } from './ItemStatusText';
import { MissingFileMessage } from './MissingFileMessage';
import { ViewerHeader } from './ViewerHeader';
import { ViewerOverlay, type ViewerOverlayName } from './ViewerOverlay';

interface ItemViewerProps extends LoadedItem {
    positionLabel?: string;
    /** Runs an action that removes the item from the Inbox, and leaves the item if it resolves to true. */
    runFinalAction: (action: () => Promise<boolean>) => Promise<void>;
    onFinished: () => void;
    onBack: () => void;
}

export function ItemViewer({
    item,
    isFileMissing,
    positionLabel,
    runFinalAction,
    onFinished,
    onBack,
}: ItemViewerProps) {
    const { services, runUserAction, undoStore } = useAppContext();
    const { shareItem } = useContentActions();
    const [overlayName, setOverlayName] = useState<ViewerOverlayName | null>(null);
    const isFileItem = item.filePath !== null;
    const isReviewing = positionLabel !== undefined;

    function handleComplete() {
        void runFinalAction(() => undoStore.getState().completeItems([item]));
    }

    function handleDelete() {
        setOverlayName(null);
        void runFinalAction(() => runUserAction("Couldn't delete", () => services.itemService.deleteItems([item.id])));
    }

    function renderHeaderActions() {
        const skipButton = isReviewing && <LabelButton label="Skip" variant="link" shape="pill" onPress={onFinished} />;
        if (isFileMissing) return skipButton;
        return (
            <>
                {skipButton || (
                    <IconButton icon="share-outline" accessibilityLabel="Share" onPress={() => shareItem(item)} />
                )}
                <IconButton
                    icon="ellipsis-horizontal"
                    accessibilityLabel="More actions"
                    onPress={() => setOverlayName('menu')}
                />
            </>
        );
    }

    function renderActionBar() {
        const openDeleteDialog = () => setOverlayName('delete');
        if (item.status === 'active') {
            return (
                <ActiveItemActionBar
                    onComplete={handleComplete}
                    onSnooze={() => setOverlayName('snooze')}
                    onDelete={openDeleteDialog}
                />
            );
        }
        return (
            <ItemActionBar onDelete={openDeleteDialog}>
                <LabelButton
                    label="Restore to inbox"
                    icon="arrow-undo-outline"
                    shape="pill"
                    className="flex-1"
                    onPress={() => setOverlayName('restore')}
                />
            </ItemActionBar>
        );
    }

    return (
        <ScreenLayout
            background={isFileItem && !isFileMissing ? 'backdrop' : 'gradient'}
            header={
                <ViewerHeader
                    title={isFileItem ? item.title : KIND_NAMES[item.kind]}
                    subtitle={<ItemStatusText item={item} positionLabel={positionLabel} />}
                    actions={renderHeaderActions()}
                    onBack={onBack}
                />
            }
            footer={!isFileMissing && renderActionBar()}
        >
            {isFileMissing ? (
                <MissingFileMessage kind={item.kind} onDelete={handleDelete} />
            ) : (
                <ItemContent item={item} />
            )}
            {overlayName && (
                <Overlay>
                    <ViewerOverlay
                        name={overlayName}
                        item={item}
                        onNameChange={setOverlayName}
                        onRescheduled={onFinished}
                        onDelete={handleDelete}
                    />
                </Overlay>
            )}
        </ScreenLayout>
    );
}
