import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../support/renderApp';
import { getHeading, listRowTitles } from '../support/screenQueries';
import { advanceTimers, dragRow, pressButton, pressRow, swipeRow } from '../support/userActions';

const ALL_TITLES = ['Article 0', 'Article 1', 'Article 2'];

let app: TestApp;

beforeEach(async () => {
    app = await renderApp((app) => app.seedItems(3));
});

async function listStoredTitles() {
    return (await app.listItems()).map(({ title }) => title);
}

describe('swipe', () => {
    it('does nothing below the threshold', async () => {
        await dragRow('Article 0', [20, 60]);

        expect(listRowTitles()).toEqual(ALL_TITLES);
        expect(app.haptics.tickCount).toBe(0);
    });

    it.each([1, -1])('plays one haptic tick at the threshold in direction %i', async (direction) => {
        await dragRow(
            'Article 0',
            [40, 120, 160, 200].map((distance) => direction * distance),
        );

        expect(app.haptics.tickCount).toBe(1);
    });

    it('does nothing when the row is dragged back before the release', async () => {
        await dragRow('Article 0', [-200, -20]);

        expect(listRowTitles()).toEqual(ALL_TITLES);
    });

    it('does nothing when the system cancels the gesture', async () => {
        await dragRow('Article 0', [-200], 'cancel');

        expect(listRowTitles()).toEqual(ALL_TITLES);
    });

    it('leaves the row pressable after an abandoned swipe', async () => {
        await dragRow('Article 0', [60]);

        await pressRow('Article 0');

        expect(getHeading('Article 0')).toBeOnTheScreen();
    });
});

describe('deletion', () => {
    it('is committed after 5 seconds', async () => {
        await swipeRow('Article 0', 'left');
        await advanceTimers(4800);
        expect(screen.getByText('Deleted “Article 0”')).toBeOnTheScreen();
        expect(await listStoredTitles()).toEqual(ALL_TITLES);

        await advanceTimers(200);

        expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
        expect(await listStoredTitles()).toEqual(['Article 1', 'Article 2']);
    });

    it('is committed, with its notification cancelled, when the app leaves the foreground', async () => {
        await swipeRow('Article 0', 'left');

        await app.setForeground(false);

        expect(await listStoredTitles()).toEqual(['Article 1', 'Article 2']);
        expect(await app.listFireTimes()).toHaveLength(2);
    });

    it('does not happen when the process ends first', async () => {
        await swipeRow('Article 0', 'left');

        await app.relaunchApp();

        expect(listRowTitles()).toEqual(ALL_TITLES);
    });

    it('joins a pending Undo and restarts its timeout', async () => {
        await swipeRow('Article 0', 'left');
        await advanceTimers(3000);
        await swipeRow('Article 1', 'left');
        await advanceTimers(3000);
        expect(screen.getByText('Deleted 2 items')).toBeOnTheScreen();

        await pressButton('Undo');

        expect(listRowTitles()).toEqual(ALL_TITLES);
    });

    it('is committed by a later completion', async () => {
        await swipeRow('Article 0', 'left');
        await swipeRow('Article 1', 'right');

        await pressButton('Undo');

        expect(await listStoredTitles()).toEqual(['Article 1', 'Article 2']);
    });

    it('does not remove a link that is saved again during the Undo window', async () => {
        await app.clipboard.writeText('https://news.example/articles/0');
        await swipeRow('Article 0', 'left');

        await pressButton('Add item');
        await pressButton(/^Tonight/);
        await advanceTimers(5000);

        expect(listRowTitles()).toEqual(['Article 1', 'Article 2', 'news.example']);
    });

    it('returns the row with a message when the commit fails', async () => {
        jest.spyOn(app.itemService, 'deleteItems').mockRejectedValue(new Error('disk I/O error'));

        await swipeRow('Article 0', 'left');
        await advanceTimers(5000);

        expect(screen.getByText("Couldn't delete")).toBeOnTheScreen();
        expect(listRowTitles()).toEqual(ALL_TITLES);
    });
});

describe('completion', () => {
    it('is reverted by Undo, with the original time and notification', async () => {
        await swipeRow('Article 1', 'right');
        expect(await app.listFireTimes()).toHaveLength(2);

        await pressButton('Undo');

        expect(listRowTitles()).toEqual(ALL_TITLES);
        expect(await app.listFireTimes()).toEqual(Array(3).fill('2027-01-13T11:00:00.000Z'));
    });

    it('returns a pressable row with a message when the write fails', async () => {
        jest.spyOn(app.itemService, 'completeItems').mockRejectedValue(new Error('disk I/O error'));

        await swipeRow('Article 0', 'right');
        expect(screen.getByText("Couldn't complete")).toBeOnTheScreen();

        await pressRow('Article 0');
        expect(getHeading('Article 0')).toBeOnTheScreen();
    });

    it('reports an Undo that fails', async () => {
        jest.spyOn(app.itemService, 'undoCompletion').mockRejectedValue(new Error('disk I/O error'));
        await swipeRow('Article 0', 'right');

        await pressButton('Undo');

        expect(screen.getByText("Couldn't undo")).toBeOnTheScreen();
    });
});
