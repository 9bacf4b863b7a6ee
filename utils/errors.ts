import type { CaptureErrorCode } from './captureTypes';

type DatabaseOpenErrorCode = 'damaged' | 'newerVersion' | 'unavailable';

/** Neither expo-sqlite nor expo-file-system exposes an error code for a full disk. */
const STORAGE_FULL_PATTERN = /database or disk is full|no space left on device|ENOSPC/i;

export class CaptureError extends Error {
    override readonly name = 'CaptureError';
    readonly code: CaptureErrorCode;

    constructor(code: CaptureErrorCode, message: string, options?: ErrorOptions) {
        super(message, options);
        this.code = code;
    }
}

export class DatabaseOpenError extends Error {
    override readonly name = 'DatabaseOpenError';
    readonly code: DatabaseOpenErrorCode;

    constructor(code: DatabaseOpenErrorCode, message: string, options?: ErrorOptions) {
        super(message, options);
        this.code = code;
    }
}

export function isStorageFullError(error: unknown): boolean {
    return error instanceof CaptureError ? error.code === 'storageFull' : STORAGE_FULL_PATTERN.test(String(error));
}
