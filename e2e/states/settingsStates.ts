import { getButton, getTab } from '../support/locators';
import type { ScreenState, StateContext } from './screenState';

async function openSettings({ page, devControls }: StateContext, buttonName?: string | RegExp) {
    await devControls.seedSampleItems();
    await getTab(page, 'Settings').click();
    if (buttonName) await getButton(page, buttonName).click();
}

async function scrollToEnd({ page }: StateContext) {
    await page.getByText(/No account, no cloud/).evaluate((element) => element.scrollIntoView());
}

export const SETTINGS_STATES: ScreenState[] = [
    { name: 'settings', expectedText: 'On', enterState: (context) => openSettings(context) },
    {
        name: 'settings-permission-not-asked',
        expectedText: 'Not asked yet',
        async enterState(context) {
            await getTab(context.page, 'Settings').click();
            await scrollToEnd(context);
        },
    },
    {
        name: 'settings-permission-denied',
        resetOptions: { platform: 'android', uses24HourClock: false },
        expectedText: 'Off',
        async enterState(context) {
            await openSettings(context);
            await context.devControls.setPermissionStatus('denied');
            await scrollToEnd(context);
        },
    },
    {
        name: 'settings-edit-time',
        resetOptions: { uses24HourClock: false },
        expectedText: 'Save',
        enterState: (context) => openSettings(context, /^Tonight/),
    },
    {
        name: 'settings-weekend-day',
        expectedText: 'Sunday',
        enterState: (context) => openSettings(context, /^This weekend/),
    },
    {
        name: 'settings-delete-all-disabled',
        expectedText: 'Delete all items?',
        enterState: (context) => openSettings(context, 'Delete all items'),
    },
    {
        name: 'settings-delete-all-enabled',
        expectedText: 'Delete all items?',
        async enterState(context) {
            await openSettings(context, 'Delete all items');
            await context.page.getByLabel('Type DELETE to confirm').fill('DELETE');
        },
    },
];
