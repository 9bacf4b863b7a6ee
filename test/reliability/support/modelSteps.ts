import * as fc from 'fast-check';

import type { NotificationAction } from '../../../services/interfaces/notifier';
import { MINUTE_MS } from '../../../utils/durations';
import type { ModelItem } from './inboxModel';
import type { ModelRun } from './modelRun';

/** Every step receives the same parameters and uses those that it needs. */
interface StepParameters {
    /** Selects among the available items or notifications, modulo their number. */
    index: number;
    count: number;
    durationMs: number;
}

type Step = (run: ModelRun, parameters: StepParameters) => Promise<void>;

/** Few distinct values, so that reminders often share an instant or land exactly on a boundary. */
const DURATIONS_MS = [1, 2, 59, 60, 120, 12 * 60, 24 * 60, 3 * 24 * 60, 7 * 24 * 60].map((count) => count * MINUTE_MS);

function selectElements<Element>(elements: Element[], { index, count }: StepParameters): Element[] {
    return elements.slice(index % elements.length).slice(0, count);
}

/** The step opens a stopped app first, and is skipped when no item has `status`. */
function defineItemStep(
    status: ModelItem['status'],
    editItems: (run: ModelRun, items: ModelItem[], durationMs: number) => Promise<void>,
): Step {
    return async (run, parameters) => {
        if (!run.isAppRunning) await run.openApp();
        const items = selectElements(run.model.listItems(status), parameters);
        if (items.length === 0) return;
        await editItems(run, items, parameters.durationMs);
        await run.checkInvariants();
    };
}

function listIds(items: ModelItem[]): string[] {
    return items.map(({ id }) => id);
}

async function completeItems(run: ModelRun, items: ModelItem[]) {
    await run.context.itemService.completeItems(listIds(items));
    for (const item of items) run.model.completeItem(item, run.now);
}

async function deleteItems(run: ModelRun, items: ModelItem[]) {
    await run.context.itemService.deleteItems(listIds(items));
    run.model.deleteItems(items);
}

function defineActionStep(type: NotificationAction['type']): Step {
    return async (run, parameters) => {
        const { notifier, platform } = run.context;
        const candidates = notifier.listPresentedNotifications().filter(({ itemId }) => itemId !== null);
        const [notification] = selectElements(candidates, parameters);
        // iOS has two slots beyond the app's limit for snoozes on a stopped app. A third one evicts a request.
        const hasFreeSlot = (await notifier.listScheduledNotifications()).length < notifier.maxPendingCount + 2;
        if (notification === undefined || !hasFreeSlot) return;

        const action = { type, notificationId: notification.notificationId, respondedAt: run.now };
        notifier.respondToNotification(action.notificationId, type);
        run.model.applyAction(type, action.notificationId, action.respondedAt);
        run.pastActions.push(action);
        if (run.isAppRunning) {
            await run.checkInvariants();
        } else if (platform === 'android') {
            run.context = await run.context.relaunchApp({ skipMaintenance: true });
            await run.context.notificationResponseService.handleResponse(action);
            await run.checkInvariants();
            await run.stopApp();
        }
    };
}

export const STEPS = {
    async saveLink(run, { index, durationMs }) {
        if (!run.isAppRunning) await run.openApp();
        const remindAt = run.now + durationMs;
        const { id } = await run.context.saveLink({ url: `https://news.example/${index}`, remindAt });
        run.model.saveItem(id, remindAt, run.now);
        await run.checkInvariants();
    },
    async saveImages(run, { count, durationMs }) {
        if (!run.isAppRunning) await run.openApp();
        const remindAt = run.now + durationMs;
        const files = Array.from({ length: count }, () => run.context.addImageSource());
        const items = await run.context.savePayload({ files }, { remindAt });
        for (const { id } of items) run.model.saveItem(id, remindAt, run.now);
        await run.checkInvariants();
    },
    snoozeItems: defineItemStep('active', async (run, items, durationMs) => {
        await run.context.itemService.snoozeItems(listIds(items), run.now + durationMs);
        for (const item of items) run.model.snoozeItem(item, run.now + durationMs);
    }),
    completeItems: defineItemStep('active', completeItems),
    undoCompletion: defineItemStep('active', async (run, items) => {
        await completeItems(run, items);
        await run.checkInvariants();
        run.context.clock.advanceClock(MINUTE_MS);
        await run.context.itemService.undoCompletion(listIds(items));
        for (const item of items) run.model.undoCompletion(item);
    }),
    restoreItem: defineItemStep('completed', async (run, [item], durationMs) => {
        await run.context.itemService.restoreItem(item.id, run.now + durationMs);
        run.model.restoreItem(item, run.now + durationMs, run.now);
    }),
    deleteActiveItems: defineItemStep('active', deleteItems),
    deleteCompletedItems: defineItemStep('completed', deleteItems),
    deleteAllItems: defineItemStep('completed', async (run) => {
        await run.context.itemService.deleteAllItems();
        run.model.deleteItems(run.model.items);
    }),
    async changeExpiryDays(run, { index }) {
        if (!run.isAppRunning) await run.openApp();
        run.model.expiryDays = [1, 7, 30, null][index % 4];
        await run.context.settingsService.updateSettings({ defaultExpiryDays: run.model.expiryDays });
    },
    pressDone: defineActionStep('done'),
    pressSnooze: defineActionStep('snooze1h'),
    async repeatActions(run, parameters) {
        if (!run.isAppRunning) await run.openApp();
        for (const action of selectElements(run.pastActions, parameters)) {
            await run.context.notificationResponseService.handleResponse(action);
            run.model.applyAction(action.type, action.notificationId, action.respondedAt);
            await run.checkInvariants();
        }
    },
    advanceClock: async (run, { durationMs }) => run.context.clock.advanceClock(durationMs),
    async setClockBack(run, { durationMs }) {
        run.setClockBack(durationMs);
        await run.openApp();
    },
    openApp: (run) => run.openApp(),
    stopApp: (run) => run.stopApp(),
    async forceStopApp(run) {
        await run.stopApp();
        run.context.notifier.forceStop();
    },
} satisfies Record<string, Step>;

type StepName = keyof typeof STEPS;

const FREQUENT_STEP_NAMES: StepName[] = ['saveLink', 'saveImages', 'advanceClock', 'pressSnooze'];

export const stepArbitrary = fc.record({
    name: fc.oneof(fc.constantFrom(...FREQUENT_STEP_NAMES), fc.constantFrom(...(Object.keys(STEPS) as StepName[]))),
    index: fc.nat(500),
    count: fc.integer({ min: 1, max: 3 }),
    durationMs: fc.constantFrom(...DURATIONS_MS),
});
