import type { DeviceAdapters } from '../../services/interfaces/deviceAdapters';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeCaptureActivity, type FakeCaptureActivity } from './fakeCaptureActivity';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeExternalApps, type FakeExternalApps } from './fakeExternalApps';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeFileStorage, type FakeFileStorage } from './fakeFileStorage';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeLocale, type FakeLocale } from './fakeLocale';
import { createFakeNotifier } from './fakeNotifier';
import type { DevicePlatform, FakeNotifier } from './fakeNotifierTypes';
import { createFakeOutgoingShare, type FakeOutgoingShare } from './fakeOutgoingShare';
import { createFakeShareReceiver, type FakeShareReceiver } from './fakeShareReceiver';
import { createFakeThumbnailGenerator } from './fakeThumbnailGenerator';

export interface FakeDevice extends DeviceAdapters {
    platform: DevicePlatform;
    loggedErrors: unknown[];
    appLifecycle: FakeAppLifecycle;
    captureActivity: FakeCaptureActivity | null;
    clock: FakeClock;
    externalApps: FakeExternalApps;
    fileStorage: FakeFileStorage;
    haptics: FakeHaptics;
    locale: FakeLocale;
    notifier: FakeNotifier;
    outgoingShare: FakeOutgoingShare;
    shareReceiver: FakeShareReceiver;
}

interface FakeDeviceOptions extends Partial<FakeDevice> {
    platform: DevicePlatform;
    /** The time at which the default clock is frozen. */
    currentTime: number;
    openDatabase: DeviceAdapters['openDatabase'];
}

/** Creates a fake for every adapter that `overrides` does not supply. Generated ids ascend. */
export function createFakeDevice({ currentTime, ...overrides }: FakeDeviceOptions): FakeDevice {
    const { platform, clock = createFakeClock(() => currentTime), fileStorage = createFakeFileStorage() } = overrides;
    const loggedErrors: unknown[] = [];
    let idCount = 0;

    return {
        loggedErrors,
        generateId() {
            idCount += 1;
            return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
        },
        logError(error) {
            loggedErrors.push(error);
        },
        appLifecycle: createFakeAppLifecycle(),
        captureActivity: platform === 'android' ? createFakeCaptureActivity() : null,
        clipboard: createFakeClipboard(),
        clock,
        externalApps: createFakeExternalApps(),
        filePicker: createFakeFilePicker(),
        fileStorage,
        haptics: createFakeHaptics(),
        locale: createFakeLocale(),
        notifier: createFakeNotifier({ platform, clock }),
        outgoingShare: createFakeOutgoingShare(),
        shareReceiver: createFakeShareReceiver(),
        thumbnailGenerator: createFakeThumbnailGenerator(fileStorage),
        ...overrides,
    };
}
