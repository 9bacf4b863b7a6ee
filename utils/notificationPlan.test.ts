import { buildLinkItem } from '../test/support/buildLinkItem';
import { planItemNotification, planNotifications } from './notificationPlan';

/** `itemCounts` holds the sizes of the groups at the times 10, 20, 30 and so on. */
function planForCounts(itemCounts: number[], maxPendingCount: number) {
    const groups = itemCounts.map((itemCount, index) => ({
        remindAt: 10 * (index + 1),
        itemCount,
        notificationId: null,
    }));
    return planNotifications(groups, maxPendingCount);
}

it('shows the title and the host of a link', () => {
    expect(planItemNotification(buildLinkItem(0, { remindAt: 10 }))).toMatchObject({
        notificationId: 'item:item-0:10',
        itemId: 'item-0',
        title: 'Article 0',
        body: 'Time to check this · news.example',
        fireAt: 10,
    });
});

it('omits the host for an item without one', () => {
    expect(planItemNotification(buildLinkItem(0, { sourceHost: null })).body).toBe('Time to check this');
});

it('plans one notification per item at the limit', () => {
    expect(planForCounts([1, 2], 3)).toEqual({ individualTimes: [10, 20], groupNotifications: [] });
});

it('merges the farthest shared instant first', () => {
    expect(planForCounts([2, 2, 1], 4)).toMatchObject({
        individualTimes: [10, 30],
        groupNotifications: [{ notificationId: 'summary:20:2' }],
    });
});

it('needs no overflow prompt when the instants equal the limit', () => {
    expect(planForCounts([2, 2, 1], 3)).toMatchObject({
        individualTimes: [30],
        groupNotifications: [{ notificationId: 'summary:10:2' }, { notificationId: 'summary:20:2' }],
    });
});

it('states the item count in a summary', () => {
    expect(planForCounts([3], 2).groupNotifications).toMatchObject([{ itemId: null, title: '3 items are due' }]);
});

it('uses the last slot for a prompt at the first uncovered instant', () => {
    expect(planForCounts([2, 1, 1, 1], 3)).toMatchObject({
        individualTimes: [20],
        groupNotifications: [{ notificationId: 'summary:10:2' }, { notificationId: 'overflow:30' }],
    });
});
