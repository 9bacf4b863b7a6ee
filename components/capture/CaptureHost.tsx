import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '../../hooks/useAppContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { CaptureInput, CaptureQueueStore } from '../../store/captureQueueStore';
import { Overlay } from '../ui/Overlay';
import { ProgressCover } from '../ui/ProgressCover';
import { CaptureSheet } from './CaptureSheet';

interface CaptureHostProps {
    captureQueue: CaptureQueueStore;
}

function ActiveCapture({ captureQueue, payload, source, typedInput }: CaptureHostProps & CaptureInput) {
    const { adapters, services } = useAppContext();
    const { replaceActiveRequest, finishActiveRequest } = captureQueue.getState();
    const prepareDraft = useCallback(() => services.captureService.prepareCapture(payload), [payload, services]);
    const [draftResult] = useAsyncResult(prepareDraft, adapters.logError);
    if (draftResult.status !== 'loaded') return <ProgressCover title="Getting ready" />;

    const isManual = source === 'manual';
    const isClipboardEmpty = isManual && draftResult.value.refusals[0]?.code === 'emptyContent' && !payload.files;
    return (
        <CaptureSheet
            initialDraft={isClipboardEmpty ? null : draftResult.value}
            initialTypedInput={typedInput}
            onPayloadPicked={
                isManual
                    ? (pickedPayload, latestTypedInput) =>
                          replaceActiveRequest({ payload: pickedPayload, source, typedInput: latestTypedInput })
                    : undefined
            }
            onClose={finishActiveRequest}
        />
    );
}

/** Shows the capture sheet for the first request in `captureQueue`. */
export function CaptureHost({ captureQueue }: CaptureHostProps) {
    const request = useStore(captureQueue, (state) => state.requests[0]);
    if (!request) return null;
    return (
        <Overlay>
            <ActiveCapture
                key={request.requestId}
                captureQueue={captureQueue}
                payload={request.payload}
                source={request.source}
                typedInput={request.typedInput}
            />
        </Overlay>
    );
}
