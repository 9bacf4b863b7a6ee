import type { Database } from '../../../services/interfaces/database';
import type { DeviceAdapters } from '../../../services/interfaces/deviceAdapters';

/** Awaited before each call. It rejects to fail the call, and never settles to stop the process. */
export type CallInterceptor = (callName: string) => Promise<void>;

const SYNCHRONOUS_METHOD_NAMES = ['getFileUri', 'subscribeToResponses'];

function interceptMethods<Adapter extends object>(adapter: Adapter, interceptCall: CallInterceptor): Adapter {
    const entries = Object.entries(adapter).map(([name, member]) => {
        if (typeof member !== 'function' || SYNCHRONOUS_METHOD_NAMES.includes(name)) return [name, member];
        return [name, (...parameters: unknown[]) => interceptCall(name).then(() => member(...parameters))];
    });
    return Object.fromEntries(entries);
}

function interceptDatabase(database: Database, interceptCall: CallInterceptor): Database {
    const withTransactionAsync = (task: () => Promise<void>) =>
        database.withTransactionAsync(() => task().then(() => interceptCall('COMMIT')));
    return interceptMethods({ ...database, withTransactionAsync }, interceptCall);
}

/** Awaits `interceptCall` before each asynchronous database, file, thumbnail and notifier call. */
export function interceptAdapters(adapters: DeviceAdapters, interceptCall: CallInterceptor): DeviceAdapters {
    return {
        ...adapters,
        openDatabase: async () => interceptDatabase(await adapters.openDatabase(), interceptCall),
        fileStorage: interceptMethods(adapters.fileStorage, interceptCall),
        notifier: interceptMethods(adapters.notifier, interceptCall),
        thumbnailGenerator: interceptMethods(adapters.thumbnailGenerator, interceptCall),
    };
}
