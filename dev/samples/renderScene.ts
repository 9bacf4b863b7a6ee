import type { Scene } from './sampleScenes';

const PIXELS_PER_UNIT = 4;

/** Returns `scene` as the data URL of a JPEG. */
export function renderScene({ width, height, skyColors, layers }: Scene): string {
    const canvas = document.createElement('canvas');
    canvas.width = width * PIXELS_PER_UNIT;
    canvas.height = height * PIXELS_PER_UNIT;
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The canvas has no 2d context');
    context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);

    const gradient = context.createLinearGradient(0, 0, 0, height);
    skyColors.forEach((color, index) => gradient.addColorStop(index / (skyColors.length - 1), color));
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);

    for (const { path, color } of layers) {
        context.fillStyle = color;
        context.fill(new Path2D(path));
    }
    return canvas.toDataURL('image/jpeg');
}
