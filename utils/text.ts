const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;
const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;
const NUL_OR_SURROGATES_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

/**
 * Drops a leading byte order mark, and replaces each NUL and each unpaired surrogate with U+FFFD. expo-sqlite on iOS
 * stores a string only up to its first NUL, and UTF-8 has no encoding for an unpaired surrogate.
 */
export function sanitizeText(text: string): string {
    return text
        .replace(/^\uFEFF+/, '')
        .replace(NUL_OR_SURROGATES_PATTERN, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/** Returns at most `maxLength` UTF-16 code units and never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
    return text.length <= maxLength ? text : text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}

/** Returns the trimmed lines of `text` that are not blank. */
export function splitNonBlankLines(text: string): string[] {
    return text
        .split(LINE_BREAK_PATTERN)
        .map((line) => line.trim())
        .filter((line) => line !== '');
}

/** Collapses each run of whitespace into one space, then trims and truncates the result. */
export function formatSingleLine(text: string, maxLength: number): string {
    return truncateText(text.replace(/\s+/g, ' ').trim(), maxLength).trimEnd();
}
