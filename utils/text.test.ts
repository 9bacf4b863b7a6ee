import { formatSingleLine, splitNonBlankLines, truncateText } from './text';

describe('truncateText', () => {
    it('keeps a text of exactly maxLength', () => {
        expect(truncateText('ab😀', 4)).toBe('ab😀');
    });

    it('cuts a longer text to maxLength', () => {
        expect(truncateText('abcde', 4)).toBe('abcd');
    });

    it('drops a surrogate pair that maxLength would split', () => {
        expect(truncateText('abc😀', 4)).toBe('abc');
    });
});

describe('splitNonBlankLines', () => {
    it.each(['\n', '\r\n', '\r', '\u2028', ' \n\t\n '])('splits at %j', (separator) => {
        expect(splitNonBlankLines(`Milk${separator}Eggs`)).toEqual(['Milk', 'Eggs']);
    });
});

describe('formatSingleLine', () => {
    it('collapses whitespace', () => {
        expect(formatSingleLine(' Tide\r\n\ttables\u00A0', 20)).toBe('Tide tables');
    });

    it('leaves no trailing space after truncation', () => {
        expect(formatSingleLine('Tide tables', 5)).toBe('Tide');
    });
});
