import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconAppearance } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { ColorName } from './themeTokens';

const ROW_CLASSES = 'min-h-control flex-row items-center gap-3 px-3 py-2';

interface GroupedListRowProps extends IconAppearance {
    label: string;
    labelColor?: ColorName;
    /** Shown after `label`, separated by a dot. */
    detail?: string;
    trailing?: ReactNode;
    /** Defaults to the visible `label` and `detail`. */
    accessibilityLabel?: string;
    onPress?: () => void;
}

export function GroupedListRow({
    icon,
    color,
    label,
    labelColor,
    detail,
    trailing,
    accessibilityLabel,
    onPress,
}: GroupedListRowProps) {
    const detailSuffix = detail ? ` · ${detail}` : '';
    const content = (
        <>
            <IconTile icon={icon} color={color} size="small" />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-3 gap-y-1">
                <AppText variant="title" color={labelColor} className="shrink">
                    {label}
                    {detailSuffix !== '' && <AppText color="subtle">{detailSuffix}</AppText>}
                </AppText>
                {trailing}
            </View>
        </>
    );

    if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel ?? label + detailSuffix}
            onPress={onPress}
            className={`${ROW_CLASSES} active:bg-raised`}
        >
            {content}
        </Pressable>
    );
}
