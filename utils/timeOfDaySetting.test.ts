/** @jest-environment ./test/support/timeZoneEnvironment.js */

import { parseTimeSetting, serializeTimeSetting } from './timeOfDaySetting';

declare function setTimeZone(timeZone: string): void;

it('serializes the local time of day', () => {
    setTimeZone('Asia/Kolkata');

    expect(serializeTimeSetting(Date.parse('2027-01-13T03:35:00Z'))).toBe('09:05');
});

it.each(['00:00', '02:30', '23:59'])('round-trips %s in a time zone with DST', (timeOfDay) => {
    setTimeZone('America/New_York');

    expect(serializeTimeSetting(parseTimeSetting(timeOfDay))).toBe(timeOfDay);
});
