import { createMockState, createNativeModule } from './nativeModule';
import { notificationCenter, serializeRequest, type NativeRequest } from './notificationCenter';
import { IS_ANDROID } from './platform';

type ActionType = 'done' | 'snooze1h';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const SNOOZE_DURATION_MS = 3_600_000;

const responses = createMockState(() => ({
    lastResponse: null as object | null,
    queuedActions: [] as { type: ActionType; notificationId: string; respondedAt: number }[],
}));

const emitterModule = createNativeModule({
    getLastNotificationResponse: () => responses.lastResponse,
    clearLastNotificationResponse: clearLastResponse,
});

const actionQueueModule = createNativeModule({
    listActions: () => [...responses.queuedActions],
    removeAction(notificationId: string) {
        responses.queuedActions = responses.queuedActions.filter((action) => action.notificationId !== notificationId);
    },
});

/** The last response is held in process memory, unlike the iOS action queue. */
export function clearLastResponse(): void {
    responses.lastResponse = null;
}

/** Reproduces the local Swift module. */
function queueIosAction(request: NativeRequest, type: ActionType): void {
    const respondedAt = Date.now();
    responses.queuedActions.push({ type, notificationId: request.identifier, respondedAt });
    if (type === 'snooze1h') {
        const timestamp = respondedAt + SNOOZE_DURATION_MS;
        const identifier = request.identifier.replace(/\d+$/, String(timestamp));
        notificationCenter.pendingRequests.set(identifier, { ...request, identifier, trigger: { timestamp } });
    }
    actionQueueModule.emit('onActionQueued');
}

/** Taps a presented notification or one of its buttons. Returns the response in the form that Android's task gets. */
export function respondToNotification(identifier: string, type: ActionType | 'tap'): object {
    const request = notificationCenter.presentedRequests.get(identifier);
    if (!request) throw new Error(`identifier ${identifier} is not presented`);
    // Android's action buttons leave the notification in the tray.
    if (type === 'tap' || !IS_ANDROID) notificationCenter.presentedRequests.delete(identifier);
    if (type !== 'tap' && !IS_ANDROID) queueIosAction(request, type);
    const response = {
        actionIdentifier: type === 'tap' ? DEFAULT_ACTION_IDENTIFIER : type,
        notification: { request: serializeRequest(request) },
    };
    responses.lastResponse = response;
    emitterModule.emit('onDidReceiveNotificationResponse', response);
    return response;
}

export const notificationResponseModules = {
    ExpoNotificationsEmitter: emitterModule,
    NotificationActionQueue: IS_ANDROID ? undefined : actionQueueModule,
};
