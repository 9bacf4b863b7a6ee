import type { NotificationResponse, PermissionStatus, ScheduledNotification } from '../../services/interfaces/notifier';
import type { DatabaseOpenError } from '../../utils/errors';
import type { Item } from '../../utils/itemTypes';
import type { DevicePlatform } from '../fakes/fakeNotifierTypes';

export interface EncodedFile {
    fileName: string | null;
    mimeType: string | null;
    base64: string;
    /** Overrides the declared size. */
    fileSize?: number;
}

export interface ShareContent {
    text?: string;
    title?: string;
    files?: EncodedFile[];
}

export type SampleName = 'article' | 'recipe' | 'photo' | 'itinerary' | 'mixedFiles' | 'oversizedFile' | 'audioClip';

/** Offsets are milliseconds from the current time, negative for the past. */
export interface ItemSeed {
    content: ShareContent;
    createdOffsetMs: number;
    remindOffsetMs: number;
    completedOffsetMs?: number;
}

export interface DeviceOptions {
    /** Default 'ios'. On 'android' a share opens over another app; `setForeground(true)` returns to Soonbox. */
    platform: DevicePlatform;
    /** Default true. */
    uses24HourClock: boolean;
    /** Default false. Adds the status bar, the home indicator and their insets when there is no phone frame. */
    showsSystemBars: boolean;
    /** Default true. When false, URLs are only recorded for `listOpenedUrls`. */
    opensUrlsInNewTab: boolean;
}

export interface ResetOptions extends Partial<DeviceOptions> {
    /** An ISO 8601 date and time. Defaults to the real time. */
    currentTime?: string;
    /** Default false. When true, only `advanceClock` moves the time. */
    isClockFrozen?: boolean;
}

export interface DeviceFaults {
    isDiskFull: boolean;
    /** The duration of each copy of an item's file. */
    copyDelayMs: number;
    /** Applies the next time the database is opened: on `relaunchApp` or on a retry. Stored data is not touched. */
    databaseErrorCode: DatabaseOpenError['code'] | null;
    failsOpenUrl: boolean;
    /** Applies on the next render of the Inbox, for example after `relaunchApp`. */
    failsRender: boolean;
    stallsPdfLoad: boolean;
}

/** Calls run one at a time, after startup. Each resolves when the app is ready for input. None reloads the page. */
export interface DevControls {
    /** A fresh install without samples or faults. The notification permission is granted on request. */
    resetDevice(options?: ResetOptions): Promise<void>;
    /** Remounts the app with new services. */
    relaunchApp(): Promise<void>;
    /** Relaunches the app and keeps its items. A change of `platform` empties the notification system. */
    setDeviceOptions(options: Partial<DeviceOptions>): Promise<void>;
    setFaults(faults: Partial<DeviceFaults>): Promise<void>;
    /** While false, another app covers Soonbox. */
    setForeground(isInForeground: boolean): Promise<void>;
    /** Also delivers the notifications that come due. */
    advanceClock(durationMs: number): Promise<void>;

    /** Saves `seeds` through the services, then relaunches the app. */
    seedItems(seeds: ItemSeed[]): Promise<void>;
    /** Calls `seedItems` with the items of the first launch. */
    seedSampleItems(): Promise<void>;
    /** Runs the statements in `sql` on the stored database, then relaunches the app. Seeds thousands of items quickly. */
    executeSql(sql: string): Promise<void>;
    shareContent(content: ShareContent): Promise<void>;
    shareSample(name: SampleName): Promise<void>;
    /** Replaces the browser's clipboard until the next launch. */
    setClipboardText(text: string): Promise<void>;
    /** Deletes the file at `path` and keeps its item. */
    removeStoredFile(path: string): Promise<void>;

    setPermissionStatus(status: PermissionStatus): Promise<void>;
    /** For the 'android' platform. */
    setExactAlarmStatus(status: 'granted' | 'denied'): Promise<void>;
    /** A 'tap' also brings the app to the foreground. */
    respondToNotification(notificationId: string, type: NotificationResponse['type']): Promise<void>;

    /** Returns the active items, then the completed ones. */
    listItems(): Promise<Item[]>;
    /** Returns the pending notifications, soonest first. */
    listScheduledNotifications(): Promise<Omit<ScheduledNotification, 'notificationId'>[]>;
    /** Returns the notifications in the tray, oldest first. */
    listPresentedNotifications(): Promise<ScheduledNotification[]>;
    /** Returns the sandbox-relative paths of the item files, without thumbnails. */
    listStoredFiles(): Promise<string[]>;
    /** Covers the current launch. */
    listOpenedUrls(): Promise<string[]>;
}

declare global {
    interface Window {
        devControls: DevControls;
    }
}
