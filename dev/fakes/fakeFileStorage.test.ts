import { createFakeFileStorage } from './fakeFileStorage';

const LARGE_SOURCE = { bytes: Uint8Array.of(1, 2), fileName: null, mimeType: null, fileSize: 100_000_000 };

it('reads zeros past the stored start of a large file', async () => {
    const fileStorage = createFakeFileStorage();
    const { uri } = fileStorage.addSourceFile(LARGE_SOURCE);

    expect(await fileStorage.readSourceBytes(uri, 4)).toEqual(Uint8Array.of(1, 2, 0, 0));
});

it('counts the full size of a copied large file', async () => {
    const fileStorage = createFakeFileStorage();

    await fileStorage.copyFile(fileStorage.addSourceFile(LARGE_SOURCE).uri, 'items/a');

    expect(await fileStorage.getUsedBytes()).toBe(100_000_000);
});

it('leaves a partial file when a copy runs out of space', async () => {
    const fileStorage = createFakeFileStorage();
    const { uri } = fileStorage.addSourceFile(LARGE_SOURCE);
    fileStorage.setAvailableBytes(500);

    await expect(fileStorage.copyFile(uri, 'items/a')).rejects.toThrow('failed after 500 of 100000000 bytes');
    expect(await fileStorage.getFileSize('items/a')).toBe(500);
});
