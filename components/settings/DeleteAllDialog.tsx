import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { DialogBox } from '../ui/DialogBox';
import { TextField } from '../ui/TextField';
import { showToast } from '../ui/ToastHost';

const CONFIRMATION_TEXT = 'DELETE';

function formatDeletionScope(itemCount: number | undefined): string {
    if (!itemCount) return 'all items and their files';
    return itemCount === 1 ? 'your only item' : `${itemCount} items and their files`;
}

interface DeleteAllDialogProps {
    itemCount: number | undefined;
    onClose: () => void;
}

export function DeleteAllDialog({ itemCount, onClose }: DeleteAllDialogProps) {
    const { services, runUserAction, undoStore } = useAppContext();
    const [typedText, setTypedText] = useState('');
    const [isDeleting, setIsDeleting] = useState(false);

    async function handleConfirm() {
        setIsDeleting(true);
        await undoStore.getState().commitPendingAction();
        const isDeleted = await runUserAction("Couldn't delete everything", () =>
            services.itemService.deleteAllItems(),
        );
        setIsDeleting(false);
        if (!isDeleted) return;
        showToast('success', 'All items deleted');
        onClose();
    }

    return (
        <DialogBox
            icon="trash-outline"
            title="Delete all items?"
            description={`This removes ${formatDeletionScope(itemCount)} from this phone. It can't be undone.`}
            confirmLabel={isDeleting ? 'Deleting…' : 'Delete all'}
            isDestructive
            isConfirmDisabled={isDeleting || typedText.trim() !== CONFIRMATION_TEXT}
            onConfirm={handleConfirm}
            onCancel={onClose}
        >
            <TextField
                label={`Type ${CONFIRMATION_TEXT} to confirm`}
                value={typedText}
                onChangeText={setTypedText}
                autoCapitalize="characters"
                autoCorrect={false}
                autoFocus
            />
        </DialogBox>
    );
}
