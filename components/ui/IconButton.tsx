import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import type { ColorName } from './themeTokens';

const VARIANT_CLASSES = {
    plain: 'h-touch w-touch rounded-pill active:bg-raised',
    filled: 'h-touch w-touch rounded-pill bg-surface active:bg-raised',
    block: 'h-control w-control rounded-row bg-raised active:opacity-70',
};

interface IconButtonProps {
    icon: IconName;
    accessibilityLabel: string;
    color?: ColorName;
    variant?: keyof typeof VARIANT_CLASSES;
    disabled?: boolean;
    onPress: () => void;
}

export function IconButton({ icon, accessibilityLabel, color, variant = 'plain', disabled, onPress }: IconButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            disabled={disabled}
            onPress={onPress}
            className={clsx('items-center justify-center', VARIANT_CLASSES[variant], disabled && 'opacity-40')}
        >
            <AppIcon name={icon} color={color} />
        </Pressable>
    );
}
