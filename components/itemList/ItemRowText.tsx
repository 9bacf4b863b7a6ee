import type { ItemSummary } from '../../utils/itemTypes';
import { AppText } from '../ui/AppText';

interface ItemRowTextProps {
    item: ItemSummary;
    maxTitleLineCount: number;
}

export function ItemRowText({ item, maxTitleLineCount }: ItemRowTextProps) {
    return (
        <>
            <AppText variant="title" numberOfLines={maxTitleLineCount} className="text-left">
                {item.title}
            </AppText>
            {item.subtitle ? (
                <AppText variant="caption" color="subtle" numberOfLines={1} className="mt-px text-left">
                    {item.subtitle}
                </AppText>
            ) : null}
        </>
    );
}
