import type { Item } from '../../utils/itemTypes';

/** Builds an active link whose id, title and URL derive from `index`. */
export function buildLinkItem(index: number, overrides: Partial<Item> = {}): Item {
    return {
        id: `item-${index}`,
        kind: 'link',
        title: `Article ${index}`,
        url: `https://news.example/articles/${index}`,
        text: null,
        filePath: null,
        fileName: null,
        thumbnailPath: null,
        mimeType: null,
        fileSize: null,
        sourceHost: 'news.example',
        status: 'active',
        createdAt: Date.parse('2027-01-13T10:00:00Z'),
        remindAt: Date.parse('2027-01-13T11:00:00Z'),
        expiresAt: null,
        notifiedAt: null,
        snoozeCount: 0,
        completedAt: null,
        notificationId: null,
        ...overrides,
    };
}
