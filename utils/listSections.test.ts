import { buildItemSummary } from '../test/support/buildItemSummary';
import { buildDoneSections, buildInboxSections, countDueItems, type ListSection } from './listSections';

const ACTIVE_ITEMS = [buildItemSummary('a', { remindAt: 10 }), buildItemSummary('b', { remindAt: 20 })];

function flattenSections(sections: ListSection[]): string[] {
    return sections.flatMap(({ title, items }) => [title, ...items.map(({ id }) => id)]);
}

it.each([
    [0, 9],
    [1, 10],
    [2, 21],
])('counts %i due items at time %i', (expectedCount, now) => {
    expect(countDueItems(ACTIVE_ITEMS, now)).toBe(expectedCount);
});

it.each([
    [0, ['Upcoming', 'a', 'b']],
    [1, ['Due now', 'a', 'Upcoming', 'b']],
    [2, ['Due now', 'a', 'b']],
])('builds only the non-empty Inbox sections for %i due items', (dueCount, expectedEntries) => {
    expect(flattenSections(buildInboxSections(ACTIVE_ITEMS, dueCount))).toEqual(expectedEntries);
});

it('starts a Done section at each local midnight', () => {
    const items = [
        buildItemSummary('a', { completedAt: Date.parse('2027-01-13T09:00:00Z') }),
        buildItemSummary('b', { completedAt: Date.parse('2027-01-13T00:00:00Z') }),
        buildItemSummary('c', { completedAt: Date.parse('2027-01-12T23:59:59Z') }),
    ];

    const sections = buildDoneSections(items, Date.parse('2027-01-13T10:00:00Z'));

    expect(flattenSections(sections)).toEqual(['Today', 'a', 'b', 'Yesterday', 'c']);
});
