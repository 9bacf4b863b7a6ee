import { createTestContext } from '../test/support/createTestContext';
import { pauseNextCall } from '../test/support/pauseNextCall';

/** Saves an image and pauses the generation of its thumbnail. */
async function saveImageWithPausedDecode() {
    const context = await createTestContext();
    const { captureService, thumbnailGenerator, addImageSource } = context;
    const { entries } = await captureService.prepareCapture({ files: [addImageSource()] });
    const pausedDecode = pauseNextCall(thumbnailGenerator, 'createThumbnail');
    await captureService.saveEntries({ entries, remindAt: Date.parse('2027-01-13T11:00Z') });
    return { ...context, itemId: entries[0].id, resumeDecode: await pausedDecode };
}

it('stores a thumbnail for a saved image', async () => {
    const { saveImage, listStoredPaths } = await createTestContext();

    const { id } = await saveImage();

    expect(await listStoredPaths()).toEqual([`items/${id}.png`, `thumbnails/${id}.jpg`]);
});

it('decodes the stored file instead of the source', async () => {
    const { saveImage, thumbnailGenerator } = await createTestContext();
    const createThumbnail = jest.spyOn(thumbnailGenerator, 'createThumbnail');

    const { id } = await saveImage();

    expect(createThumbnail.mock.calls).toEqual([[`file:///sandbox/items/${id}.png`]]);
});

it('leaves nothing in the cache', async () => {
    const { saveImage, fileStorage } = await createTestContext();

    await saveImage();

    expect(fileStorage.listCachedSources()).toEqual([]);
});

it('emits a change when the thumbnail arrives after the save', async () => {
    const { itemService, itemId, resumeDecode, waitUntilIdle } = await saveImageWithPausedDecode();
    const listener = jest.fn();
    itemService.subscribeToChanges(listener);

    resumeDecode();
    await waitUntilIdle();

    expect(listener.mock.calls).toEqual([[{ itemIds: [itemId] }]]);
});

it('discards the thumbnail of an item that was deleted during the decode', async () => {
    const { itemService, itemId, resumeDecode, waitUntilIdle, listStoredPaths } = await saveImageWithPausedDecode();

    await itemService.deleteItems([itemId]);
    resumeDecode();
    await waitUntilIdle();

    expect(await listStoredPaths()).toEqual([]);
});

it('saves an undecodable image without a thumbnail', async () => {
    const { savePayload, fileStorage } = await createTestContext();
    const files = [fileStorage.addSourceFile({ bytes: Uint8Array.of(1), fileName: 'A.png', mimeType: 'image/png' })];

    expect(await savePayload({ files })).toMatchObject([{ kind: 'image', thumbnailPath: null }]);
});

it('decodes one preview at a time', async () => {
    const { captureService, thumbnailGenerator, addImageSource } = await createTestContext();
    const { entries } = await captureService.prepareCapture({ files: [addImageSource(), addImageSource()] });
    const createThumbnail = jest.spyOn(thumbnailGenerator, 'createThumbnail');
    const pausedDecode = pauseNextCall(thumbnailGenerator, 'createThumbnail');

    for (const entry of entries) void captureService.createPreviewThumbnail(entry);
    await pausedDecode;

    expect(createThumbnail).toHaveBeenCalledTimes(1);
});
