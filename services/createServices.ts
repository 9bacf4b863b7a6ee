import { Mutex } from 'async-mutex';

import { createEventEmitter } from '../utils/eventEmitter';
import { createLeaseRegistry } from '../utils/leaseRegistry';
import { createTaskTracker } from '../utils/taskTracker';
import { type CaptureService, createCaptureService } from './captureService';
import { createCleanupService } from './cleanupService';
import { type Connection, convertOpenError, initializeConnection } from './database/connection';
import { createItemRepository } from './database/itemRepository';
import { createNotificationRepository } from './database/notificationRepository';
import { createRemovalRepository } from './database/removalRepository';
import { createSettingsRepository } from './database/settingsRepository';
import { createExpiryService, type ExpiryService } from './expiryService';
import type { Database } from './interfaces/database';
import type { DeviceAdapters } from './interfaces/deviceAdapters';
import { createItemService, type ItemService } from './itemService';
import { createMaintenanceService, type MaintenanceService } from './maintenanceService';
import { createNotificationResponseService, type NotificationResponseService } from './notificationResponseService';
import { createNotificationService } from './notificationService';
import { createPermissionService, type PermissionService } from './permissionService';
import { createResponseProcessor } from './responseProcessor';
import type { ServiceContext } from './serviceContext';
import { createSettingsService, type SettingsService } from './settingsService';
import { createTapDispatcher } from './tapDispatcher';
import { createThumbnailService } from './thumbnailService';
import { createTimeZoneMonitor } from './timeZoneMonitor';

export interface Services {
    captureService: CaptureService;
    itemService: ItemService;
    settingsService: SettingsService;
    permissionService: PermissionService;
    notificationResponseService: NotificationResponseService;
    expiryService: ExpiryService;
    maintenanceService: MaintenanceService;
    /** Resolves when all background work has finished. */
    waitUntilIdle(): Promise<void>;
    closeServices(): Promise<void>;
}

async function createServiceContext(adapters: DeviceAdapters, connection: Connection): Promise<ServiceContext> {
    return {
        adapters,
        itemRepository: createItemRepository(connection),
        notificationRepository: createNotificationRepository(connection),
        removalRepository: createRemovalRepository(connection),
        settingsService: await createSettingsService(createSettingsRepository(connection)),
        itemChanges: createEventEmitter(),
        backgroundTasks: createTaskTracker(adapters.logError),
        fileMutex: new Mutex(),
        activeCaptures: createLeaseRegistry(),
        pinnedItemIds: createLeaseRegistry(),
    };
}

function assembleServices(context: ServiceContext, { database, writeMutex }: Connection): Services {
    const tapDispatcher = createTapDispatcher(context);
    const responseProcessor = createResponseProcessor(context, tapDispatcher);
    const notificationService = createNotificationService(context, responseProcessor);
    const permissionService = createPermissionService(context, notificationService);
    const thumbnailService = createThumbnailService(context);
    const cleanupService = createCleanupService(context, thumbnailService);
    const timeZoneMonitor = createTimeZoneMonitor(context);
    const dependencies = {
        tapDispatcher,
        responseProcessor,
        notificationService,
        permissionService,
        thumbnailService,
        cleanupService,
        timeZoneMonitor,
    };
    const expiryService = createExpiryService(context, dependencies);
    const notificationResponseService = createNotificationResponseService(context, dependencies);
    const stopResponseHandling = notificationResponseService.startResponseHandling();

    async function waitUntilIdle(): Promise<void> {
        await context.backgroundTasks.waitUntilIdle();
        await timeZoneMonitor.waitUntilIdle();
    }

    async function closeServices(): Promise<void> {
        stopResponseHandling();
        await context.backgroundTasks.waitUntilIdle();
        await writeMutex.runExclusive(() => database.closeAsync());
    }

    return {
        captureService: createCaptureService(context, dependencies),
        itemService: createItemService(context, dependencies),
        settingsService: context.settingsService,
        permissionService,
        notificationResponseService,
        expiryService,
        maintenanceService: createMaintenanceService(context, { ...dependencies, expiryService }),
        waitUntilIdle,
        closeServices,
    };
}

/** Opens the database and starts handling notification responses. Loads no item. Rejects with a DatabaseOpenError. */
export async function createServices(adapters: DeviceAdapters): Promise<Services> {
    let database: Database | undefined;
    try {
        database = await adapters.openDatabase();
        const connection = await initializeConnection(database);
        return assembleServices(await createServiceContext(adapters, connection), connection);
    } catch (error) {
        await database?.closeAsync().catch(adapters.logError);
        throw convertOpenError(error);
    }
}

/** Returns a function that shares one instance among its callers, and tries again after a failure. */
export function createServiceLoader(adapters: DeviceAdapters): () => Promise<Services> {
    let servicesPromise: Promise<Services> | null = null;
    return () => {
        servicesPromise ??= createServices(adapters).catch((error: unknown) => {
            servicesPromise = null;
            throw error;
        });
        return servicesPromise;
    };
}
