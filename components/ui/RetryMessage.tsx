import { LabelButton } from './LabelButton';
import { ScreenScrollView } from './ScreenScrollView';
import { StatusMessage } from './StatusMessage';

interface RetryMessageProps {
    title: string;
    description?: string;
    onRetry: () => void;
}

/** Replaces the content of a screen that failed to load. */
export function RetryMessage({
    title,
    description = 'Everything you saved is still on this phone.',
    onRetry,
}: RetryMessageProps) {
    return (
        <ScreenScrollView>
            <StatusMessage icon="alert-circle-outline" color="danger" title={title} description={description}>
                <LabelButton label="Try again" icon="refresh" onPress={onRetry} />
            </StatusMessage>
        </ScreenScrollView>
    );
}
