import type { SourceFileOptions } from '../dev/fakes/fakeFileStorage';
import { createTestContext, type TestContext } from '../test/support/createTestContext';

const PDF_SOURCE = { bytes: Buffer.from('%PDF-1.4'), fileName: '1/2 plan.pdf', mimeType: 'application/pdf' };

async function saveFile({ captureService, fileStorage }: TestContext, overrides: Partial<SourceFileOptions> = {}) {
    const files = [fileStorage.addSourceFile({ ...PDF_SOURCE, ...overrides })];
    const { entries } = await captureService.prepareCapture({ files });
    return captureService.saveEntries({ entries, remindAt: Date.parse('2027-01-13T11:00Z') });
}

it('stores a file under the item id with its real size', async () => {
    const context = await createTestContext();

    const { savedItemIds } = await saveFile(context, { fileSize: 10, actualSize: 500 });

    expect(await context.itemService.getItem(savedItemIds[0])).toMatchObject({
        filePath: 'items/00000000-0000-4000-8000-000000000001.pdf',
        fileName: '1/2 plan.pdf',
        mimeType: 'application/pdf',
        fileSize: 500,
    });
});

it('reads only the header of a 100 MB file into memory', async () => {
    const context = await createTestContext();

    await saveFile(context, { fileSize: 100_000_000 });

    expect(context.fileStorage.getBytesReadCount()).toBe(1024);
});

it('starts no copy when the declared size exceeds the available space', async () => {
    const context = await createTestContext();
    const copyFile = jest.spyOn(context.fileStorage, 'copyFile');
    context.fileStorage.setAvailableBytes(100);

    await saveFile(context, { fileSize: 500 });

    expect(copyFile).not.toHaveBeenCalled();
});

interface FailureCase {
    name: string;
    source?: Partial<SourceFileOptions>;
    injectFault?: (context: TestContext) => void;
    expectedCode: string;
}

describe.each<FailureCase>([
    { name: 'the real size exceeds 100 MB', source: { actualSize: 100_000_001 }, expectedCode: 'fileTooLarge' },
    {
        name: 'the disk is full',
        injectFault: ({ fileStorage }) => fileStorage.setAvailableBytes(0),
        expectedCode: 'storageFull',
    },
    {
        name: 'the disk fills up during the copy',
        source: { actualSize: 500 },
        injectFault: ({ fileStorage }) => fileStorage.setAvailableBytes(100),
        expectedCode: 'storageFull',
    },
    {
        name: 'the copy is empty',
        injectFault: ({ fileStorage }) => jest.spyOn(fileStorage, 'getFileSize').mockResolvedValueOnce(0),
        expectedCode: 'fileUnreadable',
    },
    {
        name: 'the rename fails',
        injectFault: ({ fileStorage }) => jest.spyOn(fileStorage, 'renameFile').mockRejectedValueOnce(new Error('EIO')),
        expectedCode: 'saveFailed',
    },
    {
        name: 'the insert finds the disk full',
        injectFault: ({ database }) =>
            jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full')),
        expectedCode: 'storageFull',
    },
])('when $name', ({ source, injectFault, expectedCode }) => {
    async function attemptSave() {
        const context = await createTestContext();
        injectFault?.(context);
        return { ...context, ...(await saveFile(context, source)) };
    }

    it(`reports ${expectedCode}`, async () => {
        const { failures } = await attemptSave();

        expect(failures).toMatchObject([{ code: expectedCode }]);
    });

    it('leaves no file and no row', async () => {
        const { itemService, listStoredPaths } = await attemptSave();

        expect(await listStoredPaths()).toEqual([]);
        expect(await itemService.countItems()).toBe(0);
    });
});
