import { clear, createStore, del, entries, set } from 'idb-keyval';
import {
    createFakeFileStorage,
    DEFAULT_AVAILABLE_BYTES,
    type FakeFile,
    type FakeFileStorage,
} from '../fakes/fakeFileStorage';
import { useDeviceStore } from '../runtime/deviceStore';
import { waitForTimeout } from './timers';

const EMPTY_FILE_URI = 'data:,';

const fileStore = createStore('soonbox-preview', 'files');
const objectUrlsByFile = new WeakMap<FakeFile, string>();

function getObjectUrl(file: FakeFile): string {
    const objectUrl = objectUrlsByFile.get(file) ?? URL.createObjectURL(new Blob([file.bytes.slice()]));
    objectUrlsByFile.set(file, objectUrl);
    return objectUrl;
}

function getAvailableBytes(): number {
    return useDeviceStore.getState().isDiskFull ? 0 : DEFAULT_AVAILABLE_BYTES;
}

/** The fake file storage with object URLs as URIs. A write resolves only after IndexedDB has committed it. */
export async function loadBrowserFileStorage(): Promise<FakeFileStorage> {
    const fileStorage = createFakeFileStorage({
        initialFiles: await entries<string, FakeFile>(fileStore),
        resolveUri: (_path, file) => (file ? getObjectUrl(file) : EMPTY_FILE_URI),
        persistFile: (path, file) => (file ? set(path, file, fileStore) : del(path, fileStore)),
    });

    return {
        ...fileStorage,
        getAvailableBytes: async () => getAvailableBytes(),
        async copyFile(sourceUri, path) {
            if (path.startsWith('items/')) await waitForTimeout(useDeviceStore.getState().copyDelayMs);
            fileStorage.setAvailableBytes(getAvailableBytes());
            await fileStorage.copyFile(sourceUri, path);
        },
    };
}

export function deleteBrowserFiles(): Promise<void> {
    return clear(fileStore);
}
