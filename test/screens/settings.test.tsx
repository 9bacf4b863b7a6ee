import { screen } from '@testing-library/react-native';
import { buildPdfBytes } from '../support/fixtures';
import { renderApp, type TestApp } from '../support/renderApp';
import { getButton, getHeading, listTimeButtonLabels } from '../support/screenQueries';
import { enterDateTime, enterText, openTab, pressButton, pressRadio } from '../support/userActions';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

async function openSettings(prepareApp?: (app: TestApp) => unknown): Promise<TestApp> {
    const app = await renderApp(prepareApp);
    await openTab('Settings');
    return app;
}

describe('default expiry', () => {
    it('offers five periods and Never, with 7 days selected', async () => {
        await openSettings();

        const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
        expect(labels).toEqual(['1 day', '3 days', '7 days', '14 days', '30 days', 'Never']);
        expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('7 days');
    });

    it.each([
        ['3 days', Date.parse('2027-01-16T10:00:00Z')],
        ['Never', null],
    ])('applies "%s" only to new items', async (optionName, expiresAt) => {
        const app = await openSettings((app) => app.saveLink());

        await pressRadio(optionName);
        await app.shareContent({ text: 'Milk' });
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ expiresAt: Date.parse('2027-01-20T10:00:00Z') }, { expiresAt }]);
    });

    it('survives a relaunch', async () => {
        const app = await openSettings();
        await pressRadio('30 days');

        await app.relaunchApp();
        await openTab('Settings');

        expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    });

    it('keeps the stored value and reports a failed write', async () => {
        const app = await openSettings();
        jest.spyOn(app.database, 'runAsync').mockRejectedValue(new Error('disk I/O error'));

        await pressRadio('30 days');

        expect(screen.getByText("Couldn't save this setting")).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
    });
});

describe('preset times', () => {
    it.each([
        ['This afternoon, 15:00', 'This afternoon · 16:45'],
        ['Tonight, 20:00', 'Tonight · 16:45'],
        ['Tomorrow, 09:00', 'Tomorrow · Thu 16:45'],
        ['This weekend, Sat 10:00', 'This weekend · Sat 16:45'],
    ])('edits "%s" into the preset "%s"', async (rowName, expectedLabel) => {
        await openSettings();

        await pressButton(rowName);
        await enterDateTime('2027-01-13T16:45:00Z');
        await pressButton('Save');
        await pressButton('Add item');

        expect(listTimeButtonLabels()).toContain(expectedLabel);
    });

    it('changes the weekend day', async () => {
        await openSettings();

        await pressButton(/^This weekend/);
        await pressRadio('Sunday');
        await pressButton('Save');

        expect(getButton('This weekend, Sun 10:00')).toBeOnTheScreen();
    });

    it('keeps the time when the sheet is closed', async () => {
        await openSettings();

        await pressButton(/^Tonight/);
        await enterDateTime('2027-01-13T16:45:00Z');
        await pressButton('Close');

        expect(getButton('Tonight, 20:00')).toBeOnTheScreen();
    });
});

describe('notifications', () => {
    it('shows "Not asked yet" before the first save', async () => {
        await openSettings();

        expect(screen.getByText('Not asked yet')).toBeOnTheScreen();
    });

    it('shows "Off" after a denied prompt', async () => {
        await openSettings((app) => app.notifier.setPromptResult('denied'));

        await pressButton('Reminders, Not asked yet');

        expect(getButton('Reminders, Off')).toBeOnTheScreen();
    });

    it('shows "On" once the permission is granted', async () => {
        await openSettings((app) => app.notifier.setExactAlarmStatus('notRequired'));

        await pressButton('Reminders, Not asked yet');

        expect(screen.getByText('On')).toBeOnTheScreen();
    });

    it('opens the system settings', async () => {
        const app = await openSettings();

        await pressButton('Open system settings');

        expect(app.externalApps.notificationSettingsOpenCount).toBe(1);
    });

    it('reports system settings that fail to open', async () => {
        const app = await openSettings();
        jest.spyOn(app.externalApps, 'openNotificationSettings').mockRejectedValue(new Error('No activity'));

        await pressButton('Open system settings');

        expect(screen.getByText("Couldn't open system settings")).toBeOnTheScreen();
    });
});

describe('storage', () => {
    let app: TestApp;

    async function deleteAllItems() {
        await pressButton('Delete all items');
        await enterText(CONFIRMATION_LABEL, 'DELETE');
        await pressButton('Delete all');
    }

    beforeEach(async () => {
        app = await openSettings(async (app) => {
            const bytes = await buildPdfBytes({ pageCount: 1 });
            const source = { bytes, fileName: 'Atlas.pdf', mimeType: 'application/pdf', fileSize: 12_000_000 };
            await app.savePayload({ files: [app.fileStorage.addSourceFile(source)] });
            await app.itemService.completeItems([(await app.saveLink()).id]);
        });
    });

    it('shows the used size', () => {
        expect(screen.getByText('12 MB')).toBeOnTheScreen();
    });

    it('updates the used size after a deletion', async () => {
        await deleteAllItems();

        expect(screen.getByText('0 B')).toBeOnTheScreen();
    });

    it.each(['', 'delete'])('keeps "Delete all" disabled for the input "%s"', async (typedText) => {
        await pressButton('Delete all items');

        await enterText(CONFIRMATION_LABEL, typedText);

        expect(getButton('Delete all')).toBeDisabled();
    });

    it('deletes every item, file and notification after DELETE is typed', async () => {
        await deleteAllItems();
        await openTab('Inbox');

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
        expect(await app.listItems('completed')).toEqual([]);
        expect(await app.listStoredPaths()).toEqual([]);
        expect(await app.listFireTimes()).toEqual([]);
    });

    it('keeps the settings when all items are deleted', async () => {
        await pressRadio('30 days');

        await deleteAllItems();

        expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    });

    it('reports a failed deletion and allows another attempt', async () => {
        jest.spyOn(app.itemService, 'deleteAllItems').mockRejectedValue(new Error('disk I/O error'));

        await deleteAllItems();

        expect(screen.getByText("Couldn't delete everything")).toBeOnTheScreen();
        expect(getButton('Delete all')).toBeEnabled();
    });
});
