import { PDFDocument } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';

/** Builds a PDF whose pages read "Page 1", "Page 2" and so on. It is encrypted when `password` is given. */
export async function buildPdfBytes({
    pageCount,
    password,
}: {
    pageCount: number;
    password?: string;
}): Promise<Uint8Array> {
    const document = await PDFDocument.create();
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        document.addPage().drawText(`Page ${pageNumber}`, { x: 60, y: 740, size: 36 });
    }
    if (password !== undefined) document.encrypt({ userPassword: password, ownerPassword: password });
    return document.save();
}

/** Builds an opaque PNG whose red channel rises from left to right and whose green channel rises from top to bottom. */
export function buildPngBytes({ width, height }: { width: number; height: number }): Uint8Array {
    const image = new PNG({ width, height });
    for (let y = 0; y < height; y += 1) {
        for (let x = 0; x < width; x += 1) {
            image.data.set([(255 * x) / width, (255 * y) / height, 200, 255], (y * width + x) * 4);
        }
    }
    return new Uint8Array(PNG.sync.write(image));
}
