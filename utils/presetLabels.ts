import dayjs from 'dayjs';

import { DAYS_PER_WEEK, type PresetId, type ResolvedPreset } from './presetTimes';
import { formatTimeOfDay, getDayOffset, type TimeContext } from './timeLabels';

export const PRESET_NAMES: Record<PresetId, string> = {
    inOneHour: 'In 1 hour',
    afternoon: 'This afternoon',
    tonight: 'Tonight',
    tomorrow: 'Tomorrow',
    weekend: 'This weekend',
};

/** '20:00', 'Thu 09:00', or 'Sat 23 Jan 10:00' when `remindAt` is a full week ahead. */
export function formatPresetTime(
    { presetId, remindAt }: ResolvedPreset,
    { now, uses24HourClock }: TimeContext,
): string {
    const timeOfDay = formatTimeOfDay(remindAt, uses24HourClock);
    if (presetId !== 'tomorrow' && presetId !== 'weekend') return timeOfDay;
    const dayFormat = getDayOffset(remindAt, now) < DAYS_PER_WEEK ? 'ddd' : 'ddd D MMM';
    return `${dayjs(remindAt).format(dayFormat)} ${timeOfDay}`;
}

/** A time that the user picked, with the label that confirms it, such as 'Tonight · 20:00'. */
export interface ReminderChoice {
    remindAt: number;
    label: string;
}
