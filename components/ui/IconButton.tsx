import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import type { ColorName } from './themeTokens';

interface IconButtonProps {
    icon: IconName;
    accessibilityLabel: string;
    color?: ColorName;
    isFilled?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

export function IconButton({ icon, accessibilityLabel, color, isFilled, disabled, onPress }: IconButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            disabled={disabled}
            onPress={onPress}
            className={clsx(
                'h-touch w-touch items-center justify-center rounded-pill active:bg-raised',
                isFilled && 'bg-surface',
                disabled && 'opacity-40',
            )}
        >
            <AppIcon name={icon} color={color} />
        </Pressable>
    );
}
