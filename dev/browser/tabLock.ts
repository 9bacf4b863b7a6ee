import { useLaunchStore } from '../runtime/launchStore';

/** During a reload, the previous page holds the lock for a moment. */
const LOCK_MESSAGE_DELAY_MS = 500;

/** Resolves when no other tab runs the preview, because expo-sqlite locks its files. Held until the page closes. */
export function acquireTabLock(): Promise<void> {
    const timeoutId = setTimeout(() => useLaunchStore.setState({ isWaitingForTabLock: true }), LOCK_MESSAGE_DELAY_MS);
    return new Promise((resolve) => {
        void navigator.locks.request('soonbox-preview', () => {
            clearTimeout(timeoutId);
            useLaunchStore.setState({ isWaitingForTabLock: false });
            resolve();
            return new Promise<never>(() => undefined);
        });
    });
}
