import { CACHE_PATH, DOCUMENT_PATH } from '../../test/nativeMocks';
import { parseAndroidShare } from './androidSharePayload';

const COPY_DIRECTORY = `${CACHE_PATH}/expo-share-intent/1`;
const CONTENT_URI = 'content://com.example.files/document/7';

function parseFile(overrides: object) {
    const file = {
        contentUri: CONTENT_URI,
        filePath: `${COPY_DIRECTORY}/Lease.pdf`,
        fileName: 'Lease.pdf',
        mimeType: 'application/pdf',
        fileSize: '420',
        ...overrides,
    };
    return parseAndroidShare({ text: null, files: [file] }).files?.[0];
}

it('keeps a URL whole, with its title', () => {
    const share = { text: 'https://example.com/Mercury_(planet)', files: null, meta: { title: 'Mercury' } };

    expect(parseAndroidShare(share)).toEqual({ text: 'https://example.com/Mercury_(planet)', title: 'Mercury' });
});

it('keeps text that arrives with files', () => {
    const share = { text: 'Caption', files: [{ contentUri: CONTENT_URI, filePath: null }] };

    expect(parseAndroidShare(share)).toEqual({
        text: 'Caption',
        files: [{ uri: CONTENT_URI, fileName: null, mimeType: null, fileSize: null }],
    });
});

it('uses the copy in the cache of the library', () => {
    expect(parseFile({})).toEqual({
        uri: `file://${COPY_DIRECTORY}/Lease.pdf`,
        fileName: 'Lease.pdf',
        mimeType: 'application/pdf',
        fileSize: 420,
    });
});

it('percent-encodes the path of the copy', () => {
    const file = parseFile({ filePath: `${COPY_DIRECTORY}/100% [a] #1?.pdf` });

    expect(file?.uri).toBe(`file://${COPY_DIRECTORY}/100%25%20%5Ba%5D%20%231%3F.pdf`);
});

it.each([
    { reason: 'the copy failed', filePath: null },
    { reason: 'a document provider gives no real path', filePath: '/document/acc=1;doc=7' },
    { reason: 'the path leaves the cache', filePath: `${COPY_DIRECTORY}/../../../files/SQLite/soonbox.db` },
])('uses the content URI when $reason', ({ filePath }) => {
    expect(parseFile({ filePath })?.uri).toBe(CONTENT_URI);
});

it('accepts a content URI from a work profile', () => {
    expect(parseFile({ contentUri: 'content://10@media/images/1', filePath: null })?.uri).toBe(
        'content://10@media/images/1',
    );
});

it('refuses a file URI in private storage', () => {
    const filePath = `${DOCUMENT_PATH}/SQLite/soonbox.db`;

    expect(parseFile({ contentUri: `file://${filePath}`, filePath })?.uri).toBeNull();
});

it.each(['app.soonbox.SharingFileProvider', '0@app.soonbox.SharingFileProvider', 'app%2Esoonbox.SharingFileProvider'])(
    'refuses a file from the provider %s of the app itself',
    (authority) => {
        expect(parseFile({ contentUri: `content://${authority}/expo_files/SQLite/soonbox.db` })?.uri).toBeNull();
    },
);

it.each([null, '0', '-1', 'unknown'])('reports the declared size %p as unknown', (fileSize) => {
    expect(parseFile({ fileSize })?.fileSize).toBeNull();
});
