import { useState } from 'react';

import type { CaptureDraft, CaptureEntry, CaptureErrorCode, CaptureFailure, TypedInput } from '../utils/captureTypes';
import { useServices } from './useAppContext';

export type CaptureForm = ReturnType<typeof useCaptureForm>;

const RETRYABLE_CODES: CaptureErrorCode[] = ['storageFull', 'saveFailed'];

/** The editable content of the capture sheet. A null `initialDraft` starts with the text field. */
export function useCaptureForm(initialDraft: CaptureDraft | null, initialTypedInput?: TypedInput) {
    const { captureService } = useServices();
    const [entries, setEntries] = useState(initialDraft?.entries ?? []);
    const [refusals, setRefusals] = useState(initialDraft?.refusals ?? []);
    const [hasTextField, setHasTextField] = useState(initialDraft === null);
    const [typedText, setTypedText] = useState(initialTypedInput?.text ?? '');
    const [editedTitle, setEditedTitle] = useState(initialTypedInput?.title);
    const [errorCode, setErrorCode] = useState<CaptureErrorCode | null>(null);
    const [savedCount, setSavedCount] = useState(0);

    function changeTypedText(text: string) {
        setEntries([]);
        setRefusals([]);
        setErrorCode(null);
        setHasTextField(true);
        setTypedText(text);
    }

    /** Returns an empty array, and sets `errorCode`, when the typed text is refused. */
    async function resolveEntries(): Promise<CaptureEntry[]> {
        if (!hasTextField) return entries;
        const draft = await captureService.prepareCapture({ text: typedText });
        setErrorCode(draft.refusals[0]?.code ?? null);
        return draft.entries;
    }

    /** Keeps the entries that can be tried again, and lists the other failures as refusals. */
    function applySaveFailures(failures: CaptureFailure[], newSavedCount: number) {
        const retryableFailures = failures.filter(({ code }) => RETRYABLE_CODES.includes(code));
        const newRefusals = failures
            .filter(({ code }) => !RETRYABLE_CODES.includes(code))
            .map(({ entry, code }) => ({ code, fileName: 'fileName' in entry ? entry.fileName : null }));
        setEntries(retryableFailures.map(({ entry }) => entry));
        setRefusals([...refusals, ...newRefusals]);
        setErrorCode(retryableFailures[0]?.code ?? null);
        setSavedCount(savedCount + newSavedCount);
    }

    return {
        entries,
        refusals,
        hasTextField,
        typedInput: { text: typedText, title: editedTitle },
        title: editedTitle ?? entries[0]?.defaultTitle ?? '',
        errorCode,
        /** The number of entries that a partly failed save has stored. */
        savedCount,
        hasTypedInput: Boolean(typedText.trim() || editedTitle?.trim()),
        canSave: hasTextField || entries.length > 0,
        changeTitle: setEditedTitle,
        changeTypedText,
        showTextField: () => changeTypedText(typedText),
        removeEntry: (entryId: string) => setEntries(entries.filter((entry) => entry.id !== entryId)),
        resolveEntries,
        applySaveFailures,
    };
}
