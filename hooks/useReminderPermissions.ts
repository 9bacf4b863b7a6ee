import { useSyncExternalStore } from 'react';

import { useAppContext } from './useAppContext';

const FAILURE_TITLE = "Couldn't open system settings";

export function useReminderPermissions() {
    const { adapters, services, runUserAction } = useAppContext();
    const { permissionService } = services;
    const permissionState = useSyncExternalStore(
        permissionService.subscribeToPermissionState,
        permissionService.getPermissionState,
    );
    return {
        ...permissionState,
        enableNotifications: () => runUserAction(FAILURE_TITLE, () => permissionService.enableNotifications()),
        enableExactAlarms: () => runUserAction(FAILURE_TITLE, () => permissionService.enableExactAlarms()),
        openNotificationSettings: () =>
            runUserAction(FAILURE_TITLE, () => adapters.externalApps.openNotificationSettings()),
    };
}
