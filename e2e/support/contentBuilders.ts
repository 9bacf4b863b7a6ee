import type { EncodedFile } from '../../dev/controls/devControlsTypes';
import { buildPdfBytes } from '../../test/support/fixtures';

export const LINK_CONTENT = { text: 'https://tides.example/spring-tables', title: 'Reading a tide table' };

const PARAGRAPH =
    'The tide came in over the flats, and the birds moved up the beach ahead of it, a few steps at a time.\n\n';
export const LAST_SENTENCE = ' Then it was dark.';
export const MAX_LENGTH_TEXT = PARAGRAPH.repeat(1000).slice(0, 100_000 - LAST_SENTENCE.length) + LAST_SENTENCE;

export function encodeFile(fileName: string, mimeType: string, content: Uint8Array | string): EncodedFile {
    return { fileName, mimeType, base64: Buffer.from(content).toString('base64') };
}

export async function buildPdfFile(
    options: { pageCount: number; password?: string },
    fileName = 'Handbook.pdf',
): Promise<EncodedFile> {
    return encodeFile(fileName, 'application/pdf', await buildPdfBytes(options));
}
