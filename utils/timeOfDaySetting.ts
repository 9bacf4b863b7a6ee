import dayjs from 'dayjs';

/** A local date without a DST transition, so that every 'HH:mm' exists on it exactly once. */
const REFERENCE_DATE = '2026-01-14';

/** Converts 'HH:mm' to the epoch milliseconds that the time input and the time labels take. */
export function parseTimeSetting(timeOfDay: string): number {
    return dayjs(`${REFERENCE_DATE}T${timeOfDay}`).valueOf();
}

export function serializeTimeSetting(time: number): string {
    return dayjs(time).format('HH:mm');
}
