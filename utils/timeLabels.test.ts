/** @jest-environment ./test/support/timeZoneEnvironment.js */

import { formatDayHeading, formatDaysAgo, formatReminderLabel, formatTimeOfDay, getDayOffset } from './timeLabels';

declare function setTimeZone(timeZone: string): void;

const NOW = Date.parse('2027-01-13T10:00:00Z');

it.each([
    ['2027-01-10T10:00:00Z', '3 days ago'],
    ['2027-01-12T23:00:00Z', 'Yesterday'],
    ['2027-01-13T08:30:00Z', '1 hour ago'],
    ['2027-01-13T09:40:00Z', '20 min ago'],
    ['2027-01-13T10:00:00Z', 'Just now'],
    ['2027-01-13T10:00:01Z', 'In 1 min'],
    ['2027-01-13T10:59:00Z', 'In 59 min'],
    ['2027-01-13T11:00:00Z', 'Today · 11:00'],
    ['2027-01-14T09:00:00Z', 'Tomorrow · 09:00'],
    ['2027-01-19T09:00:00Z', 'Tue · 09:00'],
    ['2027-01-20T09:00:00Z', 'Wed 20 Jan · 09:00'],
    ['2028-01-03T09:00:00Z', 'Mon 3 Jan 2028 · 09:00'],
])('labels a reminder at %s as "%s"', (isoTime, expectedLabel) => {
    expect(formatReminderLabel(Date.parse(isoTime), { now: NOW, uses24HourClock: true })).toBe(expectedLabel);
});

it.each([
    ['2027-01-13T00:05:00Z', '12:05 AM'],
    ['2027-01-13T20:00:00Z', '8:00 PM'],
])('formats %s on a 12-hour clock as "%s"', (isoTime, expectedLabel) => {
    expect(formatTimeOfDay(Date.parse(isoTime), false)).toBe(expectedLabel);
});

it.each([
    ['2027-01-13T00:00:00Z', 'Today'],
    ['2027-01-12T23:59:00Z', 'Yesterday'],
    ['2027-01-11T12:00:00Z', 'Monday'],
    ['2027-01-06T12:00:00Z', 'Wednesday 6 Jan'],
])('gives %s the day heading "%s"', (isoTime, expectedHeading) => {
    expect(formatDayHeading(Date.parse(isoTime), NOW)).toBe(expectedHeading);
});

it('shows no negative age after the clock has been set back', () => {
    expect(formatDaysAgo(Date.parse('2027-01-15T10:00:00Z'), NOW)).toBe('Today');
});

it('counts a 23-hour day as one calendar day', () => {
    setTimeZone('Europe/Berlin');

    expect(getDayOffset(Date.parse('2027-03-29T00:30:00+02:00'), Date.parse('2027-03-28T12:00:00+02:00'))).toBe(1);
});
