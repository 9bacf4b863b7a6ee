import { buildLinkItem } from '../test/support/buildLinkItem';
import { planNotifications } from './notificationPlan';

function planForTimes(remindTimes: number[], maxPendingCount: number) {
    const items = remindTimes.map((remindAt, index) => buildLinkItem(index, { id: `${index}`, remindAt }));
    return planNotifications(items, maxPendingCount);
}

function listPlannedIds(remindTimes: number[], maxPendingCount: number): string[] {
    return planForTimes(remindTimes, maxPendingCount).map(({ notificationId }) => notificationId);
}

it('shows the title and the host of a link', () => {
    expect(planForTimes([10], 3)).toMatchObject([
        { itemId: '0', title: 'Article 0', body: 'Time to check this · news.example', fireAt: 10 },
    ]);
});

it('omits the host for an item without one', () => {
    expect(planNotifications([buildLinkItem(0, { sourceHost: null })], 3)).toMatchObject([
        { body: 'Time to check this' },
    ]);
});

it('plans one notification per item at the limit, earliest first', () => {
    expect(listPlannedIds([20, 20, 10], 3)).toEqual(['item:2:10', 'item:0:20', 'item:1:20']);
});

it('merges the farthest shared instant first', () => {
    expect(listPlannedIds([10, 10, 20, 20, 30], 4)).toEqual(['item:0:10', 'item:1:10', 'summary:20:2', 'item:4:30']);
});

it('needs no overflow prompt when the instants equal the limit', () => {
    expect(listPlannedIds([10, 10, 20, 20, 30], 3)).toEqual(['summary:10:2', 'summary:20:2', 'item:4:30']);
});

it('states the item count in a summary', () => {
    expect(planForTimes([10, 10, 10], 2)).toMatchObject([{ itemId: null, title: '3 items are due' }]);
});

it('uses the last slot for a prompt at the first uncovered instant', () => {
    expect(listPlannedIds([10, 10, 20, 30, 40], 3)).toEqual(['summary:10:2', 'item:2:20', 'overflow:30']);
});
