import * as Linking from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import type { SharePayload } from '../../utils/captureTypes';
import type { Unsubscribe } from '../../utils/eventEmitter';
import type { IncomingShare, ShareReceiver } from '../interfaces/sharing';
import { cacheContentFiles } from './androidContentFiles';
import { parseAndroidShare, type AndroidShare } from './androidSharePayload';
import { logError } from './errorLog';
import { parseIosShare } from './iosSharePayload';

/** The link that the iOS share extension opens. With another fragment, the library reports the link itself as text. */
const SHARE_LINK = /^[^:]+:\/\/dataUrl=.+#(file|media|text|weburl)$/;

/** Android's `onError` value for a failed copy, in the library's spelling. An `onChange` event always follows it. */
const COPY_ERROR_PREFIX = 'cannot retreive absoluteFilePath';

function getNativeModule() {
    if (!ShareIntentModule) throw new Error('Native module ExpoShareIntentModule is not linked');
    return ShareIntentModule;
}

/** expo-linking stores the latest link natively, for cold and warm starts alike, until `clearInitialURL`. */
function getIosShareLink(): string | null {
    const url = Linking.getLinkingURL();
    return url !== null && SHARE_LINK.test(url) ? url : null;
}

function hasStoredShare(): boolean {
    return Platform.OS === 'android' ? getNativeModule().hasShareIntent('') : getIosShareLink() !== null;
}

/** `getShareIntent` is typed as synchronous, but returns a promise that resolves after the share's events. */
async function requestShareEvents(url: string): Promise<unknown> {
    return getNativeModule().getShareIntent(url);
}

/** Makes the library emit the stored share, and clears it, because native state survives a runtime reload. */
async function consumeStoredShare(): Promise<void> {
    if (Platform.OS === 'android') {
        await requestShareEvents('');
        return;
    }
    const shareLink = getIosShareLink();
    if (shareLink === null) return;
    Linking.clearInitialURL();
    await requestShareEvents(shareLink);
    await getNativeModule().clearShareIntent(getShareExtensionKey());
}

function parseShare(value: string | AndroidShare): SharePayload {
    return typeof value === 'string' ? parseIosShare(value) : parseAndroidShare(value);
}

/** Uses the raw events: the library's hook drops `contentUri` and clears the share during a permission prompt. */
export function createExpoShareReceiver(): ShareReceiver {
    let runningReadCount = 0;
    let unsubscribeLatest: Unsubscribe | undefined;

    return {
        subscribeToShares(listener) {
            // The root of a finished capture activity can stay mounted after the next activity has started.
            unsubscribeLatest?.();
            let isSubscribed = true;

            function reportShare(share: IncomingShare): void {
                if (isSubscribed) listener(share);
            }

            /** Without a share to show, the capture activity would stay invisible and block the sending app. */
            function reportFailure(): void {
                reportShare({ payload: {}, isProvisional: true });
            }

            async function trackRead(read: Promise<void>): Promise<void> {
                runningReadCount += 1;
                try {
                    await read;
                } catch (error) {
                    logError(error);
                    reportFailure();
                } finally {
                    runningReadCount -= 1;
                }
            }

            async function readPayload(value: string | AndroidShare): Promise<void> {
                const payload = parseShare(value);
                if (payload.files) payload.files = await cacheContentFiles(payload.files);
                reportShare({ payload, isProvisional: false });
            }

            const subscriptions = [
                getNativeModule().addListener('onChange', ({ value }) => void trackRead(readPayload(value))),
                getNativeModule().addListener('onError', ({ value }) => {
                    if (!value.startsWith(COPY_ERROR_PREFIX)) reportFailure();
                }),
                Linking.addEventListener('url', () => void trackRead(consumeStoredShare())),
            ];
            unsubscribeLatest = () => {
                isSubscribed = false;
                subscriptions.forEach((subscription) => subscription.remove());
            };
            void trackRead(consumeStoredShare());
            return unsubscribeLatest;
        },
        // Android resets its flag before it copies the files, so a running read also counts.
        hasPendingShare: () => runningReadCount > 0 || hasStoredShare(),
    };
}
