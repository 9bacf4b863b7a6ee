import '../global.css';

import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '../components/ui/Overlay';
import { ToastHost } from '../components/ui/ToastHost';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { StartupGate, type StartupGateProps } from './StartupGate';

/** The providers that both roots need. */
export function RootProviders({ dependencies, prepareLaunch, onFirstScreen, children }: StartupGateProps) {
    function handleRenderError(error: unknown) {
        dependencies.adapters.logError(error);
        onFirstScreen?.();
    }

    return (
        <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
            <StatusBar style="light" />
            <RenderErrorBoundary onError={handleRenderError}>
                <StartupGate dependencies={dependencies} prepareLaunch={prepareLaunch} onFirstScreen={onFirstScreen}>
                    <OverlayHost>{children}</OverlayHost>
                    <ToastHost />
                </StartupGate>
            </RenderErrorBoundary>
        </GestureHandlerRootView>
    );
}
