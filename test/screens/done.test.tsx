import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../utils/durations';
import { renderApp, type TestApp } from '../support/renderApp';
import { getButton, getHeading, getRow, listEntryTitles, listRowTitles } from '../support/screenQueries';
import { advanceTimers, chooseCustomTime, openTab, pressButton, pressRow, swipeRow } from '../support/userActions';

const NOW = Date.parse('2027-01-13T10:00:00Z');

/** Opens Done with one item per entry of `ageHours`, completed that many hours ago. */
async function openDone(ageHours: number[]): Promise<TestApp> {
    const app = await renderApp((app) =>
        app.seedItems(ageHours.length, (index) => ({
            status: 'completed',
            completedAt: NOW - (ageHours[index] ?? 0) * HOUR_MS,
        })),
    );
    await openTab('Done');
    return app;
}

it('shows "Nothing completed yet" without items', async () => {
    await openDone([]);

    expect(getHeading('Nothing completed yet')).toBeOnTheScreen();
});

it('groups the items by day, newest first', async () => {
    await openDone([24, 2, 1]);

    expect(listEntryTitles()).toEqual(['Today', 'Article 2', 'Article 1', 'Yesterday', 'Article 0']);
});

it('omits an item that was completed more than 7 days ago', async () => {
    await openDone([7 * 24 - 1, 7 * 24 + 1]);

    expect(listRowTitles()).toEqual(['Article 0']);
});

it('restores an item with the chosen time and a new expiry', async () => {
    await openDone([24]);
    await pressRow('Article 0');

    await pressButton('Restore to inbox');
    await pressButton(/^Tonight/);

    expect(listRowTitles()).toEqual([]);
    await openTab('Inbox');
    expect(getRow('Article 0')).toHaveAccessibleName(/Today · 20:00, expires in 7 days$/);
});

it('does not restore an item without a time', async () => {
    await openDone([24]);
    await pressRow('Article 0');

    await pressButton('Restore to inbox');
    await pressButton('Close');

    expect(listRowTitles()).toEqual(['Article 0']);
});

it('reports a failed restore', async () => {
    const app = await openDone([24]);
    jest.spyOn(app.itemService, 'restoreItem').mockRejectedValue(new Error('disk I/O error'));
    await pressRow('Article 0');

    await pressButton('Restore to inbox');
    await pressButton(/^Tonight/);

    expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
});

it('deletes an item', async () => {
    const app = await openDone([24]);
    await pressRow('Article 0');

    await pressButton('Delete');
    await advanceTimers(5000);

    expect(await app.listItems('completed')).toEqual([]);
});

it('opens an item in the viewer', async () => {
    await openDone([24]);

    await pressRow('Article 0');
    await pressButton('Open');

    expect(getButton('Open in browser')).toBeOnTheScreen();
});

it('restores an item from the viewer with a custom time', async () => {
    const app = await openDone([24]);
    await pressRow('Article 0');
    await pressButton('Open');

    await pressButton('Restore to inbox');
    await chooseCustomTime('2027-01-15T08:00:00Z');

    expect(await app.listItems()).toMatchObject([{ remindAt: Date.parse('2027-01-15T08:00:00Z') }]);
});

it('still shows the file of a completed PDF', async () => {
    await renderApp((app) => app.savePdf({ fileName: 'Lease.pdf', pageCount: 2 }));
    await swipeRow('Lease', 'right');
    await openTab('Done');

    await pressRow('Lease');
    await pressButton('Open');

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});
