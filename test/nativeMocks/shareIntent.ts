import { openAppLink } from './linking';
import { createMockState, createNativeModule } from './nativeModule';
import { IS_ANDROID } from './platform';

/** The `onChange` value of either platform, before iOS serializes it. */
interface NativeShare {
    text?: string | null;
    files?: Record<string, unknown>[] | null;
    meta?: { title: string | null };
    weburls?: { url: string; meta: string }[];
}

const SHARE_KEY = 'soonboxShareKey';

export const shareIntent = createMockState(() => ({
    /** Android's singleton intent, or the entry in the user defaults of the iOS App Group. */
    storedShare: null as NativeShare | null,
    isPending: false,
}));

const androidModule = createNativeModule({
    async getShareIntent() {
        shareIntent.isPending = false;
        // The files are copied on a background queue.
        await Promise.resolve();
        if (shareIntent.storedShare) deliverNewIntent(shareIntent.storedShare);
        shareIntent.storedShare = null;
    },
    hasShareIntent: () => shareIntent.isPending,
});

const iosModule = createNativeModule({
    async getShareIntent(url: string) {
        await Promise.resolve();
        const share = /#(media|file|weburl|text)$/.test(url) ? shareIntent.storedShare : { text: url };
        if (share) iosModule.emit('onChange', { value: JSON.stringify(share) });
    },
    clearShareIntent(key: string) {
        if (key === SHARE_KEY) shareIntent.storedShare = null;
    },
    hasShareIntent: () => false,
});

/** Android: sends `share` to the running capture activity. */
export function deliverNewIntent(share: NativeShare): void {
    if (!share.files && !share.text?.trim()) {
        androidModule.emit('onError', { value: 'No content found for sharing' });
        return;
    }
    for (const { contentUri } of share.files?.filter((file) => file.filePath === null) ?? []) {
        androidModule.emit('onError', { value: `cannot retreive absoluteFilePath for ${contentUri}: no access` });
    }
    androidModule.emit('onChange', { value: { text: null, files: null, meta: { title: null }, ...share } });
}

/** Starts a capture activity with `share` on Android, or runs the share extension on iOS. */
export function sendShare(share: NativeShare): void {
    shareIntent.storedShare = share;
    if (IS_ANDROID) shareIntent.isPending = true;
    else openAppLink(`soonbox://dataUrl=${SHARE_KEY}?nonce=1#${share.files ? 'file' : 'text'}`);
}

export const shareIntentModules = { ExpoShareIntentModule: IS_ANDROID ? androidModule : iosModule };
