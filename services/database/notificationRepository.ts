import type { NotifiableItem } from '../../utils/notificationPlan';
import type { Connection } from './connection';
import { JSON_ARRAY_PARAMETER } from './sqlFragments';

export type NotificationRepository = ReturnType<typeof createNotificationRepository>;

const UNNOTIFIED_CONDITION = "status = 'active' AND notifiedAt IS NULL";

/** The queries on table items that notification reconciliation needs. */
export function createNotificationRepository({ database, writeMutex }: Connection) {
    return {
        /** Returns the items up to `startTime` and those at the first `instantCount` distinct times after it. */
        listUnnotifiedItems(startTime: number, instantCount: number): Promise<NotifiableItem[]> {
            return database.getAllAsync(
                `WITH instants AS (
                    SELECT DISTINCT remindAt FROM items
                    WHERE ${UNNOTIFIED_CONDITION} AND remindAt > ? ORDER BY remindAt LIMIT ?
                )
                SELECT id, title, sourceHost, remindAt, notificationId FROM items
                WHERE ${UNNOTIFIED_CONDITION} AND remindAt <= (SELECT COALESCE(MAX(remindAt), ?) FROM instants)
                ORDER BY remindAt`,
                [startTime, instantCount, startTime],
            );
        },

        /** Returns the elements of `notificationIds` that cover no active item. */
        async listUnreferencedIds(notificationIds: string[]): Promise<string[]> {
            const rows = await database.getAllAsync<{ value: string }>(
                `SELECT value FROM json_each(?)
                WHERE NOT EXISTS (SELECT 1 FROM items WHERE notificationId = value AND status = 'active')`,
                [JSON.stringify(notificationIds)],
            );
            return rows.map(({ value }) => value);
        },

        /** Skips an item that is no longer due at `remindAt`, because a snooze changed it during the pass. */
        async assignNotificationId(itemIds: string[], notificationId: string, remindAt: number): Promise<void> {
            const sql = `UPDATE items SET notificationId = ? WHERE remindAt = ? AND id IN ${JSON_ARRAY_PARAMETER}`;
            const values = [notificationId, remindAt, JSON.stringify(itemIds)];
            await writeMutex.runExclusive(() => database.runAsync(sql, values));
        },

        /** Skips an item that a snooze moved beyond `maxRemindAt` during the pass. */
        async markItemsNotified(itemIds: string[], notifiedAt: number, maxRemindAt: number): Promise<void> {
            const sql = `UPDATE items SET notifiedAt = ? WHERE remindAt <= ? AND id IN ${JSON_ARRAY_PARAMETER}`;
            const values = [notifiedAt, maxRemindAt, JSON.stringify(itemIds)];
            await writeMutex.runExclusive(() => database.runAsync(sql, values));
        },

        async clearNotificationIds(notificationIds: string[]): Promise<void> {
            if (notificationIds.length === 0) return;
            const sql = `UPDATE items SET notificationId = NULL WHERE notificationId IN ${JSON_ARRAY_PARAMETER}`;
            await writeMutex.runExclusive(() => database.runAsync(sql, [JSON.stringify(notificationIds)]));
        },
    };
}
