import { buildSubtitle } from '../../utils/itemTitles';
import type { ItemState, ItemTransition } from '../../utils/itemTransitions';
import type { Item, ItemSummary, ListStatus } from '../../utils/itemTypes';
import { buildSearchText, parseSearchTerms } from '../../utils/searchText';
import { buildUrlKey } from '../../utils/urls';
import type { Connection } from './connection';
import { JSON_ARRAY_PARAMETER } from './sqlFragments';

export type ItemRepository = ReturnType<typeof createItemRepository>;

const STATE_COLUMNS: (keyof ItemState)[] = [
    'status',
    'remindAt',
    'expiresAt',
    'notifiedAt',
    'snoozeCount',
    'completedAt',
    'notificationId',
];
const CONTENT_COLUMNS: (keyof Item)[] = ['id', 'kind', 'title', 'url', 'text', 'sourceHost', 'createdAt'];
const FILE_COLUMNS: (keyof Item)[] = ['filePath', 'fileName', 'thumbnailPath', 'mimeType', 'fileSize'];
const ITEM_COLUMNS = [...CONTENT_COLUMNS, ...FILE_COLUMNS, ...STATE_COLUMNS];

const LIST_ORDERS: Record<ListStatus, string> = { active: 'remindAt, id', completed: 'completedAt DESC, id' };

/** The attempt limit ends the retries for an image that is undecodable, or whose decode ends the process. */
const MISSING_THUMBNAIL_CONDITION = `
    filePath IS NOT NULL AND thumbnailPath IS NULL AND kind = 'image' AND thumbnailAttemptCount < 3`;

const SELECT_ITEM_SQL = `SELECT ${ITEM_COLUMNS.join(', ')} FROM items`;
const SELECT_SUMMARY_SQL =
    'SELECT id, kind, title, subtitle, thumbnailPath, remindAt, expiresAt, completedAt FROM items';
const SELECT_STATES_SQL = `SELECT id, ${STATE_COLUMNS.join(', ')} FROM items WHERE id IN ${JSON_ARRAY_PARAMETER}`;

const INSERT_ITEM_SQL = `
    INSERT INTO items (${ITEM_COLUMNS.join(', ')}, subtitle, searchText, normalizedUrl)
    VALUES (${ITEM_COLUMNS.map(() => '?').join(', ')}, ?, ?, ?)`;

/** The parameter is a JSON object that maps item ids to states. */
const UPDATE_STATES_SQL = `
    UPDATE items SET ${STATE_COLUMNS.map((column) => `${column} = states.value ->> '${column}'`).join(', ')}
    FROM json_each(?) AS states WHERE items.id = states.key`;

export function createItemRepository({ database, writeMutex }: Connection) {
    return {
        getItem(itemId: string): Promise<Item | null> {
            return database.getFirstAsync(`${SELECT_ITEM_SQL} WHERE id = ? AND status != 'expired'`, [itemId]);
        },

        findActiveLink(url: string): Promise<Item | null> {
            const sql = `${SELECT_ITEM_SQL} WHERE normalizedUrl = ? AND status = 'active' ORDER BY remindAt LIMIT 1`;
            return database.getFirstAsync(sql, [buildUrlKey(url)]);
        },

        listItemSummaries(status: ListStatus, itemIds?: string[]): Promise<ItemSummary[]> {
            const orderClause = `ORDER BY ${LIST_ORDERS[status]}`;
            if (itemIds === undefined) {
                return database.getAllAsync(`${SELECT_SUMMARY_SQL} WHERE status = ? ${orderClause}`, [status]);
            }
            // The unary plus makes SQLite use the primary key instead of scanning a status index.
            const sql = `${SELECT_SUMMARY_SQL} WHERE +status = ? AND id IN ${JSON_ARRAY_PARAMETER} ${orderClause}`;
            return database.getAllAsync(sql, [status, JSON.stringify(itemIds)]);
        },

        async searchItemIds(status: ListStatus, query: string): Promise<string[]> {
            const rows = await database.getAllAsync<{ id: string }>(
                `SELECT id FROM items
                WHERE status = ? AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value) = 0)
                ORDER BY ${LIST_ORDERS[status]}`,
                [status, JSON.stringify(parseSearchTerms(query))],
            );
            return rows.map(({ id }) => id);
        },

        async countItems(): Promise<number> {
            const sql = "SELECT COUNT(*) AS itemCount FROM items WHERE status IN ('active', 'completed')";
            const row = await database.getFirstAsync<{ itemCount: number }>(sql, []);
            return row?.itemCount ?? 0;
        },

        async sumContentBytes(): Promise<number> {
            const sql = 'SELECT TOTAL(octet_length(text)) + TOTAL(octet_length(url)) AS byteCount FROM items';
            const row = await database.getFirstAsync<{ byteCount: number }>(sql, []);
            return row?.byteCount ?? 0;
        },

        async insertItem(item: Item): Promise<void> {
            const normalizedUrl = item.url === null ? null : buildUrlKey(item.url);
            const itemValues = ITEM_COLUMNS.map((column) => item[column]);
            const values = [...itemValues, buildSubtitle(item), buildSearchText(item), normalizedUrl];
            await writeMutex.runExclusive(() => database.runAsync(INSERT_ITEM_SQL, values));
        },

        /** Reads, transforms and writes the states with no other write in between. Returns the changed ids. */
        transitionItems(itemIds: string[], transition: ItemTransition): Promise<string[]> {
            return writeMutex.runExclusive(async () => {
                const parameters = [JSON.stringify(itemIds)];
                const rows = await database.getAllAsync<ItemState & { id: string }>(SELECT_STATES_SQL, parameters);
                const nextStates: Record<string, ItemState> = {};
                for (const { id, ...state } of rows) {
                    const nextState = transition(state);
                    if (nextState !== null) nextStates[id] = nextState;
                }
                const changedIds = Object.keys(nextStates);
                if (changedIds.length > 0) await database.runAsync(UPDATE_STATES_SQL, [JSON.stringify(nextStates)]);
                return changedIds;
            });
        },

        async updateTitle(item: Item, title: string): Promise<void> {
            const renamedItem = { ...item, title };
            const sql = 'UPDATE items SET title = ?, subtitle = ?, searchText = ? WHERE id = ?';
            const values = [title, buildSubtitle(renamedItem), buildSearchText(renamedItem), item.id];
            await writeMutex.runExclusive(() => database.runAsync(sql, values));
        },

        listMissingThumbnails(): Promise<{ id: string; filePath: string }[]> {
            return database.getAllAsync(`SELECT id, filePath FROM items WHERE ${MISSING_THUMBNAIL_CONDITION}`, []);
        },

        /** Returns false when the item needs no further attempt. */
        async recordThumbnailAttempt(itemId: string): Promise<boolean> {
            const sql = `
                UPDATE items SET thumbnailAttemptCount = thumbnailAttemptCount + 1
                WHERE id = ? AND ${MISSING_THUMBNAIL_CONDITION}`;
            const { changes } = await writeMutex.runExclusive(() => database.runAsync(sql, [itemId]));
            return changes > 0;
        },

        /** Returns false when the item has been removed. */
        async updateThumbnailPath(itemId: string, thumbnailPath: string): Promise<boolean> {
            const sql = "UPDATE items SET thumbnailPath = ? WHERE id = ? AND status != 'expired'";
            const { changes } = await writeMutex.runExclusive(() => database.runAsync(sql, [thumbnailPath, itemId]));
            return changes > 0;
        },
    };
}
