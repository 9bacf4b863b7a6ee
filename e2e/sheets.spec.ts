import { LINK_CONTENT } from './support/contentBuilders';
import { dragElement } from './support/gestures';
import { getButton } from './support/locators';
import { expect, test } from './support/previewTest';

test.beforeEach(({ devControls }) => devControls.shareContent(LINK_CONTENT));

test('dragging a sheet down closes it', async ({ page }) => {
    await dragElement(page.getByRole('heading', { name: 'Save for later' }), { y: 200 });

    await expect(page.getByRole('dialog')).toBeHidden();
});

test('a control behind a sheet cannot take focus', async ({ page }) => {
    await page.getByRole('dialog').waitFor();

    await page.getByLabel('Add item').focus();

    await expect(page.getByLabel('Add item')).not.toBeFocused();
});

test('a sheet that does not fit scrolls to its last row', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });

    await page.getByRole('dialog').hover();
    await page.mouse.wheel(0, 600);

    await expect(getButton(page, 'Custom')).toBeInViewport({ ratio: 0.99 });
});
