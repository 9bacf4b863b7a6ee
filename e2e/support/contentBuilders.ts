import type { EncodedFile } from '../../dev/controls/devControlsTypes';
import { buildPdfBytes } from '../../test/support/fixtures';

export const LINK_CONTENT = { text: 'https://tides.example/spring-tables', title: 'Reading a tide table' };

export async function buildPdfFile(options: { pageCount: number; password?: string }): Promise<EncodedFile> {
    const base64 = Buffer.from(await buildPdfBytes(options)).toString('base64');
    return { fileName: 'Handbook.pdf', mimeType: 'application/pdf', base64 };
}
