import { createTestContext } from '../test/support/createTestContext';
import { pauseNextCall } from '../test/support/pauseNextCall';

const remindAt = Date.parse('2027-01-13T20:00Z');

describe('saveEntries', () => {
    it('stores every field of a link', async () => {
        const { saveLink } = await createTestContext();

        expect(await saveLink({ remindAt })).toEqual({
            id: '00000000-0000-4000-8000-000000000001',
            kind: 'link',
            title: 'news.example',
            url: 'https://news.example/a',
            sourceHost: 'news.example',
            text: null,
            filePath: null,
            fileName: null,
            thumbnailPath: null,
            mimeType: null,
            fileSize: null,
            status: 'active',
            createdAt: Date.parse('2027-01-13T10:00Z'),
            remindAt,
            expiresAt: Date.parse('2027-01-20T10:00Z'),
            notifiedAt: null,
            snoozeCount: 0,
            completedAt: null,
            notificationId: 'item:00000000-0000-4000-8000-000000000001:1799870400000',
        });
    });

    it.each([
        [' Tide tables ', 'Tide tables'],
        [' ', 'news.example'],
    ])('stores the title %j as %j', async (title, expectedTitle) => {
        const { saveLink } = await createTestContext();

        expect(await saveLink({ title })).toMatchObject({ title: expectedTitle });
    });

    it('titles several files by their names', async () => {
        const { savePayload, addImageSource } = await createTestContext();

        const items = await savePayload({ files: [addImageSource('A.png'), addImageSource('B.png')] }, { title: 'C' });

        expect(items.map(({ title }) => title)).toEqual(['A', 'B']);
    });

    it('reports the number of each entry', async () => {
        const { captureService, addImageSource } = await createTestContext();
        const { entries } = await captureService.prepareCapture({ files: [addImageSource(), addImageSource()] });
        const onProgress = jest.fn();

        await captureService.saveEntries({ entries, remindAt, onProgress });

        expect(onProgress.mock.calls).toEqual([[1], [2]]);
    });

    it('continues after a failed entry', async () => {
        const { captureService, fileStorage, addImageSource } = await createTestContext();
        const { entries } = await captureService.prepareCapture({ files: [addImageSource(), addImageSource()] });
        jest.spyOn(fileStorage, 'copyFile').mockRejectedValueOnce(new Error('EIO'));

        expect(await captureService.saveEntries({ entries, remindAt })).toMatchObject({
            savedItemIds: [entries[1].id],
            failures: [{ entry: entries[0], code: 'saveFailed' }],
        });
    });

    it('saves a failed entry on a second attempt', async () => {
        const { captureService, itemService, fileStorage, addImageSource } = await createTestContext();
        const { entries } = await captureService.prepareCapture({ files: [addImageSource()] });
        jest.spyOn(fileStorage, 'copyFile').mockRejectedValueOnce(new Error('EIO'));
        await captureService.saveEntries({ entries, remindAt });

        await captureService.saveEntries({ entries, remindAt });

        expect(await itemService.countItems()).toBe(1);
    });

    it('keeps one intact file when the same entry is submitted twice', async () => {
        const { captureService, addPdfSource, listStoredPaths } = await createTestContext();
        const { entries } = await captureService.prepareCapture({ files: [await addPdfSource()] });
        const request = { entries, remindAt };

        await Promise.all([captureService.saveEntries(request), captureService.saveEntries(request)]);

        expect(await listStoredPaths()).toEqual([`items/${entries[0].id}.pdf`]);
    });

    it('resolves a later save without waiting for scheduling', async () => {
        const { captureService, notifier, saveLink } = await createTestContext();
        await saveLink();
        const { entries } = await captureService.prepareCapture({ text: 'Milk' });
        void pauseNextCall(notifier, 'schedule');

        const { savedItemIds } = await captureService.saveEntries({ entries, remindAt });

        expect(savedItemIds).toHaveLength(1);
    });

    it('keeps the Android capture activity alive for the duration of a save', async () => {
        const { captureActivity, saveLink } = await createTestContext({ platform: 'android' });
        const setSaveInProgress = jest.spyOn(captureActivity, 'setSaveInProgress');

        await saveLink();

        expect(setSaveInProgress.mock.calls).toEqual([[true], [false]]);
    });
});

describe('duplicate links', () => {
    async function shareSavedLinkAgain() {
        const context = await createTestContext();
        const item = await context.saveLink({ url: 'https://news.example/a' });
        const { entries } = await context.captureService.prepareCapture({
            text: 'http://www.news.example/a/?utm_id=1',
        });
        return { ...context, item, entries, duplicateToUpdate: await context.captureService.findDuplicate(entries) };
    }

    it('finds the active item with the same normalized URL', async () => {
        const { item, entries, duplicateToUpdate } = await shareSavedLinkAgain();

        expect(duplicateToUpdate).toEqual({ entry: entries[0], item });
    });

    it('ignores a completed item', async () => {
        const { captureService, itemService, item, entries } = await shareSavedLinkAgain();
        await itemService.completeItems([item.id]);

        expect(await captureService.findDuplicate(entries)).toBeNull();
    });

    it('updates the time under the expiry rule without counting a snooze', async () => {
        const { captureService, itemService, item, entries, duplicateToUpdate } = await shareSavedLinkAgain();

        await captureService.saveEntries({ entries, remindAt: Date.parse('2027-02-01T09:00Z'), duplicateToUpdate });

        expect(await itemService.getItem(item.id)).toMatchObject({
            remindAt: Date.parse('2027-02-01T09:00Z'),
            expiresAt: Date.parse('2027-02-02T09:00Z'),
            snoozeCount: 0,
        });
    });

    it('inserts no item for an update', async () => {
        const { captureService, itemService, entries, duplicateToUpdate } = await shareSavedLinkAgain();

        await captureService.saveEntries({ entries, remindAt, duplicateToUpdate });

        expect(await itemService.countItems()).toBe(1);
    });

    it('inserts a copy without duplicateToUpdate', async () => {
        const { captureService, itemService, entries } = await shareSavedLinkAgain();

        await captureService.saveEntries({ entries, remindAt });

        expect(await itemService.countItems()).toBe(2);
    });

    it('inserts the entry when the duplicate was completed in the meantime', async () => {
        const { captureService, itemService, item, entries, duplicateToUpdate } = await shareSavedLinkAgain();
        await itemService.completeItems([item.id]);

        await captureService.saveEntries({ entries, remindAt, duplicateToUpdate });

        expect(await itemService.listItemSummaries('active')).toMatchObject([{ id: entries[0].id }]);
    });
});

describe('ending a capture', () => {
    it('deletes its cached sources and preview thumbnails', async () => {
        const { captureService, fileStorage, addImageSource, waitUntilIdle } = await createTestContext();
        const payload = { files: [addImageSource()] };
        const endCapture = captureService.beginCapture(payload);
        const { entries } = await captureService.prepareCapture(payload);
        await captureService.createPreviewThumbnail(entries[0]);

        endCapture();
        await waitUntilIdle();

        expect(fileStorage.listCachedSources()).toEqual([]);
    });

    it('keeps the sources until a running save has finished', async () => {
        const { captureService, addImageSource } = await createTestContext();
        const payload = { files: [addImageSource(), addImageSource()] };
        const endCapture = captureService.beginCapture(payload);
        const { entries } = await captureService.prepareCapture(payload);

        const savePromise = captureService.saveEntries({ entries, remindAt });
        endCapture();

        expect(await savePromise).toMatchObject({ failures: [] });
    });

    it('keeps a source that another capture uses', async () => {
        const { captureService, fileStorage, addImageSource, waitUntilIdle } = await createTestContext();
        const source = addImageSource();
        const endFirstCapture = captureService.beginCapture({ files: [source] });
        captureService.beginCapture({ files: [source] });

        endFirstCapture();
        await waitUntilIdle();

        expect(fileStorage.listCachedSources()).toEqual([source.uri]);
    });
});
