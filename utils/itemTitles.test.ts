import { buildSubtitle, getDefaultTitle } from './itemTitles';

describe('getDefaultTitle', () => {
    it.each([
        ['IMG_0042.JPEG', 'IMG_0042'],
        ['2401.12345.pdf', '2401.12345'],
        ['Report v1.2', 'Report v1.2'],
        ['.pdf', '.pdf'],
    ])('maps the file name %s to %s', (fileName, expectedTitle) => {
        expect(getDefaultTitle({ fileName })).toBe(expectedTitle);
    });

    it('uses the first line of a text that is not blank', () => {
        expect(getDefaultTitle({ text: '\n  \n Milk \nEggs' })).toBe('Milk');
    });
});

describe('buildSubtitle', () => {
    it('uses the host of a link', () => {
        expect(buildSubtitle({ title: 'Tide tables', sourceHost: 'news.example' })).toBe('news.example');
    });

    it('uses the name of a file', () => {
        expect(buildSubtitle({ title: 'Report', fileName: 'Report.pdf' })).toBe('Report.pdf');
    });

    it('skips the line that is the title', () => {
        expect(buildSubtitle({ title: 'Milk', text: 'Milk\nEggs\nRice' })).toBe('Eggs Rice');
    });

    it('starts at the first line under a custom title', () => {
        expect(buildSubtitle({ title: 'Groceries', text: 'Milk\nEggs' })).toBe('Milk Eggs');
    });

    it('returns null when the title is the whole text', () => {
        expect(buildSubtitle({ title: 'Milk', text: 'Milk\n' })).toBeNull();
    });

    it('limits an excerpt to 120 characters', () => {
        expect(buildSubtitle({ title: 'Notes', text: 'a'.repeat(5000) })).toHaveLength(120);
    });
});
