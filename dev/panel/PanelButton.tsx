import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { AppIcon, type IconAppearance } from '../../components/ui/AppIcon';
import { AppText } from '../../components/ui/AppText';

interface PanelButtonProps extends Partial<IconAppearance> {
    label: string;
    disabled?: boolean;
    onPress: () => void;
}

/** A compact button that shares the width of its row with its siblings. */
export function PanelButton({ label, icon, color, disabled, onPress }: PanelButtonProps) {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            onPress={onPress}
            className={clsx(
                'min-h-touch grow flex-row items-center justify-center gap-1.5 rounded-tile bg-raised/60 px-2.5 hover:bg-raised active:opacity-70',
                disabled && 'opacity-40',
            )}
        >
            {icon && <AppIcon name={icon} size={16} color={color} />}
            <AppText variant="badge">{label}</AppText>
        </Pressable>
    );
}
