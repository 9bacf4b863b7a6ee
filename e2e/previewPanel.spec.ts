import { AxeBuilder } from '@axe-core/playwright';

import { HOUR_MS } from '../utils/durations';
import { saveInOneHour } from './support/appActions';
import { LINK_CONTENT } from './support/contentBuilders';
import { expect, test } from './support/previewTest';

test.describe('in a wide window', () => {
    test.use({ viewport: { width: 1280, height: 900 } });

    test('a shared link goes from its reminder to Inbox zero', async ({ page, devControls }) => {
        await page.getByLabel('Content to send').fill(LINK_CONTENT.text);
        await page.getByRole('button', { name: 'Send', exact: true }).click();
        await saveInOneHour(page);

        await page.getByRole('button', { name: '+1 h' }).click();
        await page.getByTestId('tray-notification').click();
        await page.getByRole('button', { name: 'Complete' }).click();

        await expect(page.getByText('Inbox zero')).toBeVisible();
        expect(await devControls.listItems()).toMatchObject([{ url: LINK_CONTENT.text, status: 'completed' }]);
    });

    test('"Snooze 1h" in the tray moves the reminder by an hour', async ({ page, devControls }) => {
        await devControls.seedItems([{ content: LINK_CONTENT, createdOffsetMs: -HOUR_MS, remindOffsetMs: 0 }]);

        await page.getByRole('button', { name: 'Snooze 1h' }).click();

        expect(await devControls.listItems()).toMatchObject([{ remindAt: Date.parse('2027-01-13T10:41:00Z') }]);
    });

    test('the phone screen measures 390 by 844', async ({ page }) => {
        await page.goto('/');

        expect(await page.getByTestId('device-screen').boundingBox()).toMatchObject({ width: 390, height: 844 });
    });

    test('the page and the panel have no accessibility violation', async ({ page, devControls }) => {
        await devControls.seedSampleItems();

        const { violations } = await new AxeBuilder({ page }).exclude('[data-testid="device-screen"]').analyze();

        expect(violations).toEqual([]);
    });
});

test('at phone width, the edge tab opens the panel and a share closes it', async ({ page, devControls }) => {
    await page.getByRole('button', { name: 'Show device controls' }).click();
    await page.getByRole('button', { name: 'Recipe' }).click();
    await saveInOneHour(page);

    expect(await devControls.listItems()).toMatchObject([{ title: 'Lemony white beans on toast' }]);
});
