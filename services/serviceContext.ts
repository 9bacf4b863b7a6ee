import type { Mutex } from 'async-mutex';

import type { SharePayload } from '../utils/captureTypes';
import type { EventEmitter } from '../utils/eventEmitter';
import type { LeaseRegistry } from '../utils/leaseRegistry';
import type { TaskTracker } from '../utils/taskTracker';
import type { ItemRepository } from './database/itemRepository';
import type { NotificationRepository } from './database/notificationRepository';
import type { RemovalRepository } from './database/removalRepository';
import type { DeviceAdapters } from './interfaces/deviceAdapters';
import type { ItemChange } from './itemService';
import type { SettingsService } from './settingsService';

/** The state that the services of one JavaScript runtime share. */
export interface ServiceContext {
    adapters: DeviceAdapters;
    itemRepository: ItemRepository;
    notificationRepository: NotificationRepository;
    removalRepository: RemovalRepository;
    settingsService: SettingsService;
    itemChanges: EventEmitter<ItemChange>;
    backgroundTasks: TaskTracker;
    /** Serializes saves and orphan cleanup, because a file has no row while it is being saved. */
    fileMutex: Mutex;
    /** The captures that are queued, open or being saved. */
    activeCaptures: LeaseRegistry<SharePayload>;
    /** The items that the sweep skips. */
    pinnedItemIds: LeaseRegistry<string>;
}

export function hasActiveCapture({ activeCaptures, adapters }: ServiceContext): boolean {
    return activeCaptures.hasLeases() || adapters.shareReceiver.hasPendingShare();
}
