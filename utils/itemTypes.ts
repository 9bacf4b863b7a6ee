export type ItemKind = 'link' | 'text' | 'image' | 'pdf';

/** The statuses that have a list on screen: 'active' is the Inbox and 'completed' is Done. */
export type ListStatus = 'active' | 'completed';

/** All times are UTC epoch milliseconds. All paths are relative to the app sandbox. */
export interface Item {
    id: string;
    kind: ItemKind;
    title: string;
    url: string | null;
    text: string | null;
    filePath: string | null;
    fileName: string | null;
    thumbnailPath: string | null;
    mimeType: string | null;
    fileSize: number | null;
    sourceHost: string | null;
    status: ListStatus | 'expired';
    createdAt: number;
    remindAt: number;
    expiresAt: number | null;
    notifiedAt: number | null;
    snoozeCount: number;
    completedAt: number | null;
    notificationId: string | null;
}

/** The fields that a list row shows. */
export interface ItemSummary extends Pick<
    Item,
    'id' | 'kind' | 'title' | 'thumbnailPath' | 'remindAt' | 'expiresAt' | 'completedAt'
> {
    /** The host of a link, the name of a file, or a one-line excerpt of a text that does not repeat its title. */
    subtitle: string | null;
}
