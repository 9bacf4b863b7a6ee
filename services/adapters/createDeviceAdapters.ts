import { randomUUID } from 'expo-crypto';
import type { DeviceAdapters } from '../interfaces/deviceAdapters';
import { getCaptureActivity } from './androidCaptureActivity';
import { logError } from './errorLog';
import { createExpoAppLifecycle } from './expoAppLifecycle';
import { expoClipboard } from './expoClipboard';
import { openExpoDatabase } from './expoDatabase';
import { expoExternalApps } from './expoExternalApps';
import { expoFilePicker } from './expoFilePicker';
import { createExpoFileStorage } from './expoFileStorage';
import { expoHaptics } from './expoHaptics';
import { expoLocale } from './expoLocale';
import { createExpoNotifier } from './expoNotifier';
import { createExpoOutgoingShare } from './expoOutgoingShare';
import { createExpoShareReceiver } from './expoShareReceiver';
import { expoThumbnailGenerator } from './expoThumbnailGenerator';
import { createOutgoingCache } from './outgoingCache';
import { createSystemClock } from './systemClock';

/** Call once per JavaScript runtime, before the first render. */
export function createDeviceAdapters(): DeviceAdapters {
    const appLifecycle = createExpoAppLifecycle();
    const clock = createSystemClock(appLifecycle);
    const outgoingCache = createOutgoingCache();

    return {
        openDatabase: openExpoDatabase,
        generateId: randomUUID,
        logError,
        appLifecycle,
        captureActivity: getCaptureActivity(),
        clipboard: expoClipboard,
        clock,
        externalApps: expoExternalApps,
        filePicker: expoFilePicker,
        fileStorage: createExpoFileStorage(outgoingCache),
        haptics: expoHaptics,
        locale: expoLocale,
        notifier: createExpoNotifier(clock),
        outgoingShare: createExpoOutgoingShare(outgoingCache),
        shareReceiver: createExpoShareReceiver(),
        thumbnailGenerator: expoThumbnailGenerator,
    };
}
