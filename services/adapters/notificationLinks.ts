import * as Linking from 'expo-linking';

/** Returns the deep link to the viewer of `itemId`, or to the Inbox when it is null. */
export function createNotificationLink(itemId: string | null): string {
    return itemId === null ? Linking.createURL('/inbox') : Linking.createURL('/viewer', { queryParams: { itemId } });
}

/** Returns null when `url` is not a link to an item. */
export function parseLinkedItemId(url: unknown): string | null {
    const itemId = typeof url === 'string' ? Linking.parse(url).queryParams?.itemId : null;
    return typeof itemId === 'string' ? itemId : null;
}
