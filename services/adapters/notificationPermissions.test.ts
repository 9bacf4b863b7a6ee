import { describeOnPlatform, nativeModules, notificationCenter } from '../../test/nativeMocks';
import { AndroidImportance } from 'expo-notifications';
import { createDeviceAdapters } from './createDeviceAdapters';

const { requestPermissionsAsync } = nativeModules.ExpoNotificationPermissionsModule;
const { setNotificationCategoryAsync } = nativeModules.ExpoNotificationCategoriesModule;

it.each(['granted', 'denied'] as const)('reports the status %s', async (authorization) => {
    notificationCenter.authorization = authorization;

    expect(await createDeviceAdapters().notifier.permissionStatus()).toBe(authorization);
});

it.each(['granted', 'denied'] as const)('returns the prompt result %s', async (promptResult) => {
    notificationCenter.promptResult = promptResult;

    expect(await createDeviceAdapters().notifier.requestPermission()).toBe(promptResult);
});

it('registers the action buttons before it prompts', async () => {
    await createDeviceAdapters().notifier.requestPermission();

    expect(setNotificationCategoryAsync.mock.invocationCallOrder[0]).toBeLessThan(
        requestPermissionsAsync.mock.invocationCallOrder[0],
    );
});

describeOnPlatform('android', () => {
    it('creates a high-importance channel with the first prompt', async () => {
        await createDeviceAdapters().notifier.requestPermission();

        expect(notificationCenter.channels.get('reminders')?.importance).toBe(AndroidImportance.HIGH);
    });

    it('reports a blocked channel as denied', async () => {
        notificationCenter.authorization = 'granted';
        notificationCenter.channels.set('reminders', { importance: AndroidImportance.NONE });

        expect(await createDeviceAdapters().notifier.permissionStatus()).toBe('denied');
    });

    it('reports denied exact alarms', async () => {
        expect(await createDeviceAdapters().notifier.getExactAlarmStatus()).toBe('denied');
    });

    it('reports exact alarms that the user granted on the system screen', async () => {
        const { notifier } = createDeviceAdapters();

        await notifier.requestExactAlarmPermission();

        expect(await notifier.getExactAlarmStatus()).toBe('granted');
    });

    it('keeps the capture activity alive while the system screen for exact alarms is open', () => {
        void createDeviceAdapters().notifier.requestExactAlarmPermission();

        expect(nativeModules.CaptureActivity.setSaveInProgress).toHaveBeenLastCalledWith(true);
    });

    it('releases the capture activity on return from the system screen for exact alarms', async () => {
        await createDeviceAdapters().notifier.requestExactAlarmPermission();

        expect(nativeModules.CaptureActivity.setSaveInProgress).toHaveBeenLastCalledWith(false);
    });
});

describeOnPlatform('ios', () => {
    it('reports undetermined before the first prompt', async () => {
        expect(await createDeviceAdapters().notifier.permissionStatus()).toBe('undetermined');
    });

    it('reports provisional authorization as granted', async () => {
        notificationCenter.authorization = 'provisional';

        expect(await createDeviceAdapters().notifier.permissionStatus()).toBe('granted');
    });

    it('asks for alerts and sounds, and not for badges', async () => {
        await createDeviceAdapters().notifier.requestPermission();

        expect(requestPermissionsAsync).toHaveBeenCalledWith({ allowAlert: true, allowSound: true });
    });

    it('needs no exact alarm permission', async () => {
        expect(await createDeviceAdapters().notifier.getExactAlarmStatus()).toBe('notRequired');
    });
});
