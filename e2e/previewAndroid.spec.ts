import { saveInOneHour } from './support/appActions';
import { LINK_CONTENT } from './support/contentBuilders';
import { expect, test } from './support/previewTest';

test.use({ resetOptions: { platform: 'android' } });

test.beforeEach(({ devControls }) => devControls.shareContent(LINK_CONTENT));

test('a share opens the capture sheet over the sending app', async ({ page }) => {
    await expect(page.getByRole('dialog', { name: 'Save for later' })).toBeVisible();
    await expect(page.getByTestId('sending-app')).toBeVisible();
    await expect(page.getByText('Inbox zero')).toBeHidden();
});

test('closing the sheet returns to the sending app', async ({ page }) => {
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('button', { name: 'Switch to Soonbox' })).toBeVisible();
});

test('the Inbox lists an item that was saved over the sending app', async ({ page }) => {
    await saveInOneHour(page);

    await page.getByRole('button', { name: 'Switch to Soonbox' }).click();

    await expect(page.getByText('Reading a tide table')).toBeVisible();
});
