import { CaptureError, isStorageFullError } from './errors';

describe('isStorageFullError', () => {
    it.each([
        [new Error('Error code 13: database or disk is full'), true],
        [new Error('write failed: ENOSPC (No space left on device)'), true],
        [new CaptureError('storageFull', 'availableBytes is 0'), true],
        [new CaptureError('fileUnreadable', 'fileSize is 0'), false],
        [new Error('Error code 5: database is locked'), false],
        [undefined, false],
    ])('maps %p to %p', (error, expected) => {
        expect(isStorageFullError(error)).toBe(expected);
    });
});
