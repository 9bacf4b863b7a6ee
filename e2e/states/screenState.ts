import type { Page } from '@playwright/test';

import type { DevControls, ResetOptions, ShareContent } from '../../dev/controls/devControlsTypes';
import { HOUR_MS } from '../../utils/durations';

export interface StateContext {
    page: Page;
    devControls: DevControls;
}

/** One state of the app, which the screenshots and the accessibility scan both visit. */
export interface ScreenState {
    name: string;
    resetOptions?: ResetOptions;
    /** A console error that the state causes on purpose. */
    expectedError?: RegExp;
    /** Visible once the state has been reached. */
    expectedText: string | RegExp;
    /** Starts from a fresh install. */
    enterState?: (context: StateContext) => Promise<unknown>;
}

export function seedUpcomingItems(devControls: DevControls, contents: ShareContent[]): Promise<void> {
    return devControls.seedItems(
        contents.map((content, index) => ({ content, createdOffsetMs: 0, remindOffsetMs: (index + 2) * HOUR_MS })),
    );
}
