import { CACHE_PATH, readFile, writeFile } from './fileSystem';
import { createMockState } from './nativeModule';

export const imageManipulator = createMockState(() => ({ retainedObjectCount: 0 }));

function createSharedObject<Members extends object>(members: Members) {
    imageManipulator.retainedObjectCount += 1;
    return { ...members, release: () => (imageManipulator.retainedObjectCount -= 1) };
}

/** The content of a decodable image file is its size, such as '4000x3000'. */
function decodeImage(uri: string, { maxWidth = Infinity, maxHeight = Infinity }) {
    const [width, height] = readFile(uri).split('x').map(Number);
    if (!width || !height) throw new Error(`uri ${uri} is not a decodable image`);
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return createSharedObject({
        saveAsync: async ({ format }: { format: string }) => ({
            uri: writeFile(`${CACHE_PATH}/ImageManipulator/output.${format}`, `${width * scale}x${height * scale}`),
        }),
    });
}

export const imageManipulatorModules = {
    ExpoImageManipulator: {
        manipulate: (uri: string, options = {}) =>
            createSharedObject({ renderAsync: async () => decodeImage(uri, options) }),
    },
};
