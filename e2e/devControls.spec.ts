import { DAY_MS } from '../utils/durations';
import { saveInOneHour } from './support/appActions';
import { buildPdfFile, LINK_CONTENT } from './support/contentBuilders';
import { getButton } from './support/locators';
import { expect, test } from './support/previewTest';

test.describe('after a PDF is saved', () => {
    test.beforeEach(async ({ page, devControls }) => {
        await devControls.shareContent({ files: [await buildPdfFile({ pageCount: 1 }, 'Handbook.pdf')] });
        await saveInOneHour(page);
    });

    test('listScheduledNotifications returns its reminder', async ({ devControls }) => {
        const [{ id }] = await devControls.listItems();

        expect(await devControls.listScheduledNotifications()).toEqual([
            { itemId: id, fireAt: Date.parse('2027-01-13T10:41:00Z'), title: 'Handbook', body: 'Time to check this' },
        ]);
    });

    test('listStoredFiles returns its sandbox-relative path', async ({ devControls }) => {
        const [{ id }] = await devControls.listItems();

        expect(await devControls.listStoredFiles()).toEqual([`items/${id}.pdf`]);
    });

    test('relaunchApp sweeps it at the time that advanceClock set', async ({ devControls }) => {
        await devControls.advanceClock(8 * DAY_MS);

        await devControls.relaunchApp();

        expect(await devControls.listItems()).toEqual([]);
    });

    test('resetDevice leaves no item, file or notification', async ({ devControls }) => {
        await devControls.resetDevice({ currentTime: '2027-01-13T09:41:00Z' });

        expect(await devControls.listItems()).toEqual([]);
        expect(await devControls.listStoredFiles()).toEqual([]);
        expect(await devControls.listScheduledNotifications()).toEqual([]);
    });
});

test('resetDevice applies uses24HourClock', async ({ page, devControls }) => {
    await devControls.resetDevice({ currentTime: '2027-01-13T09:41:00Z', uses24HourClock: false });

    await devControls.shareContent(LINK_CONTENT);

    await expect(getButton(page, 'Tonight · 8:00 PM')).toBeVisible();
});
