import type { ThumbnailGenerator } from '../../services/interfaces/fileStorage';
import type { FakeFileStorage } from '../fakes/fakeFileStorage';
import { decodeBase64, extractBase64 } from './encodedFiles';

const MAX_THUMBNAIL_SIZE = 320;
const THUMBNAIL_MIME_TYPE = 'image/jpeg';

export function createCanvasThumbnailGenerator(fileStorage: FakeFileStorage): ThumbnailGenerator {
    return {
        async createThumbnail(imageUri) {
            const imageBlob = new Blob([fileStorage.getFileByUri(imageUri).bytes.slice()]);
            const image = await createImageBitmap(imageBlob, { imageOrientation: 'from-image' });
            const scale = Math.min(1, MAX_THUMBNAIL_SIZE / Math.max(image.width, image.height));
            const canvas = document.createElement('canvas');
            canvas.width = Math.ceil(image.width * scale);
            canvas.height = Math.ceil(image.height * scale);
            canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
            image.close();

            // toDataURL is synchronous, whereas toBlob waits for idle time.
            const bytes = decodeBase64(extractBase64(canvas.toDataURL(THUMBNAIL_MIME_TYPE)));
            return fileStorage.addSourceFile({ bytes, fileName: null, mimeType: THUMBNAIL_MIME_TYPE }).uri;
        },
    };
}
