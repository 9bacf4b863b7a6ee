import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { ItemSummary } from '../../utils/itemTypes';
import type { ListSection } from '../../utils/listSections';
import { ContentColumn } from '../ui/ContentColumn';
import { SectionHeading } from '../ui/SectionHeading';
import { useScreenInsets } from '../ui/useScreenInsets';

type ListEntry = ListSection | ItemSummary;

function isSection(entry: ListEntry): entry is ListSection {
    return 'items' in entry;
}

function getEntryKey(entry: ListEntry): string {
    return isSection(entry) ? entry.title : entry.id;
}

function getEntryType(entry: ListEntry): string {
    return isSection(entry) ? 'section' : 'item';
}

interface SectionedItemListProps {
    sections: ListSection[];
    /** The list scrolls to the top when this changes. */
    searchQuery: string | null;
    renderRow: (item: ItemSummary) => ReactNode;
    renderSectionAction?: (section: ListSection) => ReactNode;
    header?: ReactElement;
    footer?: ReactElement;
}

export function SectionedItemList({
    sections,
    searchQuery,
    renderRow,
    renderSectionAction,
    header,
    footer,
}: SectionedItemListProps) {
    const { contentTop, contentBottom } = useScreenInsets();
    const listRef = useRef<FlashListRef<ListEntry>>(null);
    const entries = useMemo(() => sections.flatMap((section) => [section, ...section.items]), [sections]);

    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [searchQuery]);

    function renderEntry({ item: entry }: { item: ListEntry }) {
        if (!isSection(entry)) return <ContentColumn className="pb-rowGap">{renderRow(entry)}</ContentColumn>;
        return (
            <ContentColumn>
                <SectionHeading
                    title={entry.title}
                    itemCount={entry.items.length}
                    action={renderSectionAction?.(entry)}
                />
            </ContentColumn>
        );
    }

    return (
        <FlashList
            ref={listRef}
            data={entries}
            renderItem={renderEntry}
            keyExtractor={getEntryKey}
            getItemType={getEntryType}
            ListHeaderComponent={<ContentColumn>{header}</ContentColumn>}
            ListFooterComponent={<ContentColumn>{footer}</ContentColumn>}
            contentContainerStyle={{ paddingTop: contentTop, paddingBottom: contentBottom }}
            // When enabled, a section that is inserted at the top starts off screen.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
        />
    );
}
