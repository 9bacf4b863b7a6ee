import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LATEST_SCHEMA_VERSION } from '../../services/database/migrations';
import type { Item } from '../../utils/itemTypes';
import type { Settings } from '../../utils/settingsTypes';
import { createTestContext } from '../support/createTestContext';

// A new schema version needs a file `databases/version<N>.db` that it wrote, and the content of that file as JSON.
const SCHEMA_VERSIONS = Array.from({ length: LATEST_SCHEMA_VERSION }, (_, index) => index + 1);

describe.each(SCHEMA_VERSIONS)('a database stored by schema version %i', (schemaVersion) => {
    const basePath = path.join(__dirname, 'databases', `version${schemaVersion}`);
    const expected: { items: Item[]; settings: Settings } = JSON.parse(readFileSync(`${basePath}.json`, 'utf8'));

    function openStoredDatabase() {
        return createTestContext({ databaseBytes: readFileSync(`${basePath}.db`), skipMaintenance: true });
    }

    it('keeps every item', async () => {
        const { itemService } = await openStoredDatabase();

        const items = await Promise.all(expected.items.map(({ id }) => itemService.getItem(id)));

        expect(items).toMatchObject(expected.items);
    });

    it('keeps the settings', async () => {
        const { settingsService } = await openStoredDatabase();

        expect(settingsService.getSettings()).toMatchObject(expected.settings);
    });

    it('stays searchable', async () => {
        const { itemService } = await openStoredDatabase();

        expect(await itemService.searchItemIds('active', 'koln')).toHaveLength(1);
    });

    it('recognizes a stored link as a duplicate', async () => {
        const { captureService } = await openStoredDatabase();
        const { entries } = await captureService.prepareCapture({ text: 'http://tides.example/january/' });

        expect(await captureService.findDuplicate(entries)).toMatchObject({ item: { title: 'Tide tables' } });
    });

    it('ends with the schema of a fresh install', async () => {
        const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
        const { database: freshDatabase } = await createTestContext();

        const { database } = await openStoredDatabase();

        expect(await database.getAllAsync(sql, [])).toEqual(await freshDatabase.getAllAsync(sql, []));
    });
});
