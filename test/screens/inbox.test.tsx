import Ionicons from '@expo/vector-icons/Ionicons';
import { screen, within } from '@testing-library/react-native';
import { colors } from '../../components/ui/themeTokens';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { renderApp, type TestApp } from '../support/renderApp';
import { getHeading, getRow, listEntryTitles, listRowTitles } from '../support/screenQueries';
import { pressButton, runInteraction, swipeRow } from '../support/userActions';

const NOW = Date.parse('2027-01-13T10:00:00Z');

describe('sections', () => {
    it('lists Due now above Upcoming, each sorted by reminder time', async () => {
        const hourOffsets = [5, -1, 2, -3];
        await renderApp((app) =>
            app.seedItems(4, (index) => ({ remindAt: NOW + (hourOffsets[index] ?? 0) * HOUR_MS })),
        );

        expect(listEntryTitles()).toEqual(['Due now', 'Article 3', 'Article 1', 'Upcoming', 'Article 2', 'Article 0']);
    });

    it('moves a row to Due now while the Inbox is open', async () => {
        const app = await renderApp((app) => app.seedItems(2, (index) => ({ remindAt: NOW + (index + 1) * HOUR_MS })));

        await app.advanceClock(HOUR_MS);

        expect(listEntryTitles()).toEqual(['Due now', 'Article 0', 'Upcoming', 'Article 1']);
    });

    it('counts the active items in the header', async () => {
        await renderApp((app) => app.seedItems(3));
        expect(screen.getByLabelText('3 active items')).toHaveTextContent('3');

        await swipeRow('Article 0', 'left');

        expect(screen.getByLabelText('2 active items')).toHaveTextContent('2');
    });
});

describe('row', () => {
    it('shows the host, the relative reminder time and the expiry of a link', async () => {
        await renderApp((app) => app.saveLink({ title: 'Tides', remindAt: NOW + 45 * MINUTE_MS }));

        const row = within(getRow('Tides'));
        expect(row.getByText('news.example')).toBeOnTheScreen();
        expect(row.getByText('In 45 min')).toBeOnTheScreen();
        expect(row.getByText('expires in 7 days')).toBeOnTheScreen();
    });

    it.each([
        ['link', 'link'],
        ['text', 'reader-outline'],
        ['image', 'image-outline'],
        ['pdf', 'document-text-outline'],
    ] as const)('shows the kind %s as the icon %s', async (kind, iconName) => {
        await renderApp((app) => app.seedItems(1, () => ({ kind })));

        const glyph = String.fromCodePoint(Number(Ionicons.glyphMap[iconName]));
        expect(within(getRow('Article 0')).getByText(glyph, { includeHiddenElements: true })).toBeOnTheScreen();
    });

    it('shows the name of a file', async () => {
        await renderApp((app) => app.savePdf({ fileName: 'Lease.pdf' }));

        expect(within(getRow('Lease')).getByText('Lease.pdf')).toBeOnTheScreen();
    });

    it('shows the thumbnail of an image that was saved while the Inbox was open', async () => {
        const app = await renderApp();

        await runInteraction(() => app.saveImage({ fileName: 'Sunset.png' }));

        expect(within(getRow('Sunset')).getByTestId('thumbnail', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    it('turns the expiry label amber when less than 24 hours remain', async () => {
        const app = await renderApp((app) => app.seedItems(1, () => ({ expiresAt: NOW + DAY_MS })));
        expect(screen.getByText('expires in 1 day')).not.toHaveStyle({ color: colors.warning });

        await app.advanceClock(HOUR_MS);

        expect(screen.getByText('expires in 23 hours')).toHaveStyle({ color: colors.warning });
    });

    it('has no expiry label for an item that never expires', async () => {
        await renderApp((app) => app.seedItems(1, () => ({ expiresAt: null })));

        expect(getRow('Article 0')).not.toHaveTextContent(/expire/);
    });
});

describe('notification actions', () => {
    let app: TestApp;

    beforeEach(async () => {
        app = await renderApp((app) => app.saveLink({ title: 'Tides' }));
        await app.advanceClock(HOUR_MS + 10 * MINUTE_MS);
    });

    it('removes the row after "Done" without opening the viewer', async () => {
        await app.respondToLatestNotification('done');

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
    });

    it('moves the reminder to one hour after "Snooze 1h"', async () => {
        await app.respondToLatestNotification('snooze1h');

        expect(within(getRow('Tides')).getByText('Today · 12:10')).toBeOnTheScreen();
    });
});

describe('"Reminders are off"', () => {
    function saveWithDeniedPermission(app: TestApp) {
        app.notifier.setPromptResult('denied');
        return app.saveLink();
    }

    it('is absent before the app has asked for permission', async () => {
        await renderApp();

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
        expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
    });

    it('opens the system settings', async () => {
        const app = await renderApp(saveWithDeniedPermission);

        await pressButton(/^Reminders are off/);

        expect(app.externalApps.notificationSettingsOpenCount).toBe(1);
    });

    it('disappears when the user returns with the permission granted', async () => {
        const app = await renderApp(saveWithDeniedPermission);
        await app.setForeground(false);

        app.notifier.setPermissionStatus('granted');
        await app.setForeground(true);

        expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
    });
});

describe('expired notice', () => {
    let app: TestApp;

    beforeEach(async () => {
        app = await renderApp((app) => app.seedItems(3, (index) => ({ expiresAt: index < 2 ? NOW + DAY_MS : null })));
        await app.setForeground(false);
        await app.advanceClock(2 * DAY_MS);
    });

    it('counts the items that the foreground sweep removed', async () => {
        await app.setForeground(true);

        expect(screen.getByText('2 items expired')).toBeOnTheScreen();
        expect(listRowTitles()).toEqual(['Article 2']);
    });

    it('closes on a press', async () => {
        await app.setForeground(true);

        await pressButton(/^2 items expired/);

        expect(screen.queryByText(/expired/)).not.toBeOnTheScreen();
    });

    it('is not repeated after a relaunch', async () => {
        await app.setForeground(true);

        await app.relaunchApp();

        expect(listRowTitles()).toEqual(['Article 2']);
        expect(screen.queryByText(/expired/)).not.toBeOnTheScreen();
    });

    it('reports a background sweep at the next launch', async () => {
        await runInteraction(() => app.maintenanceService.runMaintenance('backgroundTask'));

        await app.relaunchApp(() => app.appLifecycle.setForeground(true));

        expect(screen.getByText('2 items expired')).toBeOnTheScreen();
    });
});
