/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { type PresetId, resolvePresetTimes } from '../../utils/presetTimes';
import { createTestContext } from '../support/createTestContext';
import presetCases from './presets.json';

declare function setTimeZone(timeZone: string): void;

const PRESET_IDS: Record<string, PresetId> = { Tonight: 'tonight', Tomorrow: 'tomorrow', 'This weekend': 'weekend' };

async function saveWithPreset({ timeZone, currentTime, preset }: (typeof presetCases)[number]) {
    setTimeZone(timeZone);
    const { settingsService, saveLink } = await createTestContext({ currentTime });
    const presets = resolvePresetTimes(Date.parse(currentTime), settingsService.getSettings());
    return saveLink({ remindAt: presets.find(({ presetId }) => presetId === PRESET_IDS[preset])?.remindAt });
}

it.each(presetCases)('stores the expected remindAt for: $name', async (presetCase) => {
    const item = await saveWithPreset(presetCase);

    expect(item.remindAt).toBe(Date.parse(presetCase.expectedRemindAt));
});

const expiryCases = presetCases.filter((presetCase) => presetCase.expectedExpiresAt !== undefined);

it.each(expiryCases)('stores the expected expiresAt for: $name', async (presetCase) => {
    const item = await saveWithPreset(presetCase);

    expect(item.expiresAt).toBe(Date.parse(presetCase.expectedExpiresAt));
});
