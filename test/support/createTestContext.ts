import { Mutex } from 'async-mutex';

import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import type { DevicePlatform } from '../../dev/fakes/fakeNotifierTypes';
import { createServices, type Services } from '../../services/createServices';
import { createItemRepository } from '../../services/database/itemRepository';
import type { SharePayload } from '../../utils/captureTypes';
import { HOUR_MS } from '../../utils/durations';
import type { Item } from '../../utils/itemTypes';
import { buildLinkItem } from './buildLinkItem';
import { buildPdfBytes, buildPngBytes } from './fixtures';
import { createDatabaseFile, type DatabaseFile } from './sqlJsDatabase';

interface LaunchOptions {
    /** Starts the services without maintenance, as Android does for a share or a notification action. */
    skipMaintenance?: boolean;
}

interface TestContextOptions extends LaunchOptions {
    platform?: DevicePlatform;
    /** An ISO 8601 time. The default is a Wednesday. */
    currentTime?: string;
    /** Overrides the limit of `platform`. */
    maxPendingCount?: number;
    /** The content of an existing database file. */
    databaseBytes?: Uint8Array;
}

interface SaveOptions {
    /** Defaults to one hour after the current time. */
    remindAt?: number;
    title?: string;
}

interface PdfOptions {
    fileName?: string;
    pageCount?: number;
    password?: string;
}

/** One launch of the app on a fake device: every adapter, every service and the helpers below. */
export type TestContext = FakeDevice &
    Services &
    ReturnType<typeof createSaveHelpers> &
    ReturnType<typeof createDeviceHelpers> & {
        device: FakeDevice;
        services: Services;
        databaseFile: DatabaseFile;
        /** Closes the services, unless `closeServices` already has, and returns the context of a new launch. */
        relaunchApp(options?: LaunchOptions): Promise<TestContext>;
    };

/** Each helper saves through the capture service, waits for the background work and returns the stored item. */
function createSaveHelpers(
    { clock, fileStorage }: FakeDevice,
    { captureService, itemService, waitUntilIdle }: Services,
) {
    async function savePayload(payload: SharePayload, options: SaveOptions = {}): Promise<Item[]> {
        const { remindAt = clock.getCurrentTime() + HOUR_MS, title } = options;
        const endCapture = captureService.beginCapture(payload);
        const { entries, refusals } = await captureService.prepareCapture(payload);
        const { savedItemIds, failures } = await captureService.saveEntries({ entries, remindAt, title });
        endCapture();
        await waitUntilIdle();
        const errorCodes = [...refusals, ...failures].map(({ code }) => code);
        if (errorCodes.length > 0) throw new Error(`Saving the payload failed with codes ${errorCodes.join(', ')}`);
        const items = await Promise.all(savedItemIds.map(itemService.getItem));
        return items.filter((item) => item !== null);
    }

    async function saveItem(payload: SharePayload, options: SaveOptions): Promise<Item> {
        const [item] = await savePayload(payload, options);
        if (item === undefined) throw new Error('Saving the payload stored no item');
        return item;
    }

    function addImageSource(fileName = 'Sunset.png') {
        const bytes = buildPngBytes({ width: 4, height: 3 });
        return fileStorage.addSourceFile({ bytes, fileName, mimeType: 'image/png' });
    }

    async function addPdfSource({ fileName = 'Report.pdf', pageCount = 3, password }: PdfOptions = {}) {
        const bytes = await buildPdfBytes({ pageCount, password });
        return fileStorage.addSourceFile({ bytes, fileName, mimeType: 'application/pdf' });
    }

    return {
        addImageSource,
        addPdfSource,
        savePayload,
        saveLink: ({ url = 'https://news.example/a', ...options }: SaveOptions & { url?: string } = {}) =>
            saveItem({ text: url }, options),
        saveText: ({ text = 'Milk\nEggs', ...options }: SaveOptions & { text?: string } = {}) =>
            saveItem({ text }, options),
        saveImage: (options: SaveOptions & { fileName?: string } = {}) =>
            saveItem({ files: [addImageSource(options.fileName)] }, options),
        savePdf: async (options: SaveOptions & PdfOptions = {}) =>
            saveItem({ files: [await addPdfSource(options)] }, options),
    };
}

function createDeviceHelpers(device: FakeDevice, databaseFile: DatabaseFile, services: Services) {
    const { clock, fileStorage, notifier } = device;
    const database = databaseFile.getOpenDatabase();
    return {
        database,

        /** Inserts the links 'item-0', 'item-1' and so on without change events, then runs launch maintenance. */
        async seedItems(itemCount: number, getOverrides: (index: number) => Partial<Item> = () => ({})) {
            // A device that holds items has been through the permission prompt of its first save.
            await services.permissionService.requestPermissionOnce();
            const itemRepository = createItemRepository({ database, writeMutex: new Mutex() });
            await database.withTransactionAsync(async () => {
                for (let index = 0; index < itemCount; index += 1) {
                    await itemRepository.insertItem(buildLinkItem(index, getOverrides(index)));
                }
            });
            await services.maintenanceService.runMaintenance('launch');
            await services.waitUntilIdle();
        },

        advanceClockTo(isoTime: string): void {
            clock.advanceClock(Date.parse(isoTime) - clock.getCurrentTime());
        },

        /** Returns the ISO 8601 times of the pending notifications, earliest first. */
        async listFireTimes(): Promise<string[]> {
            const notifications = await notifier.listScheduledNotifications();
            return notifications.map(({ fireAt }) => new Date(fireAt).toISOString()).sort();
        },

        listDeliveredTitles(): string[] {
            return notifier.listDeliveredNotifications().map(({ title }) => title);
        },

        async listStoredPaths(): Promise<string[]> {
            return [...(await fileStorage.listFiles('items')), ...(await fileStorage.listFiles('thumbnails'))];
        },
    };
}

export async function launchApp(
    device: FakeDevice,
    databaseFile: DatabaseFile,
    options: LaunchOptions,
): Promise<TestContext> {
    const services = await createServices(device);
    if (!options.skipMaintenance) await services.maintenanceService.runMaintenance('launch');
    await services.waitUntilIdle();
    return {
        ...device,
        ...services,
        ...createSaveHelpers(device, services),
        ...createDeviceHelpers(device, databaseFile, services),
        device,
        services,
        databaseFile,
        async relaunchApp(relaunchOptions = {}) {
            await services.closeServices();
            return launchApp(device, databaseFile, relaunchOptions);
        },
    };
}

/** Starts a fresh install with a frozen clock. */
export function createTestContext(options: TestContextOptions = {}): Promise<TestContext> {
    const { platform = 'ios', currentTime = '2027-01-13T10:00:00Z' } = options;
    const databaseFile = createDatabaseFile(options.databaseBytes);
    const { openDatabase } = databaseFile;
    const device = createFakeDevice({ platform, currentTime: Date.parse(currentTime), openDatabase });
    device.notifier.maxPendingCount = options.maxPendingCount ?? device.notifier.maxPendingCount;
    return launchApp(device, databaseFile, options);
}
