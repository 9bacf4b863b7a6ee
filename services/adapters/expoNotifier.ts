import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { parseItemNotificationId } from '../../utils/notificationIds';
import type { Clock } from '../interfaces/deviceAdapters';
import type { Notifier, ScheduledNotification } from '../interfaces/notifier';
import { createNotificationLink, parseLinkedItemId } from './notificationLinks';
import { getExactAlarmStatus, getPermissionStatus, requestExactAlarmPermission } from './notificationPermissions';
import { createResponseSource } from './notificationResponses';
import {
    CATEGORY_ID,
    CHANNEL_ID,
    configureForegroundPresentation,
    registerChannelAndCategory,
} from './notificationSetup';

// iOS keeps the 64 most recently added requests, and Android rejects an app's 501st alarm.
const IOS_MAX_PENDING_COUNT = 62;
const ANDROID_MAX_PENDING_COUNT = 450;

/**
 * iOS lists a date trigger as an interval without its start, so the time is stored in `data`. A snooze that Swift
 * scheduled keeps the `data` of the original request, and only its identifier has the later time.
 */
function getFireTime({ identifier, content }: Notifications.NotificationRequest): number {
    return Math.max(Number(content.data?.fireAt ?? 0), parseItemNotificationId(identifier)?.remindAt ?? 0);
}

function convertRequest(request: Notifications.NotificationRequest): ScheduledNotification {
    return {
        notificationId: request.identifier,
        itemId: parseLinkedItemId(request.content.data?.url),
        title: request.content.title ?? '',
        body: request.content.body ?? '',
        fireAt: getFireTime(request),
    };
}

export function createExpoNotifier(clock: Clock): Notifier {
    let isRegistered = false;

    async function ensureRegistration(): Promise<void> {
        if (isRegistered) return;
        await registerChannelAndCategory();
        isRegistered = true;
    }

    configureForegroundPresentation();

    return {
        ...createResponseSource(clock),
        maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
        async schedule(itemId, title, body, at, notificationId) {
            await ensureRegistration();
            await Notifications.scheduleNotificationAsync({
                identifier: notificationId,
                content: {
                    title,
                    body,
                    sound: true,
                    threadIdentifier: CHANNEL_ID,
                    data: { url: createNotificationLink(itemId), fireAt: at },
                    ...(itemId !== null && { categoryIdentifier: CATEGORY_ID }),
                },
                trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
            });
        },
        cancel: Notifications.cancelScheduledNotificationAsync,
        cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
        permissionStatus: getPermissionStatus,
        async requestPermission() {
            await ensureRegistration();
            await Notifications.requestPermissionsAsync({ android: {}, ios: { allowAlert: true, allowSound: true } });
            return getPermissionStatus();
        },
        async listScheduledNotifications() {
            const requests = await Notifications.getAllScheduledNotificationsAsync();
            return requests.map(convertRequest);
        },
        async listPresentedNotificationIds() {
            const notifications = await Notifications.getPresentedNotificationsAsync();
            return notifications.map(({ request }) => request.identifier);
        },
        dismissNotification: Notifications.dismissNotificationAsync,
        getExactAlarmStatus,
        requestExactAlarmPermission,
    };
}
