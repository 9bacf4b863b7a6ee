import type { EncodedFile } from '../../dev/controls/devControlsTypes';
import { buildPdfBytes } from '../../test/support/fixtures';

export function encodeFile(fileName: string, mimeType: string, content: Uint8Array | string): EncodedFile {
    return { fileName, mimeType, base64: Buffer.from(content).toString('base64') };
}

export async function buildPdfFile(
    fileName: string,
    options: Parameters<typeof buildPdfBytes>[0],
): Promise<EncodedFile> {
    return encodeFile(fileName, 'application/pdf', await buildPdfBytes(options));
}
