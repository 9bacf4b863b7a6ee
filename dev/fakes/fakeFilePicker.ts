import type { FilePicker } from '../../services/interfaces/sharing';
import type { SharedFile } from '../../utils/captureTypes';

export interface FakeFilePicker extends FilePicker {
    /** Sets the result of the next pick. Any other pick is cancelled. */
    setNextFiles(files: SharedFile[]): void;
}

export function createFakeFilePicker(): FakeFilePicker {
    let nextFiles: SharedFile[] = [];

    async function takeNextFiles() {
        return nextFiles.splice(0);
    }

    return {
        pickImages: takeNextFiles,
        pickPdfs: takeNextFiles,
        setNextFiles(files) {
            nextFiles = [...files];
        },
    };
}
