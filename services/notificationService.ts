import { Mutex } from 'async-mutex';

import { createNotificationReconciler } from './notificationReconciler';
import type { ResponseProcessor } from './responseProcessor';
import type { ServiceContext } from './serviceContext';

export type NotificationService = ReturnType<typeof createNotificationService>;

/** Runs reconciliation passes one at a time, with at most one more queued. */
export function createNotificationService(context: ServiceContext, responseProcessor: ResponseProcessor) {
    const reconciler = createNotificationReconciler(context);
    const passMutex = new Mutex();
    let queuedPass: Promise<void> | null = null;
    // Initially true: after a force-stop, a runtime that only captures a share must also restore the alarms.
    let isFullPassRequired = true;

    async function runQueuedPass(): Promise<void> {
        const isFullPass = isFullPassRequired;
        queuedPass = null;
        isFullPassRequired = false;
        try {
            // Otherwise the pass would cancel a snooze that iOS scheduled for an action that is still queued.
            const isQueueProcessed = await responseProcessor.processQueuedResponses();
            await reconciler.runPass({ isFullPass, isQueueProcessed });
        } catch (error) {
            isFullPassRequired ||= isFullPass;
            throw error;
        }
    }

    /** Applies the difference between the plan and the pending requests. Logs a failure instead of rejecting. */
    function reconcileNotifications(): Promise<void> {
        queuedPass ??= context.backgroundTasks.trackTask(passMutex.runExclusive(runQueuedPass));
        return queuedPass;
    }

    function rescheduleAllNotifications(): Promise<void> {
        isFullPassRequired = true;
        return reconcileNotifications();
    }

    return { reconcileNotifications, rescheduleAllNotifications };
}
