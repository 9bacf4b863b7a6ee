import type { Page } from '@playwright/test';

import { expect, test as previewTest } from '../support/previewTest';
import { CAPTURE_STATES } from './captureStates';
import { DONE_STATES } from './doneStates';
import { INBOX_STATES } from './inboxStates';
import type { ScreenState } from './screenState';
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

export const VIEWPORTS = {
    phone: { width: 390, height: 844 },
    compact: { width: 320, height: 568 },
    tablet: { width: 820, height: 1180 },
};

/** Loading the preview takes longer than entering a state, so the tests of one worker share a page. */
const test = previewTest.extend<object, { sharedPage: Page }>({
    sharedPage: [
        async ({ browser }, provide, { project }) => {
            const { baseURL, deviceScaleFactor, locale, timezoneId } = project.use;
            const context = await browser.newContext({ baseURL, deviceScaleFactor, locale, timezoneId });
            await provide(await context.newPage());
            await context.close();
        },
        { scope: 'worker' },
    ],
    context: ({ sharedPage }, provide) => provide(sharedPage.context()),
    page: async ({ sharedPage }, provide) => {
        await sharedPage.setViewportSize(VIEWPORTS.phone);
        await provide(sharedPage);
    },
});

/** Defines one test per screen state, which enters the state and then calls `inspectPage`. */
export function defineStateTests(inspectPage: (page: Page, state: ScreenState) => Promise<void>): void {
    for (const state of SCREEN_STATES) {
        test.describe(() => {
            test.use({ resetOptions: { showsSystemBars: true, ...state.resetOptions } });

            test(state.name, async ({ page, devControls, allowConsoleMessage }) => {
                if (state.expectedError) allowConsoleMessage(state.expectedError);
                await state.enterState?.({ page, devControls });
                await expect(page.getByText(state.expectedText, { exact: true })).toBeVisible();
                await inspectPage(page, state);
                if (state.isDragging) await page.mouse.up();
            });
        });
    }
}
