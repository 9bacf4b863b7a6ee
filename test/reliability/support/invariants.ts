import type { ScheduledNotification } from '../../../services/interfaces/notifier';
import type { Item } from '../../../utils/itemTypes';
import type { TestContext } from '../../support/createTestContext';

export type ItemReminder = Pick<Item, 'id' | 'remindAt'>;

/** Repeats the identifier format instead of importing it, so that the checks are independent of the planner. */
function formatOwnNotificationId({ id, remindAt }: ItemReminder): string {
    return `item:${id}:${remindAt}`;
}

/** Returns the reminders for which `notifications` has no own notification, no summary and no earlier prompt. */
export function findUncoveredReminders(
    reminders: ItemReminder[],
    notifications: ScheduledNotification[],
): ItemReminder[] {
    const ids = new Set(notifications.map(({ notificationId }) => notificationId));
    const listTimes = (type: string) =>
        [...ids].filter((id) => id.startsWith(type)).map((id) => Number(id.split(':')[1]));
    const summaryTimes = listTimes('summary');
    const promptTime = Math.min(...listTimes('overflow'));
    return reminders.filter(
        (reminder) =>
            !ids.has(formatOwnNotificationId(reminder)) &&
            !summaryTimes.includes(reminder.remindAt) &&
            reminder.remindAt < promptTime,
    );
}

function matchesReminders(request: ScheduledNotification, reminders: ItemReminder[], context: TestContext): boolean {
    const { notificationId, itemId } = request;
    if (itemId !== null) {
        return reminders.some(
            (reminder) => reminder.id === itemId && formatOwnNotificationId(reminder) === notificationId,
        );
    }
    if (reminders.length <= context.notifier.maxPendingCount) return false;
    const [type, time, count] = notificationId.split(':');
    const itemCount = reminders.filter(({ remindAt }) => remindAt === Number(time)).length;
    // An overdue summary omits the items that were already notified.
    const isFutureSummary = type === 'summary' && Number(time) > context.clock.getCurrentTime();
    return isFutureSummary ? itemCount === Number(count) : itemCount > 0;
}

/** The pending notifications fit the limit, cover every future reminder and announce nothing else. */
export async function expectNotificationsToMatch(context: TestContext, activeReminders: ItemReminder[]): Promise<void> {
    const { clock, notifier } = context;
    const requests = await notifier.listScheduledNotifications();
    const futureReminders = activeReminders.filter(({ remindAt }) => remindAt > clock.getCurrentTime());

    expect({
        excessRequests: requests.slice(notifier.maxPendingCount),
        uncoveredReminders: findUncoveredReminders(futureReminders, requests),
        outdatedRequests: requests.filter((request) => !matchesReminders(request, activeReminders, context)),
    }).toEqual({ excessRequests: [], uncoveredReminders: [], outdatedRequests: [] });
}

/** No file lacks a row, no row lacks its complete file, and no copy remains in a cache. */
export async function expectFilesToMatchRows({ database, fileStorage, listStoredPaths }: TestContext): Promise<void> {
    const sql = 'SELECT filePath, thumbnailPath, fileSize FROM items WHERE filePath IS NOT NULL';
    const rows = await database.getAllAsync<Item & { filePath: string }>(sql, []);
    const referencedPaths = rows.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath ?? []].flat());

    expect({
        paths: (await listStoredPaths()).sort(),
        fileSizes: await Promise.all(rows.map(({ filePath }) => fileStorage.getFileSize(filePath))),
        cachedSources: fileStorage.listCachedSources(),
    }).toEqual({ paths: referencedPaths.sort(), fileSizes: rows.map(({ fileSize }) => fileSize), cachedSources: [] });
}
