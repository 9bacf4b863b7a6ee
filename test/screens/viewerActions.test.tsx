import { screen, within } from '@testing-library/react-native';
import { DAY_MS } from '../../utils/durations';
import { renderApp, type TestApp } from '../support/renderApp';
import { getButton, getHeading, getRow, listRowTitles } from '../support/screenQueries';
import { doublePressButton, dispatchEvent, enterText, pressButton, pressRow } from '../support/userActions';

const LINK_URL = 'https://news.example/articles/tides';

let app: TestApp;

async function pressMenuItem(name: string | RegExp) {
    await pressButton('More actions');
    await pressButton(name);
}

describe('on a link', () => {
    beforeEach(async () => {
        app = await renderApp((app) => app.saveLink({ url: LINK_URL, title: 'Tides' }));
        await pressRow('Tides');
    });

    it('completes the item and offers Undo in the Inbox', async () => {
        await pressButton('Complete');

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
        expect(getButton('Undo')).toBeOnTheScreen();
    });

    it('snoozes the item and returns to the Inbox', async () => {
        await pressButton('Snooze');
        await pressButton(/^Tomorrow/);

        expect(within(getRow('Tides')).getByText('Tomorrow · 09:00')).toBeOnTheScreen();
        expect(await app.listFireTimes()).toEqual(['2027-01-14T09:00:00.000Z']);
    });

    it('counts one snooze after a double tap', async () => {
        await pressButton('Snooze');

        await doublePressButton(/^Tomorrow/);

        expect(await app.listItems()).toMatchObject([{ snoozeCount: 1 }]);
    });

    it.each([
        ['Delete', 0],
        ['Cancel', 1],
    ])('after %s in the delete confirmation, stores %i items', async (buttonName, expectedCount) => {
        await pressButton('Delete');
        expect(getHeading('Delete this item?')).toBeOnTheScreen();

        await pressButton(buttonName);

        expect(await app.listItems()).toHaveLength(expectedCount);
    });

    it('shares the URL', async () => {
        await pressButton('Share');

        expect(app.outgoingShare.sharedContents).toEqual([{ text: LINK_URL }]);
    });

    it('copies the URL', async () => {
        await pressButton('Copy link');

        expect(await app.clipboard.readText()).toBe(LINK_URL);
        expect(screen.getByText('Copied')).toBeOnTheScreen();
    });

    it('shows a new title in the viewer and in the Inbox', async () => {
        await pressMenuItem('Rename');
        await enterText('Title', 'Spring tides');
        await pressButton('Save');
        expect(getHeading('Spring tides')).toBeOnTheScreen();

        await pressButton('Back');

        expect(listRowTitles()).toEqual(['Spring tides']);
    });

    it('keeps a typed title after a tap outside the Rename dialog', async () => {
        await pressMenuItem('Rename');
        await enterText('Title', 'Spring tides');

        await dispatchEvent(screen.getByTestId('scrim', { includeHiddenElements: true }), 'press');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring tides');
    });

    it.each([
        ['Add 7 days', Date.parse('2027-01-27T10:00:00Z')],
        ['Never expire', null],
    ])('keeps the item longer with "%s"', async (buttonName, expiresAt) => {
        await pressMenuItem(/^Keep longer/);

        await pressButton(buttonName);

        expect(await app.listItems()).toMatchObject([{ expiresAt }]);
    });

    it('keeps the open item through a sweep', async () => {
        await app.setForeground(false);
        await app.advanceClock(8 * DAY_MS);

        await app.setForeground(true);

        expect(getHeading('Tides')).toBeOnTheScreen();
        expect(await app.listItems()).toHaveLength(1);
    });

    it.each([
        ["Couldn't complete", 'completeItems', ['Complete']],
        ["Couldn't snooze", 'snoozeItems', ['Snooze', /^Tonight/]],
        ["Couldn't delete", 'deleteItems', ['Delete', 'Delete']],
        ["Couldn't rename", 'renameItem', ['More actions', 'Rename', 'Save']],
        ["Couldn't keep this longer", 'extendExpiry', ['More actions', /^Keep longer/, 'Never expire']],
    ] as const)('shows "%s" when %s rejects', async (message, methodName, buttonNames) => {
        jest.spyOn(app.itemService, methodName).mockRejectedValue(new Error('disk I/O error'));

        for (const buttonName of buttonNames) await pressButton(buttonName);

        expect(screen.getByText(message)).toBeOnTheScreen();
    });

    it('names a full disk as the reason for a failure', async () => {
        jest.spyOn(app.itemService, 'completeItems').mockRejectedValue(new Error('database or disk is full'));

        await pressButton('Complete');

        expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    });

    it('accepts another time after a failed snooze', async () => {
        jest.spyOn(app.itemService, 'snoozeItems').mockRejectedValueOnce(new Error('disk I/O error'));
        await pressButton('Snooze');
        await pressButton(/^Tonight/);

        await pressButton(/^Tomorrow/);

        expect(await app.listFireTimes()).toEqual(['2027-01-14T09:00:00.000Z']);
    });

    it('reports a share sheet that fails to open', async () => {
        jest.spyOn(app.outgoingShare, 'shareText').mockRejectedValue(new Error('No activity handles the intent'));

        await pressButton('Share');

        expect(screen.getByText("Couldn't share this item")).toBeOnTheScreen();
    });

    it('reports a failed copy', async () => {
        jest.spyOn(app.clipboard, 'writeText').mockRejectedValue(new Error('The clipboard is unavailable'));

        await pressButton('Copy link');

        expect(screen.getByText("Couldn't copy")).toBeOnTheScreen();
    });
});

it('copies the whole of a text', async () => {
    app = await renderApp((app) => app.saveText({ text: 'Groceries\nMilk' }));
    await pressRow('Groceries');

    await pressMenuItem('Copy text');

    expect(await app.clipboard.readText()).toBe('Groceries\nMilk');
});

it('shares a file under its original name', async () => {
    app = await renderApp((app) => app.savePdf({ fileName: 'Lease.pdf' }));
    await pressRow('Lease');

    await pressMenuItem('Share');

    const [storedPath] = await app.listStoredPaths();
    expect(app.outgoingShare.sharedContents).toEqual([
        { uri: `file:///sandbox/${storedPath}`, fileName: 'Lease.pdf', mimeType: 'application/pdf' },
    ]);
});
