import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';
import type { TextClipboard } from '../interfaces/deviceAdapters';

export const expoClipboard: TextClipboard = {
    async readText() {
        // Android's `getStringAsync` coerces any clip to text, for example an image to its content URI.
        if (await Clipboard.hasStringAsync()) return Clipboard.getStringAsync();
        // "Copy Link" on iOS can store a URL with no string representation.
        if (Platform.OS === 'ios' && (await Clipboard.hasUrlAsync())) return (await Clipboard.getUrlAsync()) ?? '';
        return '';
    },
    async writeText(text) {
        await Clipboard.setStringAsync(text);
    },
};
