import type { Page } from '@playwright/test';

export const MAX_ANIMATION_DURATION_MS = 450;

/** Reanimated drives its animations from JavaScript in a browser, so Playwright cannot detect their end. */
export async function waitForAnimations(page: Page): Promise<void> {
    await page.waitForTimeout(MAX_ANIMATION_DURATION_MS);
}
