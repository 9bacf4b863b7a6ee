import type { SharedFile, SharePayload } from '../../utils/captureTypes';
import type { EncodedFile, ShareContent } from '../controls/devControlsTypes';
import type { FakeFileStorage } from '../fakes/fakeFileStorage';

export function extractBase64(dataUrl: string): string {
    return dataUrl.split(',')[1] ?? '';
}

export function encodeFile(file: File): Promise<EncodedFile> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () =>
            resolve({ fileName: file.name, mimeType: file.type || null, base64: extractBase64(String(reader.result)) });
        reader.onerror = () => reject(new Error(`Cannot read file ${file.name}`, { cause: reader.error }));
        reader.readAsDataURL(file);
    });
}

export function decodeBase64(base64: string): Uint8Array {
    const binaryString = atob(base64);
    return new Uint8Array(binaryString.length).map((_byte, index) => binaryString.charCodeAt(index));
}

export function cacheFiles(files: EncodedFile[], fileStorage: FakeFileStorage): SharedFile[] {
    return files.map(({ base64, ...file }) => fileStorage.addSourceFile({ ...file, bytes: decodeBase64(base64) }));
}

export function createSharePayload({ files, ...content }: ShareContent, fileStorage: FakeFileStorage): SharePayload {
    return { ...content, files: files && cacheFiles(files, fileStorage) };
}
