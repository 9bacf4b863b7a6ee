import type { ItemSummary } from '../../utils/itemTypes';

export function buildItemSummary(id: string, overrides: Partial<ItemSummary> = {}): ItemSummary {
    return {
        id,
        kind: 'text',
        title: id,
        subtitle: null,
        thumbnailPath: null,
        remindAt: 0,
        expiresAt: null,
        completedAt: null,
        ...overrides,
    };
}
