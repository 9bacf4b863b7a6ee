import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import type { ColorName } from './themeTokens';
import { getTintColor } from './tintColor';

interface ValueBadgeProps {
    label: string;
    icon?: IconName;
    color?: ColorName;
    size?: 'small' | 'large';
}

export function ValueBadge({ label, icon, color = 'foreground', size = 'large' }: ValueBadgeProps) {
    const isSmall = size === 'small';
    return (
        <View
            className={clsx(
                'max-w-full flex-row items-center gap-1 rounded-badge',
                isSmall ? 'px-2 py-[3px]' : 'px-2.5 py-1.5',
            )}
            style={{ backgroundColor: getTintColor(color) }}
        >
            {icon && <AppIcon name={icon} size={13} color={color} />}
            <AppText variant={isSmall ? 'badge' : 'title'} color={color} className="shrink">
                {label}
            </AppText>
        </View>
    );
}
