import { DAY_MS, HOUR_MS } from './durations';

export const COMPLETED_RETENTION_MS = 7 * DAY_MS;

/** Without this margin, an item could expire minutes after its reminder. */
const MIN_LIFETIME_AFTER_REMINDER_MS = 12 * HOUR_MS;

/** Returns the time `dayCount` 24-hour days after `startTime`. Null means that the item never expires. */
export function addExpiryDays(startTime: number, dayCount: number | null): number | null {
    return dayCount === null ? null : startTime + dayCount * DAY_MS;
}

/** Returns `remindAt` + 24 hours when `expiresAt` is earlier than `remindAt` + 12 hours, else `expiresAt`. */
export function applyExpiryRule(expiresAt: number | null, remindAt: number): number | null {
    if (expiresAt === null) return null;
    return expiresAt - remindAt < MIN_LIFETIME_AFTER_REMINDER_MS ? remindAt + DAY_MS : expiresAt;
}
