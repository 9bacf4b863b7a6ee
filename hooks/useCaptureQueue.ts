import { useEffect, useState } from 'react';

import { createCaptureQueueStore, type CaptureQueueStore } from '../store/captureQueueStore';
import { useAppContext } from './useAppContext';

/** Creates the calling root's capture queue. Exactly one root per platform `receivesShares`. */
export function useCaptureQueue({ receivesShares }: { receivesShares: boolean }): CaptureQueueStore {
    const { adapters, services } = useAppContext();
    const [captureQueue] = useState(() =>
        createCaptureQueueStore((payload) => services.captureService.beginCapture(payload)),
    );

    useEffect(() => {
        if (!receivesShares) return;
        return adapters.shareReceiver.subscribeToShares(({ payload, isProvisional }) => {
            captureQueue.getState().enqueueRequest({ payload, source: isProvisional ? 'provisionalShare' : 'share' });
        });
    }, [adapters, captureQueue, receivesShares]);

    useEffect(() => () => captureQueue.getState().clearRequests(), [captureQueue]);

    return captureQueue;
}
