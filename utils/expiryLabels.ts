import { formatCount } from './countLabels';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

export function isExpiringSoon(expiresAt: number | null, now: number): boolean {
    return expiresAt !== null && expiresAt - now < DAY_MS;
}

/** Rounds to the nearest unit, but never up to the next larger unit and never below 1 minute. */
export function formatRemainingTime(remainingMs: number): string {
    if (remainingMs >= DAY_MS) return formatCount(Math.round(remainingMs / DAY_MS), 'day');
    if (remainingMs >= HOUR_MS) return formatCount(Math.min(23, Math.round(remainingMs / HOUR_MS)), 'hour');
    return formatCount(Math.min(59, Math.max(1, Math.round(remainingMs / MINUTE_MS))), 'minute');
}

/** Returns null when `expiresAt` is null. An item past `expiresAt` stays listed until the next sweep. */
export function formatExpiryLabel(expiresAt: number | null, now: number): string | null {
    if (expiresAt === null) return null;
    return expiresAt > now ? `expires in ${formatRemainingTime(expiresAt - now)}` : 'about to expire';
}
