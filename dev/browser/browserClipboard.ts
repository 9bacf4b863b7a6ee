import type { TextClipboard } from '../../services/interfaces/deviceAdapters';
import { useLaunchStore } from '../runtime/launchStore';
import { waitForTimeout } from './timers';

/** A read stays pending for as long as the browser's permission prompt is unanswered. */
const READ_TIMEOUT_MS = 1500;

export const browserClipboard: TextClipboard = {
    async readText() {
        const { clipboardText } = useLaunchStore.getState();
        if (clipboardText !== null) return clipboardText;
        return Promise.race([
            navigator.clipboard.readText().catch(() => ''),
            waitForTimeout(READ_TIMEOUT_MS).then(() => ''),
        ]);
    },
    async writeText(text) {
        if (useLaunchStore.getState().clipboardText === null) await navigator.clipboard.writeText(text);
        else useLaunchStore.setState({ clipboardText: text });
    },
};
