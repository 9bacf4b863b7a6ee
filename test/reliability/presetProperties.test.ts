/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../../utils/durations';
import { type PresetId, resolvePresetTimes } from '../../utils/presetTimes';
import type { PresetSettings } from '../../utils/settingsTypes';

declare function setTimeZone(timeZone: string): void;

/** Each zone with the dates of its DST transitions, or with a year boundary when it has none. */
const ZONES = [
    { timeZone: 'America/New_York', dates: ['2027-03-14', '2027-11-07'] },
    { timeZone: 'America/Santiago', dates: ['2027-04-04', '2027-09-05'] },
    { timeZone: 'America/St_Johns', dates: ['2027-03-14', '2027-11-07'] },
    { timeZone: 'Asia/Kathmandu', dates: ['2028-01-01'] },
    { timeZone: 'Asia/Kolkata', dates: ['2028-01-01'] },
    { timeZone: 'Australia/Lord_Howe', dates: ['2027-04-04', '2027-10-03'] },
    { timeZone: 'Europe/Berlin', dates: ['2027-03-28', '2027-10-31'] },
];

const timesOfDay = fc.constantFrom('00:00', '00:30', '01:30', '02:00', '02:15', '03:00', '09:00', '20:00', '23:30');
const settingsArbitrary = fc.record<PresetSettings>({
    afternoonTime: timesOfDay,
    tonightTime: timesOfDay,
    tomorrowTime: timesOfDay,
    weekendDay: fc.constantFrom('sat', 'sun'),
    weekendTime: timesOfDay,
});

function findPresetTime(presetId: PresetId, now: number, settings: PresetSettings): number | undefined {
    return resolvePresetTimes(now, settings).find((preset) => preset.presetId === presetId)?.remindAt;
}

describe.each(ZONES)('in $timeZone', ({ timeZone, dates }) => {
    const isoFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });

    /** Reads the offset from Intl, because the code under test uses Date. */
    function getUtcOffsetMs(time: number): number {
        return Date.parse(`${isoFormat.format(time)}Z`) - (time - (time % 1000));
    }

    /** A repeated local time means its first occurrence. A skipped one moves forward by the length of the gap. */
    function getExpectedTime(timeOfDay: string, now: number, dayOffset: number): number {
        const localDate = new Date(now + getUtcOffsetMs(now) + dayOffset * DAY_MS).toISOString().slice(0, 10);
        const localTime = Date.parse(`${localDate}T${timeOfDay}Z`);
        const candidates = [-DAY_MS, DAY_MS].map((shiftMs) => localTime - getUtcOffsetMs(localTime + shiftMs));
        return candidates.find((time) => time + getUtcOffsetMs(time) === localTime) ?? candidates[0];
    }

    function assertProperty(checkPresets: (now: number, settings: PresetSettings) => void) {
        setTimeZone(timeZone);
        const currentTimes = fc
            .tuple(fc.constantFrom(...dates), fc.constantFrom(-7, -4, -2, -1, 0), fc.nat(DAY_MS))
            .map(([date, dayOffset, offsetMs]) => Date.parse(date) + dayOffset * DAY_MS + offsetMs);
        fc.assert(fc.property(currentTimes, settingsArbitrary, checkPresets), { seed: 1, numRuns: 200 });
    }

    it('"In 1 hour" is 60 elapsed minutes ahead', () => {
        assertProperty((now, settings) => expect(findPresetTime('inOneHour', now, settings)).toBe(now + HOUR_MS));
    });

    it.each(['afternoon', 'tonight'] as const)('%s is at its local time today, and hidden after it', (presetId) => {
        assertProperty((now, settings) => {
            const expectedTime = getExpectedTime(settings[`${presetId}Time`], now, 0);
            expect(findPresetTime(presetId, now, settings)).toBe(expectedTime > now ? expectedTime : undefined);
        });
    });

    it('"Tomorrow" is at its local time on the next calendar day', () => {
        assertProperty((now, settings) => {
            expect(findPresetTime('tomorrow', now, settings)).toBe(getExpectedTime(settings.tomorrowTime, now, 1));
        });
    });

    it('"This weekend" is the next occurrence of its weekday and local time', () => {
        assertProperty((now, settings) => {
            const weekdayIndex = new Date(now + getUtcOffsetMs(now)).getUTCDay();
            const expectedTime = [0, 1, 2, 3, 4, 5, 6, 7]
                .filter((dayOffset) => (weekdayIndex + dayOffset) % 7 === { sun: 0, sat: 6 }[settings.weekendDay])
                .map((dayOffset) => getExpectedTime(settings.weekendTime, now, dayOffset))
                .find((time) => time > now);
            expect(findPresetTime('weekend', now, settings)).toBe(expectedTime);
        });
    });
});
