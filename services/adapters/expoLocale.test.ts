import { systemCalendar } from '../../test/nativeMocks';
import { expoLocale } from './expoLocale';

it.each([true, false])('reports the 24-hour setting %s', (uses24hourClock) => {
    systemCalendar.uses24hourClock = uses24hourClock;

    expect(expoLocale.uses24HourClock()).toBe(uses24hourClock);
});

it('reports a time zone that changed after the first read', () => {
    expoLocale.getTimeZone();

    systemCalendar.timeZone = 'Asia/Kolkata';

    expect(expoLocale.getTimeZone()).toBe('Asia/Kolkata');
});
