import type { FilePicker } from '../../services/interfaces/sharing';

/** Every pick is cancelled. */
export function createFakeFilePicker(): FilePicker {
    return { pickImages: async () => [], pickPdfs: async () => [] };
}
