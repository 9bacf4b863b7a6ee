import type { CaptureErrorCode } from '../../utils/captureTypes';

export const CAPTURE_ERROR_MESSAGES: Record<CaptureErrorCode, { title: string; description: string }> = {
    emptyContent: { title: 'Nothing to save', description: 'There is no link, text or file here.' },
    textTooLong: { title: 'Text too long (max 100,000 characters)', description: 'Try a shorter part of it.' },
    unsupportedType: {
        title: "This content type can't be saved",
        description: 'Soonbox keeps links, text, images and PDFs.',
    },
    unsupportedEncoding: {
        title: "This text file isn't in UTF-8",
        description: 'Save it with UTF-8 encoding, or copy its text and paste it here.',
    },
    fileTooLarge: { title: 'File too large (max 100 MB)', description: 'Try a smaller version, or a link to it.' },
    fileUnreadable: {
        title: "This file can't be read",
        description: 'Check that it opens in the other app, then share it again.',
    },
    tooManyFiles: { title: 'Too many files (max 100)', description: 'Share them in smaller groups.' },
    storageFull: { title: 'Not enough storage', description: 'Free up some space, then pick a time again.' },
    saveFailed: { title: "Couldn't save", description: 'Pick a time to try again.' },
};
