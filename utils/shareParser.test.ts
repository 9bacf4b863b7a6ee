import type { CaptureRefusal, FileEntry } from './captureTypes';
import { parseShare, parseTextFile } from './shareParser';

const IMAGE_ENTRY: FileEntry = {
    id: 'image-id',
    kind: 'image',
    defaultTitle: 'Sunset',
    sourceUri: 'file:///cache/Sunset.png',
    fileName: 'Sunset.png',
    mimeType: 'image/png',
    fileSize: 80,
};
const VIDEO_REFUSAL: CaptureRefusal = { code: 'unsupportedType', fileName: 'Clip.mp4' };

function parseSharedText(text: string, title?: string) {
    return parseShare({ text, title }, [], 'text-id');
}

describe('links', () => {
    it.each(['\uFEFFhttps://news.example/a', '\u00A0https://news.example/a\u00A0', '\r\nhttps://news.example/a\r\n'])(
        'trims %j',
        (text) => {
            expect(parseSharedText(text).entries).toMatchObject([{ kind: 'link', url: 'https://news.example/a' }]);
        },
    );

    it('keeps the URL as it was shared', () => {
        expect(parseSharedText('HTTPS://News.example/Köln?utm_source=a').entries).toMatchObject([
            { url: 'HTTPS://News.example/Köln?utm_source=a', sourceHost: 'news.example' },
        ]);
    });

    it('uses the host when the payload title is blank', () => {
        expect(parseSharedText('https://news.example/a', ' ').entries).toMatchObject([
            { defaultTitle: 'news.example' },
        ]);
    });

    it('cuts the payload title to 200 characters without splitting a surrogate pair', () => {
        const { entries } = parseSharedText('https://news.example/a', `${'a'.repeat(199)}😀`);

        expect(entries).toMatchObject([{ defaultTitle: 'a'.repeat(199) }]);
    });

    it('prefers a title line to the payload title', () => {
        const { entries } = parseSharedText('Tide tables\r\n\r\nhttps://news.example/a', 'Shared from News');

        expect(entries).toMatchObject([{ kind: 'link', defaultTitle: 'Tide tables' }]);
    });

    it('accepts a title line of 200 characters', () => {
        expect(parseSharedText(`${'a'.repeat(200)}\nhttps://news.example/a`).entries).toMatchObject([{ kind: 'link' }]);
    });
});

describe('text', () => {
    it.each([
        ['a title line of 201 characters', `${'a'.repeat(201)}\nhttps://news.example/a`],
        ['a title line that contains a URL', 'See HTTP://b.example\nhttps://news.example/a'],
        ['a line after the URL', 'https://news.example/a\nTide tables'],
        ['two lines before the URL', 'Tide\ntables\nhttps://news.example/a'],
        ['a word after the URL', 'https://news.example/a\u00A0today'],
        ['a mailto link', 'mailto:ada@news.example'],
        ['surrounding whitespace', '  Milk\r\n'],
    ])('is stored whole with %s', (_description, text) => {
        expect(parseSharedText(text).entries).toMatchObject([{ kind: 'text', text }]);
    });

    it.each([undefined, '', ' \r\n\u00A0\uFEFF'])('is refused when it is %j', (text) => {
        expect(parseShare({ text }, [], 'text-id')).toEqual({
            entries: [],
            refusals: [{ code: 'emptyContent', fileName: null }],
        });
    });

    it('is accepted at 100,000 characters', () => {
        expect(parseSharedText('a'.repeat(100_000)).entries).toHaveLength(1);
    });

    it('is refused at 100,001 characters', () => {
        expect(parseSharedText('a'.repeat(100_001))).toEqual({
            entries: [],
            refusals: [{ code: 'textTooLong', fileName: null }],
        });
    });
});

describe('text together with files', () => {
    it('uses one short line as the title of the only file', () => {
        expect(parseShare({ text: 'Harbor at dusk' }, [IMAGE_ENTRY], 'text-id').entries).toMatchObject([
            { kind: 'image', defaultTitle: 'Harbor at dusk' },
        ]);
    });

    it('ignores blank text', () => {
        expect(parseShare({ text: ' ' }, [IMAGE_ENTRY], 'text-id')).toEqual({ entries: [IMAGE_ENTRY], refusals: [] });
    });

    it.each([
        ['a URL', 'https://news.example/a', 'link'],
        ['a line that contains a URL', 'From https://news.example/a', 'text'],
        ['two lines', 'Harbor\nat dusk', 'text'],
        ['a line of 201 characters', 'a'.repeat(201), 'text'],
    ])('makes %s its own entry', (_description, text, expectedKind) => {
        expect(parseShare({ text }, [IMAGE_ENTRY], 'text-id').entries).toMatchObject([
            { kind: expectedKind },
            IMAGE_ENTRY,
        ]);
    });

    it('makes a short line its own entry beside two files', () => {
        const { entries } = parseShare({ text: 'Harbor' }, [IMAGE_ENTRY, IMAGE_ENTRY], 'text-id');

        expect(entries.map(({ kind }) => kind)).toEqual(['text', 'image', 'image']);
    });

    it('keeps a short line whose file was refused', () => {
        expect(parseShare({ text: 'Harbor' }, [VIDEO_REFUSAL], 'text-id')).toMatchObject({
            entries: [{ text: 'Harbor' }],
            refusals: [VIDEO_REFUSAL],
        });
    });
});

describe('parseTextFile', () => {
    it('decodes UTF-8 without the byte order mark', () => {
        expect(parseTextFile('id', Buffer.from('\uFEFFKöln'), 'Trip.txt')).toEqual({
            id: 'id',
            kind: 'text',
            text: 'Köln',
            defaultTitle: 'Trip',
        });
    });

    it('accepts 100,000 three-byte characters', () => {
        expect(parseTextFile('id', Buffer.from(`\uFEFF${'東'.repeat(100_000)}`), 'Trip.txt')).toMatchObject({
            kind: 'text',
        });
    });

    it('refuses a blank file', () => {
        expect(parseTextFile('id', Buffer.from(' \n'), 'Trip.txt')).toEqual({
            code: 'emptyContent',
            fileName: 'Trip.txt',
        });
    });
});
