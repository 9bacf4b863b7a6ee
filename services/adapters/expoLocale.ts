import { getCalendars } from 'expo-localization';
import type { DeviceLocale } from '../interfaces/deviceAdapters';

/** Reads the system settings on every call, because both can change while the app runs. */
export const expoLocale: DeviceLocale = {
    uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
    getTimeZone: () => getCalendars()[0].timeZone,
};
