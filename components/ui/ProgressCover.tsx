import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { LabelButton } from './LabelButton';
import { ProgressMessage } from './ProgressMessage';

const SPINNER_DELAY_MS = 250;

interface ProgressCoverProps {
    title: string;
    detail?: string;
    onCancel?: () => void;
}

/** Blocks touches on its parent at once, and shows a spinner only if it stays mounted for `SPINNER_DELAY_MS`. */
export function ProgressCover({ title, detail, onCancel }: ProgressCoverProps) {
    const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

    useEffect(() => {
        const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    return (
        <View className="absolute inset-0" collapsable={false}>
            {isSpinnerVisible && (
                <View className="flex-1 items-center justify-center bg-scrim">
                    <View aria-live="polite" className="min-w-48 rounded-dialog border border-outline bg-surface px-6">
                        <ProgressMessage title={title} detail={detail} />
                        {onCancel && (
                            <LabelButton label="Cancel" variant="secondary" className="-mt-4 mb-6" onPress={onCancel} />
                        )}
                    </View>
                </View>
            )}
        </View>
    );
}
