import type { SharedFile, SharePayload } from '../../utils/captureTypes';
import { SCREENSHOT_NAME } from './sourceCache';

interface IosSharedFile {
    /** The file URI of the share extension's copy in the App Group. */
    path: string;
    fileName: string;
    mimeType: string;
    fileSize?: number;
}

interface IosWebUrl {
    /** For a page from Safari this is `document.baseURI`, which a `<base>` element changes. */
    url: string;
    /** A JSON object for a page from Safari, and '' for a plain URL. */
    meta: string;
}

interface IosShare {
    text?: string;
    files?: IosSharedFile[];
    weburls?: IosWebUrl[];
}

/** `preprocessorInjectJS` in app.json adds `documentUrl` to `meta`. */
function parseWebUrl({ url, meta }: IosWebUrl): { url: string; title?: string } {
    const { documentUrl, title }: { documentUrl?: string; title?: string } = meta === '' ? {} : JSON.parse(meta);
    return { url: documentUrl ?? url, title };
}

function convertFile({ path, fileName, mimeType, fileSize }: IosSharedFile): SharedFile {
    return {
        uri: path,
        // The share extension generates this name for an image that arrives without a file.
        fileName: SCREENSHOT_NAME.test(fileName) ? 'Screenshot.png' : fileName,
        // For a name without an extension, the share extension assumes text/plain or image/png.
        mimeType: fileName.includes('.') ? mimeType : null,
        fileSize: fileSize ?? null,
    };
}

/** `json` is the `onChange` value of expo-share-intent on iOS. URLs become lines of `text`, as Android sends them. */
export function parseIosShare(json: string): SharePayload {
    const { text = '', files, weburls = [] }: IosShare = JSON.parse(json);
    const pages = weburls.map(parseWebUrl);
    const title = pages.find((page) => page.title)?.title;
    const urls = new Set(pages.map(({ url }) => url).filter((url) => !text.includes(url)));
    const lines = [text, ...urls].filter((line) => line !== '');
    return { text: lines.join('\n') || undefined, title, files: files?.map(convertFile) };
}
