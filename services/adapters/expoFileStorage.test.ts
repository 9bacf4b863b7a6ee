import {
    describeOnPlatform,
    DOCUMENT_PATH,
    CACHE_PATH,
    fileSystem,
    listFilePaths,
    readFile,
    writeFile,
} from '../../test/nativeMocks';
import { createExpoFileStorage } from './expoFileStorage';
import { createOutgoingCache } from './outgoingCache';

const fileStorage = createExpoFileStorage(createOutgoingCache());
const SOURCE_PATH = `${CACHE_PATH}/DocumentPicker/source.pdf`;
const MISSING_URI = `file://${CACHE_PATH}/missing.pdf`;

describe('sources', () => {
    it('returns the size of a source', async () => {
        expect(await fileStorage.getSourceSize(writeFile(SOURCE_PATH, '12345'))).toBe(5);
    });

    it('reports the size of an unreadable source as unknown', async () => {
        expect(await fileStorage.getSourceSize(MISSING_URI)).toBeNull();
    });

    it('reads at most maxByteCount bytes', async () => {
        const bytes = await fileStorage.readSourceBytes(writeFile(SOURCE_PATH, '%PDF-1.7'), 4);

        expect(Buffer.from(bytes).toString()).toBe('%PDF');
    });

    it('closes the file handle after a read', async () => {
        await fileStorage.readSourceBytes(writeFile(SOURCE_PATH), 4);

        expect(fileSystem.openHandleCount).toBe(0);
    });

    it('rejects a read of a missing source', async () => {
        await expect(fileStorage.readSourceBytes(MISSING_URI, 4)).rejects.toThrow('does not exist');
    });

    describeOnPlatform('android', () => {
        const CONTENT_URI = 'content://com.example.drive/document/acc%3D1%3Bdoc%2F7';

        it('reads a content URI', async () => {
            const bytes = await fileStorage.readSourceBytes(writeFile(CONTENT_URI, '%PDF-1.7'), 4);

            expect(Buffer.from(bytes).toString()).toBe('%PDF');
        });

        it('copies a content URI', async () => {
            await fileStorage.copyFile(writeFile(CONTENT_URI, 'lease'), 'items/a.pdf');

            expect(readFile(fileStorage.getFileUri('items/a.pdf'))).toBe('lease');
        });
    });
});

describe('stored files', () => {
    it('creates the storage directory on the first copy', async () => {
        await fileStorage.copyFile(writeFile(SOURCE_PATH), 'items/a.tmp');

        expect(listFilePaths(DOCUMENT_PATH)).toEqual(['items/a.tmp']);
    });

    it('rejects a copy when the disk is full', async () => {
        fileSystem.availableBytes = 2;

        await expect(fileStorage.copyFile(writeFile(SOURCE_PATH, '12345'), 'items/a.tmp')).rejects.toThrow('No space');
    });

    it('overwrites the partial output of an earlier copy', async () => {
        const partialUri = writeFile(`${DOCUMENT_PATH}/items/a.tmp`, '12');

        await fileStorage.copyFile(writeFile(SOURCE_PATH, '12345'), 'items/a.tmp');

        expect(readFile(partialUri)).toBe('12345');
    });

    it('renames a file', async () => {
        writeFile(`${DOCUMENT_PATH}/items/a.tmp`);

        await fileStorage.renameFile('items/a.tmp', 'items/a.pdf');

        expect(listFilePaths(DOCUMENT_PATH)).toEqual(['items/a.pdf']);
    });

    it('deletes a file', async () => {
        writeFile(`${DOCUMENT_PATH}/items/a.pdf`);

        await fileStorage.deleteFile('items/a.pdf');

        expect(listFilePaths(DOCUMENT_PATH)).toEqual([]);
    });

    it('ignores the deletion of a missing file', async () => {
        await expect(fileStorage.deleteFile('items/a.pdf')).resolves.toBeUndefined();
    });

    it('returns size 0 for an empty file', async () => {
        writeFile(`${DOCUMENT_PATH}/items/a.pdf`, '');

        expect(await fileStorage.getFileSize('items/a.pdf')).toBe(0);
    });

    it('returns no size for a missing file', async () => {
        expect(await fileStorage.getFileSize('items/a.pdf')).toBeNull();
    });

    it('lists the relative paths in one directory', async () => {
        writeFile(`${DOCUMENT_PATH}/items/a.png`);
        writeFile(`${DOCUMENT_PATH}/thumbnails/a.jpg`);

        expect(await fileStorage.listFiles('thumbnails')).toEqual(['thumbnails/a.jpg']);
    });

    it('lists no files before the directory exists', async () => {
        expect(await fileStorage.listFiles('items')).toEqual([]);
    });

    it('resolves a relative path against the current sandbox', () => {
        expect(fileStorage.getFileUri('items/a.pdf')).toBe(`file://${DOCUMENT_PATH}/items/a.pdf`);
    });
});

describe('disk space', () => {
    it('sums both storage directories', async () => {
        writeFile(`${DOCUMENT_PATH}/items/a.png`, '12345');
        writeFile(`${DOCUMENT_PATH}/thumbnails/a.jpg`, '12');

        expect(await fileStorage.getUsedBytes()).toBe(7);
    });

    it('reports 0 used bytes before the directories exist', async () => {
        expect(await fileStorage.getUsedBytes()).toBe(0);
    });

    it('reads the current free space', async () => {
        fileSystem.availableBytes = 42;

        expect(await fileStorage.getAvailableBytes()).toBe(42);
    });
});

it('clears the source cache with the other caches', async () => {
    writeFile(SOURCE_PATH);

    await fileStorage.clearCaches();

    expect(listFilePaths(CACHE_PATH)).toEqual([]);
});
