import { COMPLETED_RETENTION_MS } from '../../utils/expiryRules';
import type { Item } from '../../utils/itemTypes';
import type { Connection } from './connection';
import { JSON_ARRAY_PARAMETER } from './sqlFragments';

export type RemovalRepository = ReturnType<typeof createRemovalRepository>;

export type ItemPaths = Pick<Item, 'filePath' | 'thumbnailPath'>;

const MARK_EXPIRED_SQL = "UPDATE items SET status = 'expired'";

function buildIdFilter(itemIds: string[] | 'all') {
    if (itemIds === 'all') return { condition: 'TRUE', parameters: [] };
    return { condition: `id IN ${JSON_ARRAY_PARAMETER}`, parameters: [JSON.stringify(itemIds)] };
}

/** The queries that remove items. Status 'expired' is a tombstone: the row is hidden until its files are deleted. */
export function createRemovalRepository({ database, writeMutex }: Connection) {
    return {
        async markItemsExpired(itemIds: string[] | 'all'): Promise<void> {
            const { condition, parameters } = buildIdFilter(itemIds);
            const sql = `${MARK_EXPIRED_SQL} WHERE ${condition}`;
            await writeMutex.runExclusive(() => database.runAsync(sql, parameters));
        },

        /** Marks the items whose lifetime has ended, records the sweep, and returns the number of marked items. */
        async markOutdatedItemsExpired(now: number, excludedItemIds: string[]): Promise<number> {
            const markSql = `${MARK_EXPIRED_SQL} WHERE id NOT IN ${JSON_ARRAY_PARAMETER}`;
            const activeSql = `${markSql} AND status = 'active' AND expiresAt <= ?`;
            const completedSql = `${markSql} AND status = 'completed' AND completedAt < ?`;
            const excludedIdsJson = JSON.stringify(excludedItemIds);
            const retentionStart = now - COMPLETED_RETENTION_MS;
            let markedCount = 0;
            await writeMutex.runExclusive(() =>
                database.withTransactionAsync(async () => {
                    const activeResult = await database.runAsync(activeSql, [excludedIdsJson, now]);
                    const completedResult = await database.runAsync(completedSql, [excludedIdsJson, retentionStart]);
                    await database.runAsync(
                        'UPDATE settings SET lastPurgeAt = ?, unreportedExpiredCount = unreportedExpiredCount + ?',
                        [now, activeResult.changes],
                    );
                    markedCount = activeResult.changes + completedResult.changes;
                }),
            );
            return markedCount;
        },

        /** Holds the write mutex, so that no file is deleted for a tombstone that is then rolled back. */
        listExpiredItems(): Promise<(ItemPaths & { id: string })[]> {
            const sql = "SELECT id, filePath, thumbnailPath FROM items WHERE status = 'expired'";
            return writeMutex.runExclusive(() => database.getAllAsync(sql, []));
        },

        async deleteRows(itemIds: string[]): Promise<void> {
            const sql = `DELETE FROM items WHERE id IN ${JSON_ARRAY_PARAMETER}`;
            await writeMutex.runExclusive(() => database.runAsync(sql, [JSON.stringify(itemIds)]));
        },

        listItemPaths(itemIds: string[] | 'all'): Promise<ItemPaths[]> {
            const { condition, parameters } = buildIdFilter(itemIds);
            const sql = `SELECT filePath, thumbnailPath FROM items WHERE filePath IS NOT NULL AND ${condition}`;
            return database.getAllAsync(sql, parameters);
        },

        /** secure_delete overwrites deleted rows in the database file, but not their older copies in the log. */
        truncateWriteAheadLog(): Promise<void> {
            return writeMutex.runExclusive(() => database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
        },
    };
}
