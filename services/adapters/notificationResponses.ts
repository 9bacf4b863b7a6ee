import { requireNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Clock } from '../interfaces/deviceAdapters';
import type { NotificationAction, NotificationResponse, Notifier } from '../interfaces/notifier';
import { parseLinkedItemId } from './notificationLinks';
import { ACTION_BUTTONS } from './notificationSetup';

/** The local Swift module that records actions durably, including those that start no JavaScript runtime. */
interface NotificationActionQueue {
    listActions(): NotificationAction[];
    removeAction(notificationId: string): void;
    addListener(eventName: 'onActionQueued', listener: () => void): Notifications.EventSubscription;
}

type ResponseSource = Pick<Notifier, 'subscribeToResponses' | 'listQueuedResponses' | 'removeQueuedResponse'>;

/** Reads identifiers only, because the payload of Android's task has no `content.data`. Returns null for a tap. */
export function parseAction(
    response: Notifications.NotificationResponse,
    respondedAt: number,
): NotificationAction | null {
    const button = ACTION_BUTTONS.find(({ identifier }) => identifier === response.actionIdentifier);
    if (!button) return null;
    return { type: button.identifier, notificationId: response.notification.request.identifier, respondedAt };
}

export function createResponseSource(clock: Clock): ResponseSource {
    const iosActionQueue =
        Platform.OS === 'ios' ? requireNativeModule<NotificationActionQueue>('NotificationActionQueue') : null;

    function parseResponse(response: Notifications.NotificationResponse): NotificationResponse | null {
        if (response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
            const { identifier, content } = response.notification.request;
            return { type: 'tap', notificationId: identifier, itemId: parseLinkedItemId(content.data?.url) };
        }
        // Only the queue has the `respondedAt` from which Swift computed the identifier of the snoozed request.
        return iosActionQueue ? null : parseAction(response, clock.getCurrentTime());
    }

    function getLastResponse(): NotificationResponse | null {
        const lastResponse = Notifications.getLastNotificationResponse();
        return lastResponse ? parseResponse(lastResponse) : null;
    }

    return {
        subscribeToResponses(listener) {
            const responseSubscription = Notifications.addNotificationResponseReceivedListener((nativeResponse) => {
                const response = parseResponse(nativeResponse);
                if (response) listener(response);
            });
            const queueSubscription = iosActionQueue?.addListener('onActionQueued', () => {
                for (const action of iosActionQueue.listActions()) listener(action);
            });
            return () => {
                responseSubscription.remove();
                queueSubscription?.remove();
            };
        },
        async listQueuedResponses() {
            const queuedActions = iosActionQueue?.listActions() ?? [];
            const lastResponse = getLastResponse();
            return lastResponse ? [...queuedActions, lastResponse] : queuedActions;
        },
        async removeQueuedResponse({ type, notificationId }) {
            if (type !== 'tap') iosActionQueue?.removeAction(notificationId);
            const lastResponse = getLastResponse();
            if (lastResponse?.type === type && lastResponse.notificationId === notificationId) {
                Notifications.clearLastNotificationResponse();
            }
        },
    };
}
