import { LinkifyIt } from 'linkify-it';

import { truncateText } from './text';
import { parseHttpUrl } from './urls';

export interface TextSegment {
    /** The offset of `text` in the whole text. */
    startIndex: number;
    text: string;
    isLink: boolean;
}

/** Bounds the size of one native text view, so that a long text can be virtualized. */
const MAX_BLOCK_LENGTH = 3000;
const MAX_HEADING_LENGTH = 80;

const linkifier = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false });

function findHttpLinks(text: string) {
    return (linkifier.match(text) ?? []).filter((link) => parseHttpUrl(link.raw) !== null);
}

/** Prefers to end a block after a line break, then after a space. */
function findBlockEnd(text: string, startIndex: number): number {
    if (text.length - startIndex <= MAX_BLOCK_LENGTH) return text.length;
    const candidate = truncateText(text.slice(startIndex), MAX_BLOCK_LENGTH);
    const separator = ['\n', ' '].find((character) => candidate.includes(character));
    return startIndex + (separator ? candidate.lastIndexOf(separator) + 1 : candidate.length);
}

/** Splits `text` into blocks of plain and http(s) link segments. No character is dropped and no link is split. */
export function splitTextIntoBlocks(text: string): TextSegment[][] {
    const links = findHttpLinks(text);
    const blocks: TextSegment[][] = [];
    let cursor = 0;

    function readSegment(endIndex: number, isLink: boolean): TextSegment {
        const segment = { startIndex: cursor, text: text.slice(cursor, endIndex), isLink };
        cursor += segment.text.length;
        return segment;
    }

    while (cursor < text.length) {
        const endIndex = findBlockEnd(text, cursor);
        const segments: TextSegment[] = [];
        for (const link of links.filter(({ index }) => index >= cursor && index < endIndex)) {
            segments.push(readSegment(link.index, false), readSegment(link.lastIndex, true));
        }
        segments.push(readSegment(endIndex, false));
        blocks.push(segments.filter((segment) => segment.text !== ''));
    }
    return blocks;
}

/** Divides a text item into a heading and a body, so that a `title` taken from `text` is shown only once. */
export function splitHeadingFromBody(title: string, text: string): { heading: string | null; body: string } {
    const trimmedText = text.trim();
    if (!trimmedText.startsWith(title)) return { heading: title, body: trimmedText };

    const remainder = trimmedText.slice(title.length);
    const isTitleOnOwnLine = /^[^\S\n]*\n/.test(remainder);
    const isHeading = isTitleOnOwnLine && title.length <= MAX_HEADING_LENGTH && findHttpLinks(title).length === 0;
    return isHeading ? { heading: title, body: remainder.trimStart() } : { heading: null, body: trimmedText };
}
