import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoomGeometry';

/** At scale 1 the image measures 400 by 400 points. */
const LAYOUT = { viewportSize: { width: 400, height: 800 }, imageSize: { width: 1000, height: 1000 } };
const VIEWPORT_CENTER = { x: 200, y: 400 };

describe('panTransform', () => {
    it('moves a zoomed image by the delta', () => {
        expect(panTransform({ x: 10, y: 10, scale: 4 }, { x: 30, y: -50 }, LAYOUT)).toEqual({
            x: 40,
            y: -40,
            scale: 4,
        });
    });

    it('stops at the edges of the image', () => {
        expect(panTransform({ x: 0, y: 0, scale: 4 }, { x: 9000, y: -9000 }, LAYOUT)).toEqual({
            x: 600,
            y: -400,
            scale: 4,
        });
    });

    it('keeps an image that fits the viewport centered', () => {
        expect(panTransform(IDENTITY_TRANSFORM, { x: 50, y: 50 }, LAYOUT)).toEqual({ x: 0, y: 0, scale: 1 });
    });
});

describe('zoomTransform', () => {
    it('keeps the pixel at the focal point stationary', () => {
        expect(zoomTransform(IDENTITY_TRANSFORM, 4, { x: 100, y: 450 }, LAYOUT)).toEqual({ x: 300, y: -150, scale: 4 });
    });

    it('limits the scale to 8', () => {
        expect(zoomTransform(IDENTITY_TRANSFORM, 20, VIEWPORT_CENTER, LAYOUT).scale).toBe(8);
    });

    it('returns to the fitted image for a scale below 1', () => {
        expect(zoomTransform({ x: 300, y: 150, scale: 4 }, 0.5, VIEWPORT_CENTER, LAYOUT)).toEqual({
            x: 0,
            y: 0,
            scale: 1,
        });
    });
});
