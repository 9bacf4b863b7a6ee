import type { SharedFile, SharePayload } from '../../utils/captureTypes';
import type { Unsubscribe } from '../../utils/eventEmitter';

export interface IncomingShare {
    payload: SharePayload;
    /** True for the empty payload that represents a receiver error. The next share replaces it. */
    isProvisional: boolean;
}

export interface ShareReceiver {
    /** Reports each share once, including one that arrived before the call. */
    subscribeToShares(listener: (share: IncomingShare) => void): Unsubscribe;
    /** True from the arrival of a share until it has been reported to a listener. */
    hasPendingShare(): boolean;
}

/** Android's translucent activity that shows the capture sheet over the sending app. */
export interface CaptureActivity {
    /** Closes the activity and returns to the sending app. */
    finishActivity(): void;
    /**
     * While true, the activity stays alive when it is stopped. That keeps the URI grants of the share, and lets
     * the first save continue after the system screen for exact alarms.
     */
    setSaveInProgress(isSaveInProgress: boolean): void;
}

export interface OutgoingShare {
    shareText(text: string): Promise<void>;
    /** The receiving app sees the file as `fileName`. */
    shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}

/** Both methods return an empty array when the user cancels. */
export interface FilePicker {
    pickImages(): Promise<SharedFile[]>;
    pickPdfs(): Promise<SharedFile[]>;
}
