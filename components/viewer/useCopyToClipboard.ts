import { useAppContext } from '../../hooks/useAppContext';
import { showToast } from '../ui/ToastHost';

export function useCopyToClipboard() {
    const { adapters, runUserAction } = useAppContext();
    return async function copyToClipboard(text: string) {
        if (await runUserAction("Couldn't copy", () => adapters.clipboard.writeText(text))) {
            showToast('success', 'Copied');
        }
    };
}
