import { buildUrlKey, parseHttpUrl } from './urls';

describe('parseHttpUrl', () => {
    it.each(['http://news.example', 'HTTPS://NEWS.EXAMPLE/A', 'https://user@news.example:8080/Köln?a=1#b'])(
        'accepts %s',
        (text) => {
            expect(parseHttpUrl(text)?.hostname).toBe('news.example');
        },
    );

    it.each([
        '',
        'news.example',
        'mailto:ada@news.example',
        'javascript:void(0)',
        'file:///a',
        'https://',
        'https:news.example',
        'https://[',
        'https://news.example/a b',
        'https://news.example/a\nb',
    ])('rejects %j', (text) => {
        expect(parseHttpUrl(text)).toBeNull();
    });
});

describe('buildUrlKey', () => {
    it.each([
        ['the case of the scheme and host', 'HTTPS://NEWS.example/a?x=1&y=2'],
        ['www', 'https://www.news.example/a?x=1&y=2'],
        ['the scheme', 'http://news.example/a?x=1&y=2'],
        ['a trailing slash', 'https://news.example/a/?x=1&y=2'],
        ['the parameter order', 'https://news.example/a?y=2&x=1'],
        ['tracking parameters', 'https://news.example/a?utm_source=mail&x=1&fbclid=3&y=2&gclid=4'],
    ])('ignores %s', (_description, url) => {
        expect(buildUrlKey(url)).toBe('news.example/a?x=1&y=2');
    });

    it.each([
        ['the case of the path', 'https://news.example/A', 'news.example/A'],
        ['a hash route', 'https://news.example/#/a', 'news.example/#/a'],
        ['the port', 'https://news.example:8443/a', 'news.example:8443/a'],
    ])('keeps %s', (_description, url, expectedKey) => {
        expect(buildUrlKey(url)).toBe(expectedKey);
    });

    it('returns a key for a URL with malformed percent-encoding', () => {
        expect(buildUrlKey('https://news.example/a?100%')).toBe('https://news.example/a?100%');
    });
});
