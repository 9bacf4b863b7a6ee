import dayjs from 'dayjs';

import { formatCount } from './countLabels';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { DAYS_PER_WEEK } from './presetTimes';

/** The device state that time labels depend on. */
export interface TimeContext {
    now: number;
    uses24HourClock: boolean;
}

export function getStartOfDay(time: number): number {
    return dayjs(time).startOf('day').valueOf();
}

/** Returns the number of local calendar days from `now` to `time`. Rounding absorbs 23- and 25-hour days. */
export function getDayOffset(time: number, now: number): number {
    return Math.round((getStartOfDay(time) - getStartOfDay(now)) / DAY_MS);
}

export function formatTimeOfDay(time: number, uses24HourClock: boolean): string {
    return dayjs(time).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** 'Thu 14 Jan · 09:00', with the year when it differs from the year of `now`. */
export function formatFullDateTime(time: number, { now, uses24HourClock }: TimeContext): string {
    const dateFormat = dayjs(time).isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY';
    return `${dayjs(time).format(dateFormat)} · ${formatTimeOfDay(time, uses24HourClock)}`;
}

/** 'Today · 20:00', 'Tomorrow · 09:00' or 'Sat · 10:00' within the coming week, otherwise the full date. */
export function formatShortDateTime(time: number, timeContext: TimeContext): string {
    const dayOffset = getDayOffset(time, timeContext.now);
    if (dayOffset < 0 || dayOffset >= DAYS_PER_WEEK) return formatFullDateTime(time, timeContext);
    const dayLabel = ['Today', 'Tomorrow'][dayOffset] ?? dayjs(time).format('ddd');
    return `${dayLabel} · ${formatTimeOfDay(time, timeContext.uses24HourClock)}`;
}

/** 'Today', 'Yesterday' or '3 days ago'. */
export function formatDaysAgo(time: number, now: number): string {
    const dayCount = Math.max(0, -getDayOffset(time, now));
    return ['Today', 'Yesterday'][dayCount] ?? `${dayCount} days ago`;
}

/** 'Today', 'Yesterday' or 'Monday' within the past week, otherwise 'Monday 4 Jan'. */
export function formatDayHeading(time: number, now: number): string {
    const dayCount = -getDayOffset(time, now);
    if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) return dayjs(time).format('dddd D MMM');
    return dayCount <= 1 ? formatDaysAgo(time, now) : dayjs(time).format('dddd');
}

function formatElapsedTime(time: number, now: number): string {
    const elapsedMs = now - time;
    if (elapsedMs < MINUTE_MS) return 'Just now';
    if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
    if (getDayOffset(time, now) === 0) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
    return formatDaysAgo(time, now);
}

/** '20 min ago', 'Yesterday', 'In 45 min' or 'Today · 20:00'. */
export function formatReminderLabel(remindAt: number, timeContext: TimeContext): string {
    if (remindAt <= timeContext.now) return formatElapsedTime(remindAt, timeContext.now);
    const minuteCount = Math.ceil((remindAt - timeContext.now) / MINUTE_MS);
    return minuteCount < 60 ? `In ${minuteCount} min` : formatShortDateTime(remindAt, timeContext);
}
