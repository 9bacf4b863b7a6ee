import { DAY_MS, HOUR_MS } from './durations';
import { formatExpiryLabel, isExpiringSoon } from './expiryLabels';

const NOW = Date.parse('2027-01-13T10:00:00Z');

describe('formatExpiryLabel', () => {
    it.each([
        [6.6 * DAY_MS, 'expires in 7 days'],
        [2.4 * DAY_MS, 'expires in 2 days'],
        [DAY_MS, 'expires in 1 day'],
        [DAY_MS - 1, 'expires in 23 hours'],
        [HOUR_MS, 'expires in 1 hour'],
        [HOUR_MS - 1, 'expires in 59 minutes'],
        [1, 'expires in 1 minute'],
        [0, 'about to expire'],
    ])('formats %i remaining milliseconds as "%s"', (remainingMs, expectedLabel) => {
        expect(formatExpiryLabel(NOW + remainingMs, NOW)).toBe(expectedLabel);
    });

    it('returns null for an item that never expires', () => {
        expect(formatExpiryLabel(null, NOW)).toBeNull();
    });
});

describe('isExpiringSoon', () => {
    it.each([
        [true, 'just under 24 hours', NOW + DAY_MS - 1],
        [false, 'exactly 24 hours', NOW + DAY_MS],
        [false, 'no expiry', null],
    ])('returns %s for %s', (expectedResult, _description, expiresAt) => {
        expect(isExpiringSoon(expiresAt, NOW)).toBe(expectedResult);
    });
});
