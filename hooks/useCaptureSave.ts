import { useRef, useState } from 'react';

import type { CaptureEntry, CaptureFailure, DuplicateLink } from '../utils/captureTypes';
import type { ReminderChoice } from '../utils/presetLabels';
import { useAppContext } from './useAppContext';

interface SaveRequest {
    entries: CaptureEntry[];
    /** The title that the user typed, if any. It applies when there is exactly one entry. */
    title?: string;
    reminder: ReminderChoice;
}

type CaptureStep =
    | { name: 'editing' }
    | { name: 'duplicate'; request: SaveRequest; duplicate: DuplicateLink }
    | { name: 'exactAlarmOffer'; reminder: ReminderChoice };

interface CaptureSaveOptions {
    onSaved: (reminder: ReminderChoice) => void;
    onFailed: (failures: CaptureFailure[], savedCount: number) => void;
}

/** The steps from a chosen time to a saved item. */
export function useCaptureSave({ onSaved, onFailed }: CaptureSaveOptions) {
    const { adapters, services, runUserAction, undoStore } = useAppContext();
    const { captureService, itemService } = services;
    const [step, setStep] = useState<CaptureStep>({ name: 'editing' });
    const [savingEntryNumber, setSavingEntryNumber] = useState<number | null>(null);
    // A ref, because the second tap of a double tap can arrive before the next render.
    const isLockedRef = useRef(false);

    function unlockAtStep(nextStep: CaptureStep) {
        isLockedRef.current = false;
        setStep(nextStep);
    }

    async function saveEntries({ entries, title, reminder }: SaveRequest, duplicateToUpdate?: DuplicateLink) {
        setSavingEntryNumber(1);
        const { savedItemIds, failures, shouldOfferExactAlarms } = await captureService.saveEntries({
            entries,
            title,
            remindAt: reminder.remindAt,
            duplicateToUpdate,
            onProgress: setSavingEntryNumber,
        });
        setSavingEntryNumber(null);

        if (failures.length > 0) {
            unlockAtStep({ name: 'editing' });
            onFailed(failures, savedItemIds.length);
        } else if (shouldOfferExactAlarms) {
            setStep({ name: 'exactAlarmOffer', reminder });
        } else {
            onSaved(reminder);
        }
    }

    async function findDuplicate(entries: CaptureEntry[]): Promise<DuplicateLink | null> {
        // An item whose deletion is pending must not be offered for an update.
        await undoStore.getState().commitPendingAction();
        try {
            return await captureService.findDuplicate(entries);
        } catch (error) {
            // Saving a copy is the outcome that loses nothing.
            adapters.logError(error);
            return null;
        }
    }

    async function startSave(request: SaveRequest) {
        if (isLockedRef.current) return;
        isLockedRef.current = true;
        const duplicate = await findDuplicate(request.entries);
        if (duplicate) unlockAtStep({ name: 'duplicate', request, duplicate });
        else await saveEntries(request);
    }

    async function updateDuplicate(request: SaveRequest, duplicate: DuplicateLink) {
        const title = request.entries.length === 1 ? request.title?.trim() : undefined;
        if (
            title &&
            !(await runUserAction("Couldn't update", () => itemService.renameItem(duplicate.item.id, title)))
        ) {
            isLockedRef.current = false;
            return;
        }
        await saveEntries(request, duplicate);
    }

    async function resolveDuplicate(resolution: 'update' | 'saveCopy') {
        if (isLockedRef.current || step.name !== 'duplicate') return;
        isLockedRef.current = true;
        if (resolution === 'update') await updateDuplicate(step.request, step.duplicate);
        else await saveEntries(step.request);
    }

    return { step, savingEntryNumber, startSave, resolveDuplicate };
}
