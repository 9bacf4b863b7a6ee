import type { SharedFile, SharePayload } from '../../utils/captureTypes';
import { getApplicationId } from './applicationId';
import { isCachedSource } from './sourceCache';

interface AndroidSharedFile {
    contentUri: string;
    /** Not percent-encoded. Null after a failed copy, and not a file-system path for some document providers. */
    filePath: string | null;
    fileName?: string;
    mimeType?: string;
    fileSize?: string | null;
}

/** The `onChange` value of expo-share-intent on Android. */
export interface AndroidShare {
    text: string | null;
    files?: AndroidSharedFile[] | null;
    meta?: { title: string | null };
}

/** Captures the provider's authority, without the `<user id>@` prefix of a share from another profile. */
const CONTENT_URI = /^content:\/\/(?:\d+@)?([^/%@]+)\//;

/**
 * The app opens a shared URI with its own privileges, so a file URI or one of its own providers could name its
 * database. It has no storage permission, so it could not read a file URI outside its private storage either.
 */
function isFromOtherApp(contentUri: string): boolean {
    const authority = CONTENT_URI.exec(contentUri)?.[1];
    return authority !== undefined && !authority.startsWith(`${getApplicationId()}.`);
}

function resolveSourceUri({ contentUri, filePath }: AndroidSharedFile): string | null {
    if (!isFromOtherApp(contentUri)) return null;
    if (filePath === null) return contentUri;
    const fileUri = `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
    return isCachedSource(fileUri) ? fileUri : contentUri;
}

function convertFile(file: AndroidSharedFile): SharedFile {
    const fileSize = Number(file.fileSize);
    return {
        uri: resolveSourceUri(file),
        fileName: file.fileName ?? null,
        mimeType: file.mimeType ?? null,
        // Providers report an unknown size as null, 0 or -1.
        fileSize: fileSize > 0 ? fileSize : null,
    };
}

export function parseAndroidShare({ text, meta, files }: AndroidShare): SharePayload {
    return { text: text ?? undefined, title: meta?.title ?? undefined, files: files?.map(convertFile) };
}
