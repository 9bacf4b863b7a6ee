import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const VARIANTS = {
    primary: { backgroundClass: 'bg-accentFill', color: 'white' },
    secondary: { backgroundClass: 'bg-raised', color: 'foreground' },
    danger: { backgroundClass: 'bg-dangerFill', color: 'white' },
    light: { backgroundClass: 'bg-foreground', color: 'background' },
    plain: { backgroundClass: 'bg-transparent', color: 'foreground' },
    link: { backgroundClass: 'bg-transparent', color: 'accentText' },
} as const;

const SHAPE_CLASSES = {
    block: 'min-h-control gap-2 rounded-row px-4',
    pill: 'min-h-touch gap-1.5 rounded-pill px-[11px]',
};

interface LabelButtonProps {
    label: string;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    shape?: keyof typeof SHAPE_CLASSES;
    disabled?: boolean;
    className?: string;
    onPress: () => void;
}

export function LabelButton({
    label,
    icon,
    variant = 'primary',
    shape = 'block',
    disabled,
    className,
    onPress,
}: LabelButtonProps) {
    const { backgroundClass, color } = VARIANTS[variant];
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            className={clsx(
                'flex-row items-center justify-center py-1 active:opacity-70',
                SHAPE_CLASSES[shape],
                backgroundClass,
                disabled && 'opacity-40',
                className,
            )}
        >
            {icon && <AppIcon name={icon} size={19} color={color} />}
            <AppText
                variant="title"
                color={color}
                numberOfLines={shape === 'pill' ? 1 : undefined}
                className="shrink text-center"
            >
                {label}
            </AppText>
        </Pressable>
    );
}
