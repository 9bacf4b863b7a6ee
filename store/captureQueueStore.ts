import { createStore } from 'zustand';

import type { CaptureOutcome, SharePayload, TypedInput } from '../utils/captureTypes';

export interface CaptureInput {
    payload: SharePayload;
    /** 'manual' is the "+" button. A 'provisionalShare' is replaced by the next request. */
    source: 'manual' | 'share' | 'provisionalShare';
    /** What the user typed in the request that this one replaces. */
    typedInput?: TypedInput;
}

interface CaptureRequest extends CaptureInput {
    requestId: number;
    endCapture: () => void;
}

interface CaptureQueueState {
    /** The first request is on screen. */
    requests: CaptureRequest[];
    lastOutcome: CaptureOutcome | null;
    enqueueRequest(input: CaptureInput): void;
    replaceActiveRequest(input: CaptureInput): void;
    finishActiveRequest(outcome: CaptureOutcome): void;
    clearRequests(): void;
}

export type CaptureQueueStore = ReturnType<typeof createCaptureQueueStore>;

/** `beginCapture` protects a payload's temporary files until the function that it returns is called. */
export function createCaptureQueueStore(beginCapture: (payload: SharePayload) => () => void) {
    let requestCount = 0;

    function createRequest(input: CaptureInput): CaptureRequest {
        requestCount += 1;
        return { ...input, requestId: requestCount, endCapture: beginCapture(input.payload) };
    }

    return createStore<CaptureQueueState>((set, get) => {
        function setRequests(requests: CaptureRequest[]) {
            const removedRequests = get().requests.filter((request) => !requests.includes(request));
            set({ requests });
            for (const request of removedRequests) request.endCapture();
        }

        return {
            requests: [],
            lastOutcome: null,
            enqueueRequest(input) {
                const keptRequests = get().requests.filter((request) => request.source !== 'provisionalShare');
                setRequests([...keptRequests, createRequest(input)]);
            },
            replaceActiveRequest: (input) => setRequests([createRequest(input), ...get().requests.slice(1)]),
            finishActiveRequest(outcome) {
                set({ lastOutcome: outcome });
                setRequests(get().requests.slice(1));
            },
            clearRequests: () => setRequests([]),
        };
    });
}
