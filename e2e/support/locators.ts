import type { Locator, Page } from '@playwright/test';

/** A string `name` must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: 'Inbox' | 'Done' | 'Settings'): Locator {
    return page.getByRole('tab', { name });
}

export function getInboxRow(page: Page, title: string): Locator {
    return page.getByTestId('inbox-row').filter({ hasText: title });
}
