import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorName } from './themeTokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon together with the color that identifies it. */
export interface IconAppearance {
    icon: IconName;
    color: ColorName;
}

interface AppIconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the enclosing control provides the accessibility label. */
export function AppIcon({ name, size = 22, color = 'muted' }: AppIconProps) {
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
