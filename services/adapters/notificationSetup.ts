import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationAction } from '../interfaces/notifier';

export const CHANNEL_ID = 'reminders';
export const CATEGORY_ID = 'reminder';

export const ACTION_BUTTONS: { identifier: NotificationAction['type']; buttonTitle: string }[] = [
    { identifier: 'done', buttonTitle: 'Done' },
    { identifier: 'snooze1h', buttonTitle: 'Snooze 1h' },
];

/** The library's default handler also sets the badge, which the app does not use. */
export function configureForegroundPresentation(): void {
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });
}

/** Idempotent. Android keeps the user's changes to an existing channel. */
export async function registerChannelAndCategory(): Promise<void> {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Reminders',
            description: 'Tells you when it’s time to check something you saved',
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
    await Notifications.setNotificationCategoryAsync(
        CATEGORY_ID,
        ACTION_BUTTONS.map((button) => ({ ...button, options: { opensAppToForeground: false } })),
    );
}
