import { createEventEmitter } from '../utils/eventEmitter';
import type { Settings } from '../utils/settingsTypes';
import type { SettingsRepository } from './database/settingsRepository';

export type SettingsService = Awaited<ReturnType<typeof createSettingsService>>;

export async function createSettingsService(settingsRepository: SettingsRepository) {
    const settingsChanges = createEventEmitter();
    let cachedSettings = await settingsRepository.readSettings();

    /** Returns the same object until a value changes. */
    function getSettings(): Settings {
        return cachedSettings;
    }

    async function reloadSettings(): Promise<void> {
        const settings = await settingsRepository.readSettings();
        if (JSON.stringify(settings) === JSON.stringify(cachedSettings)) return;
        cachedSettings = settings;
        settingsChanges.emit();
    }

    async function updateSettings(changes: Partial<Settings>): Promise<void> {
        await settingsRepository.updateSettings(changes);
        await reloadSettings();
    }

    /** Returns `unreportedExpiredCount` and resets it to 0. */
    async function consumeExpiredCount(): Promise<number> {
        if (cachedSettings.unreportedExpiredCount === 0) return 0;
        const previousSettings = await settingsRepository.updateSettings({ unreportedExpiredCount: 0 });
        await reloadSettings();
        return previousSettings.unreportedExpiredCount;
    }

    return {
        getSettings,
        reloadSettings,
        updateSettings,
        consumeExpiredCount,
        subscribeToSettings: settingsChanges.subscribe,
    };
}
