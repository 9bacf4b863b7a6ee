import { DatabaseOpenError, isStorageFullError } from '../../utils/errors';
import { RetryMessage } from '../ui/RetryMessage';
import { ScreenLayout } from '../ui/ScreenLayout';

const DESCRIPTIONS = {
    damaged:
        'The file that holds them is damaged. Soonbox has not changed it. If this keeps happening, reinstall the app to start afresh.',
    newerVersion: 'They were saved by a newer version of Soonbox. Update the app to open them.',
    unavailable: 'Nothing was deleted. If this keeps happening, restart your phone.',
};

function getDescription(error: unknown): string {
    if (isStorageFullError(error)) return 'This phone is out of storage. Free up some space and try again.';
    return DESCRIPTIONS[error instanceof DatabaseOpenError ? error.code : 'unavailable'];
}

interface StartupErrorScreenProps {
    error: unknown;
    onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps) {
    return (
        <ScreenLayout>
            <RetryMessage title="Couldn't open your items" description={getDescription(error)} onRetry={onRetry} />
        </ScreenLayout>
    );
}
