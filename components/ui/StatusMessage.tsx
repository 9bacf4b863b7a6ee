import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconAppearance } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusMessageProps extends IconAppearance {
    title: string;
    description: string;
    /** The controls under the description. */
    children?: ReactNode;
}

/** An empty or error state, centered in the space that its parent has left. */
export function StatusMessage({ icon, color, title, description, children }: StatusMessageProps) {
    return (
        <View className="w-full max-w-80 grow items-center justify-center self-center py-6">
            <IconTile icon={icon} color={color} size="large" />
            <AppText variant="heading" role="heading" className="mt-5 text-center">
                {title}
            </AppText>
            <AppText color="muted" className="mt-2 max-w-full text-center">
                {description}
            </AppText>
            {children && <View className="mt-5 w-full items-center gap-3">{children}</View>}
        </View>
    );
}
