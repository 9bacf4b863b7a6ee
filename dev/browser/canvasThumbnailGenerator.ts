import type { ThumbnailGenerator } from '../../services/interfaces/fileStorage';
import type { FakeFileStorage } from '../fakes/fakeFileStorage';

const MAX_THUMBNAIL_SIZE = 320;
const THUMBNAIL_MIME_TYPE = 'image/jpeg';

export function createCanvasThumbnailGenerator(fileStorage: FakeFileStorage): ThumbnailGenerator {
    return {
        async createThumbnail(imageUri) {
            const imageBlob = new Blob([fileStorage.getFileByUri(imageUri).bytes.slice()]);
            const image = await createImageBitmap(imageBlob, { imageOrientation: 'from-image' });
            const scale = Math.min(1, MAX_THUMBNAIL_SIZE / Math.max(image.width, image.height));
            const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
            canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
            image.close();

            const thumbnailBlob = await canvas.convertToBlob({ type: THUMBNAIL_MIME_TYPE });
            const bytes = new Uint8Array(await thumbnailBlob.arrayBuffer());
            return fileStorage.addSourceFile({ bytes, fileName: null, mimeType: THUMBNAIL_MIME_TYPE }).uri;
        },
    };
}
