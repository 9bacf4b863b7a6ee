import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeDevice, type FakeDevice } from '../../../dev/fakes/fakeDevice';
import { createFakeFileStorage, type FakeFile } from '../../../dev/fakes/fakeFileStorage';
import { createFakeNotifier } from '../../../dev/fakes/fakeNotifier';
import type { DevicePlatform } from '../../../dev/fakes/fakeNotifierTypes';
import type { Services } from '../../../services/createServices';
import type { SharePayload } from '../../../utils/captureTypes';
import { DAY_MS } from '../../../utils/durations';
import type { Item } from '../../../utils/itemTypes';
import { createTestContext } from '../../support/createTestContext';
import { buildPngBytes } from '../../support/fixtures';
import { createDatabaseFile, type DatabaseFile } from '../../support/sqlJsDatabase';

/** Each call returns a new device in the same state, with a stopped app. */
export type DeviceFactory = () => { device: FakeDevice; databaseFile: DatabaseFile };

/** Resolves with the ids of the items whose change was confirmed to the user. */
export type Operation = (services: Services, device: FakeDevice) => Promise<string[]>;

const MAX_PENDING_COUNT = 3;
const PNG_BYTES = buildPngBytes({ width: 4, height: 3 });
const IMAGE_TIME = Date.parse('2027-01-13T11:00Z');
const SUMMARY_TIME = Date.parse('2027-01-15T09:00Z');
const UNSHARED_TIME = Date.parse('2027-01-14T20:00Z');

const SEEDED_ITEMS: Partial<Item>[] = [
    { id: 'upcoming', remindAt: Date.parse('2027-01-14T09:00Z') },
    ...[1, 2, 3, 4].map((number) => ({ id: `summarized-${number}`, remindAt: SUMMARY_TIME })),
    { id: 'completed', status: 'completed', completedAt: Date.parse('2027-01-13T10:00Z') },
];

const EDITED_ITEM_IDS = ['image', 'upcoming', 'summarized-1'];

function buildImagePayload({ fileStorage }: FakeDevice, fileNames: string[]): SharePayload {
    const addSource = (fileName: string) =>
        fileStorage.addSourceFile({ bytes: PNG_BYTES, fileName, mimeType: 'image/png' });
    return { files: fileNames.map(addSource) };
}

async function savePayload({ captureService }: Services, payload: SharePayload, remindAt: number): Promise<string[]> {
    const endCapture = captureService.beginCapture(payload);
    const { entries } = await captureService.prepareCapture(payload);
    // Generated ids would depend on the position of the fault.
    const namedEntries = entries.map((entry) => ({ ...entry, id: entry.defaultTitle }));
    const { savedItemIds } = await captureService.saveEntries({ entries: namedEntries, remindAt });
    endCapture();
    return savedItemIds;
}

/**
 * The time is 2027-01-13T11:10Z. The reminder of 'image' is in the tray, 'upcoming' has its own request, and four
 * items share a summary. Only 'image' expires, on January 20.
 */
export async function createDeviceFactory(platform: DevicePlatform): Promise<DeviceFactory> {
    const context = await createTestContext({ platform, maxPendingCount: MAX_PENDING_COUNT });
    await savePayload(context.services, buildImagePayload(context.device, ['image.png']), IMAGE_TIME);
    await context.waitUntilIdle();
    await context.seedItems(SEEDED_ITEMS.length, (index) => SEEDED_ITEMS[index]);
    await context.closeServices();
    context.advanceClockTo('2027-01-13T11:10Z');
    const currentTime = context.clock.getCurrentTime();
    const { getFileByUri, getFileUri } = context.fileStorage;
    const paths = await context.listStoredPaths();
    const initialFiles = paths.map((path): [string, FakeFile] => [path, getFileByUri(getFileUri(path))]);

    return () => {
        const databaseFile = createDatabaseFile(context.databaseFile.getBytes());
        const { openDatabase } = databaseFile;
        const clock = createFakeClock(() => currentTime);
        const notifier = createFakeNotifier({ platform, clock, initialState: context.notifier.getState() });
        notifier.maxPendingCount = MAX_PENDING_COUNT;
        const fileStorage = createFakeFileStorage({ initialFiles });
        const device = createFakeDevice({ platform, currentTime, openDatabase, clock, notifier, fileStorage });
        return { device, databaseFile };
    };
}

function createActionOperation(type: 'done' | 'snooze1h'): Operation {
    return async (_services, { notifier }) => {
        notifier.respondToNotification(`item:image:${IMAGE_TIME}`, type);
        return ['image'];
    };
}

export const OPERATIONS: Record<string, Operation> = {
    'saving a link': (services) => savePayload(services, { text: 'https://tides.example/' }, UNSHARED_TIME),
    'saving two images': (services, device) =>
        savePayload(services, buildImagePayload(device, ['first.png', 'second.png']), SUMMARY_TIME),
    snoozing: async ({ itemService }) => {
        await itemService.snoozeItems(EDITED_ITEM_IDS, UNSHARED_TIME);
        return EDITED_ITEM_IDS;
    },
    completing: async ({ itemService }) => {
        await itemService.completeItems(EDITED_ITEM_IDS);
        return EDITED_ITEM_IDS;
    },
    deleting: async ({ itemService }) => {
        await itemService.deleteItems(EDITED_ITEM_IDS);
        return EDITED_ITEM_IDS;
    },
    restoring: async ({ itemService }) => {
        await itemService.restoreItem('completed', UNSHARED_TIME);
        return ['completed'];
    },
    sweeping: async ({ maintenanceService }, { clock }) => {
        clock.advanceClock(8 * DAY_MS);
        await maintenanceService.runMaintenance('launch');
        return ['image', 'completed'];
    },
    'deleting all items': async ({ itemService }) => {
        await itemService.deleteAllItems();
        return ['image', ...SEEDED_ITEMS.map(({ id }) => id)];
    },
    'the Done action': createActionOperation('done'),
    'the Snooze 1h action': createActionOperation('snooze1h'),
};
