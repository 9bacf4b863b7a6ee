import { createFakeAppLifecycle, type FakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { createFakeCaptureActivity } from '../fakes/fakeCaptureActivity';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFakeLocale } from '../fakes/fakeLocale';
import { createFakeNotifier } from '../fakes/fakeNotifier';
import { createFakeOutgoingShare } from '../fakes/fakeOutgoingShare';
import { getDeviceTime, useDeviceStore } from '../runtime/deviceStore';
import { useLaunchStore, type ActivityName } from '../runtime/launchStore';
import { browserClipboard } from './browserClipboard';
import { openBrowserDatabase } from './browserDatabase';
import { createBrowserExternalApps } from './browserExternalApps';
import { createBrowserFilePicker } from './browserFilePicker';
import { loadBrowserFileStorage } from './browserFileStorage';
import { createCanvasThumbnailGenerator } from './canvasThumbnailGenerator';

/** Both roots share one app state, so the app is in the foreground while either of its activities is on top. */
export function showActivity(topActivity: ActivityName, appLifecycle: FakeAppLifecycle): void {
    useLaunchStore.setState({ topActivity });
    appLifecycle.setForeground(topActivity !== 'sendingApp');
}

function createPersistentNotifier(clock: FakeClock) {
    const { platform, notifierState } = useDeviceStore.getState();
    const notifier = createFakeNotifier({ platform, clock, initialState: notifierState });
    notifier.subscribeToState(() => useDeviceStore.setState({ notifierState: notifier.getState() }));
    return notifier;
}

/** Creates the device for one launch from the persisted state: browser APIs where they exist, fakes for the rest. */
export async function loadBrowserDevice(): Promise<FakeDevice> {
    const fileStorage = await loadBrowserFileStorage();
    const { platform } = useDeviceStore.getState();
    const clock = createFakeClock(getDeviceTime);
    const appLifecycle = createFakeAppLifecycle();
    const finishActivity = () => showActivity('sendingApp', appLifecycle);

    return createFakeDevice({
        platform,
        currentTime: clock.getCurrentTime(),
        openDatabase: openBrowserDatabase,
        generateId: () => crypto.randomUUID(),
        logError: (error) => console.warn(error),
        appLifecycle,
        captureActivity: platform === 'android' ? { ...createFakeCaptureActivity(), finishActivity } : null,
        clipboard: browserClipboard,
        clock,
        externalApps: createBrowserExternalApps(),
        filePicker: createBrowserFilePicker(fileStorage),
        fileStorage,
        locale: { ...createFakeLocale(), uses24HourClock: () => useDeviceStore.getState().uses24HourClock },
        notifier: createPersistentNotifier(clock),
        outgoingShare: createFakeOutgoingShare((outgoingContent) => useLaunchStore.setState({ outgoingContent })),
        thumbnailGenerator: createCanvasThumbnailGenerator(fileStorage),
    });
}
