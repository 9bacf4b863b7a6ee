import type {
    ExactAlarmStatus,
    NotificationResponse,
    Notifier,
    PermissionStatus,
    ScheduledNotification,
} from '../../services/interfaces/notifier';
import type { Unsubscribe } from '../../utils/eventEmitter';

export type DevicePlatform = 'ios' | 'android';

export interface PendingRequest {
    notification: ScheduledNotification;
    /** Null for a request that Android still lists but has no alarm for. */
    alarmAt: number | null;
}

/** Immutable and serializable as JSON. */
export interface FakeNotifierState {
    permissionStatus: PermissionStatus;
    promptResult: 'granted' | 'denied';
    exactAlarmStatus: ExactAlarmStatus;
    /** In the order in which they were added. */
    pendingRequests: PendingRequest[];
    deliveredNotifications: ScheduledNotification[];
    presentedNotifications: ScheduledNotification[];
    queuedResponses: NotificationResponse[];
}

export interface FakeNotifier extends Notifier {
    /** Only 'undetermined' lets `requestPermission` prompt. On Android, revoking the permission clears the alarms. */
    setPermissionStatus(status: PermissionStatus): void;
    setPromptResult(result: FakeNotifierState['promptResult']): void;
    /** A request scheduled while 'denied' is delivered one hour late. Revoking the permission clears the alarms. */
    setExactAlarmStatus(status: ExactAlarmStatus): void;
    /** Returns every notification that was ever shown, oldest first. */
    listDeliveredNotifications(): ScheduledNotification[];
    listPresentedNotifications(): ScheduledNotification[];
    /** Queues the response, reports it to the listeners and returns it. */
    respondToNotification(notificationId: string, type: NotificationResponse['type']): NotificationResponse;
    /** Android clears the alarms and the tray but keeps listing the requests. iOS is unaffected. */
    forceStop(): void;
    /** Advances the clock while the device is off. Android drops the requests that came due and restores the rest. */
    rebootDevice(downtimeMs: number): void;
    getState(): FakeNotifierState;
    subscribeToState(listener: () => void): Unsubscribe;
}
