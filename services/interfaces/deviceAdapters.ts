import type { Unsubscribe } from '../../utils/eventEmitter';
import type { Database } from './database';
import type { FileStorage, ThumbnailGenerator } from './fileStorage';
import type { Notifier } from './notifier';
import type { CaptureActivity, FilePicker, OutgoingShare, ShareReceiver } from './sharing';

export interface Clock {
    /** Returns epoch milliseconds. */
    getCurrentTime(): number;
    /** Calls `listener` every few seconds, and when the time jumps. */
    subscribeToTicks(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
    uses24HourClock(): boolean;
    /** Returns the IANA name of the system's current time zone. */
    getTimeZone(): string | null;
}

export interface AppLifecycle {
    /** Stays true while a system prompt covers the app on iOS. */
    isInForeground(): boolean;
    subscribeToForegroundChanges(listener: (isInForeground: boolean) => void): Unsubscribe;
    hideSplashScreen(): void;
    reloadRuntime(): Promise<void>;
}

export interface TextClipboard {
    /** Returns '' when the clipboard holds no text or the user denies access. */
    readText(): Promise<string>;
    writeText(text: string): Promise<void>;
}

export interface ExternalApps {
    /** Rejects when no app can open `url`. */
    openUrl(url: string): Promise<void>;
    openNotificationSettings(): Promise<void>;
}

export interface HapticFeedback {
    playTick(): void;
}

/** Everything that the app needs from the operating system. */
export interface DeviceAdapters {
    openDatabase(): Promise<Database>;
    generateId(): string;
    /** Writes a handled error to the device log. */
    logError(error: unknown): void;
    appLifecycle: AppLifecycle;
    /** Null on iOS, where the main root shows incoming shares. */
    captureActivity: CaptureActivity | null;
    clipboard: TextClipboard;
    clock: Clock;
    externalApps: ExternalApps;
    filePicker: FilePicker;
    fileStorage: FileStorage;
    haptics: HapticFeedback;
    locale: DeviceLocale;
    notifier: Notifier;
    outgoingShare: OutgoingShare;
    shareReceiver: ShareReceiver;
    thumbnailGenerator: ThumbnailGenerator;
}
