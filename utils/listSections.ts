import type { ItemSummary } from './itemTypes';
import { formatDayHeading, getStartOfDay } from './timeLabels';

export interface ListSection {
    title: string;
    items: ItemSummary[];
}

export const DUE_SECTION_TITLE = 'Due now';

/** `items` must be sorted by `remindAt`. */
export function countDueItems(items: ItemSummary[], now: number): number {
    const firstUpcomingIndex = items.findIndex((item) => item.remindAt > now);
    return firstUpcomingIndex === -1 ? items.length : firstUpcomingIndex;
}

/** The first `dueCount` of `items` are due. Empty sections are omitted. */
export function buildInboxSections(items: ItemSummary[], dueCount: number): ListSection[] {
    return [
        { title: DUE_SECTION_TITLE, items: items.slice(0, dueCount) },
        { title: 'Upcoming', items: items.slice(dueCount) },
    ].filter((section) => section.items.length > 0);
}

/** Returns one section per local day. `items` must be sorted by `completedAt`, newest first. */
export function buildDoneSections(items: ItemSummary[], now: number): ListSection[] {
    const sections: ListSection[] = [];
    let sectionItems: ItemSummary[] = [];
    let sectionStart = Infinity;
    for (const item of items) {
        const completedAt = item.completedAt ?? now;
        if (completedAt < sectionStart) {
            sectionStart = getStartOfDay(completedAt);
            sectionItems = [];
            sections.push({ title: formatDayHeading(completedAt, now), items: sectionItems });
        }
        sectionItems.push(item);
    }
    return sections;
}
