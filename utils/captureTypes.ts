import type { Item } from './itemTypes';

export interface SharedFile {
    /** A temporary URI, or null when the sending app's file could not be opened. */
    uri: string | null;
    fileName: string | null;
    mimeType: string | null;
    /** The size in bytes that the sending app declared. */
    fileSize: number | null;
}

/** Content from the system share sheet, the clipboard or a file picker. */
export interface SharePayload {
    text?: string;
    title?: string;
    files?: SharedFile[];
}

interface BaseEntry {
    /** Becomes the id of the saved item. */
    id: string;
    defaultTitle: string;
}

export interface LinkEntry extends BaseEntry {
    kind: 'link';
    url: string;
    sourceHost: string;
}

export interface TextEntry extends BaseEntry {
    kind: 'text';
    text: string;
}

export interface FileEntry extends BaseEntry {
    kind: 'image' | 'pdf';
    sourceUri: string;
    fileName: string;
    mimeType: string;
    /** Null when neither the sending app nor the file system reports a size before the copy. */
    fileSize: number | null;
}

/** One part of a payload that can be saved as an item. */
export type CaptureEntry = LinkEntry | TextEntry | FileEntry;

export type CaptureErrorCode =
    | 'emptyContent'
    | 'textTooLong'
    | 'unsupportedType'
    | 'unsupportedEncoding'
    | 'fileTooLarge'
    | 'fileUnreadable'
    | 'tooManyFiles'
    | 'storageFull'
    | 'saveFailed';

/** One part of a payload that cannot be saved. `fileName` is null for text and for the payload as a whole. */
export interface CaptureRefusal {
    code: CaptureErrorCode;
    fileName: string | null;
}

/** Holds at least one entry or one refusal. */
export interface CaptureDraft {
    entries: CaptureEntry[];
    refusals: CaptureRefusal[];
}

/** An entry whose save failed. It leaves no file and no row, and can be saved again. */
export interface CaptureFailure {
    entry: CaptureEntry;
    code: CaptureErrorCode;
}

/** A link entry and the active item that has the same normalized URL. */
export interface DuplicateLink {
    entry: LinkEntry;
    item: Item;
}

/** What the user has typed in the capture sheet. */
export interface TypedInput {
    text: string;
    /** Undefined until the title field is edited. */
    title?: string;
}

export type CaptureOutcome = 'saved' | 'dismissed';
