import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeadingProps {
    title: string;
    itemCount?: number;
    action?: ReactNode;
}

export function SectionHeading({ title, itemCount, action }: SectionHeadingProps) {
    return (
        <View className="mt-1.5 min-h-touch flex-row flex-wrap content-center items-center gap-2 px-1">
            <AppText variant="title" color="muted" role="heading">
                {title}
            </AppText>
            {itemCount !== undefined && <AppText color="subtle">{itemCount}</AppText>}
            {action && <View className="ml-auto">{action}</View>}
        </View>
    );
}
