export type WeekendDay = 'sat' | 'sun';

/** Times of day are 'HH:mm' in the device's time zone. */
export interface PresetSettings {
    afternoonTime: string;
    tonightTime: string;
    tomorrowTime: string;
    weekendDay: WeekendDay;
    weekendTime: string;
}

export interface EditableSettings extends PresetSettings {
    /** Null means that new items never expire. */
    defaultExpiryDays: number | null;
}

export interface Settings extends EditableSettings {
    lastPurgeAt: number;
    hasRequestedPermission: boolean;
    /** The number of active items that sweeps removed since the Inbox last reported it. */
    unreportedExpiredCount: number;
}
