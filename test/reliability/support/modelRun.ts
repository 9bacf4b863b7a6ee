import type { NotificationAction } from '../../../services/interfaces/notifier';
import type { TestContext } from '../../support/createTestContext';
import { InboxModel, type ModelItem } from './inboxModel';
import { expectFilesToMatchRows, expectNotificationsToMatch, findUncoveredReminders } from './invariants';

const SELECT_STATES_SQL = 'SELECT id, status, remindAt, expiresAt, completedAt, snoozeCount FROM items ORDER BY rowid';

/** One app on a fake device beside the model that predicts it. */
export class ModelRun {
    readonly model = new InboxModel();
    context: TestContext;
    isAppRunning = true;
    /** The actions that the system can report again. */
    pastActions: NotificationAction[] = [];
    /** Maps an item id to the `remindAt` for which the user has been notified. */
    private readonly notifiedTimes = new Map<string, number>();
    private checkedDeliveryCount = 0;
    private deliveryCountAtClockReset = 0;

    constructor(context: TestContext) {
        this.context = context;
    }

    get now(): number {
        return this.context.clock.getCurrentTime();
    }

    async stopApp(): Promise<void> {
        await this.context.closeServices();
        this.isAppRunning = false;
    }

    /** Launches the app, or returns it to the foreground. */
    async openApp(): Promise<void> {
        if (this.isAppRunning) await this.context.maintenanceService.runMaintenance('foreground');
        else this.context = await this.context.relaunchApp();
        this.isAppRunning = true;
        this.model.sweepItems(this.now);
        await this.checkInvariants();
    }

    /** A reminder that is in the future again is expected to fire again. */
    setClockBack(durationMs: number): void {
        this.context.clock.advanceClock(-durationMs);
        this.deliveryCountAtClockReset = this.context.notifier.listDeliveredNotifications().length;
        this.pastActions = [];
    }

    /** Valid after any operation that reconciles the notifications. */
    async checkInvariants(): Promise<void> {
        await this.context.waitUntilIdle();
        expect(await this.context.database.getAllAsync(SELECT_STATES_SQL, [])).toEqual(this.model.items);
        await expectFilesToMatchRows(this.context);
        await expectNotificationsToMatch(this.context, this.model.listItems('active'));
        this.recordDeliveries();
        expect({
            droppedReminders: await this.findDroppedReminders(),
            repeatedIds: this.findRepeatedIds(),
            loggedErrors: this.context.loggedErrors,
        }).toEqual({ droppedReminders: [], repeatedIds: [], loggedErrors: [] });
    }

    private recordDeliveries(): void {
        const newDeliveries = this.context.notifier.listDeliveredNotifications().slice(this.checkedDeliveryCount);
        this.checkedDeliveryCount += newDeliveries.length;
        const uncoveredItems = new Set(findUncoveredReminders(this.model.items, newDeliveries));
        for (const item of this.model.items) {
            if (item.remindAt > this.now) this.notifiedTimes.delete(item.id);
            else if (!uncoveredItems.has(item)) this.notifiedTimes.set(item.id, item.remindAt);
        }
    }

    private async findDroppedReminders() {
        const isUnnotified = ({ id, remindAt }: ModelItem) => this.notifiedTimes.get(id) !== remindAt;
        const requests = await this.context.notifier.listScheduledNotifications();
        return findUncoveredReminders(this.model.listItems('active').filter(isUnnotified), requests);
    }

    private findRepeatedIds(): string[] {
        const deliveries = this.context.notifier.listDeliveredNotifications().slice(this.deliveryCountAtClockReset);
        const ids = deliveries.filter(({ itemId }) => itemId !== null).map(({ notificationId }) => notificationId);
        return ids.filter((id, index) => ids.indexOf(id) !== index);
    }
}
