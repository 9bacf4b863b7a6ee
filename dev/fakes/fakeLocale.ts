import type { DeviceLocale } from '../../services/interfaces/deviceAdapters';

export interface FakeLocale extends DeviceLocale {
    setUses24HourClock(uses24HourClock: boolean): void;
    /** Changes only the reported name. `Date` keeps its time zone, as it does on Hermes. */
    setTimeZone(timeZone: string): void;
}

export function createFakeLocale(): FakeLocale {
    const settings = { uses24HourClock: true, timeZone: 'UTC' };

    return {
        uses24HourClock: () => settings.uses24HourClock,
        getTimeZone: () => settings.timeZone,
        setUses24HourClock(uses24HourClock) {
            settings.uses24HourClock = uses24HourClock;
        },
        setTimeZone(timeZone) {
            settings.timeZone = timeZone;
        },
    };
}
