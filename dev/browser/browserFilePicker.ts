import type { FilePicker } from '../../services/interfaces/sharing';
import type { EncodedFile } from '../controls/devControlsTypes';
import type { FakeFileStorage } from '../fakes/fakeFileStorage';
import { cacheFiles, encodeFile } from './encodedFiles';

/** Opens the browser's file dialog for the MIME types in `accept`. Returns an empty array when it is cancelled. */
export async function openFileDialog(accept: string): Promise<EncodedFile[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
        hidden: true,
        accept,
    });
    document.body.append(input);
    await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
    });
    input.remove();
    return Promise.all(Array.from(input.files ?? [], encodeFile));
}

export function createBrowserFilePicker(fileStorage: FakeFileStorage): FilePicker {
    return {
        pickImages: async () => cacheFiles(await openFileDialog('image/*'), fileStorage),
        pickPdfs: async () => cacheFiles(await openFileDialog('application/pdf'), fileStorage),
    };
}
