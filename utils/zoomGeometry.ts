export interface Size {
    width: number;
    height: number;
}

interface Point {
    x: number;
    y: number;
}

interface ZoomLayout {
    viewportSize: Size;
    imageSize: Size;
}

/** `x` and `y` offset the image's center from the viewport's center. At `scale` 1 the image fits the viewport. */
type ZoomTransform = { x: number; y: number; scale: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 8;

function clampValue(value: number, minimum: number, maximum: number): number {
    'worklet';
    return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the image by `delta`, but not so far that a gap opens between its edge and the viewport's edge. */
export function panTransform(
    { x, y, scale }: ZoomTransform,
    delta: Point,
    { viewportSize, imageSize }: ZoomLayout,
): ZoomTransform {
    'worklet';
    const fitScale = Math.min(viewportSize.width / imageSize.width, viewportSize.height / imageSize.height);
    const maxX = Math.max(0, (imageSize.width * fitScale * scale - viewportSize.width) / 2);
    const maxY = Math.max(0, (imageSize.height * fitScale * scale - viewportSize.height) / 2);
    return { x: clampValue(x + delta.x, -maxX, maxX), y: clampValue(y + delta.y, -maxY, maxY), scale };
}

/** Scales the image so that the pixel at `focalPoint`, in viewport coordinates, keeps its position. */
export function zoomTransform(
    transform: ZoomTransform,
    requestedScale: number,
    focalPoint: Point,
    layout: ZoomLayout,
): ZoomTransform {
    'worklet';
    const scale = clampValue(requestedScale, 1, MAX_SCALE);
    const growthFactor = scale / transform.scale - 1;
    const delta = {
        x: (layout.viewportSize.width / 2 + transform.x - focalPoint.x) * growthFactor,
        y: (layout.viewportSize.height / 2 + transform.y - focalPoint.y) * growthFactor,
    };
    return panTransform({ ...transform, scale }, delta, layout);
}
