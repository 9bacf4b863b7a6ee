import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ItemSearch } from '../../hooks/useItemSearch';
import { IconButton } from '../ui/IconButton';
import { PillHeader } from '../ui/PillHeader';
import { SearchHeader } from '../ui/SearchHeader';
import { useBackButton } from '../ui/useBackButton';

interface ItemListHeaderProps {
    title: string;
    badge?: ReactNode;
    search: ItemSearch;
}

/** The title pill, which turns into the search field. */
export function ItemListHeader({ title, badge, search }: ItemListHeaderProps) {
    const isFocused = useIsFocused();
    useBackButton(search.closeSearch, isFocused && search.query !== null);

    if (search.query !== null) {
        return (
            <SearchHeader
                placeholder={`Search ${title}`}
                query={search.query}
                onQueryChange={search.changeQuery}
                onClose={search.closeSearch}
            />
        );
    }
    return (
        <PillHeader
            title={title}
            badge={badge}
            action={
                search.visibleItems.length > 0 && (
                    <IconButton icon="search-outline" accessibilityLabel="Search" onPress={search.openSearch} />
                )
            }
        />
    );
}
