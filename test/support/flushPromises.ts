/** Resolves after every promise callback that waits for no timer has run. Requires real timers. */
export function flushPromises(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
