import { createUndoStore } from '../../store/undoStore';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { flushPromises } from '../support/flushPromises';
import { pauseNextCall } from '../support/pauseNextCall';
import { expectFilesToMatchRows } from './support/invariants';

const REMIND_AT = Date.parse('2027-01-14T09:00Z');

function createUndoActions({ itemService }: TestContext) {
    return createUndoStore({
        completeItems: (itemIds) => itemService.completeItems(itemIds).then(() => true),
        undoCompletion: (itemIds) => itemService.undoCompletion(itemIds).then(() => true),
        deleteItems: (itemIds) => itemService.deleteItems(itemIds).then(() => true),
    }).getState();
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    /** The reminder of `item` was delivered at 11:00, and the time is 11:10. */
    async function createContextWithDeliveredReminder() {
        const context = await createTestContext({ platform });
        const item = await context.saveLink();
        context.advanceClockTo('2027-01-13T11:10Z');

        async function pressAction(type: 'done' | 'snooze1h') {
            context.notifier.respondToNotification(item.notificationId, type);
            await context.waitUntilIdle();
        }

        async function getOutcome() {
            await context.waitUntilIdle();
            return { item: await context.itemService.getItem(item.id), fireTimes: await context.listFireTimes() };
        }

        return { ...context, item, undoActions: createUndoActions(context), pressAction, getOutcome };
    }

    it('a sweep during a long copy removes the expired item and keeps both new files', async () => {
        const context = await createTestContext({ platform });
        await context.saveImage({ fileName: 'Expired.png' });
        context.advanceClockTo('2027-01-21T10:00Z');
        const pausedCopy = pauseNextCall(context.fileStorage, 'copyFile');
        const save = context.savePayload({ files: ['First.png', 'Second.png'].map(context.addImageSource) });
        const resumeCopy = await pausedCopy;

        await context.maintenanceService.runMaintenance('foreground');
        await flushPromises();
        resumeCopy();
        await save;

        const items = await context.itemService.listItemSummaries('active');
        expect(items).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
        await expectFilesToMatchRows(context);
    });

    it('"Delete all items" during a long copy keeps the file of the new item', async () => {
        const context = await createTestContext({ platform });
        const pausedCopy = pauseNextCall(context.fileStorage, 'copyFile');
        const save = context.saveImage();
        const resumeCopy = await pausedCopy;

        const deletion = context.itemService.deleteAllItems();
        await flushPromises();
        resumeCopy();
        await deletion;

        expect(await context.itemService.hasStoredFile(await save)).toBe(true);
    });

    it('a double tap saves one item', async () => {
        const { captureService, itemService, addImageSource } = await createTestContext({ platform });
        const { entries } = await captureService.prepareCapture({ files: [addImageSource()] });
        const request = { entries, remindAt: REMIND_AT };

        const results = await Promise.all([captureService.saveEntries(request), captureService.saveEntries(request)]);

        expect(results).toMatchObject([{ failures: [] }, { failures: [] }]);
        expect(await itemService.countItems()).toBe(1);
    });

    it('two shares at once are both stored and scheduled', async () => {
        const context = await createTestContext({ platform });

        await Promise.all([context.saveImage(), context.saveImage({ remindAt: REMIND_AT })]);

        expect(await context.listFireTimes()).toEqual(['2027-01-13T11:00:00.000Z', '2027-01-14T09:00:00.000Z']);
        await expectFilesToMatchRows(context);
    });

    it('Done inside the Undo window of a deletion survives the undo', async () => {
        const { item, undoActions, pressAction, getOutcome } = await createContextWithDeliveredReminder();
        undoActions.deleteItems([item]);

        await pressAction('done');
        await undoActions.undoPendingAction();

        expect(await getOutcome()).toMatchObject({ item: { status: 'completed' }, fireTimes: [] });
    });

    it('Snooze 1h inside the Undo window of a deletion survives the undo', async () => {
        const { item, undoActions, pressAction, getOutcome } = await createContextWithDeliveredReminder();
        undoActions.deleteItems([item]);

        await pressAction('snooze1h');
        await undoActions.undoPendingAction();

        expect(await getOutcome()).toMatchObject({ item: { snoozeCount: 1 }, fireTimes: ['2027-01-13T12:10:00.000Z'] });
    });

    it('Snooze 1h inside the Undo window of a deletion leaves no request after the commit', async () => {
        const { item, undoActions, pressAction, getOutcome } = await createContextWithDeliveredReminder();
        undoActions.deleteItems([item]);

        await pressAction('snooze1h');
        await undoActions.commitPendingAction();

        expect(await getOutcome()).toEqual({ item: null, fireTimes: [] });
    });

    it('Snooze 1h inside the Undo window of a completion has no effect', async () => {
        const { item, undoActions, pressAction, getOutcome } = await createContextWithDeliveredReminder();
        await undoActions.completeItems([item]);

        await pressAction('snooze1h');
        await undoActions.undoPendingAction();

        expect(await getOutcome()).toMatchObject({ item: { status: 'active', snoozeCount: 0 }, fireTimes: [] });
    });

    it('a second press of Snooze 1h keeps the time of the first', async () => {
        const { clock, pressAction, getOutcome } = await createContextWithDeliveredReminder();
        await pressAction('snooze1h');
        clock.advanceClock(300);

        await pressAction('snooze1h');

        expect(await getOutcome()).toMatchObject({ item: { snoozeCount: 1 }, fireTimes: ['2027-01-13T12:10:00.000Z'] });
    });

    it('repeated reports of a Snooze 1h that leaves remindAt unchanged are not counted', async () => {
        const { advanceClockTo, pressAction, getOutcome } = await createContextWithDeliveredReminder();
        advanceClockTo('2027-01-13T10:00Z');

        await pressAction('snooze1h');

        expect(await getOutcome()).toMatchObject({ item: { snoozeCount: 0 }, fireTimes: ['2027-01-13T11:00:00.000Z'] });
    });
});
