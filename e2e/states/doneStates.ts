import { getButton, getTab } from '../support/locators';
import type { ScreenState } from './screenState';

const COMPLETED_ITEM_NAME = /^Fix a flat tyre/;

function buildDoneState(name: string, buttonNames: (string | RegExp)[], expectedText: string): ScreenState {
    return {
        name,
        expectedText,
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            await getTab(page, 'Done').click();
            for (const buttonName of buttonNames) await getButton(page, buttonName).click();
        },
    };
}

export const DONE_STATES: ScreenState[] = [
    buildDoneState('done', [], 'Completed items are removed after 7 days.'),
    buildDoneState('done-item-actions', [COMPLETED_ITEM_NAME], 'Restore to inbox'),
    buildDoneState('done-item-viewer', [COMPLETED_ITEM_NAME, 'Open'], 'Completed today'),
    buildDoneState('restore-presets', [COMPLETED_ITEM_NAME, 'Restore to inbox'], 'Remind me again'),
    buildDoneState('restore-custom', [COMPLETED_ITEM_NAME, 'Restore to inbox', 'Custom'], 'Confirm'),
    {
        name: 'done-empty',
        expectedText: 'Nothing completed yet',
        enterState: ({ page }) => getTab(page, 'Done').click(),
    },
];
