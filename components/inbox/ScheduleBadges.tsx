import { View } from 'react-native';

import type { ScheduleLabels } from '../../utils/scheduleLabels';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { ValueBadge } from '../ui/ValueBadge';

export function ScheduleBadges({ isDue, reminderLabel, isExpiringSoon, expiryLabel }: ScheduleLabels) {
    return (
        <View className="mt-1.5 flex-row flex-wrap items-center gap-2.5 gap-y-1">
            <ValueBadge
                size="small"
                label={reminderLabel}
                icon={isDue ? 'notifications' : 'time-outline'}
                color={isDue ? 'accentText' : 'muted'}
            />
            {expiryLabel !== null && (
                <View className="max-w-full flex-row items-center gap-1">
                    {isExpiringSoon && <AppIcon name="hourglass-outline" size={13} color="warning" />}
                    <AppText
                        variant={isExpiringSoon ? 'badge' : 'footnote'}
                        color={isExpiringSoon ? 'warning' : 'subtle'}
                        className="shrink"
                    >
                        {expiryLabel}
                    </AppText>
                </View>
            )}
        </View>
    );
}
