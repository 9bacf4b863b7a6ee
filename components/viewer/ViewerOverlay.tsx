import type { Item } from '../../utils/itemTypes';
import { RestoreSheet } from '../scheduling/RestoreSheet';
import { SnoozeSheet } from '../scheduling/SnoozeSheet';
import { DialogBox } from '../ui/DialogBox';
import { ItemMenuSheet } from './ItemMenuSheet';
import { KeepLongerSheet } from './KeepLongerSheet';
import { RenameDialog } from './RenameDialog';

export type ViewerOverlayName = 'menu' | 'rename' | 'keepLonger' | 'snooze' | 'restore' | 'delete';

interface ViewerOverlayProps {
    name: ViewerOverlayName;
    item: Item;
    /** Null closes the overlay. */
    onNameChange: (name: ViewerOverlayName | null) => void;
    onRescheduled: () => void;
    onDelete: () => void;
}

export function ViewerOverlay({ name, item, onNameChange, onRescheduled, onDelete }: ViewerOverlayProps) {
    const handleClose = () => onNameChange(null);
    switch (name) {
        case 'menu':
            return (
                <ItemMenuSheet
                    item={item}
                    onRename={() => onNameChange('rename')}
                    onKeepLonger={() => onNameChange('keepLonger')}
                    onClose={handleClose}
                />
            );
        case 'rename':
            return <RenameDialog item={item} onClose={handleClose} />;
        case 'keepLonger':
            return <KeepLongerSheet item={item} onClose={handleClose} />;
        case 'snooze':
            return <SnoozeSheet itemIds={[item.id]} onSnoozed={onRescheduled} onClose={handleClose} />;
        case 'restore':
            return <RestoreSheet itemId={item.id} onRestored={onRescheduled} onClose={handleClose} />;
        case 'delete':
            return (
                <DialogBox
                    icon="trash-outline"
                    title="Delete this item?"
                    description="This removes it from this phone. It can't be undone."
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={onDelete}
                    onCancel={handleClose}
                />
            );
    }
}
