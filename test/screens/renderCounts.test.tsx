import { screen } from '@testing-library/react-native';
import * as itemRowTextModule from '../../components/itemList/ItemRowText';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { createTestApp, renderApp, type TestApp } from '../support/renderApp';
import { listRowTitles } from '../support/screenQueries';
import { advanceTimers, longPressRow, pressRow, swipeRow } from '../support/userActions';

// Each render of a row renders its ItemRowText.
const renderRowText = jest.spyOn(itemRowTextModule, 'ItemRowText');

const NOW = Date.parse('2027-01-13T10:00:00Z');

function listRenderedTitles(): string[] {
    return renderRowText.mock.calls.map(([{ item }]) => item.title);
}

it('mounts at most 25 rows of 10,000', async () => {
    await renderApp((app) => app.seedItems(10_000));

    expect(screen.getByLabelText(/^10,?000 active items$/)).toBeOnTheScreen();
    expect(listRowTitles().length).toBeGreaterThanOrEqual(8);
    expect(new Set(listRenderedTitles()).size).toBeLessThanOrEqual(25);
});

it('passes no full text from the database to the Inbox', async () => {
    const app = await createTestApp();
    await app.saveText({ text: 'Notes\n'.padEnd(100_000, 'filler ') });
    const getAllAsync = jest.spyOn(app.database, 'getAllAsync');

    await app.openApp();

    const queryResults = await Promise.all(getAllAsync.mock.results.map(({ value }) => value));
    expect(JSON.stringify(queryResults)).toContain('Notes');
    expect(JSON.stringify(queryResults).length).toBeLessThan(3000);
});

describe('with 8 items, of which only the first has a label in minutes', () => {
    let app: TestApp;

    beforeEach(async () => {
        app = await renderApp((app) =>
            app.seedItems(8, (index) => ({ remindAt: NOW + 30 * MINUTE_MS + index * HOUR_MS })),
        );
        renderRowText.mockClear();
    });

    it('runs no query on a clock tick', async () => {
        const methodNames = ['getAllAsync', 'getFirstAsync', 'runAsync', 'execAsync'] as const;
        const databaseSpies = methodNames.map((methodName) => jest.spyOn(app.database, methodName));

        await app.advanceClock(HOUR_MS);
        await advanceTimers(1000);

        expect(databaseSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
    });

    it('renders only the row whose label changes on a clock tick', async () => {
        await app.advanceClock(MINUTE_MS);

        expect(listRenderedTitles()).toEqual(['Article 0']);
    });

    it('queries only the completed item', async () => {
        const listItemSummaries = jest.spyOn(app.itemService, 'listItemSummaries');

        await swipeRow('Article 3', 'right');

        expect(listItemSummaries.mock.calls).toEqual([['active', ['item-3']]]);
    });

    it('renders no other row when an item is completed', async () => {
        await swipeRow('Article 3', 'right');

        expect(listRenderedTitles()).toEqual([]);
    });

    it('renders only the row that is added to a selection', async () => {
        await longPressRow('Article 0');
        renderRowText.mockClear();

        await pressRow('Article 3');

        expect(listRenderedTitles()).toEqual(['Article 3']);
    });
});
