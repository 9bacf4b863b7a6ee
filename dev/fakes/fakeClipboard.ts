import type { TextClipboard } from '../../services/interfaces/deviceAdapters';

export function createFakeClipboard(): TextClipboard {
    let clipboardText = '';

    return {
        readText: async () => clipboardText,
        async writeText(text) {
            clipboardText = text;
        },
    };
}
