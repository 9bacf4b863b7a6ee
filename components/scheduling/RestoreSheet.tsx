import { useServices } from '../../hooks/useAppContext';
import { RescheduleSheet } from './RescheduleSheet';

interface RestoreSheetProps {
    itemId: string;
    onRestored?: () => void;
    onClose: () => void;
}

export function RestoreSheet({ itemId, onRestored, onClose }: RestoreSheetProps) {
    const { itemService } = useServices();
    return (
        <RescheduleSheet
            title="Remind me again"
            successTitle="Restored"
            failureTitle="Couldn't restore"
            saveReminderTime={(remindAt) => itemService.restoreItem(itemId, remindAt)}
            onRescheduled={onRestored}
            onClose={onClose}
        />
    );
}
