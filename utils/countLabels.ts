/** Returns, for example, '1 item' or '3 items'. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSnoozeCount(snoozeCount: number): string {
    return ['Never', 'Once', 'Twice'][snoozeCount] ?? `${snoozeCount} times`;
}
