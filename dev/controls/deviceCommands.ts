import type { Services } from '../../services/createServices';
import type { NotificationResponse } from '../../services/interfaces/notifier';
import type { Item } from '../../utils/itemTypes';
import { showActivity } from '../browser/browserDevice';
import { createSharePayload } from '../browser/encodedFiles';
import type { FakeDevice } from '../fakes/fakeDevice';
import type { FakeNotifier } from '../fakes/fakeNotifierTypes';
import { useDeviceStore } from '../runtime/deviceStore';
import { listStoredItems } from '../runtime/listStoredItems';
import type { DeviceOptions, ShareContent } from './devControlsTypes';

export function shareContent(device: FakeDevice, content: ShareContent): void {
    device.shareReceiver.emitShare(createSharePayload(content, device.fileStorage));
    showActivity(device.captureActivity ? 'capture' : 'main', device.appLifecycle);
}

export function respondToNotification(
    device: FakeDevice,
    notificationId: string,
    type: NotificationResponse['type'],
): void {
    device.notifier.respondToNotification(notificationId, type);
    if (type === 'tap') showActivity('main', device.appLifecycle);
}

export function advanceDeviceClock({ clock }: FakeDevice, durationMs: number): void {
    useDeviceStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
    clock.emitTick();
}

/** On a phone, the app is in the background while the user changes a permission in the system settings. */
export function changePermission(
    { appLifecycle, notifier }: FakeDevice,
    applyChange: (notifier: FakeNotifier) => void,
): void {
    const wasInForeground = appLifecycle.isInForeground();
    appLifecycle.setForeground(false);
    applyChange(notifier);
    appLifecycle.setForeground(wasInForeground);
}

/** The app must be stopped. */
export function applyDeviceOptions(options: Partial<DeviceOptions>): void {
    const { platform, notifierState } = useDeviceStore.getState();
    useDeviceStore.setState(options);
    if (options.platform && options.platform !== platform) {
        useDeviceStore.setState({
            notifierState: { permissionStatus: notifierState.permissionStatus ?? 'undetermined' },
        });
    }
}

export async function listItems({ itemService }: Services): Promise<Item[]> {
    return [...(await listStoredItems(itemService, 'active')), ...(await listStoredItems(itemService, 'completed'))];
}

export async function listScheduledNotifications({ notifier }: FakeDevice) {
    const notifications = await notifier.listScheduledNotifications();
    return notifications
        .map(({ itemId, fireAt, title, body }) => ({ itemId, fireAt, title, body }))
        .sort((first, second) => first.fireAt - second.fireAt);
}
