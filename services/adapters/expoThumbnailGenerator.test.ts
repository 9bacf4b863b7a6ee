import { DOCUMENT_PATH, imageManipulator, readFile, writeFile } from '../../test/nativeMocks';
import { expoThumbnailGenerator } from './expoThumbnailGenerator';

function createThumbnail(imageContent: string): Promise<string> {
    return expoThumbnailGenerator.createThumbnail(writeFile(`${DOCUMENT_PATH}/items/a.png`, imageContent));
}

it('decodes the image within 384 pixels on its longer side', async () => {
    expect(readFile(await createThumbnail('3000x4000'))).toBe('288x384');
});

it('writes a JPEG', async () => {
    expect(await createThumbnail('3000x4000')).toMatch(/\.jpeg$/);
});

it('rejects an undecodable image', async () => {
    await expect(createThumbnail('damaged')).rejects.toThrow('not a decodable image');
});

it.each(['3000x4000', 'damaged'])('releases every native object after a %s image', async (imageContent) => {
    await Promise.allSettled([createThumbnail(imageContent)]);

    expect(imageManipulator.retainedObjectCount).toBe(0);
});
