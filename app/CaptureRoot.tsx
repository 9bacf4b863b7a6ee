import { useEffect } from 'react';
import { useStore } from 'zustand';

import { CaptureHost } from '../components/capture/CaptureHost';
import { ProgressCover } from '../components/ui/ProgressCover';
import { TOAST_DURATIONS_MS } from '../components/ui/ToastHost';
import { useAppContext } from '../hooks/useAppContext';
import { useCaptureQueue } from '../hooks/useCaptureQueue';
import type { AppDependencies } from './appDependencies';
import { RootProviders } from './RootProviders';

function CaptureContent() {
    const { adapters, services } = useAppContext();
    const captureQueue = useCaptureQueue({ receivesShares: true });
    const hasRequest = useStore(captureQueue, (state) => state.requests.length > 0);
    const lastOutcome = useStore(captureQueue, (state) => state.lastOutcome);

    // A reload between the last sheet and finishActivity would leave an invisible activity over the sending app.
    useEffect(() => services.maintenanceService.blockReload(), [services]);

    // Returns to the sending app after the toast and the scheduling, unless another share arrives first.
    useEffect(() => {
        if (hasRequest || lastOutcome === null) return;
        let isQueueEmpty = true;
        async function finishActivityWhenIdle() {
            await services.waitUntilIdle();
            if (isQueueEmpty) adapters.captureActivity?.finishActivity();
        }
        const delayMs = lastOutcome === 'saved' ? TOAST_DURATIONS_MS.success : 0;
        const timeoutId = setTimeout(() => void finishActivityWhenIdle(), delayMs);
        return () => {
            isQueueEmpty = false;
            clearTimeout(timeoutId);
        };
    }, [adapters, hasRequest, lastOutcome, services]);

    // The share arrives only after its files have been copied to the cache.
    if (!hasRequest && lastOutcome === null) {
        return <ProgressCover title="Getting ready" onCancel={() => adapters.captureActivity?.finishActivity()} />;
    }
    return <CaptureHost captureQueue={captureQueue} />;
}

interface CaptureRootProps {
    dependencies: AppDependencies;
}

/** The root of Android's translucent capture activity. It loads no list and runs no sweep. */
export function CaptureRoot({ dependencies }: CaptureRootProps) {
    return (
        <RootProviders dependencies={dependencies}>
            <CaptureContent />
        </RootProviders>
    );
}
