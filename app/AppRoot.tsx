import { useEffect } from 'react';

import { CaptureHost } from '../components/capture/CaptureHost';
import { RootStack } from '../components/navigation/RootStack';
import { useAdapters, useServices } from '../hooks/useAppContext';
import { useCaptureQueue } from '../hooks/useCaptureQueue';
import type { Services } from '../services/createServices';
import type { AppDependencies } from './appDependencies';
import { RootProviders } from './RootProviders';

function runLaunchMaintenance(services: Services) {
    return services.maintenanceService.runMaintenance('launch');
}

function AppContent() {
    const { captureActivity, clipboard, logError } = useAdapters();
    const { maintenanceService } = useServices();
    const captureQueue = useCaptureQueue({ receivesShares: captureActivity === null });

    useEffect(() => maintenanceService.startForegroundMaintenance(), [maintenanceService]);

    async function handleAddPress() {
        const text = await clipboard.readText().catch((error: unknown) => {
            logError(error);
            return '';
        });
        const { requests, enqueueRequest } = captureQueue.getState();
        // A double tap reads the clipboard twice before the sheet covers the button.
        if (requests.length === 0) enqueueRequest({ payload: { text }, source: 'manual' });
    }

    return (
        <>
            <RootStack onAddPress={handleAddPress} />
            <CaptureHost captureQueue={captureQueue} />
        </>
    );
}

interface AppRootProps {
    dependencies: AppDependencies;
}

export function AppRoot({ dependencies }: AppRootProps) {
    return (
        <RootProviders
            dependencies={dependencies}
            prepareLaunch={runLaunchMaintenance}
            onFirstScreen={dependencies.adapters.appLifecycle.hideSplashScreen}
        >
            <AppContent />
        </RootProviders>
    );
}
