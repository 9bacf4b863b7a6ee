import type { SourceFileOptions } from '../dev/fakes/fakeFileStorage';
import { createTestContext } from '../test/support/createTestContext';

const PDF_SOURCE = { bytes: Buffer.from('%PDF-1.4'), fileName: 'Report.pdf', mimeType: 'application/pdf' };

async function prepareFile(overrides: Partial<SourceFileOptions>) {
    const { captureService, fileStorage } = await createTestContext();
    const files = [fileStorage.addSourceFile({ ...PDF_SOURCE, ...overrides })];
    return { ...(await captureService.prepareCapture({ files })), fileStorage };
}

it('accepts a file of exactly 100 MB', async () => {
    const { entries } = await prepareFile({ fileSize: 100_000_000 });

    expect(entries).toMatchObject([{ kind: 'pdf', fileName: 'Report.pdf', defaultTitle: 'Report' }]);
});

it.each([
    ['a declared size above 100 MB', { fileSize: 100_000_001 }, 'fileTooLarge'],
    ['an undeclared size above 100 MB', { fileSize: null, actualSize: 100_000_001 }, 'fileTooLarge'],
    ['no content', { bytes: new Uint8Array() }, 'fileUnreadable'],
    ['an unsupported MIME type', { mimeType: 'video/mp4' }, 'unsupportedType'],
    ['Latin-1 text', { mimeType: 'text/plain', bytes: Buffer.from('Köln', 'latin1') }, 'unsupportedEncoding'],
    ['UTF-16 text', { mimeType: 'text/plain', bytes: Buffer.from('Milk', 'utf16le') }, 'unsupportedEncoding'],
    ['a UTF-16 BOM', { mimeType: 'text/plain', bytes: Buffer.from('\uFEFF東京', 'utf16le') }, 'unsupportedEncoding'],
    ['100,001 characters', { mimeType: 'text/plain', bytes: Buffer.alloc(100_001, 'a') }, 'textTooLong'],
    ['50 MB of text', { mimeType: 'text/plain', fileSize: 50_000_000 }, 'textTooLong'],
])('refuses a file with %s', async (_description, overrides, expectedCode) => {
    const { refusals } = await prepareFile(overrides);

    expect(refusals).toEqual([{ code: expectedCode, fileName: 'Report.pdf' }]);
});

it.each([
    ['CRLF line endings', 'Köln\r\nBonn'],
    ['CR line endings', 'Köln\rBonn'],
    ['a UTF-8 BOM', '\uFEFFKöln\nBonn'],
])('reads a text file with %s', async (_description, content) => {
    const { entries } = await prepareFile({ mimeType: 'text/plain', bytes: Buffer.from(content) });

    expect(entries).toMatchObject([{ text: 'Köln\nBonn' }]);
});

it('reads only the start of a 50 MB text file', async () => {
    const { fileStorage } = await prepareFile({ mimeType: 'text/plain', fileSize: 50_000_000 });

    expect(fileStorage.getBytesReadCount()).toBeLessThan(310_000);
});

it('measures a file whose declared size is 0', async () => {
    const { entries } = await prepareFile({ fileSize: 0 });

    expect(entries).toMatchObject([{ fileSize: 8 }]);
});

it.each([null, ' '])('names a file whose fileName is %j after its kind', async (fileName) => {
    const { entries } = await prepareFile({ fileName });

    expect(entries).toMatchObject([{ fileName: 'Document.pdf', defaultTitle: 'Document' }]);
});

it.each([null, 'file:///missing'])('refuses only the file whose uri is %j', async (uri) => {
    const { captureService, addImageSource } = await createTestContext();
    const files = [{ ...addImageSource('Lost.png'), uri }, addImageSource('Sunset.png')];

    expect(await captureService.prepareCapture({ files })).toMatchObject({
        entries: [{ fileName: 'Sunset.png' }],
        refusals: [{ code: 'fileUnreadable', fileName: 'Lost.png' }],
    });
});

it('accepts 100 files', async () => {
    const { captureService, addImageSource } = await createTestContext();

    const { entries } = await captureService.prepareCapture({ files: Array(100).fill(addImageSource()) });

    expect(entries).toHaveLength(100);
});

it('refuses 101 files', async () => {
    const { captureService, addImageSource } = await createTestContext();

    const draft = await captureService.prepareCapture({ files: Array(101).fill(addImageSource()) });

    expect(draft).toEqual({ entries: [], refusals: [{ code: 'tooManyFiles', fileName: null }] });
});
