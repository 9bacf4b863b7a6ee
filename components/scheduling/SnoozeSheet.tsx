import { useServices } from '../../hooks/useAppContext';
import { RescheduleSheet } from './RescheduleSheet';

interface SnoozeSheetProps {
    itemIds: string[];
    onSnoozed: () => void;
    onClose: () => void;
}

export function SnoozeSheet({ itemIds, onSnoozed, onClose }: SnoozeSheetProps) {
    const { itemService } = useServices();
    return (
        <RescheduleSheet
            title="Snooze until"
            successTitle={itemIds.length === 1 ? 'Snoozed' : `Snoozed ${itemIds.length} items`}
            failureTitle="Couldn't snooze"
            saveReminderTime={(remindAt) => itemService.snoozeItems(itemIds, remindAt)}
            onRescheduled={onSnoozed}
            onClose={onClose}
        />
    );
}
