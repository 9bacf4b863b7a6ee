import { Component, type ReactNode } from 'react';

import { RenderErrorScreen } from '../components/screens/RenderErrorScreen';
import type { DeviceAdapters } from '../services/interfaces/deviceAdapters';

interface RenderErrorBoundaryProps {
    adapters: DeviceAdapters;
    children: ReactNode;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    override componentDidCatch(error: unknown) {
        this.props.adapters.logError(error);
        this.props.adapters.appLifecycle.hideSplashScreen();
    }

    override render() {
        if (!this.state.hasError) return this.props.children;
        return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
}
