import type { Unsubscribe } from '../utils/eventEmitter';
import type { NotificationTap } from './interfaces/notifier';
import type { ServiceContext } from './serviceContext';

type TapListener = (tap: NotificationTap) => void;

export type TapDispatcher = ReturnType<typeof createTapDispatcher>;

/** Reports each notification tap once, and pins the tapped item so that no sweep removes it before it is shown. */
export function createTapDispatcher({ pinnedItemIds }: ServiceContext) {
    const listeners = new Set<TapListener>();
    const tappedNotificationIds = new Set<string>();
    let unreportedTap: NotificationTap | null = null;
    let releasePin: (() => void) | null = null;

    function unpinTappedItem(): void {
        releasePin?.();
    }

    function reportTap(): void {
        const tap = unreportedTap;
        if (tap === null || listeners.size === 0) return;
        unreportedTap = null;
        for (const listener of [...listeners]) listener(tap);
    }

    function dispatchTap(tap: NotificationTap): void {
        if (tappedNotificationIds.has(tap.notificationId)) return;
        tappedNotificationIds.add(tap.notificationId);
        unpinTappedItem();
        if (tap.itemId !== null) releasePin = pinnedItemIds.acquireLease(tap.itemId);
        unreportedTap = tap;
        reportTap();
    }

    /** The latest tap that arrived without a listener is reported to `listener` at once. */
    function subscribeToTaps(listener: TapListener): Unsubscribe {
        listeners.add(listener);
        reportTap();
        return () => {
            listeners.delete(listener);
        };
    }

    return { dispatchTap, subscribeToTaps, unpinTappedItem };
}
