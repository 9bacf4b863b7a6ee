import { detectFileType, getFileExtension } from './fileTypes';

const PNG_HEADER = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const ZIP_HEADER = Uint8Array.of(0x50, 0x4b, 0x03, 0x04);
const UNKNOWN_HEADER = Uint8Array.of(0x01, 0x02, 0x03);

describe('detectFileType', () => {
    it.each([
        ['Application/PDF', { kind: 'pdf', mimeType: 'application/pdf' }],
        ['image/heic', { kind: 'image', mimeType: 'image/heic' }],
        ['text/plain; charset=UTF-8', { kind: 'text', mimeType: 'text/plain' }],
        ['text/*', { kind: 'text', mimeType: 'text/plain' }],
        ['video/mp4', null],
        ['text/x-vcard', null],
    ])('classifies %s without the signature', (mimeType, expectedType) => {
        expect(detectFileType(mimeType, PNG_HEADER)).toEqual(expectedType);
    });

    it.each([null, '', 'application/octet-stream', '*/*', 'image/*'])('reads the signature for %j', (mimeType) => {
        expect(detectFileType(mimeType, PNG_HEADER)).toEqual({ kind: 'image', mimeType: 'image/png' });
    });

    it('returns null for the signature of an unsupported format', () => {
        expect(detectFileType(null, ZIP_HEADER)).toBeNull();
    });

    it('returns null for an unknown signature', () => {
        expect(detectFileType(null, UNKNOWN_HEADER)).toBeNull();
    });
});

describe('getFileExtension', () => {
    it.each([
        ['application/pdf', 'pdf'],
        ['image/jpeg', 'jpg'],
        ['image/svg+xml', 'svg'],
        ['image/x-ms-bmp', 'bmp'],
        ['image/../..', 'bin'],
    ])('maps %s to %s', (mimeType, expectedExtension) => {
        expect(getFileExtension(mimeType)).toBe(expectedExtension);
    });
});
