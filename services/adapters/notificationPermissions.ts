import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ExactAlarmStatus, PermissionStatus } from '../interfaces/notifier';
import { getCaptureActivity } from './androidCaptureActivity';
import { CHANNEL_ID } from './notificationSetup';

async function isChannelBlocked(): Promise<boolean> {
    if (Platform.OS !== 'android') return false;
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === Notifications.AndroidImportance.NONE;
}

export async function getPermissionStatus(): Promise<PermissionStatus> {
    const { status, ios } = await Notifications.getPermissionsAsync();
    // The library reports provisional authorization as 'undetermined', although iOS delivers the notifications.
    if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    return (await isChannelBlocked()) ? 'denied' : status;
}

export async function getExactAlarmStatus(): Promise<ExactAlarmStatus> {
    if (Platform.OS !== 'android') return 'notRequired';
    const { granted } = await Notifications.getExactAlarmPermissionsAsync();
    return granted ? 'granted' : 'denied';
}

/**
 * The library resolves when one of the app's activities resumes. The system screen stops the capture activity,
 * which must not finish: the alarm of the first item would then stay inexact until the app is opened.
 */
export async function requestExactAlarmPermission(): Promise<void> {
    const captureActivity = getCaptureActivity();
    captureActivity?.setSaveInProgress(true);
    try {
        await Notifications.requestExactAlarmPermissionsAsync();
    } finally {
        captureActivity?.setSaveInProgress(false);
    }
}
