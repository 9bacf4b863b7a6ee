import { createTestContext } from '../test/support/createTestContext';
import { pauseNextCall } from '../test/support/pauseNextCall';

it.each([
    ['skips the sweep less than 6 hours after the last one', '2027-01-13T15:59Z', '2027-01-13T10:00Z'],
    ['sweeps 6 hours after the last sweep', '2027-01-13T16:00Z', '2027-01-13T16:00Z'],
    ['sweeps after the clock was set back', '2027-01-12T10:00Z', '2027-01-12T10:00Z'],
])('the background task %s', async (_description, currentTime, expectedLastPurgeAt) => {
    const { maintenanceService, settingsService, advanceClockTo } = await createTestContext();
    advanceClockTo(currentTime);

    await maintenanceService.runMaintenance('backgroundTask');

    expect(settingsService.getSettings().lastPurgeAt).toBe(Date.parse(expectedLastPurgeAt));
});

it('sweeps on each return to the foreground', async () => {
    const { maintenanceService, settingsService, appLifecycle, advanceClockTo, waitUntilIdle } =
        await createTestContext();
    maintenanceService.startForegroundMaintenance();
    appLifecycle.setForeground(false);
    advanceClockTo('2027-01-13T10:05Z');

    appLifecycle.setForeground(true);
    await waitUntilIdle();

    expect(settingsService.getSettings().lastPurgeAt).toBe(Date.parse('2027-01-13T10:05Z'));
});

it('resolves without waiting for reconciliation', async () => {
    const { maintenanceService, notifier } = await createTestContext();
    void pauseNextCall(notifier, 'listScheduledNotifications');

    await expect(maintenanceService.runMaintenance('launch')).resolves.toBeUndefined();
});

it('logs a failed sweep instead of rejecting', async () => {
    const { maintenanceService, database, loggedErrors } = await createTestContext();
    jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));

    await maintenanceService.runMaintenance('launch');

    expect(loggedErrors).toEqual([new Error('disk I/O error')]);
});

it('restores the Android alarms after the permission was revoked and granted again', async () => {
    const context = await createTestContext({ platform: 'android' });
    await context.saveLink({ title: 'Tides' });
    context.notifier.setPermissionStatus('denied');
    context.notifier.setPermissionStatus('granted');

    await context.maintenanceService.runMaintenance('foreground');
    await context.waitUntilIdle();
    context.advanceClockTo('2027-01-13T11:00Z');

    expect(context.listDeliveredTitles()).toEqual(['Tides']);
});
