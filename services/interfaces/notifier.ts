import type { Unsubscribe } from '../../utils/eventEmitter';

/** Android 13 and later report 'denied' before the first prompt. A blocked channel is also 'denied'. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type ExactAlarmStatus = 'granted' | 'denied' | 'notRequired';

export interface ScheduledNotification {
    notificationId: string;
    /** Null for a summary, which has no action buttons. */
    itemId: string | null;
    title: string;
    body: string;
    fireAt: number;
}

export interface NotificationTap {
    type: 'tap';
    notificationId: string;
    /** The item in the notification's deep link, or null for a summary. */
    itemId: string | null;
}

export interface NotificationAction {
    type: 'done' | 'snooze1h';
    notificationId: string;
    respondedAt: number;
}

export type NotificationResponse = NotificationTap | NotificationAction;

export interface Notifier {
    /** The number of requests that the app may keep pending on this platform. */
    maxPendingCount: number;
    /** Replaces a pending request with the same `notificationId`. `at` must be in the future. */
    schedule(itemId: string | null, title: string, body: string, at: number, notificationId: string): Promise<void>;
    /** An unknown `notificationId` is a no-op. Does not dismiss a delivered notification. */
    cancel(notificationId: string): Promise<void>;
    cancelAll(): Promise<void>;
    permissionStatus(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    listScheduledNotifications(): Promise<ScheduledNotification[]>;
    /** Returns the identifiers of the delivered notifications that are still in the system tray. */
    listPresentedNotificationIds(): Promise<string[]>;
    dismissNotification(notificationId: string): Promise<void>;
    getExactAlarmStatus(): Promise<ExactAlarmStatus>;
    /** Opens the system screen that grants exact alarms, and resolves when the user returns. */
    requestExactAlarmPermission(): Promise<void>;
    /** Reports responses while JavaScript runs. One action can be reported more than once. */
    subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
    /** Returns, oldest first, the responses that the system stored, including those from before this launch. */
    listQueuedResponses(): Promise<NotificationResponse[]>;
    /** A `response` that is not queued is a no-op. */
    removeQueuedResponse(response: NotificationResponse): Promise<void>;
}
