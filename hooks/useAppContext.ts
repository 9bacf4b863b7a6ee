import { createContext, useContext, type ComponentType } from 'react';

import type { Services } from '../services/createServices';
import type { DeviceAdapters } from '../services/interfaces/deviceAdapters';
import type { DateTimeInputProps, PdfViewProps } from '../services/interfaces/platformViews';
import type { createSelectionStore } from '../store/selectionStore';
import type { createTimeStore } from '../store/timeStore';
import type { createUndoStore } from '../store/undoStore';

export interface PlatformViews {
    PdfView: ComponentType<PdfViewProps>;
    DateTimeInput: ComponentType<DateTimeInputProps>;
}

/** Runs `action` and resolves to true. If it rejects, shows `failureTitle` to the user and resolves to false. */
export type RunUserAction = (failureTitle: string, action: () => Promise<unknown>) => Promise<boolean>;

/** Created once per root. */
export interface AppContextValue {
    adapters: DeviceAdapters;
    services: Services;
    platformViews: PlatformViews;
    runUserAction: RunUserAction;
    selectionStore: ReturnType<typeof createSelectionStore>;
    timeStore: ReturnType<typeof createTimeStore>;
    undoStore: ReturnType<typeof createUndoStore>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
    const appContext = useContext(AppContext);
    if (!appContext) throw new Error('useAppContext requires an AppContext provider');
    return appContext;
}

export function useServices(): Services {
    return useAppContext().services;
}

export function useAdapters(): DeviceAdapters {
    return useAppContext().adapters;
}
