import { formatPresetTime } from './presetLabels';

const SATURDAY_MORNING = { now: Date.parse('2027-01-16T10:01:00Z'), uses24HourClock: true };

it.each([
    ['tonight', '2027-01-16T20:00:00Z', '20:00'],
    ['tomorrow', '2027-01-17T09:00:00Z', 'Sun 09:00'],
    ['weekend', '2027-01-17T10:00:00Z', 'Sun 10:00'],
    ['weekend', '2027-01-23T10:00:00Z', 'Sat 23 Jan 10:00'],
] as const)('formats %s at %s as "%s"', (presetId, isoTime, expectedLabel) => {
    expect(formatPresetTime({ presetId, remindAt: Date.parse(isoTime) }, SATURDAY_MORNING)).toBe(expectedLabel);
});
