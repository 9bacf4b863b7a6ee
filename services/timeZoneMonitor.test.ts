import { createTestContext, type TestContext } from '../test/support/createTestContext';

async function returnToForeground(context: TestContext, timeZone: string) {
    context.maintenanceService.startForegroundMaintenance();
    context.appLifecycle.setForeground(false);
    context.locale.setTimeZone(timeZone);
    context.appLifecycle.setForeground(true);
    await context.waitUntilIdle();
}

it.each([
    ['does not reload in the same time zone', 'UTC', 0],
    ['reloads in another time zone', 'Asia/Tokyo', 1],
])('%s', async (_description, timeZone, expectedReloadCount) => {
    const context = await createTestContext();

    await returnToForeground(context, timeZone);

    expect(context.appLifecycle.reloadCount).toBe(expectedReloadCount);
});

it('does not reload while a share is pending', async () => {
    const context = await createTestContext();
    context.shareReceiver.emitShare({ text: 'Milk' });

    await returnToForeground(context, 'Asia/Tokyo');

    expect(context.appLifecycle.reloadCount).toBe(0);
});

describe.each<[string, (context: TestContext) => () => void]>([
    ['a pending Undo', ({ maintenanceService }) => maintenanceService.blockReload()],
    ['an open capture', ({ captureService }) => captureService.beginCapture({})],
])('%s', (_description, acquireBlocker) => {
    it('postpones the reload', async () => {
        const context = await createTestContext();
        acquireBlocker(context);

        await returnToForeground(context, 'Asia/Tokyo');

        expect(context.appLifecycle.reloadCount).toBe(0);
    });

    it('triggers the postponed reload when it ends', async () => {
        const context = await createTestContext();
        const releaseBlocker = acquireBlocker(context);
        await returnToForeground(context, 'Asia/Tokyo');

        releaseBlocker();
        await context.waitUntilIdle();

        expect(context.appLifecycle.reloadCount).toBe(1);
    });
});
