import { MAX_TITLE_LENGTH } from './captureLimits';
import type { Item } from './itemTypes';
import { formatSingleLine, sanitizeText, splitNonBlankLines } from './text';

type TitleSources = Partial<Pick<Item, 'sourceHost' | 'fileName' | 'text'>>;

const MAX_EXCERPT_LENGTH = 120;

/** An extension starts with a letter, so that 'Report v1.2' keeps its version number. */
const FILE_EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,3}$/i;

export function removeFileExtension(fileName: string): string {
    return fileName.replace(FILE_EXTENSION_PATTERN, '');
}

/** Returns '' for a blank `title`. */
export function normalizeTitle(title: string): string {
    return formatSingleLine(sanitizeText(title), MAX_TITLE_LENGTH);
}

/** Returns the host, the file name without its extension, or the first line of the text. */
export function getDefaultTitle({ sourceHost, fileName, text }: TitleSources): string {
    if (sourceHost) return normalizeTitle(sourceHost);
    if (fileName) return normalizeTitle(removeFileExtension(fileName) || fileName);
    return normalizeTitle(splitNonBlankLines(text ?? '')[0] ?? '');
}

/** Returns the host, the file name, or an excerpt of the text that does not repeat `title`. */
export function buildSubtitle({ title, sourceHost, fileName, text }: TitleSources & { title: string }): string | null {
    if (!text) return sourceHost ?? fileName ?? null;
    const [firstLine = '', ...remainingLines] = splitNonBlankLines(text);
    const excerptSource = normalizeTitle(firstLine) === title ? remainingLines.join(' ') : text;
    return formatSingleLine(excerptSource, MAX_EXCERPT_LENGTH) || null;
}
