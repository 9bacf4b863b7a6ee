import { screen, within } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../utils/durations';
import { buildPdfBytes } from '../support/fixtures';
import { createTestApp, renderApp } from '../support/renderApp';
import {
    getButton,
    getHeading,
    getRow,
    listEntryTitles,
    listRowTitles,
    listTimeButtonLabels,
} from '../support/screenQueries';
import {
    advanceTimers,
    chooseCustomTime,
    openTab,
    pressButton,
    pressRadio,
    pressRow,
    swipeRow,
    waitForToastTimeout,
} from '../support/userActions';

const LINK_URL = 'https://news.example/articles/tides';

describe('Share a link', () => {
    it('lists one Upcoming item with its host and schedules a notification 60 minutes later', async () => {
        const app = await createTestApp();

        await app.shareContent({ text: LINK_URL, title: 'Tides' });
        await pressButton('In 1 hour · 11:00');
        await waitForToastTimeout();
        await app.openApp();

        expect(listEntryTitles()).toEqual(['Upcoming', 'Tides']);
        expect(within(getRow('Tides')).getByText('news.example')).toBeOnTheScreen();
        expect(await app.listFireTimes()).toEqual(['2027-01-13T11:00:00.000Z']);
    });
});

describe('Afternoon preset hidden', () => {
    it('offers Tonight but not This afternoon at 16:00', async () => {
        const app = await createTestApp();
        app.advanceClockTo('2027-01-13T16:00:00Z');

        await app.shareContent({ text: LINK_URL });

        expect(screen.getByText('Tonight · 20:00')).toBeOnTheScreen();
        expect(screen.queryByText(/This afternoon/)).not.toBeOnTheScreen();
    });
});

describe('Reminder fires', () => {
    it('delivers a notification on time in the background, whose tap opens the viewer', async () => {
        const app = await renderApp();
        await app.shareContent({ text: LINK_URL, title: 'Tides' });
        await chooseCustomTime('2027-01-13T10:02:00Z');
        await waitForToastTimeout();
        await app.setForeground(false);

        await app.advanceClock(2 * MINUTE_MS - 1);
        expect(app.listDeliveredTitles()).toEqual([]);
        await app.advanceClock(1);
        expect(app.listDeliveredTitles()).toEqual(['Tides']);

        await app.respondToLatestNotification('tap');
        await app.setForeground(true);
        expect(getHeading('Tides')).toBeOnTheScreen();
        expect(getButton('Open in browser')).toBeOnTheScreen();
    });
});

describe('Expiry', () => {
    it('removes an unopened item and its file 8 days after a save with the 7-day default', async () => {
        const app = await renderApp((app) => app.settingsService.updateSettings({ defaultExpiryDays: 30 }));
        await openTab('Settings');
        await pressRadio('7 days');
        await app.shareContent({ files: [await app.addPdfSource()] });
        await pressButton(/^In 1 hour/);
        expect(await app.listStoredPaths()).toHaveLength(1);

        const relaunchedApp = await app.relaunchApp(() => app.clock.advanceClock(8 * DAY_MS));

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
        expect(await relaunchedApp.listItems()).toEqual([]);
        expect(await relaunchedApp.listStoredPaths()).toEqual([]);
    });
});

describe('Snooze extends expiry', () => {
    it('moves expiresAt to 24 hours after the new time and cancels the old notification', async () => {
        const app = await renderApp((app) =>
            app.saveLink({ title: 'Tides', remindAt: Date.parse('2027-01-19T09:00:00Z') }),
        );
        await app.advanceClock(5 * DAY_MS);
        expect(screen.getByText('expires in 2 days')).toBeOnTheScreen();
        expect(await app.listFireTimes()).toEqual(['2027-01-19T09:00:00.000Z']);

        await pressRow('Tides');
        await pressButton('Snooze');
        await chooseCustomTime('2027-01-23T10:00:00Z');

        expect(await app.listItems()).toMatchObject([{ expiresAt: Date.parse('2027-01-24T10:00:00Z') }]);
        expect(await app.listFireTimes()).toEqual(['2027-01-23T10:00:00.000Z']);
    });
});

describe('Complete and Done', () => {
    it('moves a row that is swiped right to Done, where restoring asks for a time', async () => {
        await renderApp((app) => app.saveLink({ title: 'Tides' }));

        await swipeRow('Tides', 'right');
        expect(listRowTitles()).toEqual([]);

        await openTab('Done');
        expect(listRowTitles()).toEqual(['Tides']);

        await pressRow('Tides');
        await pressButton('Restore to inbox');
        expect(listTimeButtonLabels()).toHaveLength(6);
    });
});

describe('Inbox zero', () => {
    it.each([
        ['completed', 'right'],
        ['deleted', 'left'],
    ] as const)('shows the empty state once the only item is %s', async (_outcome, direction) => {
        await renderApp((app) => app.saveLink({ title: 'Tides' }));

        await swipeRow('Tides', direction);

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
        expect(screen.getByText('Share something from any app to save it here')).toBeOnTheScreen();
    });
});

describe('Delete with Undo', () => {
    it('returns the item with the same time when Undo is pressed within 5 seconds', async () => {
        const remindAt = Date.parse('2027-01-13T20:00:00Z');
        const app = await renderApp((app) => app.saveLink({ title: 'Tides', remindAt }));
        await swipeRow('Tides', 'left');
        await advanceTimers(4500);
        expect(listRowTitles()).toEqual([]);

        await pressButton('Undo');
        await advanceTimers(5000);

        expect(within(getRow('Tides')).getByText('Today · 20:00')).toBeOnTheScreen();
        expect(await app.listItems()).toMatchObject([{ remindAt }]);
        expect(await app.listFireTimes()).toEqual(['2027-01-13T20:00:00.000Z']);
    });
});

describe('Permission denied', () => {
    it('saves the item and shows "Reminders are off"', async () => {
        const app = await renderApp();
        app.notifier.setPromptResult('denied');

        await app.shareContent({ text: LINK_URL, title: 'Tides' });
        await pressButton(/^In 1 hour/);
        await waitForToastTimeout();

        expect(listRowTitles()).toEqual(['Tides']);
        expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    });
});

describe('Built-in viewers', () => {
    it('shows "1 / 3" for a shared 3-page PDF', async () => {
        const app = await renderApp();
        await app.shareContent({ files: [await app.addPdfSource({ fileName: 'Lease.pdf', pageCount: 3 })] });
        await pressButton(/^In 1 hour/);
        await waitForToastTimeout();

        await pressRow('Lease');

        expect(screen.getByText('1 / 3')).toBeOnTheScreen();
    });

    it('opens a link in the system browser', async () => {
        const app = await renderApp((app) => app.saveLink({ url: LINK_URL, title: 'Tides' }));

        await pressRow('Tides');
        await pressButton('Open in browser');

        expect(app.externalApps.openedUrls).toEqual([LINK_URL]);
    });
});

describe('Size limit', () => {
    it('refuses a 150 MB file and creates no item', async () => {
        const app = await renderApp();
        const file = app.fileStorage.addSourceFile({
            bytes: await buildPdfBytes({ pageCount: 1 }),
            fileName: 'Atlas.pdf',
            mimeType: 'application/pdf',
            fileSize: 150_000_000,
        });

        await app.shareContent({ files: [file] });

        expect(screen.getByText('File too large (max 100 MB)')).toBeOnTheScreen();
        expect(listTimeButtonLabels()).toEqual([]);
        expect(await app.listItems()).toEqual([]);
        expect(await app.listStoredPaths()).toEqual([]);
    });
});

describe('Works offline', () => {
    const openConnection = jest.fn(() => {
        throw new Error('The network is unreachable');
    });

    beforeAll(() => {
        Object.assign(globalThis, { fetch: openConnection, XMLHttpRequest: openConnection, WebSocket: openConnection });
    });

    it('saves, shows, snoozes and completes an image without opening a connection', async () => {
        const app = await renderApp();
        await app.shareContent({ files: [app.addImageSource('Sunset.png')] });
        await pressButton(/^In 1 hour/);
        await waitForToastTimeout();

        await pressRow('Sunset');
        expect(screen.getByRole('img', { name: 'Sunset' })).toBeOnTheScreen();
        await pressButton('Snooze');
        await pressButton(/^Tonight/);
        await pressRow('Sunset');
        await pressButton('Complete');

        expect(await app.listItems('completed')).toMatchObject([{ title: 'Sunset', snoozeCount: 1 }]);
        expect(app.loggedErrors).toEqual([]);
        expect(openConnection).not.toHaveBeenCalled();
    });
});
