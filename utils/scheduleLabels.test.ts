import { HOUR_MS } from './durations';
import { getScheduleLabels } from './scheduleLabels';

const NOW = Date.parse('2027-01-13T10:00:00Z');
const TIME_CONTEXT = { now: NOW, uses24HourClock: true };

it('describes an item that has just come due and expires soon', () => {
    expect(getScheduleLabels({ remindAt: NOW, expiresAt: NOW + 5 * HOUR_MS }, TIME_CONTEXT)).toEqual({
        isDue: true,
        reminderLabel: 'Just now',
        isExpiringSoon: true,
        expiryLabel: 'expires in 5 hours',
    });
});

it('describes an upcoming item that never expires', () => {
    expect(getScheduleLabels({ remindAt: NOW + 1, expiresAt: null }, TIME_CONTEXT)).toEqual({
        isDue: false,
        reminderLabel: 'In 1 min',
        isExpiringSoon: false,
        expiryLabel: null,
    });
});
