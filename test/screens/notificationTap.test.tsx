import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { renderApp, type TestApp } from '../support/renderApp';
import { getButton, getHeading } from '../support/screenQueries';
import { advanceTimers, openTab, pressButton, pressRow, swipeRow } from '../support/userActions';

let app: TestApp;

beforeEach(async () => {
    app = await renderApp(async (app) => {
        await app.saveLink({ title: 'Tides' });
        await app.saveText({ text: 'Milk', remindAt: Date.parse('2027-02-01T10:00:00Z') });
    });
    await app.advanceClock(HOUR_MS);
});

it('opens the viewer after a cold start, with the Inbox underneath', async () => {
    await app.relaunchApp(() => app.respondToLatestNotification('tap'));
    expect(getHeading('Tides')).toBeOnTheScreen();

    await pressButton('Back');

    expect(getHeading('Inbox')).toBeOnTheScreen();
});

it('does not open the viewer again at the next launch', async () => {
    const relaunchedApp = await app.relaunchApp(() => app.respondToLatestNotification('tap'));

    await relaunchedApp.relaunchApp();

    expect(getHeading('Inbox')).toBeOnTheScreen();
});

it('opens an item that the launch sweep would have removed', async () => {
    await app.advanceClock(8 * DAY_MS);

    await app.relaunchApp(() => app.respondToLatestNotification('tap'));

    expect(getHeading('Tides')).toBeOnTheScreen();
});

it('replaces the viewer of another item', async () => {
    await pressRow('Milk');

    await app.respondToLatestNotification('tap');
    expect(getHeading('Tides')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getHeading('Inbox')).toBeOnTheScreen();
});

it('closes the Snooze sheet of an item that is completed from its notification', async () => {
    await pressRow('Tides');
    await pressButton('Snooze');

    await app.respondToLatestNotification('done');

    expect(getButton('Restore to inbox')).toBeOnTheScreen();
});

it('is not covered by a sheet that was left open in Settings', async () => {
    await openTab('Settings');
    await pressButton(/^Tonight/);

    await app.respondToLatestNotification('tap');

    expect(getHeading('Tides')).toBeOnTheScreen();
});

it.each([
    ['pending', 0],
    ['committed', 5000],
])('explains that an item is gone when its deletion is %s', async (_deletionState, elapsedMs) => {
    await swipeRow('Tides', 'left');
    await advanceTimers(elapsedMs);

    await app.respondToLatestNotification('tap');

    expect(getHeading('This item is no longer in your inbox')).toBeOnTheScreen();
});

it('opens the Inbox for a summary', async () => {
    await openTab('Settings');
    const fireAt = app.clock.getCurrentTime() + MINUTE_MS;
    await app.notifier.schedule(null, '2 items are due', '', fireAt, `summary:${fireAt}:2`);
    await app.advanceClock(MINUTE_MS);

    await app.respondToLatestNotification('tap');

    expect(getHeading('Inbox')).toBeOnTheScreen();
});
