/** React Native forwards `console.error` to Logcat and to the iOS system log. */
export function logError(error: unknown): void {
    console.error(error);
}
