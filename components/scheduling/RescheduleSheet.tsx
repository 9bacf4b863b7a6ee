import { useRef, useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import type { ReminderChoice } from '../../utils/presetLabels';
import { BottomSheet } from '../ui/BottomSheet';
import { SheetContent } from '../ui/SheetContent';
import { showToast } from '../ui/ToastHost';
import { CustomTimePicker } from './CustomTimePicker';
import { PresetList } from './PresetList';

interface RescheduleSheetProps {
    title: string;
    successTitle: string;
    failureTitle: string;
    saveReminderTime: (remindAt: number) => Promise<void>;
    onRescheduled?: () => void;
    onClose: () => void;
}

/** Asks for a new reminder time and stores it. The sheet stays open when that fails. */
export function RescheduleSheet({
    title,
    successTitle,
    failureTitle,
    saveReminderTime,
    onRescheduled,
    onClose,
}: RescheduleSheetProps) {
    const { runUserAction } = useAppContext();
    const [isCustomPickerOpen, setIsCustomPickerOpen] = useState(false);
    const [isRescheduled, setIsRescheduled] = useState(false);
    const isLockedRef = useRef(false);

    async function handleSelect({ remindAt, label }: ReminderChoice) {
        if (isLockedRef.current) return;
        isLockedRef.current = true;
        if (!(await runUserAction(failureTitle, () => saveReminderTime(remindAt)))) {
            isLockedRef.current = false;
            return;
        }
        showToast('success', successTitle, label);
        setIsRescheduled(true);
        onRescheduled?.();
    }

    return (
        <BottomSheet
            title={title}
            isClosing={isRescheduled}
            onBack={isCustomPickerOpen ? () => setIsCustomPickerOpen(false) : undefined}
            onClose={onClose}
        >
            {isCustomPickerOpen ? (
                <CustomTimePicker onConfirm={handleSelect} />
            ) : (
                <SheetContent>
                    <PresetList onSelect={handleSelect} onCustomPress={() => setIsCustomPickerOpen(true)} />
                </SheetContent>
            )}
        </BottomSheet>
    );
}
