import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { MAX_TITLE_LENGTH } from '../../utils/captureLimits';
import type { Item } from '../../utils/itemTypes';
import { DialogBox } from '../ui/DialogBox';
import { TextField } from '../ui/TextField';

interface RenameDialogProps {
    item: Item;
    onClose: () => void;
}

export function RenameDialog({ item, onClose }: RenameDialogProps) {
    const { services, runUserAction } = useAppContext();
    const [title, setTitle] = useState(item.title);

    async function handleConfirm() {
        if (await runUserAction("Couldn't rename", () => services.itemService.renameItem(item.id, title))) onClose();
    }

    return (
        <DialogBox
            icon="create-outline"
            title="Rename"
            confirmLabel="Save"
            onConfirm={handleConfirm}
            onCancel={onClose}
        >
            <TextField
                label="Title"
                value={title}
                onChangeText={setTitle}
                onSubmitEditing={handleConfirm}
                maxLength={MAX_TITLE_LENGTH}
                enterKeyHint="done"
                autoFocus
                selectTextOnFocus
            />
        </DialogBox>
    );
}
