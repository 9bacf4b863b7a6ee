import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { FloatingBar } from '../ui/FloatingBar';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';

interface ViewerHeaderProps {
    title?: string;
    subtitle?: ReactNode;
    actions?: ReactNode;
    onBack: () => void;
}

export function ViewerHeader({ title, subtitle, actions, onBack }: ViewerHeaderProps) {
    return (
        <FloatingBar position="top">
            <FloatingPill className="shrink">
                <IconButton icon="arrow-back" accessibilityLabel="Back" onPress={onBack} />
                {title !== undefined && (
                    <View className="shrink pl-0.5 pr-4">
                        <AppText variant="title" role="heading" numberOfLines={1} className="text-left">
                            {title}
                        </AppText>
                        {subtitle}
                    </View>
                )}
            </FloatingPill>
            {actions && <FloatingPill>{actions}</FloatingPill>}
        </FloatingBar>
    );
}
