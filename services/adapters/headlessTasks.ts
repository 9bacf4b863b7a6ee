import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { Clock } from '../interfaces/deviceAdapters';
import type { NotificationAction } from '../interfaces/notifier';
import { logError } from './errorLog';
import { parseAction } from './notificationResponses';

// Both functions must run while the bundle loads: a headless launch mounts no component, and expo-task-manager
// unregisters a task that has no definition. The system persists the task names across app updates.
const MAINTENANCE_TASK_NAME = 'maintenance';
const NOTIFICATION_ACTION_TASK_NAME = 'notificationAction';

const MAINTENANCE_INTERVAL_MINUTES = 6 * 60;

export function registerMaintenanceTask(runMaintenance: () => Promise<void>): void {
    defineTask(MAINTENANCE_TASK_NAME, async () => {
        try {
            await runMaintenance();
            return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
            logError(error);
            return BackgroundTask.BackgroundTaskResult.Failed;
        }
    });
    const options = { minimumInterval: MAINTENANCE_INTERVAL_MINUTES };
    BackgroundTask.registerTaskAsync(MAINTENANCE_TASK_NAME, options).catch(logError);
}

/** Android runs this task for an action button while the app is in the background or killed. */
export function registerNotificationActionTask(
    clock: Clock,
    handleAction: (action: NotificationAction) => Promise<void>,
): void {
    defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_ACTION_TASK_NAME, async ({ data }) => {
        const action = 'actionIdentifier' in data ? parseAction(data, clock.getCurrentTime()) : null;
        if (action) await handleAction(action);
    });
    Notifications.registerTaskAsync(NOTIFICATION_ACTION_TASK_NAME).catch(logError);
}
