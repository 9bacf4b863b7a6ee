import { useCallback, useEffect, type ReactNode } from 'react';

import { StartupErrorScreen } from '../components/screens/StartupErrorScreen';
import { AppContext } from '../hooks/useAppContext';
import { useAsyncResult } from '../hooks/useAsyncResult';
import type { Services } from '../services/createServices';
import type { AppDependencies } from './appDependencies';
import { createAppContextValue } from './createAppContextValue';
import { useAppFonts } from './useAppFonts';

export interface StartupGateProps {
    dependencies: AppDependencies;
    /** Runs after the services have loaded and before `children` render. */
    prepareLaunch?: (services: Services) => Promise<void>;
    /** Called once `children` or an error screen has rendered. */
    onFirstScreen?: () => void;
    children: ReactNode;
}

/** Renders nothing until fonts and services have loaded, then provides the app context. */
export function StartupGate({ dependencies, prepareLaunch, onFirstScreen, children }: StartupGateProps) {
    const { clock, logError } = dependencies.adapters;
    const areFontsReady = useAppFonts();

    const loadAppContext = useCallback(async () => {
        const services = await dependencies.loadServices();
        await prepareLaunch?.(services);
        return createAppContextValue(dependencies, services);
    }, [dependencies, prepareLaunch]);
    const [result, retryStartup] = useAsyncResult(loadAppContext, logError);
    const isLoading = result.status === 'loading' || !areFontsReady;

    useEffect(() => {
        if (!isLoading) onFirstScreen?.();
    }, [isLoading, onFirstScreen]);

    useEffect(() => {
        if (result.status !== 'loaded') return;
        return clock.subscribeToTicks(result.value.timeStore.getState().refreshTime);
    }, [clock, result]);

    if (isLoading) return null;
    if (result.status === 'failed') return <StartupErrorScreen error={result.error} onRetry={retryStartup} />;
    return <AppContext value={result.value}>{children}</AppContext>;
}
