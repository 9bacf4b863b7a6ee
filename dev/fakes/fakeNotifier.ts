import type { NotificationResponse, ScheduledNotification } from '../../services/interfaces/notifier';
import { HOUR_MS, SECOND_MS } from '../../utils/durations';
import { createEventEmitter } from '../../utils/eventEmitter';
import type { FakeClock } from './fakeClock';
import type { DevicePlatform, FakeNotifier, FakeNotifierState } from './fakeNotifierTypes';

const IOS_REQUEST_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;
const MAX_PENDING_COUNTS = { ios: 62, android: 450 };
const INEXACT_ALARM_DELAY_MS = HOUR_MS;

interface FakeNotifierOptions {
    platform: DevicePlatform;
    clock: FakeClock;
    initialState?: Partial<FakeNotifierState>;
}

/** The notification system of `platform`. Each tick of `clock` delivers the notifications that are due. */
export function createFakeNotifier({ platform, clock, initialState }: FakeNotifierOptions): FakeNotifier {
    const isAndroid = platform === 'android';
    const responses = createEventEmitter<NotificationResponse>();
    const stateChanges = createEventEmitter();
    let state: FakeNotifierState = {
        permissionStatus: 'undetermined',
        promptResult: 'granted',
        exactAlarmStatus: isAndroid ? 'granted' : 'notRequired',
        pendingRequests: [],
        deliveredNotifications: [],
        presentedNotifications: [],
        queuedResponses: [],
        ...initialState,
    };

    function updateState(changes: Partial<FakeNotifierState>) {
        state = { ...state, ...changes };
        stateChanges.emit();
    }

    function getReportedPermissionStatus() {
        return isAndroid && state.permissionStatus === 'undetermined' ? 'denied' : state.permissionStatus;
    }

    function listPendingNotifications() {
        return state.pendingRequests.map((request) => request.notification);
    }

    function listRequestsExcept(notificationId: string) {
        return state.pendingRequests.filter((request) => request.notification.notificationId !== notificationId);
    }

    function listPresentedExcept(notificationId: string) {
        return state.presentedNotifications.filter((presented) => presented.notificationId !== notificationId);
    }

    function addIosRequest(notification: ScheduledNotification) {
        const { notificationId, fireAt } = notification;
        if (fireAt <= clock.getCurrentTime()) throw new Error(`fireAt ${fireAt} is not in the future`);
        const request = { notification, alarmAt: Math.floor(fireAt / SECOND_MS) * SECOND_MS };
        updateState({ pendingRequests: [...listRequestsExcept(notificationId), request].slice(-IOS_REQUEST_LIMIT) });
    }

    function addAndroidRequest(notification: ScheduledNotification) {
        const { notificationId, fireAt } = notification;
        const otherRequests = listRequestsExcept(notificationId);
        if (fireAt <= clock.getCurrentTime()) {
            updateState({ pendingRequests: otherRequests });
            return;
        }
        const isAtLimit = otherRequests.filter((request) => request.alarmAt !== null).length >= ANDROID_ALARM_LIMIT;
        const alarmAt = state.exactAlarmStatus === 'denied' ? fireAt + INEXACT_ALARM_DELAY_MS : fireAt;
        updateState({ pendingRequests: [...otherRequests, { notification, alarmAt: isAtLimit ? null : alarmAt }] });
        if (isAtLimit) throw new Error(`Alarm ${notificationId} exceeds ANDROID_ALARM_LIMIT ${ANDROID_ALARM_LIMIT}`);
    }

    function clearAndroidAlarms() {
        if (!isAndroid) return;
        updateState({ pendingRequests: state.pendingRequests.map((request) => ({ ...request, alarmAt: null })) });
    }

    function deliverDueNotifications() {
        const now = clock.getCurrentTime();
        const dueNotifications = state.pendingRequests
            .filter(({ alarmAt }) => alarmAt !== null && alarmAt <= now)
            .map((request) => request.notification)
            .sort((first, second) => first.fireAt - second.fireAt);
        for (const notification of dueNotifications) {
            updateState({ pendingRequests: listRequestsExcept(notification.notificationId) });
            if (state.permissionStatus !== 'granted') continue;
            updateState({
                deliveredNotifications: [...state.deliveredNotifications, notification],
                presentedNotifications: [...listPresentedExcept(notification.notificationId), notification],
            });
        }
    }

    function respondToNotification(notificationId: string, type: NotificationResponse['type']) {
        const notification = [...state.deliveredNotifications, ...listPendingNotifications()].find(
            (candidate) => candidate.notificationId === notificationId,
        );
        if (!notification) throw new Error(`notificationId ${notificationId} is neither delivered nor pending`);
        const respondedAt = clock.getCurrentTime();
        const { itemId } = notification;
        const response = type === 'tap' ? { type, notificationId, itemId } : { type, notificationId, respondedAt };
        const isAndroidAction = isAndroid && type !== 'tap';

        if (!isAndroidAction) updateState({ presentedNotifications: listPresentedExcept(notificationId) });
        if (!isAndroid && type === 'snooze1h') {
            // The native action queue schedules the snooze itself, because JavaScript may not be running.
            const fireAt = respondedAt + HOUR_MS;
            addIosRequest({ ...notification, notificationId: `item:${itemId}:${fireAt}`, fireAt });
        }
        updateState({ queuedResponses: [...state.queuedResponses, response] });
        responses.emit(response);
        // Android reports an action to the task and to the listener, and also stores it as the last response.
        if (isAndroidAction) responses.emit(response);
        return response;
    }

    clock.subscribeToTicks(deliverDueNotifications);

    return {
        maxPendingCount: MAX_PENDING_COUNTS[platform],
        async schedule(itemId, title, body, fireAt, notificationId) {
            const addRequest = isAndroid ? addAndroidRequest : addIosRequest;
            addRequest({ notificationId, itemId, title, body, fireAt });
        },
        cancel: async (notificationId) => updateState({ pendingRequests: listRequestsExcept(notificationId) }),
        cancelAll: async () => updateState({ pendingRequests: [] }),
        permissionStatus: async () => getReportedPermissionStatus(),
        async requestPermission() {
            if (state.permissionStatus === 'undetermined') updateState({ permissionStatus: state.promptResult });
            return getReportedPermissionStatus();
        },
        listScheduledNotifications: async () => listPendingNotifications(),
        listPresentedNotificationIds: async () => state.presentedNotifications.map((entry) => entry.notificationId),
        async dismissNotification(notificationId) {
            updateState({ presentedNotifications: listPresentedExcept(notificationId) });
        },
        getExactAlarmStatus: async () => state.exactAlarmStatus,
        async requestExactAlarmPermission() {
            if (state.exactAlarmStatus === 'denied') updateState({ exactAlarmStatus: 'granted' });
        },
        subscribeToResponses: responses.subscribe,
        listQueuedResponses: async () => state.queuedResponses,
        async removeQueuedResponse({ type, notificationId }) {
            const queuedResponses = state.queuedResponses.filter(
                (queued) => queued.type !== type || queued.notificationId !== notificationId,
            );
            updateState({ queuedResponses });
        },
        setPermissionStatus(permissionStatus) {
            if (state.permissionStatus === 'granted' && permissionStatus !== 'granted') clearAndroidAlarms();
            updateState({ permissionStatus });
        },
        setPromptResult: (promptResult) => updateState({ promptResult }),
        setExactAlarmStatus(exactAlarmStatus) {
            if (state.exactAlarmStatus === 'granted' && exactAlarmStatus === 'denied') clearAndroidAlarms();
            updateState({ exactAlarmStatus });
        },
        listDeliveredNotifications: () => state.deliveredNotifications,
        listPresentedNotifications: () => state.presentedNotifications,
        respondToNotification,
        forceStop() {
            clearAndroidAlarms();
            if (isAndroid) updateState({ presentedNotifications: [] });
        },
        rebootDevice(downtimeMs) {
            this.forceStop();
            clock.advanceClock(downtimeMs);
            if (isAndroid) listPendingNotifications().forEach(addAndroidRequest);
        },
        getState: () => state,
        subscribeToState: stateChanges.subscribe,
    };
}
