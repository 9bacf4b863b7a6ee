import { useIsFocused } from '@react-navigation/native';

import { useAppContext } from '../../hooks/useAppContext';
import { useSelectedItems } from '../../hooks/useItemSelection';
import { useOverlayState } from '../../hooks/useOverlayState';
import type { ItemSummary } from '../../utils/itemTypes';
import { ActiveItemActionBar } from '../itemList/ItemActionBar';
import { SnoozeSheet } from '../scheduling/SnoozeSheet';
import { AppText } from '../ui/AppText';
import { FloatingBar } from '../ui/FloatingBar';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';
import { LabelButton } from '../ui/LabelButton';
import { Overlay } from '../ui/Overlay';
import { useBackButton } from '../ui/useBackButton';

interface SelectionControlsProps {
    /** The items that "Select all" selects. */
    items: ItemSummary[];
}

/** The header and action bar of multi-select mode. */
export function SelectionControls({ items }: SelectionControlsProps) {
    const { selectionStore, undoStore } = useAppContext();
    const { selectItems, clearSelection } = selectionStore.getState();
    const selectedItems = useSelectedItems(items);
    const [isSnoozeSheetOpen, setIsSnoozeSheetOpen] = useOverlayState(false);
    useBackButton(clearSelection, useIsFocused());

    function handleComplete() {
        clearSelection();
        void undoStore.getState().completeItems(selectedItems);
    }

    function handleDelete() {
        clearSelection();
        undoStore.getState().deleteItems(selectedItems);
    }

    return (
        <>
            <FloatingBar position="top">
                <FloatingPill className="shrink">
                    <IconButton icon="close" accessibilityLabel="Cancel selection" onPress={clearSelection} />
                    <AppText variant="title" role="heading" numberOfLines={1} className="shrink pr-4">
                        {selectedItems.length} selected
                    </AppText>
                </FloatingPill>
                {selectedItems.length < items.length && (
                    <FloatingPill>
                        <LabelButton
                            label="Select all"
                            variant="link"
                            shape="pill"
                            onPress={() => selectItems(items.map((item) => item.id))}
                        />
                    </FloatingPill>
                )}
            </FloatingBar>
            <ActiveItemActionBar
                onComplete={handleComplete}
                onSnooze={() => setIsSnoozeSheetOpen(true)}
                onDelete={handleDelete}
            />
            {isSnoozeSheetOpen && (
                <Overlay>
                    <SnoozeSheet
                        itemIds={selectedItems.map((item) => item.id)}
                        onSnoozed={clearSelection}
                        onClose={() => setIsSnoozeSheetOpen(false)}
                    />
                </Overlay>
            )}
        </>
    );
}
