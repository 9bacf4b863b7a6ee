import { useSyncExternalStore } from 'react';

import type { EditableSettings, Settings } from '../utils/settingsTypes';
import { useAppContext, useServices } from './useAppContext';

export function useSettings(): Settings {
    const { settingsService } = useServices();
    return useSyncExternalStore(settingsService.subscribeToSettings, settingsService.getSettings);
}

/** The returned function resolves to false when `changes` could not be stored. */
export function useUpdateSettings() {
    const { services, runUserAction } = useAppContext();
    return (changes: Partial<EditableSettings>) =>
        runUserAction("Couldn't save this setting", () => services.settingsService.updateSettings(changes));
}
