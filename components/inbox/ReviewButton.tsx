import { Pressable } from 'react-native';

import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

interface ReviewButtonProps {
    onPress: () => void;
}

export function ReviewButton({ onPress }: ReviewButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label="Review"
            onPress={onPress}
            className="min-h-touch flex-row items-center gap-1 pl-4 active:opacity-60"
        >
            <AppText variant="title" color="accentText">
                Review
            </AppText>
            <AppIcon name="chevron-forward" size={15} color="accentText" />
        </Pressable>
    );
}
