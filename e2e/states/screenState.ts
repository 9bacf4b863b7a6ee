import type { Page } from '@playwright/test';

import type { DevControls, ResetOptions } from '../../dev/controls/devControlsTypes';

export interface StateContext {
    page: Page;
    devControls: DevControls;
}

/** One state of the app, which the screenshots and the accessibility scan both visit. */
export interface ScreenState {
    name: string;
    resetOptions?: ResetOptions;
    /** True when a phone would show its keyboard. */
    hasKeyboard?: boolean;
    /** True when `enterState` leaves the mouse button down. */
    isDragging?: boolean;
    /** A console error that the state causes on purpose. */
    expectedError?: RegExp;
    /** Visible once the state has been reached. */
    expectedText: string | RegExp;
    /** Starts from a fresh install. */
    enterState?: (context: StateContext) => Promise<unknown>;
}
