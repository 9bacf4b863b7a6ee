import * as fc from 'fast-check';
import { splitHeadingFromBody, splitTextIntoBlocks } from './textBlocks';

function listBlockTexts(text: string): string[] {
    return splitTextIntoBlocks(text).map((segments) => segments.map((segment) => segment.text).join(''));
}

function listLinks(text: string): string[] {
    return splitTextIntoBlocks(text)
        .flat()
        .filter(({ isLink }) => isLink)
        .map((segment) => segment.text);
}

describe('splitTextIntoBlocks', () => {
    it('marks only http(s) URLs as links', () => {
        const text = 'See https://a.example/x, ftp://b.example, mailto:c@d.example, e.com and http://f.example.';

        expect(listLinks(text)).toEqual(['https://a.example/x', 'http://f.example']);
    });

    it('ends a block at a line break in preference to a later space', () => {
        const firstLine = `${'a'.repeat(2000)}\n`;

        expect(listBlockTexts(firstLine + 'word '.repeat(400))[0]).toBe(firstLine);
    });

    it('limits a block without separators to 3,000 characters', () => {
        expect(listBlockTexts('a'.repeat(7000)).map((text) => text.length)).toEqual([3000, 3000, 1000]);
    });

    it('does not split a surrogate pair', () => {
        expect(listBlockTexts(`${'a'.repeat(2999)}😀`)[1]).toBe('😀');
    });

    it('does not split a link at a block boundary', () => {
        expect(listLinks(`${'a'.repeat(2990)}(https://a.example/long/path)`)).toEqual(['https://a.example/long/path']);
    });

    it('keeps every character', () => {
        const fragment = fc.constantFrom(' ', '\n', '(', '😀', 'https://a.example/x', 'a'.repeat(990));

        fc.assert(
            fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
                expect(listBlockTexts(fragments.join('')).join('')).toBe(fragments.join(''));
            }),
            { seed: 1 },
        );
    });
});

describe('splitHeadingFromBody', () => {
    it('removes a title from the body when it is the first line', () => {
        expect(splitHeadingFromBody('List', 'List\r\n\r\nMilk')).toEqual({ heading: 'List', body: 'Milk' });
    });

    it('keeps the whole text under a custom title', () => {
        expect(splitHeadingFromBody('Shop', 'List\nMilk')).toEqual({ heading: 'Shop', body: 'List\nMilk' });
    });

    it.each([
        ['is the whole text', 'Milk', 'Milk'],
        ['exceeds 80 characters', 'a'.repeat(81), `${'a'.repeat(81)}\nMilk`],
        ['contains a link', 'See https://a.example', 'See https://a.example\nMilk'],
    ])('returns no heading for a first line that %s', (_description, title, text) => {
        expect(splitHeadingFromBody(title, text)).toEqual({ heading: null, body: text });
    });
});
