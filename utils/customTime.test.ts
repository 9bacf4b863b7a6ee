import { validateCustomTime } from './customTime';

it.each([
    ['a past time', '2027-01-13T09:00:00Z', 'belowMinimum'],
    ['1 millisecond under 1 minute', '2027-01-13T10:00:59.999Z', 'belowMinimum'],
    ['exactly 1 minute', '2027-01-13T10:01:00Z', null],
    ['exactly 365 days', '2028-01-13T10:00:00Z', null],
    ['1 millisecond over 365 days', '2028-01-13T10:00:00.001Z', 'aboveMaximum'],
])('maps %s (%s) to the error %p', (_description, remindAt, expectedError) => {
    expect(validateCustomTime(Date.parse(remindAt), Date.parse('2027-01-13T10:00:00Z'))).toBe(expectedError);
});
