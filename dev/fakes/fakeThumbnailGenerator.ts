import { filetypemime } from 'magic-bytes.js';
import type { ThumbnailGenerator } from '../../services/interfaces/fileStorage';
import type { FakeFileStorage } from './fakeFileStorage';

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

/** Treats a file as decodable when it starts with the signature of an image format. */
export function createFakeThumbnailGenerator(fileStorage: FakeFileStorage): ThumbnailGenerator {
    return {
        async createThumbnail(imageUri) {
            const mimeTypes = filetypemime(fileStorage.getFileByUri(imageUri).bytes);
            if (!mimeTypes.some((mimeType) => mimeType.startsWith('image/'))) {
                throw new Error(`imageUri ${imageUri} has no image signature`);
            }
            return fileStorage.addSourceFile({ bytes: JPEG_SIGNATURE, fileName: null, mimeType: 'image/jpeg' }).uri;
        },
    };
}
