import type { Item } from '../utils/itemTypes';
import { parseHttpUrl } from '../utils/urls';
import { useAppContext } from './useAppContext';

/** The actions that pass an item's content to another app. Each resolves to false when it fails. */
export function useContentActions() {
    const { adapters, runUserAction } = useAppContext();
    const { externalApps, fileStorage, outgoingShare } = adapters;

    async function openHttpUrl(url: string) {
        if (!parseHttpUrl(url)) throw new Error('url is not an http(s) URL');
        await externalApps.openUrl(url);
    }

    function shareContent({ title, url, text, filePath, fileName, mimeType }: Item) {
        if (filePath === null || mimeType === null) return outgoingShare.shareText(url ?? text ?? title);
        return outgoingShare.shareFile({
            uri: fileStorage.getFileUri(filePath),
            fileName: fileName ?? title,
            mimeType,
        });
    }

    return {
        openLink: (url: string) => runUserAction("Couldn't open this link", () => openHttpUrl(url)),
        shareItem: (item: Item) => runUserAction("Couldn't share this item", () => shareContent(item)),
    };
}
