import dayjs from 'dayjs';

import { HOUR_MS } from './durations';
import type { PresetSettings, WeekendDay } from './settingsTypes';

export type PresetId = 'inOneHour' | 'afternoon' | 'tonight' | 'tomorrow' | 'weekend';

export interface ResolvedPreset {
    presetId: PresetId;
    remindAt: number;
}

export const DAYS_PER_WEEK = 7;

const WEEKDAY_INDEXES: Record<WeekendDay, number> = { sun: 0, sat: 6 };

/** Returns the instant of `timeOfDay` ('HH:mm') on the local calendar day `dayOffset` days after `now`. */
function resolveTimeOfDay(timeOfDay: string, now: number, dayOffset = 0): number {
    const [hour, minute] = timeOfDay.split(':').map(Number);
    const today = dayjs(now);
    // One constructor call: chained setters can pass through a local time that a DST transition skips.
    return new Date(today.year(), today.month(), today.date() + dayOffset, hour, minute).getTime();
}

function resolveWeekendTime(now: number, { weekendDay, weekendTime }: PresetSettings): number {
    const dayOffset = (WEEKDAY_INDEXES[weekendDay] - dayjs(now).day() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const remindAt = resolveTimeOfDay(weekendTime, now, dayOffset);
    return remindAt > now ? remindAt : resolveTimeOfDay(weekendTime, now, dayOffset + DAYS_PER_WEEK);
}

/** Returns the presets that resolve after `now`, earliest first. */
export function resolvePresetTimes(now: number, settings: PresetSettings): ResolvedPreset[] {
    const presets: ResolvedPreset[] = [
        { presetId: 'inOneHour', remindAt: now + HOUR_MS },
        { presetId: 'afternoon', remindAt: resolveTimeOfDay(settings.afternoonTime, now) },
        { presetId: 'tonight', remindAt: resolveTimeOfDay(settings.tonightTime, now) },
        { presetId: 'tomorrow', remindAt: resolveTimeOfDay(settings.tomorrowTime, now, 1) },
        { presetId: 'weekend', remindAt: resolveWeekendTime(now, settings) },
    ];
    return presets.filter(({ remindAt }) => remindAt > now).sort((first, second) => first.remindAt - second.remindAt);
}
