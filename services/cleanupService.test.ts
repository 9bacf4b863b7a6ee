import { createTestContext, type TestContext } from '../test/support/createTestContext';
import { flushPromises } from '../test/support/flushPromises';
import { pauseNextCall } from '../test/support/pauseNextCall';

it('deletes the stored files that no row references', async () => {
    const { fileStorage, saveImage, addImageSource, relaunchApp, listStoredPaths } = await createTestContext();
    const item = await saveImage();
    await fileStorage.copyFile(addImageSource().uri, 'items/orphan.png.tmp');
    await fileStorage.copyFile(addImageSource().uri, 'thumbnails/orphan.jpg');

    await relaunchApp();

    expect(await listStoredPaths()).toEqual([item.filePath, item.thumbnailPath]);
});

it('finishes an interrupted deletion at the next launch', async () => {
    const { itemService, fileStorage, saveImage, relaunchApp, listStoredPaths } = await createTestContext();
    const item = await saveImage();
    jest.spyOn(fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await itemService.deleteItems([item.id]);

    const { database } = await relaunchApp();

    expect(await listStoredPaths()).toEqual([]);
    expect(await database.getAllAsync('SELECT id FROM items', [])).toEqual([]);
});

it('keeps a file that is being saved and has no row yet', async () => {
    const { maintenanceService, fileStorage, savePdf, listStoredPaths } = await createTestContext();
    const pausedRename = pauseNextCall(fileStorage, 'renameFile');
    const savePromise = savePdf();
    const resumeRename = await pausedRename;

    await maintenanceService.runMaintenance('foreground');
    await flushPromises();
    resumeRename();
    const item = await savePromise;

    expect(await listStoredPaths()).toEqual([item.filePath]);
});

it.each<[string, (context: TestContext) => unknown, number]>([
    ['clears the caches without a capture', () => undefined, 0],
    ['keeps the caches while a capture is open', ({ captureService }) => captureService.beginCapture({}), 1],
    ['keeps the caches while a share is pending', ({ shareReceiver }) => shareReceiver.emitShare({}), 1],
])('%s', async (_description, startCapture, expectedSourceCount) => {
    const context = await createTestContext();
    context.addImageSource();
    startCapture(context);

    await context.maintenanceService.runMaintenance('foreground');
    await context.waitUntilIdle();

    expect(context.fileStorage.listCachedSources()).toHaveLength(expectedSourceCount);
});
