import { fireEventAsync, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestApp, type TestApp } from '../support/renderApp';
import { getButton, getHeading } from '../support/screenQueries';
import {
    advanceTimers,
    chooseCustomTime,
    dispatchEvent,
    doublePressButton,
    enterText,
    pressButton,
    runInteraction,
    waitForToastTimeout,
} from '../support/userActions';

const LINK_URL = 'https://news.example/articles/tides';

let app: TestApp;

beforeEach(async () => {
    app = await createTestApp();
});

describe('saving', () => {
    it('closes the sheet after one press', async () => {
        await app.shareContent({ text: LINK_URL });

        await pressButton(/^Tonight/);

        expect(screen.queryByText('Save for later')).not.toBeOnTheScreen();
        expect(await app.listItems()).toMatchObject([{ kind: 'link', url: LINK_URL }]);
    });

    it('shows "Saved" for 1 second', async () => {
        await app.shareContent({ text: LINK_URL });

        await fireEventAsync.press(getButton(/^Tonight/));
        await advanceTimers(999);
        expect(screen.getByText('Saved')).toBeOnTheScreen();

        await advanceTimers(1);
        expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
    });

    it('saves once after a double tap', async () => {
        await app.shareContent({ text: 'Milk' });

        await doublePressButton(/^Tonight/);

        expect(await app.listItems()).toHaveLength(1);
    });

    it.each([/^Tonight/, /^Close$/])('deletes the cached copy of a shared file after a press on %s', async (name) => {
        await app.shareContent({ files: [app.addImageSource()] });

        await pressButton(name);

        expect(app.fileStorage.listCachedSources()).toEqual([]);
    });
});

describe('notification permission', () => {
    it('is not requested before the first save', async () => {
        const requestPermission = jest.spyOn(app.notifier, 'requestPermission');

        await app.openApp();
        await app.shareContent({ text: 'Milk' });

        expect(requestPermission).not.toHaveBeenCalled();
    });

    it.each(['granted', 'denied'] as const)('is requested on the first save only, when %s', async (promptResult) => {
        const requestPermission = jest.spyOn(app.notifier, 'requestPermission');
        app.notifier.setPromptResult(promptResult);

        for (const text of ['Milk', 'Eggs']) {
            await app.shareContent({ text });
            await pressButton(/^Tonight/);
            expect(requestPermission).toHaveBeenCalledTimes(1);
        }
    });
});

describe('a second share', () => {
    it('waits until the open sheet has been saved', async () => {
        await app.shareContent({ text: 'Milk' });
        await app.shareContent({ text: 'Eggs' });
        expect(screen.getByDisplayValue('Milk')).toBeOnTheScreen();

        await pressButton(/^Tonight/);
        await waitForToastTimeout();
        await pressButton(/^Tomorrow/);

        expect(await app.listItems()).toMatchObject([{ title: 'Milk' }, { title: 'Eggs' }]);
    });

    it('replaces the refusal of a provisional share', async () => {
        await app.shareContent({}, { isProvisional: true });
        expect(getHeading('Nothing to save')).toBeOnTheScreen();

        await app.shareContent({ text: 'Milk' });

        expect(screen.getByDisplayValue('Milk')).toBeOnTheScreen();
    });
});

describe('full disk', () => {
    it('shows "Not enough storage" and leaves no item and no file', async () => {
        await app.shareContent({ files: [await app.addPdfSource()] });
        app.fileStorage.setAvailableBytes(10);

        await pressButton(/^Tonight/);

        expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
        expect(await app.listItems()).toEqual([]);
        expect(await app.listStoredPaths()).toEqual([]);
    });

    it('saves on the next press once space is available', async () => {
        await app.shareContent({ files: [await app.addPdfSource()] });
        app.fileStorage.setAvailableBytes(10);
        await chooseCustomTime('2027-01-15T08:00:00Z');

        app.fileStorage.setAvailableBytes(1_000_000_000);
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ title: 'Report' }]);
    });

    it('retries only the entries that were not saved', async () => {
        await app.shareContent({ text: LINK_URL, files: [await app.addPdfSource()] });
        app.fileStorage.setAvailableBytes(10);
        await pressButton(/^Tonight/);
        expect(screen.getByText('1 item saved')).toBeOnTheScreen();

        app.fileStorage.setAvailableBytes(1_000_000_000);
        await pressButton(/^Tomorrow/);

        expect(await app.listItems()).toMatchObject([{ title: 'news.example' }, { title: 'Report' }]);
    });
});

describe('duplicate link', () => {
    const tonight = Date.parse('2027-01-13T20:00:00Z');

    async function saveDuplicate() {
        await app.shareContent({ text: 'http://www.news.example/articles/tides/?utm_source=mail' });
        await pressButton(/^Tonight/);
    }

    beforeEach(() => app.saveLink({ url: LINK_URL, title: 'Tides' }));

    it('asks before it saves', async () => {
        await saveDuplicate();

        expect(getHeading('Already in inbox, update time?')).toBeOnTheScreen();
        expect(await app.listItems()).toMatchObject([{ remindAt: Date.parse('2027-01-13T11:00:00Z') }]);
    });

    it('moves the reminder on Update without counting a snooze', async () => {
        await saveDuplicate();

        await pressButton('Update');

        expect(await app.listItems()).toMatchObject([{ title: 'Tides', remindAt: tonight, snoozeCount: 0 }]);
        expect(await app.listFireTimes()).toEqual(['2027-01-13T20:00:00.000Z']);
    });

    it('adds one item on Save copy, even after a double tap', async () => {
        await saveDuplicate();

        await doublePressButton('Save copy');

        expect(await app.listItems()).toMatchObject([{ title: 'Tides' }, { remindAt: tonight }]);
    });

    it('does not ask when the earlier copy is completed', async () => {
        await app.itemService.completeItems((await app.listItems()).map(({ id }) => id));

        await saveDuplicate();

        expect(await app.listItems()).toMatchObject([{ remindAt: tonight }]);
    });
});

describe('dismissing the sheet', () => {
    function dragSheet(translationY: number) {
        const controller = createGestureController('sheet-drag');
        return runInteraction(() => {
            controller.begin();
            controller.activate();
            controller.end({ translationY, velocityY: 0 });
        });
    }

    beforeEach(() => app.shareContent({ text: LINK_URL }));

    it.each([
        ['Close', () => pressButton('Close')],
        ['the scrim', () => dispatchEvent(screen.getByTestId('scrim', { includeHiddenElements: true }), 'press')],
        ['a long drag', () => dragSheet(200)],
    ])('saves nothing after %s', async (_trigger, dismissSheet) => {
        await dismissSheet();

        expect(screen.queryByText('Save for later')).not.toBeOnTheScreen();
        expect(await app.listItems()).toEqual([]);
    });

    it('stays open after a short drag', async () => {
        await dragSheet(30);

        expect(getHeading('Save for later')).toBeOnTheScreen();
    });

    it('asks before it discards an edited title', async () => {
        await enterText('Title (optional)', 'For the train');

        await pressButton('Close');

        expect(getHeading('Discard what you typed?')).toBeOnTheScreen();
    });
});
