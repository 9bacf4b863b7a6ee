import type { Unsubscribe } from '../utils/eventEmitter';
import type { NotificationResponse } from './interfaces/notifier';
import type { NotificationService } from './notificationService';
import type { ResponseProcessor } from './responseProcessor';
import type { ServiceContext } from './serviceContext';
import type { TapDispatcher } from './tapDispatcher';

interface ResponseServiceDependencies {
    notificationService: NotificationService;
    responseProcessor: ResponseProcessor;
    tapDispatcher: TapDispatcher;
}

export type NotificationResponseService = ReturnType<typeof createNotificationResponseService>;

export function createNotificationResponseService(context: ServiceContext, dependencies: ResponseServiceDependencies) {
    const { adapters, backgroundTasks } = context;
    const { notificationService, responseProcessor, tapDispatcher } = dependencies;

    /** Idempotent. Resolves after reconciliation, so that a headless task can end. Logs a failure. */
    function handleResponse(response: NotificationResponse): Promise<void> {
        return backgroundTasks.trackTask(
            responseProcessor.processResponse(response).then(notificationService.reconcileNotifications),
        );
    }

    function startResponseHandling(): Unsubscribe {
        const unsubscribeFromResponses = adapters.notifier.subscribeToResponses((response) => {
            void handleResponse(response);
        });
        const unsubscribeFromLifecycle = adapters.appLifecycle.subscribeToForegroundChanges((isInForeground) => {
            if (!isInForeground) tapDispatcher.unpinTappedItem();
        });
        return () => {
            unsubscribeFromResponses();
            unsubscribeFromLifecycle();
        };
    }

    return { handleResponse, startResponseHandling, subscribeToTaps: tapDispatcher.subscribeToTaps };
}
