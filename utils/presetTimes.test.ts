/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { resolvePresetTimes } from './presetTimes';
import type { PresetSettings } from './settingsTypes';

declare function setTimeZone(timeZone: string): void;

const SETTINGS: PresetSettings = {
    afternoonTime: '15:00',
    tonightTime: '20:00',
    tomorrowTime: '09:00',
    weekendDay: 'sat',
    weekendTime: '10:00',
};

/** Returns the ISO 8601 time of each preset, keyed by preset id in display order. */
function resolveIsoTimes(currentTime: string, overrides: Partial<PresetSettings> = {}) {
    const presets = resolvePresetTimes(Date.parse(currentTime), { ...SETTINGS, ...overrides });
    return Object.fromEntries(presets.map(({ presetId, remindAt }) => [presetId, new Date(remindAt).toISOString()]));
}

it('resolves every preset on a Wednesday morning', () => {
    expect(resolveIsoTimes('2027-01-13T10:00:30Z')).toEqual({
        inOneHour: '2027-01-13T11:00:30.000Z',
        afternoon: '2027-01-13T15:00:00.000Z',
        tonight: '2027-01-13T20:00:00.000Z',
        tomorrow: '2027-01-14T09:00:00.000Z',
        weekend: '2027-01-16T10:00:00.000Z',
    });
});

it('hides a preset from its own time onward', () => {
    expect(Object.keys(resolveIsoTimes('2027-01-13T15:00Z'))).toEqual(['inOneHour', 'tonight', 'tomorrow', 'weekend']);
});

it('sorts the presets by resolved time', () => {
    expect(Object.keys(resolveIsoTimes('2027-01-16T09:30Z'))).toEqual([
        'weekend',
        'inOneHour',
        'afternoon',
        'tonight',
        'tomorrow',
    ]);
});

it('uses the configured time of day', () => {
    expect(resolveIsoTimes('2027-01-13T10:00Z', { tonightTime: '21:45' }).tonight).toBe('2027-01-13T21:45:00.000Z');
});

it('uses the configured weekend day', () => {
    expect(resolveIsoTimes('2027-01-16T12:00Z', { weekendDay: 'sun' }).weekend).toBe('2027-01-17T10:00:00.000Z');
});

it('resolves the weekend to the next Saturday on a Sunday', () => {
    expect(resolveIsoTimes('2027-01-17T08:00Z').weekend).toBe('2027-01-23T10:00:00.000Z');
});

it('resolves tomorrow across the end of a year', () => {
    expect(resolveIsoTimes('2027-12-31T23:30Z').tomorrow).toBe('2028-01-01T09:00:00.000Z');
});

it('resolves in a time zone with a half-hour offset', () => {
    setTimeZone('Asia/Kolkata');

    expect(resolveIsoTimes('2027-01-13T10:00Z').tonight).toBe('2027-01-13T14:30:00.000Z');
});

it('moves a local time that a DST transition skips one hour forward', () => {
    setTimeZone('Europe/Berlin');

    expect(resolveIsoTimes('2027-03-27T21:00Z', { tomorrowTime: '02:30' }).tomorrow).toBe('2027-03-28T01:30:00.000Z');
});
