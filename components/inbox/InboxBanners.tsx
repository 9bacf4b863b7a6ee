import { View } from 'react-native';

import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import { formatCount } from '../../utils/countLabels';
import { NoticeBanner } from '../ui/NoticeBanner';

interface InboxBannersProps {
    expiredCount: number;
    onDismissExpiredCount: () => void;
}

export function InboxBanners({ expiredCount, onDismissExpiredCount }: InboxBannersProps) {
    const { notifications, exactAlarms, enableNotifications, enableExactAlarms } = useReminderPermissions();
    const areRemindersOff = notifications === 'denied';
    const mayRemindersBeLate = notifications === 'granted' && exactAlarms === 'denied';
    if (!areRemindersOff && !mayRemindersBeLate && expiredCount === 0) return null;

    return (
        <View className="gap-rowGap pt-3.5">
            {areRemindersOff && (
                <NoticeBanner
                    icon="notifications-off"
                    color="warning"
                    title="Reminders are off"
                    description="Your items are still saved."
                    action={{ label: 'Turn on', onPress: enableNotifications }}
                />
            )}
            {mayRemindersBeLate && (
                <NoticeBanner
                    icon="alarm"
                    color="warning"
                    title="Reminders may be late"
                    description="Android can delay them by an hour."
                    action={{ label: 'Fix', onPress: enableExactAlarms }}
                />
            )}
            {expiredCount > 0 && (
                <NoticeBanner
                    icon="hourglass-outline"
                    color="accentText"
                    title={`${formatCount(expiredCount, 'item')} expired`}
                    description="Choose how long items stay in Settings."
                    action={{ label: 'OK', onPress: onDismissExpiredCount }}
                />
            )}
        </View>
    );
}
