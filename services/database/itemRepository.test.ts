import { createTestContext } from '../../test/support/createTestContext';

describe('listItemSummaries', () => {
    const times = ['2027-01-13T09:00Z', '2027-01-13T08:00Z', '2027-01-13T09:00Z'].map(Date.parse);

    it('returns an excerpt instead of the text', async () => {
        const { itemService, saveText } = await createTestContext();
        const { id } = await saveText({ text: `Notes\n${'a'.repeat(5000)}` });

        expect(await itemService.listItemSummaries('active')).toEqual([
            {
                id,
                kind: 'text',
                title: 'Notes',
                subtitle: 'a'.repeat(120),
                thumbnailPath: null,
                remindAt: Date.parse('2027-01-13T11:00Z'),
                expiresAt: Date.parse('2027-01-20T10:00Z'),
                completedAt: null,
            },
        ]);
    });

    it('sorts active items by remindAt, then by id', async () => {
        const { itemService, seedItems } = await createTestContext();
        await seedItems(3, (index) => ({ remindAt: times[index] }));

        const summaries = await itemService.listItemSummaries('active');

        expect(summaries.map(({ id }) => id)).toEqual(['item-1', 'item-0', 'item-2']);
    });

    it('sorts completed items newest first, then by id', async () => {
        const { itemService, seedItems } = await createTestContext();
        await seedItems(3, (index) => ({ status: 'completed', completedAt: times[index] }));

        const summaries = await itemService.listItemSummaries('completed');

        expect(summaries.map(({ id }) => id)).toEqual(['item-0', 'item-2', 'item-1']);
    });

    it('returns only the requested items that have the status', async () => {
        const { itemService, seedItems } = await createTestContext();
        await seedItems(3);
        await itemService.completeItems(['item-0']);

        expect(await itemService.listItemSummaries('active', ['item-0', 'item-2'])).toMatchObject([{ id: 'item-2' }]);
    });
});

describe('searchItemIds', () => {
    it.each([
        ['koln', 'Dom in Köln'],
        ['KÖLN', 'Ko\u0308ln'],
        ['москва', 'Москва'],
        ['οδοσ', 'ΟΔΌΣ'],
        ['istanbul', 'İstanbul'],
        ['strasse', 'Straße'],
        ['lodz', 'Łódź'],
        ['كتب', 'كَتَبَ'],
        ['京都', '東京都の天気'],
        ['pdf', 'ＰＤＦ'],
        ['don’t', "Don't forget"],
        ['50%', 'Save 50% today'],
        ['eggs  milk', 'Milk\nEggs'],
    ])('matches %j in %j', async (query, text) => {
        const { itemService, saveText } = await createTestContext();
        const { id } = await saveText({ text, title: 'Note' });

        expect(await itemService.searchItemIds('active', query)).toEqual([id]);
    });

    it.each(['%', 'm_lk', 'milk rice', "' OR 1=1 --", 'null'])('does not match %j in "Milk"', async (query) => {
        const { itemService, saveText } = await createTestContext();
        await saveText({ text: 'Milk' });

        expect(await itemService.searchItemIds('active', query)).toEqual([]);
    });

    it('matches the URL', async () => {
        const { itemService, saveLink } = await createTestContext();
        const { id } = await saveLink({ url: 'https://news.example/tides', title: 'Note' });

        expect(await itemService.searchItemIds('active', '/tides')).toEqual([id]);
    });

    it('matches the file name', async () => {
        const { itemService, saveImage } = await createTestContext();
        const { id } = await saveImage({ fileName: 'Sunset.png', title: 'Note' });

        expect(await itemService.searchItemIds('active', 'sunset')).toEqual([id]);
    });

    it('matches the title after a rename', async () => {
        const { itemService, seedItems } = await createTestContext();
        await seedItems(2);
        await itemService.renameItem('item-1', 'Tide tables');

        expect(await itemService.searchItemIds('active', 'tide')).toEqual(['item-1']);
    });

    it('returns only items with the status', async () => {
        const { itemService, seedItems } = await createTestContext();
        await seedItems(2);
        await itemService.completeItems(['item-1']);

        expect(await itemService.searchItemIds('completed', 'article')).toEqual(['item-1']);
    });
});

it('applies both of two concurrent transitions', async () => {
    const { itemService, seedItems } = await createTestContext();
    await seedItems(1);
    const remindAt = Date.parse('2027-01-14T09:00Z');

    await Promise.all([itemService.snoozeItems(['item-0'], remindAt), itemService.completeItems(['item-0'])]);

    expect(await itemService.getItem('item-0')).toMatchObject({ status: 'completed', snoozeCount: 1 });
});
