import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../utils/durations';
import { renderApp, type TestApp } from '../support/renderApp';
import { getHeading, listEntryTitles } from '../support/screenQueries';
import { pressButton, runInteraction } from '../support/userActions';

const NOW = Date.parse('2027-01-13T10:00:00Z');

/** Opens an Inbox of `dueCount` due items and one upcoming item. */
function openInbox(dueCount: number): Promise<TestApp> {
    return renderApp((app) =>
        app.seedItems(dueCount + 1, (index) => ({ remindAt: index < dueCount ? NOW - HOUR_MS : NOW + HOUR_MS })),
    );
}

it('is not offered without due items', async () => {
    await openInbox(0);

    expect(listEntryTitles()).toEqual(['Upcoming', 'Article 0']);
    expect(screen.queryByText('Review')).not.toBeOnTheScreen();
});

it('completes 10 due items in 11 taps and returns to the Inbox', async () => {
    await openInbox(10);

    await pressButton('Review');
    for (let tapCount = 1; tapCount < 11; tapCount += 1) await pressButton('Complete');

    expect(listEntryTitles()).toEqual(['Upcoming', 'Article 10']);
});

it.each([
    ['Complete', ['Complete']],
    ['Snooze', ['Snooze', /^Tonight/]],
    ['Delete', ['Delete', 'Delete']],
    ['Skip', ['Skip']],
])('shows the next item as "2 of 5" after %s', async (_action, buttonNames) => {
    await openInbox(5);
    await pressButton('Review');

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
    expect(getHeading('Article 1')).toBeOnTheScreen();
});

it('leaves a skipped item in Due now', async () => {
    await openInbox(1);
    await pressButton('Review');

    await pressButton('Skip');

    expect(listEntryTitles()).toEqual(['Due now', 'Article 0', 'Upcoming', 'Article 1']);
});

it('omits an item that was completed elsewhere during the review', async () => {
    const app = await openInbox(3);
    await pressButton('Review');
    await runInteraction(() => app.itemService.completeItems(['item-1']));

    await pressButton('Skip');

    expect(getHeading('Article 2')).toBeOnTheScreen();
});

it('stays on an item whose completion fails', async () => {
    const app = await openInbox(2);
    jest.spyOn(app.itemService, 'completeItems').mockRejectedValue(new Error('disk I/O error'));
    await pressButton('Review');

    await pressButton('Complete');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});
