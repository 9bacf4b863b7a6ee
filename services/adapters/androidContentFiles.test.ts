import {
    CACHE_PATH,
    describeOnPlatform,
    fileSystem,
    listFilePaths,
    writeFile,
    writePipe,
} from '../../test/nativeMocks';
import type { SharedFile } from '../../utils/captureTypes';
import { readShare } from '../shareReader';
import { cacheContentFiles } from './androidContentFiles';
import { createDeviceAdapters } from './createDeviceAdapters';
import { clearSourceCache, deleteCachedSource } from './sourceCache';

const DOCUMENT_URI = 'content://com.example.cloud/document/1';

function buildCloudPdf(fileSize: number | null = null): SharedFile {
    return { uri: writePipe(DOCUMENT_URI, '%PDF-1.7'), fileName: 'Lease.pdf', mimeType: 'application/pdf', fileSize };
}

it('does not copy a file URI', async () => {
    const file = { ...buildCloudPdf(), uri: writeFile(`${CACHE_PATH}/DocumentPicker/a.pdf`) };

    expect(await cacheContentFiles([file])).toEqual([file]);
});

describeOnPlatform('android', () => {
    it('makes a PDF from a pipe readable for a capture', async () => {
        const files = await cacheContentFiles([buildCloudPdf()]);

        const { entries } = await readShare(createDeviceAdapters(), { files });

        expect(entries).toMatchObject([{ kind: 'pdf', fileName: 'Lease.pdf', fileSize: 8 }]);
    });

    it('does not copy a file whose declared size exceeds 100 MB', async () => {
        await cacheContentFiles([buildCloudPdf(100_000_001)]);

        expect(listFilePaths(CACHE_PATH)).toEqual([]);
    });

    it('does not copy a selection of 101 files', async () => {
        await cacheContentFiles(Array(101).fill(buildCloudPdf()));

        expect(listFilePaths(CACHE_PATH)).toEqual([]);
    });

    it('creates a copy that deleteCachedSource deletes', async () => {
        const [{ uri }] = await cacheContentFiles([buildCloudPdf()]);

        await deleteCachedSource(uri);

        expect(listFilePaths(CACHE_PATH)).toEqual([]);
    });

    it('creates a copy that clearSourceCache deletes', async () => {
        await cacheContentFiles([buildCloudPdf()]);

        clearSourceCache();

        expect(listFilePaths(CACHE_PATH)).toEqual([]);
    });

    describe('when the disk fills up during the copy', () => {
        beforeEach(() => {
            jest.spyOn(console, 'error').mockImplementation(() => {});
            fileSystem.availableBytes = 4;
        });

        it('keeps the content URI', async () => {
            expect(await cacheContentFiles([buildCloudPdf()])).toMatchObject([{ uri: DOCUMENT_URI }]);
        });

        it('deletes the partial copy', async () => {
            await cacheContentFiles([buildCloudPdf()]);

            expect(listFilePaths(CACHE_PATH)).toEqual([]);
        });
    });
});
