import { Image, Pressable, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import type { NotificationResponse, ScheduledNotification } from '../../services/interfaces/notifier';
import { PanelButton } from './PanelButton';

interface TrayNotificationProps {
    notification: ScheduledNotification;
    onTap?: () => void;
}

export function TrayNotification({ notification, onTap }: TrayNotificationProps) {
    async function sendResponse(type: NotificationResponse['type']) {
        if (type === 'tap') onTap?.();
        await window.devControls.respondToNotification(notification.notificationId, type);
    }

    return (
        <View>
            <Pressable
                role="button"
                testID="tray-notification"
                onPress={() => sendResponse('tap')}
                className="flex-row items-center gap-3 p-3 active:opacity-70"
            >
                <Image
                    source={require('../../assets/icon.png')}
                    style={{ width: 36, height: 36, borderRadius: 9 }}
                    aria-hidden
                />
                <View className="flex-1">
                    <AppText variant="title" numberOfLines={1}>
                        {notification.title}
                    </AppText>
                    <AppText variant="caption" color="subtle" numberOfLines={2}>
                        {notification.body}
                    </AppText>
                </View>
            </Pressable>
            {notification.itemId !== null && (
                <View className="flex-row gap-2 px-3 pb-3">
                    <PanelButton label="Done" onPress={() => sendResponse('done')} />
                    <PanelButton label="Snooze 1h" onPress={() => sendResponse('snooze1h')} />
                </View>
            )}
        </View>
    );
}
