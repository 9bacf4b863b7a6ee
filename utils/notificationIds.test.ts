import { buildItemNotificationId, parseItemNotificationId } from './notificationIds';

it('builds an item identifier from the item id and remindAt', () => {
    expect(buildItemNotificationId('a-1', 1_800_000_000_000)).toBe('item:a-1:1800000000000');
});

it('parses an item identifier', () => {
    expect(parseItemNotificationId('item:a-1:1800000000000')).toEqual({ itemId: 'a-1', remindAt: 1_800_000_000_000 });
});

it.each(['summary:1800000000000:3', 'overflow:1800000000000', 'item:a-1'])('finds no item in %s', (notificationId) => {
    expect(parseItemNotificationId(notificationId)).toBeNull();
});
