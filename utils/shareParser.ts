import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from './captureLimits';
import type { CaptureDraft, CaptureEntry, CaptureRefusal, LinkEntry, SharePayload, TextEntry } from './captureTypes';
import { getDefaultTitle, normalizeTitle } from './itemTitles';
import { sanitizeText, splitNonBlankLines } from './text';
import { containsHttpUrl, parseHttpUrl } from './urls';

/** The outcome for the text or for one file of a payload. */
export type ParsedPart = CaptureEntry | CaptureRefusal;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, and so does the byte order mark. */
export const MAX_TEXT_FILE_SIZE_BYTES = 3 * (MAX_TEXT_LENGTH + 1);

function isEntry(part: ParsedPart): part is CaptureEntry {
    return 'kind' in part;
}

/** Returns the only element of `lines` when it is short enough for a title and contains no URL. */
function findTitleLine(lines: string[]): string | null {
    const [line] = lines;
    if (line === undefined || lines.length > 1) return null;
    return line.length <= MAX_TITLE_LENGTH && !containsHttpUrl(line) ? normalizeTitle(line) : null;
}

/** Accepts one URL line, optionally preceded by one title line. */
function parseLink(id: string, lines: string[], payloadTitle: string): LinkEntry | null {
    const url = lines.at(-1) ?? '';
    const sourceHost = parseHttpUrl(url)?.hostname;
    const title = lines.length === 1 ? normalizeTitle(payloadTitle) : findTitleLine(lines.slice(0, -1));
    if (sourceHost === undefined || title === null) return null;
    return { id, kind: 'link', url, sourceHost, defaultTitle: title || getDefaultTitle({ sourceHost }) };
}

function parseText(id: string, text: string, fileName: string | null): TextEntry | CaptureRefusal {
    if (text.trim() === '') return { code: 'emptyContent', fileName };
    if (text.length > MAX_TEXT_LENGTH) return { code: 'textTooLong', fileName };
    return { id, kind: 'text', text, defaultTitle: getDefaultTitle({ fileName, text }) };
}

/** Returns null when `bytes` is not valid UTF-8. */
function decodeUtf8(bytes: Uint8Array): string | null {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    try {
        return decoder.decode(bytes);
    } catch {
        return null;
    }
}

/** Accepts only UTF-8, and converts CRLF and CR line endings to LF. */
export function parseTextFile(id: string, bytes: Uint8Array, fileName: string | null): ParsedPart {
    if (bytes.length > MAX_TEXT_FILE_SIZE_BYTES) return { code: 'textTooLong', fileName };
    const text = decodeUtf8(bytes);
    // ASCII text encoded as UTF-16 is valid UTF-8 with a NUL after every character.
    if (text === null || text.includes('\0')) return { code: 'unsupportedEncoding', fileName };
    return parseText(id, text.replace(/\r\n?/g, '\n'), fileName);
}

function listParts(payload: SharePayload, fileParts: ParsedPart[], textId: string): ParsedPart[] {
    const text = sanitizeText(payload.text ?? '');
    const lines = splitNonBlankLines(text);
    const [firstFilePart] = fileParts;
    if (firstFilePart && lines.length === 0) return fileParts;

    const fileTitle = fileParts.length === 1 ? findTitleLine(lines) : null;
    if (fileTitle && firstFilePart && isEntry(firstFilePart)) return [{ ...firstFilePart, defaultTitle: fileTitle }];

    const textPart = parseText(textId, text, null);
    const linkEntry = isEntry(textPart) ? parseLink(textId, lines, payload.title ?? '') : null;
    return [linkEntry ?? textPart, ...fileParts];
}

/** Combines the text of `payload` with the outcomes for its files. A link or text entry gets the id `textId`. */
export function parseShare(payload: SharePayload, fileParts: ParsedPart[], textId: string): CaptureDraft {
    const parts = listParts(payload, fileParts, textId);
    return { entries: parts.filter(isEntry), refusals: parts.filter((part) => 'code' in part) };
}
