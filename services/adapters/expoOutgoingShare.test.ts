import {
    CACHE_PATH,
    describeOnPlatform,
    DOCUMENT_PATH,
    listFilePaths,
    nativeModules,
    readFile,
    writeFile,
} from '../../test/nativeMocks';
import { Share } from 'react-native';
import { createDeviceAdapters } from './createDeviceAdapters';

const { shareAsync } = nativeModules.ExpoSharing;

function buildStoredPdf(storedName: string, fileName = 'Lease.pdf') {
    return { uri: writeFile(`${DOCUMENT_PATH}/items/${storedName}`, 'lease'), fileName, mimeType: 'application/pdf' };
}

it('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createDeviceAdapters().outgoingShare.shareText('https://example.com');

    expect(share).toHaveBeenCalledWith({ message: 'https://example.com' });
});

it('shares the content of the stored file', async () => {
    await createDeviceAdapters().outgoingShare.shareFile(buildStoredPdf('a.pdf'));

    expect(readFile(shareAsync.mock.calls[0][0])).toBe('lease');
});

it.each([
    { reason: 'a plain name', fileName: 'Lease 2027.pdf', expected: 'Lease 2027.pdf' },
    { reason: 'URI delimiters', fileName: '100% [final] #2?.pdf', expected: '100% [final] #2?.pdf' },
    { reason: 'no extension', fileName: 'Report v1.2', expected: 'Report v1.2.pdf' },
    { reason: 'path separators', fileName: '../a\\b.pdf', expected: '.._a_b.pdf' },
    { reason: 'an empty name', fileName: '', expected: 'File.pdf' },
    { reason: 'a name over 255 bytes', fileName: `${'文'.repeat(200)}.pdf`, expected: `${'文'.repeat(80)}.pdf` },
])('names the shared copy after fileName, given $reason', async ({ fileName, expected }) => {
    await createDeviceAdapters().outgoingShare.shareFile(buildStoredPdf('a.pdf', fileName));

    expect(decodeURIComponent(shareAsync.mock.calls[0][0])).toBe(
        `file://${CACHE_PATH}/OutgoingShare/a.pdf/${expected}`,
    );
});

it('shares the same file twice', async () => {
    const { outgoingShare } = createDeviceAdapters();

    await outgoingShare.shareFile(buildStoredPdf('a.pdf'));
    await outgoingShare.shareFile(buildStoredPdf('a.pdf'));

    expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('deletes the shared copy together with the stored file', async () => {
    const { outgoingShare, fileStorage } = createDeviceAdapters();
    await outgoingShare.shareFile(buildStoredPdf('a.pdf'));

    await fileStorage.deleteFile('items/a.pdf');

    expect(listFilePaths(CACHE_PATH)).toEqual([]);
});

it('keeps only the latest copy, which a receiver may still read, when caches are cleared', async () => {
    const { outgoingShare, fileStorage } = createDeviceAdapters();
    await outgoingShare.shareFile(buildStoredPdf('a.pdf'));
    await outgoingShare.shareFile(buildStoredPdf('b.pdf'));

    await fileStorage.clearCaches();

    expect(listFilePaths(CACHE_PATH)).toEqual(['OutgoingShare/b.pdf/Lease.pdf']);
});

it('clears the latest copy of an earlier runtime', async () => {
    await createDeviceAdapters().outgoingShare.shareFile(buildStoredPdf('a.pdf'));

    await createDeviceAdapters().fileStorage.clearCaches();

    expect(listFilePaths(CACHE_PATH)).toEqual([]);
});

describeOnPlatform('android', () => {
    it('declares the MIME type', async () => {
        await createDeviceAdapters().outgoingShare.shareFile(buildStoredPdf('a.pdf'));

        expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'application/pdf' });
    });
});

describeOnPlatform('ios', () => {
    it('declares no type, so that the library stages no copy of its own', async () => {
        await createDeviceAdapters().outgoingShare.shareFile(buildStoredPdf('a.pdf'));

        expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {});
    });
});
