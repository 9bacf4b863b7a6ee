import type { PlatformViews } from '../hooks/useAppContext';
import type { Services } from '../services/createServices';
import type { DeviceAdapters } from '../services/interfaces/deviceAdapters';

/** What an entry point passes to a root. */
export interface AppDependencies extends PlatformViews {
    adapters: DeviceAdapters;
    /** Resolves to the same instance for every root and headless task in the runtime. */
    loadServices: () => Promise<Services>;
}
