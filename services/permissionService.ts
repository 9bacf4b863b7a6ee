import { Mutex } from 'async-mutex';

import { createEventEmitter } from '../utils/eventEmitter';
import type { ExactAlarmStatus, PermissionStatus } from './interfaces/notifier';
import type { NotificationService } from './notificationService';
import type { ServiceContext } from './serviceContext';

export interface PermissionState {
    /** 'denied' only after the app has asked. */
    notifications: PermissionStatus;
    exactAlarms: ExactAlarmStatus;
}

export type PermissionService = ReturnType<typeof createPermissionService>;

export function createPermissionService(context: ServiceContext, notificationService: NotificationService) {
    const { adapters, settingsService } = context;
    const { notifier, externalApps } = adapters;
    const stateChanges = createEventEmitter();
    const promptMutex = new Mutex();
    let cachedState: PermissionState = { notifications: 'undetermined', exactAlarms: 'notRequired' };

    /** Returns the same object until a status changes. */
    function getPermissionState(): PermissionState {
        return cachedState;
    }

    async function refreshPermissionState(): Promise<void> {
        const [status, exactAlarms] = await Promise.all([notifier.permissionStatus(), notifier.getExactAlarmStatus()]);
        const ungrantedStatus = settingsService.getSettings().hasRequestedPermission ? 'denied' : 'undetermined';
        const notifications = status === 'granted' ? status : ungrantedStatus;
        if (notifications === cachedState.notifications && exactAlarms === cachedState.exactAlarms) return;
        cachedState = { notifications, exactAlarms };
        stateChanges.emit();
    }

    async function applyPermissionChange(): Promise<void> {
        await Promise.all([refreshPermissionState(), notificationService.rescheduleAllNotifications()]);
    }

    /** Shows the system prompt and then schedules. Returns false, without a prompt, when the app has asked before. */
    function requestPermissionOnce(): Promise<boolean> {
        return promptMutex.runExclusive(async () => {
            if (settingsService.getSettings().hasRequestedPermission) return false;
            await notifier.requestPermission();
            await settingsService.updateSettings({ hasRequestedPermission: true });
            await applyPermissionChange();
            return true;
        });
    }

    async function enableNotifications(): Promise<void> {
        const hasPrompted = cachedState.notifications !== 'granted' && (await requestPermissionOnce());
        if (!hasPrompted) await externalApps.openNotificationSettings();
    }

    async function enableExactAlarms(): Promise<void> {
        await notifier.requestExactAlarmPermission();
        await applyPermissionChange();
    }

    return {
        getPermissionState,
        refreshPermissionState,
        requestPermissionOnce,
        enableNotifications,
        enableExactAlarms,
        subscribeToPermissionState: stateChanges.subscribe,
    };
}
