import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ThumbnailGenerator } from '../interfaces/fileStorage';

const MAX_SIDE_PIXELS = 384;
const JPEG_QUALITY = 0.8;

export const expoThumbnailGenerator: ThumbnailGenerator = {
    async createThumbnail(imageUri) {
        // Load bounds downsample while decoding. `resize` would first allocate the full-size bitmap.
        const context = ImageManipulator.manipulate(imageUri, {
            maxWidth: MAX_SIDE_PIXELS,
            maxHeight: MAX_SIDE_PIXELS,
        });
        let image: ImageRef | undefined;
        try {
            image = await context.renderAsync();
            const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
            return uri;
        } finally {
            image?.release();
            context.release();
        }
    },
};
