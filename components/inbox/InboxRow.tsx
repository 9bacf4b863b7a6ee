import { clsx } from 'clsx';
import { memo } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { useAppContext } from '../../hooks/useAppContext';
import { useIsSelecting } from '../../hooks/useItemSelection';
import { useTimeSelector } from '../../hooks/useTimeSelector';
import type { ItemSummary } from '../../utils/itemTypes';
import { getScheduleLabels } from '../../utils/scheduleLabels';
import { ItemRowText } from '../itemList/ItemRowText';
import { KIND_APPEARANCES, KIND_NAMES } from '../itemList/kindAppearances';
import { IconTile } from '../ui/IconTile';
import { ImageThumbnail } from '../ui/ImageThumbnail';
import { ScheduleBadges } from './ScheduleBadges';
import { SelectionMark } from './SelectionMark';
import { SwipeableRow } from './SwipeableRow';
import type { SwipeAction } from './useRowSwipe';

const THUMBNAIL_SIZE = 56;

const ACCESSIBILITY_ACTIONS = [
    { name: 'complete', label: 'Complete' },
    { name: 'delete', label: 'Delete' },
    { name: 'select', label: 'Select' },
];

interface InboxRowProps {
    item: ItemSummary;
    onOpen: (itemId: string) => void;
}

export const InboxRow = memo(function InboxRow({ item, onOpen }: InboxRowProps) {
    const { adapters, selectionStore, undoStore } = useAppContext();
    const isSelecting = useIsSelecting();
    const isSelected = useStore(selectionStore, (state) => state.selectedItemIds.has(item.id));
    const labels = useTimeSelector((timeContext) => getScheduleLabels(item, timeContext));

    function toggleSelection() {
        adapters.haptics.playTick();
        selectionStore.getState().toggleItem(item.id);
    }

    async function performAction(action: SwipeAction) {
        if (action === 'complete') return undoStore.getState().completeItems([item]);
        undoStore.getState().deleteItems([item]);
        return true;
    }

    function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
        if (actionName === 'select') toggleSelection();
        if (actionName === 'complete' || actionName === 'delete') void performAction(actionName);
    }

    const unselectedClasses = labels.isDue ? 'border-accent/40 bg-due' : 'border-outline bg-card';
    return (
        // FlashList recycles this component. The key keeps a swipe offset from carrying over to another item.
        <SwipeableRow
            key={item.id}
            testID="inbox-row"
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelecting ? isSelected : undefined}
            aria-label={[item.title, KIND_NAMES[item.kind], item.subtitle, labels.reminderLabel, labels.expiryLabel]
                .filter(Boolean)
                .join(', ')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            isSwipeEnabled={!isSelecting}
            onSwipe={performAction}
            onPress={isSelecting ? toggleSelection : () => onOpen(item.id)}
            onLongPress={toggleSelection}
            className={clsx(
                'flex-row items-start gap-3 rounded-row border p-3 active:bg-raised',
                isSelected ? 'border-accent bg-accent/20' : unselectedClasses,
            )}
        >
            {isSelecting ? <SelectionMark isSelected={isSelected} /> : <IconTile {...KIND_APPEARANCES[item.kind]} />}
            <View className="flex-1">
                <ItemRowText item={item} maxTitleLineCount={2} />
                <ScheduleBadges {...labels} />
            </View>
            {item.thumbnailPath !== null && (
                <ImageThumbnail uri={adapters.fileStorage.getFileUri(item.thumbnailPath)} size={THUMBNAIL_SIZE} />
            )}
        </SwipeableRow>
    );
});
