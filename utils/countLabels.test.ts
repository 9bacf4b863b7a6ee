import { formatCount, formatSnoozeCount } from './countLabels';

it.each([
    [0, '0 items'],
    [1, '1 item'],
    [2, '2 items'],
])('formats the count %i as "%s"', (count, expectedLabel) => {
    expect(formatCount(count, 'item')).toBe(expectedLabel);
});

it.each([
    [0, 'Never'],
    [1, 'Once'],
    [2, 'Twice'],
    [3, '3 times'],
])('formats the snooze count %i as "%s"', (snoozeCount, expectedLabel) => {
    expect(formatSnoozeCount(snoozeCount)).toBe(expectedLabel);
});
