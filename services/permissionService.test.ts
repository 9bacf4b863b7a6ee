import { createTestContext, type TestContext } from '../test/support/createTestContext';
import { pauseNextCall } from '../test/support/pauseNextCall';

async function saveTextEntry({ captureService }: TestContext) {
    const { entries } = await captureService.prepareCapture({ text: 'Milk' });
    return captureService.saveEntries({ entries, remindAt: Date.parse('2027-01-13T11:00Z') });
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    it('reports undetermined before the app has asked', async () => {
        const { permissionService } = await createTestContext({ platform });

        expect(permissionService.getPermissionState().notifications).toBe('undetermined');
    });

    it('prompts after the commit of the first save and before scheduling', async () => {
        const context = await createTestContext({ platform });
        const pausedPrompt = pauseNextCall(context.notifier, 'requestPermission');

        void saveTextEntry(context);
        await pausedPrompt;
        await context.waitUntilIdle();

        expect(await context.itemService.countItems()).toBe(1);
        expect(await context.listFireTimes()).toEqual([]);
    });

    it('schedules before the first save resolves, even without maintenance', async () => {
        const context = await createTestContext({ platform, skipMaintenance: true });

        await saveTextEntry(context);

        expect(await context.listFireTimes()).toEqual(['2027-01-13T11:00:00.000Z']);
    });

    it('prompts only once across launches', async () => {
        const context = await createTestContext({ platform });
        const requestPermission = jest.spyOn(context.notifier, 'requestPermission');

        await saveTextEntry(context);
        await saveTextEntry(await context.relaunchApp());

        expect(requestPermission).toHaveBeenCalledTimes(1);
    });

    it('reports denied after the user declines', async () => {
        const { permissionService, notifier, saveLink } = await createTestContext({ platform });
        notifier.setPromptResult('denied');

        await saveLink();

        expect(permissionService.getPermissionState().notifications).toBe('denied');
    });
});

it('reports a successful save when the prompt fails', async () => {
    const context = await createTestContext();
    jest.spyOn(context.notifier, 'requestPermission').mockRejectedValueOnce(new Error('No current activity'));

    const { savedItemIds } = await saveTextEntry(context);

    expect(savedItemIds).toHaveLength(1);
});

it('notifies a listener once of a change made in the system settings', async () => {
    const { permissionService, maintenanceService, notifier, saveLink } = await createTestContext();
    await saveLink();
    const listener = jest.fn();
    permissionService.subscribeToPermissionState(listener);

    notifier.setPermissionStatus('denied');
    await maintenanceService.runMaintenance('foreground');
    await maintenanceService.runMaintenance('foreground');

    expect(listener).toHaveBeenCalledTimes(1);
});

describe('enableNotifications', () => {
    it('prompts when the app has never asked', async () => {
        const { permissionService } = await createTestContext();

        await permissionService.enableNotifications();

        expect(permissionService.getPermissionState().notifications).toBe('granted');
    });

    it('opens the system settings after a declined prompt', async () => {
        const { permissionService, notifier, externalApps } = await createTestContext();
        notifier.setPromptResult('denied');
        await permissionService.enableNotifications();

        await permissionService.enableNotifications();

        expect(externalApps.notificationSettingsOpenCount).toBe(1);
    });
});

describe('while exact alarms are denied', () => {
    async function createContextWithoutExactAlarms() {
        const context = await createTestContext({ platform: 'android', skipMaintenance: true });
        context.notifier.setExactAlarmStatus('denied');
        return context;
    }

    it('offers them after the first save only', async () => {
        const context = await createContextWithoutExactAlarms();

        const results = [await saveTextEntry(context), await saveTextEntry(context)];

        expect(results.map((result) => result.shouldOfferExactAlarms)).toEqual([true, false]);
    });

    it('does not offer them when notifications are declined', async () => {
        const context = await createContextWithoutExactAlarms();
        context.notifier.setPromptResult('denied');

        expect(await saveTextEntry(context)).toMatchObject({ shouldOfferExactAlarms: false });
    });

    it('delivers an existing reminder on time once they are enabled', async () => {
        const context = await createContextWithoutExactAlarms();
        await saveTextEntry(context);

        await context.permissionService.enableExactAlarms();
        context.advanceClockTo('2027-01-13T11:00Z');

        expect(context.listDeliveredTitles()).toEqual(['Milk']);
    });
});
