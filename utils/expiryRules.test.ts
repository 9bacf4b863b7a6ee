import { addExpiryDays, applyExpiryRule } from './expiryRules';

describe('addExpiryDays', () => {
    it('adds 24 hours per day', () => {
        expect(addExpiryDays(Date.parse('2027-01-13T10:00Z'), 7)).toBe(Date.parse('2027-01-20T10:00Z'));
    });

    it('returns null for a null dayCount', () => {
        expect(addExpiryDays(Date.parse('2027-01-13T10:00Z'), null)).toBeNull();
    });
});

describe('applyExpiryRule', () => {
    const expiresAt = Date.parse('2027-01-20T12:00Z');

    it.each([
        ['keeps expiresAt for a reminder exactly 12 hours earlier', '2027-01-20T00:00Z', '2027-01-20T12:00Z'],
        ['extends expiresAt for a reminder less than 12 hours earlier', '2027-01-20T00:01Z', '2027-01-21T00:01Z'],
        ['extends expiresAt for a later reminder', '2027-01-25T09:00Z', '2027-01-26T09:00Z'],
    ])('%s', (_description, remindAt, expectedExpiresAt) => {
        expect(applyExpiryRule(expiresAt, Date.parse(remindAt))).toBe(Date.parse(expectedExpiresAt));
    });

    it('keeps a null expiresAt', () => {
        expect(applyExpiryRule(null, Date.parse('2027-01-25T09:00Z'))).toBeNull();
    });
});
