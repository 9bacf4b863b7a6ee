import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const COLOR_CLASSES = {
    warning: 'border-warning/30 bg-warning/10',
    danger: 'border-danger/30 bg-danger/10',
    success: 'border-success/30 bg-success/10',
    accentText: 'border-accent/40 bg-accent/10',
};

interface NoticeBannerProps {
    icon: IconName;
    color: keyof typeof COLOR_CLASSES;
    title: string;
    description: string;
    /** Makes the whole banner a button. */
    action?: { label: string; onPress: () => void };
}

export function NoticeBanner({ icon, color, title, description, action }: NoticeBannerProps) {
    useAnnouncement(title);
    const isLargeText = useIsLargeText();
    const className = clsx(
        'gap-3 rounded-row border px-3 py-2',
        !isLargeText && 'flex-row items-center',
        COLOR_CLASSES[color],
    );
    const content = (
        <>
            <IconTile icon={icon} color={color} size="small" />
            <View className="shrink grow">
                <AppText variant="title">{title}</AppText>
                <AppText variant="caption" color="muted">
                    {description}
                </AppText>
            </View>
        </>
    );

    if (!action) return <View className={className}>{content}</View>;
    return (
        <Pressable
            role="button"
            aria-label={`${title}. ${description} ${action.label}`}
            onPress={action.onPress}
            className={`${className} active:opacity-70`}
        >
            {content}
            <AppText variant="title" color={color} className="shrink-0 pr-1">
                {action.label}
            </AppText>
        </Pressable>
    );
}
