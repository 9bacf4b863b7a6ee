import type { Page } from '@playwright/test';

import { buildPngBytes } from '../test/support/fixtures';
import { openContent } from './support/appActions';
import { buildPdfFile, encodeFile, LAST_SENTENCE, MAX_LENGTH_TEXT } from './support/contentBuilders';
import { dragElement, getBoundingBox, pinchOpen } from './support/gestures';
import { getButton } from './support/locators';
import { expect, test } from './support/previewTest';

function getImage(page: Page) {
    return page.getByRole('img', { name: 'Gradient' });
}

function getZoomBox(page: Page) {
    return getBoundingBox(page.getByTestId('zoom-layer'));
}

async function zoomByDoubleTap(page: Page) {
    await getImage(page).dblclick();
    await expect.poll(() => getZoomBox(page)).toMatchObject({ width: 975 });
}

test.describe('image viewer', () => {
    test.use({ hasTouch: true });
    test.beforeEach(({ page, devControls }) => {
        const file = encodeFile('Gradient.png', 'image/png', buildPngBytes({ width: 400, height: 600 }));
        return openContent({ page, devControls }, { files: [file] });
    });

    test('a double tap zooms in and another zooms out', async ({ page }) => {
        await zoomByDoubleTap(page);

        await getImage(page).dblclick();

        await expect.poll(() => getZoomBox(page)).toMatchObject({ x: 0, width: 390 });
    });

    test('a pinch zooms in', async ({ page }) => {
        await pinchOpen(getImage(page));

        await expect.poll(async () => (await getZoomBox(page)).width).toBeGreaterThan(600);
    });

    test('panning stops at the edge of a zoomed image', async ({ page }) => {
        await zoomByDoubleTap(page);

        for (let dragCount = 0; dragCount < 3; dragCount += 1) await dragElement(getImage(page), { x: 180 });

        await expect.poll(() => getZoomBox(page)).toMatchObject({ x: 0, width: 975 });
    });
});

test.describe('PDF viewer', () => {
    test('a swipe turns the page', async ({ page, devControls }) => {
        await openContent({ page, devControls }, { files: [await buildPdfFile({ pageCount: 3 })] });

        await dragElement(page.getByTestId('pdf-page-1'), { x: -150 });

        await expect(page.getByText('2 / 3')).toBeVisible();
    });

    test('"Next page" brings the second page into view', async ({ page, devControls }) => {
        await openContent({ page, devControls }, { files: [await buildPdfFile({ pageCount: 3 })] });

        await getButton(page, 'Next page').click();

        await expect(page.getByTestId('pdf-page-2')).toBeInViewport({ ratio: 0.99 });
    });

    test('the password opens an encrypted PDF', async ({ page, devControls }) => {
        await openContent({ page, devControls }, { files: [await buildPdfFile({ pageCount: 2, password: 'secret' })] });

        await page.getByLabel('Password').fill('secret');
        await getButton(page, 'Unlock').click();

        await expect(page.getByText('1 / 2')).toBeVisible();
    });
});

test('a text of 100,000 characters scrolls to its last sentence', async ({ page, devControls }) => {
    await openContent({ page, devControls }, { text: MAX_LENGTH_TEXT });
    await page.getByText(/^Saved today/).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 200_000);
        await expect(page.getByText(LAST_SENTENCE)).toBeInViewport({ timeout: 1000 });
    }).toPass();
});
