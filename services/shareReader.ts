import { MAX_FILE_COUNT, MAX_FILE_SIZE_BYTES } from '../utils/captureLimits';
import type { CaptureDraft, SharedFile, SharePayload } from '../utils/captureTypes';
import { detectFileType, FILE_HEADER_BYTE_COUNT, getFileExtension } from '../utils/fileTypes';
import { getDefaultTitle } from '../utils/itemTitles';
import { MAX_TEXT_FILE_SIZE_BYTES, type ParsedPart, parseShare, parseTextFile } from '../utils/shareParser';
import { sanitizeText } from '../utils/text';
import type { DeviceAdapters } from './interfaces/deviceAdapters';

const DEFAULT_BASE_NAMES = { image: 'Image', pdf: 'Document' };

/** Rejects when the file cannot be read. */
async function inspectFile(adapters: DeviceAdapters, file: SharedFile): Promise<ParsedPart> {
    const { fileStorage } = adapters;
    const { uri: sourceUri, fileName } = file;
    // Some document providers declare 0 or -1 for an unknown size.
    const declaredSize = file.fileSize !== null && file.fileSize > 0 ? file.fileSize : null;
    const fileSize = declaredSize ?? (sourceUri === null ? null : await fileStorage.getSourceSize(sourceUri));
    if (fileSize !== null && fileSize > MAX_FILE_SIZE_BYTES) return { code: 'fileTooLarge', fileName };
    if (sourceUri === null) return { code: 'fileUnreadable', fileName };

    const headerBytes = await fileStorage.readSourceBytes(sourceUri, FILE_HEADER_BYTE_COUNT);
    if (headerBytes.length === 0) return { code: 'fileUnreadable', fileName };
    const fileType = detectFileType(file.mimeType, headerBytes);
    if (fileType === null) return { code: 'unsupportedType', fileName };

    const id = adapters.generateId();
    const { kind, mimeType } = fileType;
    if (kind === 'text') {
        // One byte beyond the limit proves that the text is too long.
        return parseTextFile(id, await fileStorage.readSourceBytes(sourceUri, MAX_TEXT_FILE_SIZE_BYTES + 1), fileName);
    }
    const displayName = fileName ?? `${DEFAULT_BASE_NAMES[kind]}.${getFileExtension(mimeType)}`;
    const defaultTitle = getDefaultTitle({ fileName: displayName });
    return { id, kind, sourceUri, fileName: displayName, mimeType, fileSize, defaultTitle };
}

/** Reads only as much of each file as classifying it requires. A failure becomes a refusal. */
export async function readShare(adapters: DeviceAdapters, payload: SharePayload): Promise<CaptureDraft> {
    const { files = [] } = payload;
    if (files.length > MAX_FILE_COUNT) return { entries: [], refusals: [{ code: 'tooManyFiles', fileName: null }] };

    const fileParts: ParsedPart[] = [];
    for (const file of files) {
        const fileName = sanitizeText(file.fileName ?? '').trim() || null;
        try {
            fileParts.push(await inspectFile(adapters, { ...file, fileName }));
        } catch {
            fileParts.push({ code: 'fileUnreadable', fileName });
        }
    }
    return parseShare(payload, fileParts, adapters.generateId());
}
