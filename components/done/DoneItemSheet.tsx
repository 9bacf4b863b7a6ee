import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { usePinnedItem } from '../../hooks/usePinnedItem';
import type { ItemSummary } from '../../utils/itemTypes';
import { KIND_APPEARANCES } from '../itemList/kindAppearances';
import { RestoreSheet } from '../scheduling/RestoreSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { SheetContent } from '../ui/SheetContent';

interface DoneItemSheetProps {
    item: ItemSummary;
    onOpenItem: () => void;
    onClose: () => void;
}

export function DoneItemSheet({ item, onOpenItem, onClose }: DoneItemSheetProps) {
    const { undoStore } = useAppContext();
    const [isRestoring, setIsRestoring] = useState(false);
    usePinnedItem(item.id);

    function handleOpen() {
        onClose();
        onOpenItem();
    }

    function handleDelete() {
        onClose();
        undoStore.getState().deleteItems([item]);
    }

    if (isRestoring) return <RestoreSheet itemId={item.id} onClose={onClose} />;
    return (
        <BottomSheet title={item.title} onClose={onClose}>
            <SheetContent>
                <GroupedList>
                    <GroupedListRow {...KIND_APPEARANCES[item.kind]} label="Open" onPress={handleOpen} />
                    <GroupedListRow
                        icon="arrow-undo-outline"
                        color="success"
                        label="Restore to inbox"
                        onPress={() => setIsRestoring(true)}
                    />
                    <GroupedListRow
                        icon="trash-outline"
                        color="danger"
                        label="Delete"
                        labelColor="danger"
                        onPress={handleDelete}
                    />
                </GroupedList>
            </SheetContent>
        </BottomSheet>
    );
}
