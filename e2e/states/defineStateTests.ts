import type { Page } from '@playwright/test';

import { expect, test } from '../support/previewTest';
import { CAPTURE_STATES } from './captureStates';
import { DONE_STATES } from './doneStates';
import { INBOX_STATES } from './inboxStates';
import { SETTINGS_STATES } from './settingsStates';
import { STARTUP_STATES } from './startupStates';
import { VIEWER_STATES } from './viewerStates';

const SCREEN_STATES = [
    ...STARTUP_STATES,
    ...INBOX_STATES,
    ...CAPTURE_STATES,
    ...VIEWER_STATES,
    ...DONE_STATES,
    ...SETTINGS_STATES,
];

/** Reanimated drives its animations from JavaScript in a browser, so Playwright cannot detect their end. */
const MAX_ANIMATION_DURATION_MS = 600;

/** Defines one test per screen state, which enters the state and then calls `inspectPage`. */
export function defineStateTests(inspectPage: (page: Page, stateName: string) => Promise<unknown>): void {
    for (const { name, resetOptions, expectedError, expectedText, enterState } of SCREEN_STATES) {
        test.describe(() => {
            test.use({ resetOptions: { showsSystemBars: true, ...resetOptions } });

            test(name, async ({ page, devControls, allowConsoleMessage }) => {
                if (expectedError) allowConsoleMessage(expectedError);
                await enterState?.({ page, devControls });
                await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
                await page.waitForTimeout(MAX_ANIMATION_DURATION_MS);
                await inspectPage(page, name);
            });
        });
    }
}
