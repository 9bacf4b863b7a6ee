import { RetryMessage } from '../ui/RetryMessage';
import { ScreenLayout } from '../ui/ScreenLayout';

interface RenderErrorScreenProps {
    onRetry: () => void;
}

export function RenderErrorScreen({ onRetry }: RenderErrorScreenProps) {
    return (
        <ScreenLayout>
            <RetryMessage title="Something went wrong" onRetry={onRetry} />
        </ScreenLayout>
    );
}
