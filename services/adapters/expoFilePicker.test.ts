import { describeOnPlatform, IS_ANDROID, nativeModules, writePipe } from '../../test/nativeMocks';
import { expoFilePicker } from './expoFilePicker';

const { launchImageLibraryAsync } = nativeModules.ExponentImagePicker;
const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;

describe('pickImages', () => {
    it('asks for several images in their original encoding', async () => {
        await expoFilePicker.pickImages();

        expect(launchImageLibraryAsync).toHaveBeenCalledWith({
            mediaTypes: ['images'],
            allowsMultipleSelection: true,
            quality: 1,
            preferredAssetRepresentationMode: 'current',
        });
    });

    it('returns the picked images', async () => {
        const image = { uri: 'file:///a.heic', fileName: 'IMG_1.heic', mimeType: 'image/heic', fileSize: 42 };
        launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ ...image, width: 4, height: 3 }] });

        expect(await expoFilePicker.pickImages()).toEqual([image]);
    });

    it('reports missing metadata as null', async () => {
        launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///a' }] });

        expect(await expoFilePicker.pickImages()).toEqual([
            { uri: 'file:///a', fileName: null, mimeType: null, fileSize: null },
        ]);
    });

    it('returns no files when the user cancels', async () => {
        expect(await expoFilePicker.pickImages()).toEqual([]);
    });
});

describe('pickPdfs', () => {
    it('asks for several PDFs', async () => {
        await expoFilePicker.pickPdfs();

        expect(getDocumentAsync).toHaveBeenCalledWith(
            expect.objectContaining({ type: ['application/pdf'], multiple: true }),
        );
    });

    it('requests a cache copy only on iOS', async () => {
        await expoFilePicker.pickPdfs();

        expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: !IS_ANDROID }));
    });

    it('returns the picked PDFs', async () => {
        const asset = { uri: 'file:///a.pdf', name: 'Lease.pdf', mimeType: 'application/pdf', size: 42 };
        getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });

        expect(await expoFilePicker.pickPdfs()).toEqual([
            { uri: 'file:///a.pdf', fileName: 'Lease.pdf', mimeType: 'application/pdf', fileSize: 42 },
        ]);
    });

    it('returns no files when the user cancels', async () => {
        expect(await expoFilePicker.pickPdfs()).toEqual([]);
    });

    describeOnPlatform('android', () => {
        it('returns a cached copy of a cloud document', async () => {
            const asset = { uri: writePipe('content://com.example.cloud/document/1'), name: 'Lease.pdf' };
            getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });

            const [{ uri }] = await expoFilePicker.pickPdfs();

            expect(uri).toContain('/cache/ContentCopies/');
        });
    });
});
