import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { FilePicker } from '../interfaces/sharing';
import { cacheContentFiles } from './androidContentFiles';

/** Both system pickers run outside the app's process and need no permission. */
export const expoFilePicker: FilePicker = {
    async pickImages() {
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: true,
            // With these two values the library copies the original file instead of re-encoding it.
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        });
        return (assets ?? []).map((asset) => ({
            uri: asset.uri,
            fileName: asset.fileName ?? null,
            mimeType: asset.mimeType ?? null,
            fileSize: asset.fileSize ?? null,
        }));
    },
    async pickPdfs() {
        const { assets } = await getDocumentAsync({
            type: 'application/pdf',
            multiple: true,
            // On Android the library would copy on the main thread, and before the size check.
            copyToCacheDirectory: Platform.OS === 'ios',
        });
        const files = (assets ?? []).map((asset) => ({
            uri: asset.uri,
            fileName: asset.name,
            mimeType: asset.mimeType ?? null,
            fileSize: asset.size ?? null,
        }));
        return cacheContentFiles(files);
    },
};
