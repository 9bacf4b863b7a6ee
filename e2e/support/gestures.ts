import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 1000;

interface DragOffset {
    x?: number;
    y?: number;
}

export async function getBoundingBox(element: Locator) {
    const box = await element.boundingBox();
    if (!box) throw new Error(`element ${element} has no bounding box`);
    return box;
}

export async function longPressElement(element: Locator): Promise<void> {
    await element.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Presses the center of `element`, moves by the offset, and leaves the mouse button down. */
export async function startDrag(element: Locator, { x = 0, y = 0 }: DragOffset): Promise<void> {
    await element.hover();
    const box = await getBoundingBox(element);
    const { mouse } = element.page();
    await mouse.down();
    await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
}

export async function dragElement(element: Locator, offset: DragOffset): Promise<void> {
    await startDrag(element, offset);
    await element.page().mouse.up();
}

/** Moves two fingers apart horizontally from the center of `element`. */
export async function pinchOpen(element: Locator): Promise<void> {
    const box = await getBoundingBox(element);
    const session = await element.page().context().newCDPSession(element.page());
    const getTouchPoints = (distance: number) =>
        [-distance, distance].map((offset, id) => ({
            id,
            x: box.x + box.width / 2 + offset,
            y: box.y + box.height / 2,
        }));

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(30) });
    for (let distance = 40; distance <= 150; distance += 10) {
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(distance) });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
