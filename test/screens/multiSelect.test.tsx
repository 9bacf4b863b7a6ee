import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../support/renderApp';
import { getHeading, getRow, listRowTitles } from '../support/screenQueries';
import {
    advanceTimers,
    enterText,
    longPressRow,
    pressButton,
    pressRow,
    runInteraction,
    swipeRow,
} from '../support/userActions';

let app: TestApp;

function openInbox(itemCount: number): Promise<TestApp> {
    return renderApp((app) => app.seedItems(itemCount));
}

describe('selecting', () => {
    beforeEach(async () => {
        app = await openInbox(3);
    });

    it('starts with a long press and adds a pressed row', async () => {
        await longPressRow('Article 0');
        await pressRow('Article 2');

        expect(getHeading('2 selected')).toBeOnTheScreen();
        expect(getRow('Article 1')).not.toBeChecked();
        expect(getRow('Article 2')).toBeChecked();
    });

    it.each([
        ['it is cancelled', () => pressButton('Cancel selection')],
        ['the last row is deselected', () => pressRow('Article 0')],
        ['the selected item leaves the list', () => runInteraction(() => app.itemService.completeItems(['item-0']))],
    ])('ends when %s', async (_trigger, endSelection) => {
        await longPressRow('Article 0');

        await endSelection();

        expect(getHeading('Inbox')).toBeOnTheScreen();
    });

    it('disables swipes', async () => {
        await longPressRow('Article 0');

        await swipeRow('Article 1', 'left');

        expect(listRowTitles()).toHaveLength(3);
    });

    it('limits Select all to the search results', async () => {
        await runInteraction(() => app.saveText({ text: 'Milk' }));
        await pressButton('Search');
        await enterText('Search Inbox', 'article');

        await longPressRow('Article 0');
        await pressButton('Select all');

        expect(getHeading('3 selected')).toBeOnTheScreen();
    });
});

describe('50 items, after a long press and Select all', () => {
    beforeEach(async () => {
        app = await openInbox(50);
        await longPressRow('Article 0');
        await pressButton('Select all');
    });

    it('are snoozed with 2 more gestures', async () => {
        await pressButton('Snooze');
        await pressButton(/^Tomorrow/);

        expect(await app.listFireTimes()).toEqual(Array(50).fill('2027-01-14T09:00:00.000Z'));
        expect(getHeading('Inbox')).toBeOnTheScreen();
    });

    it.each(['Complete', 'Delete'])('return with one Undo after %s', async (buttonName) => {
        await pressButton(buttonName);
        expect(getHeading('Inbox zero')).toBeOnTheScreen();

        await pressButton('Undo');

        expect(screen.getByLabelText('50 active items')).toBeOnTheScreen();
    });

    describe.each([
        ['completeItems', ['Complete']],
        ['snoozeItems', ['Snooze', /^Tomorrow/]],
        ['deleteItems', ['Delete']],
    ] as const)('passed to %s', (methodName, buttonNames) => {
        async function commitBatch() {
            for (const buttonName of buttonNames) await pressButton(buttonName);
            await advanceTimers(5000);
        }

        it('are written by one call with one SQL statement', async () => {
            const writeItems = jest.spyOn(app.itemService, methodName);
            const runAsync = jest.spyOn(app.database, 'runAsync');

            await commitBatch();

            const { calls, results } = runAsync.mock;
            const stateWrites = results.filter((_result, index) => calls[index][0].includes('UPDATE items SET status'));
            expect(writeItems).toHaveBeenCalledTimes(1);
            expect(await Promise.all(stateWrites.map(({ value }) => value))).toEqual([{ changes: 50 }]);
        });

        it('cause one reconciliation', async () => {
            // Each reconciliation lists the pending notifications once.
            const listScheduledNotifications = jest.spyOn(app.notifier, 'listScheduledNotifications');

            await commitBatch();

            expect(listScheduledNotifications).toHaveBeenCalledTimes(1);
        });
    });
});
