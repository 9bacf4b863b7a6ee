import type { NotifiableItem, PlannedNotification, ReminderGroup } from '../../utils/notificationPlan';
import type { Connection } from './connection';
import { JSON_ARRAY_PARAMETER } from './sqlFragments';

export type NotificationRepository = ReturnType<typeof createNotificationRepository>;

const UNNOTIFIED_CONDITION = "status = 'active' AND notifiedAt IS NULL";
const SELECT_UNNOTIFIED_SQL = `
    SELECT id, title, sourceHost, remindAt, notificationId FROM items WHERE ${UNNOTIFIED_CONDITION}`;

/** The queries on table items that notification reconciliation needs. */
export function createNotificationRepository({ database, writeMutex }: Connection) {
    return {
        listUnnotifiedItemsUntil(maxRemindAt: number): Promise<NotifiableItem[]> {
            return database.getAllAsync(`${SELECT_UNNOTIFIED_SQL} AND remindAt <= ? ORDER BY remindAt`, [maxRemindAt]);
        },

        listUnnotifiedItemsAt(remindTimes: number[], maxItemCount: number): Promise<NotifiableItem[]> {
            const sql = `${SELECT_UNNOTIFIED_SQL} AND remindAt IN ${JSON_ARRAY_PARAMETER} ORDER BY remindAt LIMIT ?`;
            return database.getAllAsync(sql, [JSON.stringify(remindTimes), maxItemCount]);
        },

        /** Returns the earliest groups. Reads only an index. */
        listReminderGroups(maxGroupCount: number): Promise<ReminderGroup[]> {
            return database.getAllAsync(
                `SELECT remindAt, COUNT(*) AS itemCount,
                    CASE WHEN COUNT(notificationId) = COUNT(*) AND MIN(notificationId) = MAX(notificationId)
                        THEN MIN(notificationId) END AS notificationId
                FROM items WHERE ${UNNOTIFIED_CONDITION} GROUP BY remindAt ORDER BY remindAt LIMIT ?`,
                [maxGroupCount],
            );
        },

        /** Returns the elements of `storedIds` that cover no active item. */
        async listUnreferencedIds(storedIds: string[]): Promise<string[]> {
            const rows = await database.getAllAsync<{ value: string }>(
                `SELECT value FROM json_each(?)
                WHERE NOT EXISTS (SELECT 1 FROM items WHERE notificationId = value AND status = 'active')`,
                [JSON.stringify(storedIds)],
            );
            return rows.map(({ value }) => value);
        },

        /** Skips an item that is no longer due at `fireAt`, because a snooze changed it during the pass. */
        async assignNotificationId({ itemId, fireAt }: PlannedNotification, storedId: string): Promise<void> {
            const sql = 'UPDATE items SET notificationId = ? WHERE notificationId IS NOT ? AND remindAt = ?';
            await writeMutex.runExclusive(() =>
                itemId === null
                    ? database.runAsync(`${sql} AND ${UNNOTIFIED_CONDITION}`, [storedId, storedId, fireAt])
                    : database.runAsync(`${sql} AND id = ?`, [storedId, storedId, fireAt, itemId]),
            );
        },

        /** Skips an item that a snooze moved beyond `maxRemindAt` during the pass. */
        async markItemsNotified(itemIds: string[], notifiedAt: number, maxRemindAt: number): Promise<void> {
            if (itemIds.length === 0) return;
            const sql = `UPDATE items SET notifiedAt = ? WHERE remindAt <= ? AND id IN ${JSON_ARRAY_PARAMETER}`;
            const values = [notifiedAt, maxRemindAt, JSON.stringify(itemIds)];
            await writeMutex.runExclusive(() => database.runAsync(sql, values));
        },

        /**
         * Marks an item after `minRemindAt` as unscheduled when the system has lost its request, or when it was
         * notified before the clock was set back.
         */
        async resetLostReminders(minRemindAt: number, pendingStoredIds: string[]): Promise<void> {
            const sql = `
                UPDATE items SET notificationId = NULL, notifiedAt = NULL
                WHERE status = 'active' AND remindAt > ? AND (
                    notifiedAt IS NOT NULL
                    OR (notificationId IS NOT NULL AND notificationId NOT IN ${JSON_ARRAY_PARAMETER})
                )`;
            const values = [minRemindAt, JSON.stringify(pendingStoredIds)];
            await writeMutex.runExclusive(() => database.runAsync(sql, values));
        },

        async clearNotificationIds(storedIds: string[]): Promise<void> {
            if (storedIds.length === 0) return;
            const sql = `UPDATE items SET notificationId = NULL WHERE notificationId IN ${JSON_ARRAY_PARAMETER}`;
            await writeMutex.runExclusive(() => database.runAsync(sql, [JSON.stringify(storedIds)]));
        },
    };
}
