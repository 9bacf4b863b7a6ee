import normalizeUrl from 'normalize-url';

/** `URL` alone is too lenient: it strips line breaks, encodes spaces and accepts 'https:host'. */
const HTTP_URL_PATTERN = /^https?:\/\/\S+$/i;

const TRACKING_PARAMETER_PATTERNS = [
    /^utm_/i,
    /^(dclid|fbclid|gbraid|gclid|msclkid|ttclid|twclid|wbraid|yclid)$/i,
    /^(_hsenc|_hsmi|igsh|igshid|mc_cid|mc_eid|mkt_tok|srsltid)$/i,
];

/** Returns null unless the whole of `text` is one http(s) URL. */
export function parseHttpUrl(text: string): URL | null {
    return HTTP_URL_PATTERN.test(text) && URL.canParse(text) ? new URL(text) : null;
}

export function containsHttpUrl(text: string): boolean {
    return /https?:\/\/\S/i.test(text);
}

/** Returns a key that is equal for two http(s) URLs of the same page. */
export function buildUrlKey(url: string): string {
    const { href } = new URL(url);
    try {
        return normalizeUrl(href, { stripProtocol: true, removeQueryParameters: TRACKING_PARAMETER_PATTERNS });
    } catch {
        // normalize-url throws a URIError for a valueless parameter with malformed percent-encoding, such as '?100%'.
        return href;
    }
}
