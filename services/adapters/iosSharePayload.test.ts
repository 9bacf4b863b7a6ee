import { APP_GROUP_PATH } from '../../test/nativeMocks';
import { parseIosShare } from './iosSharePayload';

const PAGE_URL = 'https://example.com/Mercury_(planet)';
const COPY_URI = `file:///private${APP_GROUP_PATH}/0F8FAD5B-D9CB-469F-A165-70867728950E.png`;
const IMAGE = { path: COPY_URI, fileName: 'IMG_1.png', mimeType: 'image/png', fileSize: 420 };

function parseShare(share: object) {
    return parseIosShare(JSON.stringify(share));
}

it('keeps text unchanged', () => {
    expect(parseShare({ text: ' Buy milk\n' })).toEqual({ text: ' Buy milk\n' });
});

it('reports a URL as text', () => {
    expect(parseShare({ weburls: [{ url: PAGE_URL, meta: '' }] })).toEqual({ text: PAGE_URL });
});

it('reads the title of a page from Safari', () => {
    expect(parseShare({ weburls: [{ url: PAGE_URL, meta: '{"title":"Mercury"}' }] }).title).toBe('Mercury');
});

it('reports the URL of a page from Safari instead of its base URI', () => {
    const page = { url: 'https://example.com/', meta: JSON.stringify({ documentUrl: PAGE_URL }) };

    expect(parseShare({ weburls: [page] }).text).toBe(PAGE_URL);
});

it('puts a URL on the line after the text', () => {
    expect(parseShare({ text: 'Mercury', weburls: [{ url: PAGE_URL, meta: '' }] }).text).toBe(`Mercury\n${PAGE_URL}`);
});

it('does not repeat a URL that the text contains', () => {
    expect(parseShare({ text: `See ${PAGE_URL}`, weburls: [{ url: PAGE_URL, meta: '' }] }).text).toBe(
        `See ${PAGE_URL}`,
    );
});

it('does not repeat a URL that arrives in two attachments', () => {
    const weburls = [
        { url: PAGE_URL, meta: '' },
        { url: PAGE_URL, meta: '{}' },
    ];

    expect(parseShare({ weburls }).text).toBe(PAGE_URL);
});

it('keeps each of several URLs', () => {
    const weburls = [
        { url: 'https://a.example/', meta: '' },
        { url: 'https://b.example/', meta: '' },
    ];

    expect(parseShare({ weburls }).text).toBe('https://a.example/\nhttps://b.example/');
});

it('reports a file together with its text', () => {
    expect(parseShare({ text: 'Caption', files: [IMAGE] })).toEqual({
        text: 'Caption',
        files: [{ uri: COPY_URI, fileName: 'IMG_1.png', mimeType: 'image/png', fileSize: 420 }],
    });
});

it('reports a missing size as unknown', () => {
    expect(parseShare({ files: [{ ...IMAGE, fileSize: undefined }] }).files?.[0].fileSize).toBeNull();
});

it('replaces the generated name of a screenshot', () => {
    const screenshot = { ...IMAGE, fileName: 'screenshot_7C9E6679-7425-40DE-944B-E07FC1F90AE7.png' };

    expect(parseShare({ files: [screenshot] }).files?.[0].fileName).toBe('Screenshot.png');
});

it('discards the assumed MIME type of a file without an extension', () => {
    expect(
        parseShare({ files: [{ ...IMAGE, fileName: 'scan', mimeType: 'text/plain' }] }).files?.[0].mimeType,
    ).toBeNull();
});
