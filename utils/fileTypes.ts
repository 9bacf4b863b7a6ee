import { filetypemime } from 'magic-bytes.js';

interface FileType {
    kind: 'image' | 'pdf' | 'text';
    mimeType: string;
}

/** The number of leading bytes that `detectFileType` needs. */
export const FILE_HEADER_BYTE_COUNT = 1024;

/** Includes the wildcard, because plain text has no signature. */
const PLAIN_TEXT_MIME_TYPES = ['text/plain', 'text/markdown', 'text/*'];

const GENERIC_MIME_TYPE_PATTERN = /^$|\/(\*|octet-stream|unknown|binary)$/;

function normalizeMimeType(mimeType: string): string {
    return mimeType.replace(/;.*/, '').trim().toLowerCase();
}

function classifyMimeType(mimeType: string): FileType | null {
    if (mimeType === 'application/pdf' || mimeType === 'application/x-pdf') {
        return { kind: 'pdf', mimeType: 'application/pdf' };
    }
    if (mimeType.startsWith('image/')) return { kind: 'image', mimeType };
    return PLAIN_TEXT_MIME_TYPES.includes(mimeType) ? { kind: 'text', mimeType: 'text/plain' } : null;
}

/** Uses the signature in `headerBytes` when `declaredMimeType` is missing or generic. Null means unsupported. */
export function detectFileType(declaredMimeType: string | null, headerBytes: Uint8Array): FileType | null {
    const mimeType = normalizeMimeType(declaredMimeType ?? '');
    const isGeneric = GENERIC_MIME_TYPE_PATTERN.test(mimeType) && !PLAIN_TEXT_MIME_TYPES.includes(mimeType);
    return classifyMimeType(isGeneric ? normalizeMimeType(filetypemime(headerBytes)[0] ?? '') : mimeType);
}

/** Returns only letters and digits, so that a sending app cannot influence the directory of a stored file. */
export function getFileExtension(mimeType: string): string {
    if (mimeType === 'image/jpeg') return 'jpg';
    return /([a-z\d]{1,10})(\+xml)?$/.exec(mimeType)?.[1] ?? 'bin';
}
