import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../utils/durations';
import { pauseNextCall } from '../support/pauseNextCall';
import { createTestApp, type TestApp } from '../support/renderApp';
import { getHeading, listRowTitles } from '../support/screenQueries';
import { advanceTimers, openTab, pressButton, runInteraction, waitForToastTimeout } from '../support/userActions';

let app: TestApp;

beforeEach(async () => {
    app = await createTestApp();
});

describe('capture activity', () => {
    it('finishes after the toast, with the reminder scheduled', async () => {
        await app.shareContent({ text: 'Milk' });
        await pressButton(/^Tonight/);
        expect(app.captureActivity?.finishCount).toBe(0);

        await waitForToastTimeout();

        expect(app.captureActivity?.finishCount).toBe(1);
        expect(await app.listFireTimes()).toEqual(['2027-01-13T20:00:00.000Z']);
    });

    it.each([
        ['a sheet', 'Milk'],
        ['a refusal', ''],
    ])('finishes when %s is closed', async (_content, text) => {
        await app.shareContent({ text });

        await pressButton('Close');

        expect(app.captureActivity?.finishCount).toBe(1);
    });

    it('stays open until a slow schedule call has resolved', async () => {
        await app.saveLink();
        await app.shareContent({ text: 'Milk' });
        const pausedCall = pauseNextCall(app.notifier, 'schedule');
        await pressButton(/^Tonight/);
        await waitForToastTimeout();
        expect(app.captureActivity?.finishCount).toBe(0);

        await runInteraction(await pausedCall);

        expect(app.captureActivity?.finishCount).toBe(1);
    });

    it('shows progress until the share arrives', async () => {
        jest.spyOn(app.shareReceiver, 'emitShare').mockImplementation(() => undefined);

        await app.shareContent({ text: 'Milk' });
        await advanceTimers(300);

        expect(screen.getByText('Getting ready')).toBeOnTheScreen();
    });

    it('finishes when the wait for a share is cancelled', async () => {
        jest.spyOn(app.shareReceiver, 'emitShare').mockImplementation(() => undefined);
        await app.shareContent({ text: 'Milk' });
        await advanceTimers(300);

        await pressButton('Cancel');

        expect(app.captureActivity?.finishCount).toBe(1);
    });

    it('leaves the splash screen to the main root', async () => {
        const hideSplashScreen = jest.spyOn(app.appLifecycle, 'hideSplashScreen');

        await app.shareContent({ text: 'Milk' });

        expect(hideSplashScreen).not.toHaveBeenCalled();
    });

    it('does not reload for a time-zone change before the activity has finished', async () => {
        await app.shareContent({ text: 'Milk' });
        app.locale.setTimeZone('Asia/Tokyo');

        await pressButton(/^Tonight/);

        expect(app.appLifecycle.reloadCount).toBe(0);
    });

    it('stays open for a share that arrives during the toast', async () => {
        await app.shareContent({ text: 'Milk' });
        await pressButton(/^Tonight/);

        await app.shareContent({ text: 'Eggs' });
        await waitForToastTimeout();

        expect(screen.getByDisplayValue('Eggs')).toBeOnTheScreen();
    });

    it('loads no list', async () => {
        const listItemSummaries = jest.spyOn(app.itemService, 'listItemSummaries');

        await app.shareContent({ text: 'Milk' });
        await pressButton(/^Tonight/);

        expect(listItemSummaries).not.toHaveBeenCalled();
    });

    it('runs no sweep', async () => {
        await app.saveLink({ title: 'Past its expiry' });
        await app.advanceClock(8 * DAY_MS);

        await app.shareContent({ text: 'Milk' });
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ title: 'Past its expiry' }, { title: 'Milk' }]);
    });
});

describe('main root behind the capture activity', () => {
    beforeEach(() => app.openApp());

    it('does not consume a share', async () => {
        await runInteraction(() => app.shareReceiver.emitShare({ text: 'Milk' }));

        expect(app.shareReceiver.hasPendingShare()).toBe(true);
    });

    it('lists the saved item', async () => {
        await app.shareContent({ text: 'Milk' });
        await pressButton(/^Tonight/);
        await waitForToastTimeout();

        expect(listRowTitles()).toEqual(['Milk']);
    });

    it('shows its own toasts after the activity has finished', async () => {
        await app.shareContent({ text: 'Milk' });
        await pressButton('Close');
        await app.clipboard.writeText('Eggs');

        await pressButton('Add item');
        await pressButton(/^Tonight/);

        expect(screen.getByText('Saved')).toBeOnTheScreen();
    });
});

describe('without the exact alarm permission', () => {
    beforeEach(async () => {
        app.notifier.setExactAlarmStatus('denied');
        await app.shareContent({ text: 'Milk' });
        await pressButton(/^Tonight/);
    });

    async function declineOfferAndOpenApp() {
        await pressButton('Not now');
        await waitForToastTimeout();
        await app.openApp();
    }

    it('offers the permission after the first item is stored', async () => {
        expect(getHeading('Get reminders on time')).toBeOnTheScreen();
        expect(await app.listItems()).toHaveLength(1);
    });

    it('delivers the first reminder on time after Allow', async () => {
        await pressButton('Allow');
        await waitForToastTimeout();

        await app.advanceClock(10 * HOUR_MS);

        expect(app.listDeliveredTitles()).toEqual(['Milk']);
    });

    it('does not repeat the offer after Not now', async () => {
        await pressButton('Not now');
        await waitForToastTimeout();

        await app.shareContent({ text: 'Eggs' });
        await pressButton(/^Tonight/);
        await waitForToastTimeout();

        expect(app.captureActivity?.finishCount).toBe(2);
    });

    it('shows "Reminders may be late" until its button has granted the permission', async () => {
        await declineOfferAndOpenApp();

        await pressButton(/^Reminders may be late/);

        expect(screen.queryByText('Reminders may be late')).not.toBeOnTheScreen();
    });

    it('grants the permission from its Settings row', async () => {
        await declineOfferAndOpenApp();
        await openTab('Settings');

        await pressButton('Exact timing, Off');

        expect(await app.notifier.getExactAlarmStatus()).toBe('granted');
    });
});
