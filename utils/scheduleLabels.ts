import { formatExpiryLabel, isExpiringSoon } from './expiryLabels';
import type { Item } from './itemTypes';
import { formatReminderLabel, type TimeContext } from './timeLabels';

export interface ScheduleLabels {
    isDue: boolean;
    reminderLabel: string;
    isExpiringSoon: boolean;
    expiryLabel: string | null;
}

export function getScheduleLabels(
    { remindAt, expiresAt }: Pick<Item, 'remindAt' | 'expiresAt'>,
    timeContext: TimeContext,
): ScheduleLabels {
    return {
        isDue: remindAt <= timeContext.now,
        reminderLabel: formatReminderLabel(remindAt, timeContext),
        isExpiringSoon: isExpiringSoon(expiresAt, timeContext.now),
        expiryLabel: formatExpiryLabel(expiresAt, timeContext.now),
    };
}
