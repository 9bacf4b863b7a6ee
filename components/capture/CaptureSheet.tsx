import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCaptureForm } from '../../hooks/useCaptureForm';
import { useCaptureSave } from '../../hooks/useCaptureSave';
import type { CaptureDraft, CaptureOutcome, SharePayload, TypedInput } from '../../utils/captureTypes';
import type { ReminderChoice } from '../../utils/presetLabels';
import { CustomTimePicker } from '../scheduling/CustomTimePicker';
import { BottomSheet } from '../ui/BottomSheet';
import { DialogBox } from '../ui/DialogBox';
import { Overlay } from '../ui/Overlay';
import { ProgressCover } from '../ui/ProgressCover';
import { showToast } from '../ui/ToastHost';
import { CaptureFormView } from './CaptureFormView';
import { DuplicatePrompt } from './DuplicatePrompt';
import { ExactAlarmOffer } from './ExactAlarmOffer';

interface CaptureSheetProps {
    /** Null starts with the text field. */
    initialDraft: CaptureDraft | null;
    initialTypedInput?: TypedInput;
    /** When set, the sheet offers the text field and the file pickers as other sources. */
    onPayloadPicked?: (payload: SharePayload, typedInput: TypedInput) => void;
    onClose: (outcome: CaptureOutcome) => void;
}

export function CaptureSheet({ initialDraft, initialTypedInput, onPayloadPicked, onClose }: CaptureSheetProps) {
    const form = useCaptureForm(initialDraft, initialTypedInput);
    const [outcome, setOutcome] = useState<CaptureOutcome | null>(null);
    const [isCustomPickerOpen, setIsCustomPickerOpen] = useState(false);
    const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
    const { step, savingEntryNumber, startSave, resolveDuplicate } = useCaptureSave({
        onSaved: handleSaved,
        onFailed(failures, savedCount) {
            setIsCustomPickerOpen(false);
            form.applySaveFailures(failures, savedCount);
        },
    });

    function handleSaved(reminder: ReminderChoice) {
        showToast('success', 'Saved', reminder.label);
        setOutcome('saved');
    }

    async function handleTimeSelect(reminder: ReminderChoice) {
        Keyboard.dismiss();
        const entries = await form.resolveEntries();
        if (entries.length === 0) setIsCustomPickerOpen(false);
        else await startSave({ entries, title: form.typedInput.title, reminder });
    }

    function handleDismissAttempt() {
        if (savingEntryNumber !== null || outcome !== null) return;
        if (step.name === 'exactAlarmOffer') handleSaved(step.reminder);
        else if (form.hasTypedInput) setIsDiscardDialogOpen(true);
        else setOutcome('dismissed');
    }

    function handleDiscard() {
        setIsDiscardDialogOpen(false);
        setOutcome('dismissed');
    }

    function getTitle() {
        if (step.name === 'duplicate') return 'Already in inbox, update time?';
        if (step.name === 'exactAlarmOffer') return 'One more thing';
        if (isCustomPickerOpen) return 'Pick a time';
        return form.entries.length > 1 ? `Save ${form.entries.length} items` : 'Save for later';
    }

    function renderBody() {
        if (step.name === 'duplicate') {
            return (
                <DuplicatePrompt
                    duplicate={step.duplicate}
                    newRemindAt={step.request.reminder.remindAt}
                    onResolve={resolveDuplicate}
                />
            );
        }
        if (step.name === 'exactAlarmOffer') return <ExactAlarmOffer onAnswered={() => handleSaved(step.reminder)} />;
        if (isCustomPickerOpen) return <CustomTimePicker onConfirm={handleTimeSelect} />;
        return (
            <CaptureFormView
                form={form}
                onPayloadPicked={onPayloadPicked}
                onTimeSelect={handleTimeSelect}
                onCustomPress={() => setIsCustomPickerOpen(true)}
                onClose={handleDiscard}
            />
        );
    }

    return (
        <>
            <BottomSheet
                title={getTitle()}
                isClosing={outcome !== null}
                hasCloseButton={form.canSave}
                onDismissAttempt={handleDismissAttempt}
                onBack={isCustomPickerOpen && step.name === 'editing' ? () => setIsCustomPickerOpen(false) : undefined}
                onClose={() => onClose(outcome ?? 'dismissed')}
            >
                {renderBody()}
            </BottomSheet>
            {savingEntryNumber !== null && (
                <ProgressCover
                    title="Saving"
                    detail={form.entries.length > 1 ? `${savingEntryNumber} of ${form.entries.length}` : undefined}
                />
            )}
            {isDiscardDialogOpen && (
                <Overlay>
                    <DialogBox
                        icon="trash-outline"
                        title="Discard what you typed?"
                        description="Pick a time to keep it."
                        confirmLabel="Discard"
                        isDestructive
                        onConfirm={handleDiscard}
                        onCancel={() => setIsDiscardDialogOpen(false)}
                    />
                </Overlay>
            )}
        </>
    );
}
