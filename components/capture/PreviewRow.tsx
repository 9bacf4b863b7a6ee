import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import type { ColorName } from '../ui/themeTokens';

interface PreviewRowProps {
    tile: ReactNode;
    heading: string;
    detail: string;
    detailColor?: ColorName;
}

export function PreviewRow({ tile, heading, detail, detailColor = 'subtle' }: PreviewRowProps) {
    return (
        <View className="flex-1 flex-row items-center gap-3">
            {tile}
            <View className="flex-1">
                <AppText variant="title" numberOfLines={1} ellipsizeMode="middle" className="text-left">
                    {heading}
                </AppText>
                <AppText variant="caption" color={detailColor} numberOfLines={2} className="mt-px text-left">
                    {detail}
                </AppText>
            </View>
        </View>
    );
}
