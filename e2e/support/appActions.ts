import { expect, type Page } from '@playwright/test';

import type { DevControls, ShareContent } from '../../dev/controls/devControlsTypes';
import { HOUR_MS } from '../../utils/durations';

/** Chooses "In 1 hour" in the open capture sheet and waits until the sheet has closed. */
export async function saveInOneHour(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'In 1 hour' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

/** The reminders are one hour apart, and the first is in two hours. */
export function seedUpcomingItems(devControls: DevControls, contents: ShareContent[]): Promise<void> {
    return devControls.seedItems(
        contents.map((content, index) => ({ content, createdOffsetMs: 0, remindOffsetMs: (index + 2) * HOUR_MS })),
    );
}

/** Saves `content` as the only item and opens its viewer. */
export async function openContent(
    { page, devControls }: { page: Page; devControls: DevControls },
    content: ShareContent,
): Promise<void> {
    await seedUpcomingItems(devControls, [content]);
    await page.getByTestId('inbox-row').click();
}
