import { Component, type ReactNode } from 'react';

import { RenderErrorScreen } from '../components/screens/RenderErrorScreen';

interface RenderErrorBoundaryProps {
    onError: (error: unknown) => void;
    children: ReactNode;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    override componentDidCatch(error: unknown) {
        this.props.onError(error);
    }

    override render() {
        if (!this.state.hasError) return this.props.children;
        return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
}
