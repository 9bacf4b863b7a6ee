import { HOUR_MS } from '../utils/durations';
import { saveInOneHour } from './support/appActions';
import { buildPdfFile, LINK_CONTENT } from './support/contentBuilders';
import { createDevControlsProxy, expect, test } from './support/previewTest';

test('the first launch has samples of all four kinds', async ({ page }) => {
    await page.goto('/');

    const items = await createDevControlsProxy(page).listItems();

    expect(new Set(items.map((item) => item.kind))).toEqual(new Set(['link', 'text', 'image', 'pdf']));
    await expect(page.getByTestId('inbox-row')).toHaveCount(5);
});

test('the samples do not return after a fresh install and a reload', async ({ page, devControls }) => {
    await page.reload();

    expect(await devControls.listItems()).toEqual([]);
});

test('an item and its file survive a reload right after the save', async ({ page, devControls }) => {
    await devControls.shareContent({ files: [await buildPdfFile({ pageCount: 3 })] });
    await saveInOneHour(page);

    await page.reload();
    await page.getByTestId('inbox-row').click();

    await expect(page.getByText('1 / 3')).toBeVisible();
});

test('the clock and the tray survive a reload', async ({ page, devControls }) => {
    await devControls.seedItems([{ content: LINK_CONTENT, createdOffsetMs: 0, remindOffsetMs: HOUR_MS }]);
    await devControls.advanceClock(3 * HOUR_MS);

    await page.reload();

    await expect(page.getByText('2 hours ago')).toBeVisible();
    expect(await devControls.listPresentedNotifications()).toMatchObject([{ title: 'Reading a tide table' }]);
});

test('a second tab shows a message until the first one closes', async ({ page, context, devControls }) => {
    await devControls.seedItems([{ content: LINK_CONTENT, createdOffsetMs: 0, remindOffsetMs: HOUR_MS }]);
    const secondPage = await context.newPage();
    await secondPage.goto('/');
    await expect(secondPage.getByText('Soonbox is open in another tab')).toBeVisible();

    await page.close();

    await expect(secondPage.getByText('Reading a tide table')).toBeVisible();
});
