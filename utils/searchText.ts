import type { Item } from './itemTypes';

/** Unicode does not decompose these letters into a base letter and a combining mark. */
const BASE_LETTERS: Record<string, string> = { Æ: 'AE', Đ: 'D', Ħ: 'H', Ł: 'L', Ø: 'O', Œ: 'OE' };

/** Folds to uppercase, which unifies 'ß' with 'ss' and the two lowercase forms of sigma. */
function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/\p{Mn}/gu, '')
        .toLowerCase()
        .toUpperCase()
        .replace(/[ÆĐĦŁØŒ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"');
}

export function buildSearchText(item: Pick<Item, 'title' | 'url' | 'fileName' | 'text'>): string {
    return foldText([item.title, item.url, item.fileName, item.text].join('\n'));
}

/** An item matches `query` when its search text contains every returned term. */
export function parseSearchTerms(query: string): string[] {
    return foldText(query).match(/\S+/g) ?? [];
}
