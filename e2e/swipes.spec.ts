import { seedUpcomingItems } from './support/appActions';
import { dragElement, getBoundingBox } from './support/gestures';
import { getButton, getInboxRow, getTab } from './support/locators';
import { expect, test } from './support/previewTest';

test.beforeEach(({ devControls }) => seedUpcomingItems(devControls, [{ text: 'First note' }, { text: 'Second note' }]));

test('a swipe to the right moves the item to Done', async ({ page }) => {
    await dragElement(getInboxRow(page, 'First note'), { x: 140 });
    await getTab(page, 'Done').click();

    await expect(page.getByTestId('done-row')).toContainText('First note');
});

test('a swipe to the left deletes the item after the Undo timeout', async ({ page, devControls }) => {
    await dragElement(getInboxRow(page, 'First note'), { x: -140 });
    await getButton(page, 'Undo').waitFor();

    await expect.poll(() => devControls.listItems()).toMatchObject([{ title: 'Second note' }]);
});

test('Undo returns a deleted row to its position', async ({ page }) => {
    const row = getInboxRow(page, 'First note');
    const initialBox = await getBoundingBox(row);

    await dragElement(row, { x: -140 });
    await getButton(page, 'Undo').click();

    await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('the next row closes the gap without inheriting the swipe offset', async ({ page }) => {
    const initialBox = await getBoundingBox(getInboxRow(page, 'First note'));

    await dragElement(getInboxRow(page, 'First note'), { x: 140 });

    await expect.poll(() => getInboxRow(page, 'Second note').boundingBox()).toEqual(initialBox);
});

test('a swipe short of the threshold returns the row without opening it', async ({ page }) => {
    const row = getInboxRow(page, 'First note');
    const initialBox = await getBoundingBox(row);

    await dragElement(row, { x: 60 });

    await expect.poll(() => row.boundingBox()).toEqual(initialBox);
    await expect(row).toBeVisible();
});
