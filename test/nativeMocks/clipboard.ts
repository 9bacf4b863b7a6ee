import { createMockState, createNativeModule } from './nativeModule';
import { IS_ANDROID } from './platform';

export const clipboard = createMockState(() => ({
    text: null as string | null,
    /** A URL item on iOS, or the content URI of an image on Android. */
    uri: null as string | null,
    isPasteAllowed: true,
}));

const sharedMethods = {
    hasStringAsync: async () => clipboard.text !== null,
    async setStringAsync(text: string) {
        clipboard.text = text;
        return true;
    },
};

const androidMethods = { getStringAsync: async () => clipboard.text ?? clipboard.uri ?? '' };

const iosMethods = {
    getStringAsync: async () => (clipboard.isPasteAllowed ? (clipboard.text ?? '') : ''),
    hasUrlAsync: async () => clipboard.uri !== null,
    getUrlAsync: async () => (clipboard.isPasteAllowed ? clipboard.uri : null),
};

export const clipboardModules = {
    ExpoClipboard: createNativeModule({ ...sharedMethods, ...(IS_ANDROID ? androidMethods : iosMethods) }),
};
