import { View } from 'react-native';

import { AppIcon } from '../../components/ui/AppIcon';
import { AppText } from '../../components/ui/AppText';
import { GroupedList } from '../../components/ui/GroupedList';
import { useDeviceStore } from '../runtime/deviceStore';
import { TrayNotification } from './TrayNotification';

interface NotificationTrayProps {
    onTap?: () => void;
}

export function NotificationTray({ onTap }: NotificationTrayProps) {
    const { presentedNotifications = [], pendingRequests = [] } = useDeviceStore((state) => state.notifierState);

    return (
        <GroupedList>
            {presentedNotifications.toReversed().map((notification) => (
                <TrayNotification key={notification.notificationId} notification={notification} onTap={onTap} />
            ))}
            <View className="flex-row items-center gap-2 px-3.5 py-3">
                <AppIcon name="hourglass-outline" size={15} color="subtle" />
                <AppText variant="caption" color="subtle" className="flex-1">
                    {pendingRequests.length === 0
                        ? 'No alert is pending.'
                        : `${pendingRequests.length} pending. Move the clock to deliver.`}
                </AppText>
            </View>
        </GroupedList>
    );
}
