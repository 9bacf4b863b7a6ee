import { runAutolinking } from './expoCommands';

function findModule(packageName: string, platform: 'android' | 'apple') {
    const { modules } = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
    return modules.find((linkedModule) => linkedModule.packageName === packageName);
}

it('links capture-activity and its lifecycle package on Android', () => {
    expect(findModule('capture-activity', 'android')).toMatchObject({
        projects: [
            {
                modules: [{ classifier: 'app.soonbox.capture.CaptureActivityModule' }],
                packages: ['app.soonbox.capture.CaptureActivityPackage'],
            },
        ],
    });
});

it('links notification-action-queue and its launch subscriber on iOS', () => {
    expect(findModule('notification-action-queue', 'apple')).toMatchObject({
        pods: [{ podName: 'NotificationActionQueue' }],
        modules: [{ class: 'NotificationActionQueueModule' }],
        appDelegateSubscribers: ['NotificationActionSubscriber'],
    });
});

it('does not link expo-router, which would treat app/ as routes', () => {
    expect(findModule('expo-router', 'apple')).toBeUndefined();
});

it('does not link expo-dev-launcher, which would intercept a cold-start share', () => {
    expect(findModule('expo-dev-launcher', 'android')).toBeUndefined();
});
