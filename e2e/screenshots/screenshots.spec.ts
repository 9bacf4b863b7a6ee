import type { Page } from '@playwright/test';

import { MINUTE_MS } from '../../utils/durations';
import { defineStateTests, VIEWPORTS } from '../states/defineStateTests';
import { MAX_ANIMATION_DURATION_MS, waitForAnimations } from '../support/animations';
import { getButton } from '../support/locators';
import { expect, test } from '../support/previewTest';

/** A browser has no on-screen keyboard, so the viewport is reduced to the part that one leaves visible. */
const HEIGHT_RATIO_ABOVE_KEYBOARD = 0.58;

const HIDDEN_PANEL_TAB_CSS = '[aria-label="Show device controls"] { visibility: hidden }';

async function writeScreenshots(page: Page, { name, hasKeyboard }: { name: string; hasKeyboard?: boolean }) {
    for (const [viewportName, { width, height }] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize({
            width,
            height: hasKeyboard ? Math.round(height * HEIGHT_RATIO_ABOVE_KEYBOARD) : height,
        });
        await waitForAnimations(page);
        await page.screenshot({ path: `screenshots/${viewportName}/${name}.png`, style: HIDDEN_PANEL_TAB_CSS });
    }
}

defineStateTests(writeScreenshots);

test('startup-splash', async ({ page }) => {
    // An unanswered request for SQLite keeps the app in its startup state.
    await page.route('**/*.wasm', () => undefined);
    await page.goto('/');

    await expect(page.getByTestId('splash-screen')).toBeVisible();
    await writeScreenshots(page, { name: 'startup-splash' });
});

test.describe(() => {
    test.use({ resetOptions: { platform: 'android', showsSystemBars: true } });

    test('capture-saved-toast', async ({ page, devControls }) => {
        await page.clock.install();
        await page.reload();
        await devControls.shareSample('article');
        await getButton(page, /^Tonight/).hover();
        // Paused timers keep the 1-second toast on screen.
        await page.clock.pauseAt(Date.now() + MINUTE_MS);
        await getButton(page, /^Tonight/).click();

        await expect(page.getByText('Saved', { exact: true })).toBeAttached();
        await page.clock.runFor(2 * MAX_ANIMATION_DURATION_MS);
        await writeScreenshots(page, { name: 'capture-saved-toast' });
    });
});
