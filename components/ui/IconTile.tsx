import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppIcon, type IconAppearance } from './AppIcon';
import { getTintColor } from './tintColor';

const TILE_SIZES = {
    small: { className: 'h-8 w-8 rounded-[10px]', iconSize: 18 },
    medium: { className: 'h-touch w-touch rounded-tile', iconSize: 22 },
    large: { className: 'h-24 w-24 rounded-sheet', iconSize: 44 },
};

interface IconTileProps extends IconAppearance {
    size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, color, size = 'medium' }: IconTileProps) {
    const { className, iconSize } = TILE_SIZES[size];
    return (
        <View
            className={clsx('items-center justify-center', className)}
            style={{ backgroundColor: getTintColor(color) }}
        >
            <AppIcon name={icon} size={iconSize} color={color} />
        </View>
    );
}
