import { DAY_MS, HOUR_MS } from '../../../utils/durations';

export interface ModelItem {
    id: string;
    status: 'active' | 'completed';
    remindAt: number;
    expiresAt: number | null;
    completedAt: number | null;
    snoozeCount: number;
}

/** The life cycle of items, restated from the product rules without the code under test. */
export class InboxModel {
    items: ModelItem[] = [];
    expiryDays: number | null = 7;

    listItems(status: ModelItem['status']): ModelItem[] {
        return this.items.filter((item) => item.status === status);
    }

    saveItem(id: string, remindAt: number, now: number): void {
        const item: ModelItem = { id, status: 'active', remindAt, expiresAt: null, completedAt: null, snoozeCount: 0 };
        this.items.push(item);
        this.restoreItem(item, remindAt, now);
    }

    setReminder(item: ModelItem, remindAt: number): void {
        item.remindAt = remindAt;
        if (item.expiresAt !== null && item.expiresAt < remindAt + 12 * HOUR_MS) item.expiresAt = remindAt + DAY_MS;
    }

    snoozeItem(item: ModelItem, remindAt: number): void {
        item.snoozeCount += 1;
        this.setReminder(item, remindAt);
    }

    completeItem(item: ModelItem, now: number): void {
        item.status = 'completed';
        item.completedAt = now;
    }

    undoCompletion(item: ModelItem): void {
        item.status = 'active';
        item.completedAt = null;
    }

    restoreItem(item: ModelItem, remindAt: number, now: number): void {
        this.undoCompletion(item);
        item.expiresAt = this.expiryDays === null ? null : now + this.expiryDays * DAY_MS;
        this.setReminder(item, remindAt);
    }

    deleteItems(items: ModelItem[]): void {
        this.items = this.items.filter((item) => !items.includes(item));
    }

    /** Ignores an action whose notification belongs to an earlier reminder of the item. */
    applyAction(type: 'done' | 'snooze1h', notificationId: string, respondedAt: number): void {
        const item = this.listItems('active').find(({ id, remindAt }) => notificationId === `item:${id}:${remindAt}`);
        if (item === undefined) return;
        if (type === 'done') this.completeItem(item, respondedAt);
        else if (item.remindAt !== respondedAt + HOUR_MS) this.snoozeItem(item, respondedAt + HOUR_MS);
    }

    sweepItems(now: number): void {
        this.items = this.items.filter(({ completedAt, expiresAt }) =>
            completedAt === null ? (expiresAt ?? Infinity) > now : completedAt >= now - 7 * DAY_MS,
        );
    }
}
