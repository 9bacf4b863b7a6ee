import { expect, type Page } from '@playwright/test';

/** Chooses "In 1 hour" in the open capture sheet and waits until the sheet has closed. */
export async function saveInOneHour(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'In 1 hour' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}
