import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { OutgoingShare } from '../interfaces/sharing';
import type { OutgoingCache } from './outgoingCache';

/** Without an `anchor` option, both libraries anchor the iPad popover to the presenting view. */
export function createExpoOutgoingShare(outgoingCache: OutgoingCache): OutgoingShare {
    return {
        async shareText(text) {
            await Share.share({ message: text });
        },
        async shareFile({ uri, fileName, mimeType }) {
            const copyUri = await outgoingCache.createCopy(new File(uri), fileName);
            // Given `mimeType`, iOS shares a second cached file with a second extension, such as photo.jpg.jpeg.
            await shareAsync(copyUri, Platform.OS === 'android' ? { mimeType } : {});
        },
    };
}
