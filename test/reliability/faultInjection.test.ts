import { createServices } from '../../services/createServices';
import { DAY_MS, MINUTE_MS } from '../../utils/durations';
import type { Item } from '../../utils/itemTypes';
import { launchApp } from '../support/createTestContext';
import { createDeviceFactory, type DeviceFactory, type Operation, OPERATIONS } from './support/faultScenarios';
import { interceptAdapters } from './support/interceptAdapters';
import { expectFilesToMatchRows, expectNotificationsToMatch, findUncoveredReminders } from './support/invariants';

interface RunOptions {
    createDevice: DeviceFactory;
    operation: Operation;
    faultType?: 'failure' | 'stop';
    /** The 1-based position of the faulty call. */
    callNumber?: number;
    /** The time between the fault and the relaunch. */
    downtimeMs?: number;
}

type RunResult = Awaited<ReturnType<typeof runAndRelaunch>>;

const SELECT_ITEMS_SQL = `
    SELECT id, kind, status, title, url, filePath, thumbnailPath, fileSize, remindAt, expiresAt, completedAt, snoozeCount
    FROM items`;

async function runAndRelaunch({
    createDevice,
    operation,
    faultType,
    callNumber = Infinity,
    downtimeMs = 0,
}: RunOptions) {
    const { device, databaseFile } = createDevice();
    const callNames: string[] = [];
    let confirmedIds: string[] = [];
    let interceptCall = async (_callName: string) => {};
    const services = await createServices(interceptAdapters(device, (name) => interceptCall(name)));

    await new Promise<void>((endProcess) => {
        interceptCall = async (callName) => {
            callNames.push(callName);
            if (faultType === 'failure' && callNames.length === callNumber) throw new Error(`${callName} failed`);
            // After a stop, neither this call nor any later one returns.
            if (faultType === 'stop' && callNames.length >= callNumber) await new Promise(() => endProcess());
        };
        const confirmation = operation(services, device).then((itemIds) => (confirmedIds = itemIds));
        void Promise.allSettled([confirmation]).then(services.waitUntilIdle).then(endProcess);
    });

    device.clock.advanceClock(downtimeMs);
    const context = await launchApp(device, databaseFile, {});
    const items = await context.database.getAllAsync<Item>(SELECT_ITEMS_SQL, []);
    return { context, items, activeItems: items.filter(({ status }) => status === 'active'), confirmedIds, callNames };
}

/** Repeats the run with the fault at each adapter call in turn. */
async function checkEachFault(options: RunOptions, checkResult: (result: RunResult) => Promise<void> | void) {
    const { callNames } = await runAndRelaunch(options);
    expect(callNames).toContain('runAsync');
    for (const [index, callName] of callNames.entries()) {
        try {
            const result = await runAndRelaunch({ ...options, callNumber: index + 1 });
            await checkResult(result);
            await result.context.closeServices();
        } catch (error) {
            throw new Error(`Fault at callNumber ${index + 1} (${callName}): ${String(error)}`);
        }
    }
}

function findItem({ items }: RunResult, itemId: string): Item | null {
    return items.find(({ id }) => id === itemId) ?? null;
}

/** A confirmed change is stored. Any other item is either unchanged or completely changed. */
function expectAtomicChanges(result: RunResult, unchangedResult: RunResult, changedResult: RunResult) {
    const allItems = [...result.items, ...unchangedResult.items, ...changedResult.items];
    for (const itemId of new Set(allItems.map(({ id }) => id))) {
        const validResults = result.confirmedIds.includes(itemId) ? [changedResult] : [changedResult, unchangedResult];
        expect(validResults.map((validResult) => findItem(validResult, itemId))).toContainEqual(
            findItem(result, itemId),
        );
    }
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    let createDevice: DeviceFactory;

    beforeAll(async () => {
        createDevice = await createDeviceFactory(platform);
    });

    describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
        it.each(['failure', 'stop'] as const)(
            'is consistent after a %s at any call and a relaunch',
            async (faultType) => {
                const unchangedResult = await runAndRelaunch({ createDevice, operation: async () => [] });
                const changedResult = await runAndRelaunch({ createDevice, operation });
                expect(changedResult.items).not.toEqual(unchangedResult.items);

                await checkEachFault({ createDevice, operation, faultType }, async (result) => {
                    expectAtomicChanges(result, unchangedResult, changedResult);
                    await expectFilesToMatchRows(result.context);
                    await expectNotificationsToMatch(result.context, result.activeItems);
                });
            },
        );
    });

    it.each(['saving a link', 'snoozing', 'completing'])(
        'a stop during %s drops no reminder that comes due before the relaunch',
        async (name) => {
            const options = {
                createDevice,
                operation: OPERATIONS[name],
                faultType: 'stop',
                downtimeMs: 3 * DAY_MS,
            } as const;

            await checkEachFault(options, ({ context, activeItems }) => {
                context.clock.advanceClock(MINUTE_MS);
                expect(findUncoveredReminders(activeItems, context.notifier.listDeliveredNotifications())).toEqual([]);
            });
        },
    );
});
