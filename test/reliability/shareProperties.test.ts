import * as fc from 'fast-check';

import type { CaptureDraft } from '../../utils/captureTypes';
import { parseShare } from '../../utils/shareParser';
import { createTestContext } from '../support/createTestContext';

const fragments = fc.oneof(
    fc.webUrl({ withQueryParameters: true, withFragments: true, size: 'xsmall' }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n', '\r\n', ' ', '\t', '\u2028', '\uFEFF', '\0', '\uD83D', '\uDE00', '😀'.repeat(100)),
    fc.constantFrom('https://', 'HTTP://a.example', 'mailto:', 'ftp://a.example', 'a.example', '?100%', '[', '#/'),
);
const texts = fc.array(fragments, { maxLength: 4 }).map((parts) => parts.join(''));
const payloads = fc.record({ text: texts, title: texts }, { requiredKeys: ['text'] });

function assertProperty(checkDraft: (draft: CaptureDraft, sharedText: string) => void) {
    const property = fc.property(payloads, (payload) => checkDraft(parseShare(payload, [], 'id'), payload.text));
    fc.assert(property, { seed: 1, numRuns: 500 });
}

function splitWords(text: string): string[] {
    return text.match(/\S+/g) ?? [];
}

it('gives one entry for any text that is not blank, and one refusal otherwise', () => {
    assertProperty(({ entries, refusals }, sharedText) => {
        expect([entries.length, refusals.length]).toEqual(sharedText.trim() === '' ? [0, 1] : [1, 0]);
    });
});

it('keeps every word, with U+FFFD for a character that cannot be stored', () => {
    assertProperty(({ entries }, sharedText) => {
        const contents = entries.map((entry) =>
            entry.kind === 'link' ? `${entry.defaultTitle} ${entry.url}` : entry.text,
        );
        const expectedWords = splitWords(sharedText.toWellFormed().replaceAll('\0', '\uFFFD'));
        expect(contents.flatMap(splitWords).slice(-expectedWords.length)).toEqual(expectedWords);
    });
});

it('returns only http(s) links', () => {
    assertProperty(({ entries }) => {
        const protocols = entries.flatMap((entry) => (entry.kind === 'link' ? new URL(entry.url).protocol : []));
        expect(['http:', 'https:']).toEqual(expect.arrayContaining(protocols));
    });
});

it('gives every entry a one-line title of 1 to 200 characters', () => {
    assertProperty(({ entries }) => {
        expect(entries.filter(({ defaultTitle }) => !/^.{1,200}$/.test(defaultTitle))).toEqual([]);
    });
});

it('reads back from the database exactly what it parsed', async () => {
    const { itemService, savePayload } = await createTestContext();
    const nonBlankPayloads = payloads.filter(({ text }) => text.trim() !== '');

    const property = fc.asyncProperty(nonBlankPayloads, async (payload) => {
        const [item] = await savePayload(payload);
        await itemService.completeItems([item.id]);
        const [{ defaultTitle, ...content }] = parseShare(payload, [], item.id).entries;
        expect(item).toMatchObject({ ...content, title: defaultTitle });
    });

    await fc.assert(property, {
        seed: 1,
        numRuns: 150,
        examples: [[{ text: 'Milk\0Eggs' }], [{ text: 'Milk\uD83D!' }]],
    });
});
