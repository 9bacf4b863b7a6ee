import {
    APP_GROUP_PATH,
    CACHE_PATH,
    describeOnPlatform,
    DOCUMENT_PATH,
    listFilePaths,
    readFile,
    SANDBOX_PATH,
    writeFile,
} from '../../test/nativeMocks';
import { clearSourceCache, deleteCachedSource } from './sourceCache';

describe.each(['expo-share-intent/1', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'])('cache/%s', (directory) => {
    it('deletes only the given copy', async () => {
        writeFile(`${CACHE_PATH}/${directory}/other.png`);

        await deleteCachedSource(writeFile(`${CACHE_PATH}/${directory}/100% [a].png`));

        expect(listFilePaths(CACHE_PATH)).toEqual([`${directory}/other.png`]);
    });

    it('clears leftover copies', () => {
        writeFile(`${CACHE_PATH}/${directory}/a.png`);

        clearSourceCache();

        expect(listFilePaths(CACHE_PATH)).toEqual([]);
    });
});

it('ignores a copy that is already deleted', async () => {
    await expect(deleteCachedSource(`file://${CACHE_PATH}/ImagePicker/a.png`)).resolves.toBeUndefined();
});

it('does not delete a stored file', async () => {
    await deleteCachedSource(writeFile(`${DOCUMENT_PATH}/items/a.png`));

    expect(listFilePaths(DOCUMENT_PATH)).toEqual(['items/a.png']);
});

it('does not follow `..` out of a library directory', async () => {
    writeFile(`${CACHE_PATH}/font.ttf`);

    await deleteCachedSource(`file://${CACHE_PATH}/ImagePicker/../font.ttf`);

    expect(listFilePaths(CACHE_PATH)).toEqual(['font.ttf']);
});

it('keeps the cache files of other libraries', () => {
    writeFile(`${CACHE_PATH}/font.ttf`);

    clearSourceCache();

    expect(listFilePaths(CACHE_PATH)).toEqual(['font.ttf']);
});

describeOnPlatform('android', () => {
    it('does not delete the document behind a content URI', async () => {
        const contentUri = writeFile('content://com.example.drive/document/7', 'lease');

        await deleteCachedSource(contentUri);

        expect(readFile(contentUri)).toBe('lease');
    });
});

describeOnPlatform('ios', () => {
    const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';
    const VIDEO_THUMBNAIL_NAME = `${btoa(`${UUID}.MOV`).replace('==', '')}.jpg`;

    it('deletes an App Group copy whose URI starts with /private', async () => {
        writeFile(`${APP_GROUP_PATH}/${UUID}.pdf`);

        await deleteCachedSource(`file:///private${APP_GROUP_PATH}/${UUID}.pdf`);

        expect(listFilePaths(APP_GROUP_PATH)).toEqual([]);
    });

    it('deletes the second file that the share extension writes for a screenshot', async () => {
        writeFile(`${APP_GROUP_PATH}/screenshot_${UUID}.png`);

        await deleteCachedSource(writeFile(`${APP_GROUP_PATH}/${UUID}.png`));

        expect(listFilePaths(APP_GROUP_PATH)).toEqual([]);
    });

    it('deletes the second file that the system writes for a picked document', async () => {
        writeFile(`${SANDBOX_PATH}/tmp/app.soonbox-Inbox/Lease.pdf`);

        await deleteCachedSource(writeFile(`${CACHE_PATH}/DocumentPicker/${UUID}.pdf`));

        expect(listFilePaths(SANDBOX_PATH)).toEqual([]);
    });

    it.each([`${UUID}.pdf`, `screenshot_${UUID}.png`, VIDEO_THUMBNAIL_NAME])('clears %s from the App Group', (name) => {
        writeFile(`${APP_GROUP_PATH}/${name}`);

        clearSourceCache();

        expect(listFilePaths(APP_GROUP_PATH)).toEqual([]);
    });

    it.each(['.com.apple.mobile_container_manager.metadata.plist', 'Library/Preferences/group.app.soonbox.plist'])(
        'keeps %s in the App Group',
        (path) => {
            writeFile(`${APP_GROUP_PATH}/${path}`);

            clearSourceCache();

            expect(listFilePaths(APP_GROUP_PATH)).toEqual([path]);
        },
    );
});
