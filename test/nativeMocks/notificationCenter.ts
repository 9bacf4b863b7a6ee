import { createMockState, createNativeModule } from './nativeModule';
import { IS_ANDROID } from './platform';

export interface NativeRequest {
    identifier: string;
    content: { data?: object; categoryIdentifier?: string };
    trigger: { timestamp: number; channelId?: string };
}

type Authorization = 'undetermined' | 'denied' | 'granted' | 'provisional';

/** The raw values of UNAuthorizationStatus. */
const IOS_AUTHORIZATION_VALUES = { undetermined: 0, denied: 1, granted: 2, provisional: 3 };

export const notificationCenter = createMockState(() => ({
    pendingRequests: new Map<string, NativeRequest>(),
    presentedRequests: new Map<string, NativeRequest>(),
    channels: new Map<string, { importance: number }>(),
    categories: new Map<string, object[]>(),
    authorization: 'undetermined' as Authorization,
    promptResult: 'granted' as Authorization,
    canScheduleExactAlarms: false,
}));

/** Android sends `data` as a JSON string. iOS lists a date trigger as an interval with no start time. */
export function serializeRequest({ identifier, content, trigger }: NativeRequest) {
    if (!IS_ANDROID) return { identifier, content, trigger: { type: 'timeInterval', repeats: false } };
    const { data, ...otherContent } = content;
    return {
        identifier,
        content: { ...otherContent, dataString: JSON.stringify(data) },
        trigger: { type: 'date', value: trigger.timestamp },
    };
}

/** Moves a pending request to the system tray, which runs no JavaScript. */
export function deliverNotification(identifier: string): void {
    const request = notificationCenter.pendingRequests.get(identifier);
    if (!request) throw new Error(`identifier ${identifier} is not pending`);
    notificationCenter.pendingRequests.delete(identifier);
    notificationCenter.presentedRequests.set(identifier, request);
}

function getPermissions() {
    const { authorization } = notificationCenter;
    // Android 13 and later report 'denied' before the first prompt.
    if (IS_ANDROID) return { status: authorization === 'granted' ? 'granted' : 'denied' };
    const status = authorization === 'provisional' ? 'undetermined' : authorization;
    return { status, ios: { status: IOS_AUTHORIZATION_VALUES[authorization] } };
}

export const notificationCenterModules = {
    ExpoNotificationScheduler: {
        async scheduleNotificationAsync(
            identifier: string,
            content: NativeRequest['content'],
            trigger: NativeRequest['trigger'],
        ) {
            if (trigger.timestamp > Date.now())
                notificationCenter.pendingRequests.set(identifier, { identifier, content, trigger });
            else if (IS_ANDROID) notificationCenter.pendingRequests.delete(identifier);
            else throw new Error('time interval must be greater than 0');
            return identifier;
        },
        getAllScheduledNotificationsAsync: async () =>
            [...notificationCenter.pendingRequests.values()].map(serializeRequest),
        async cancelScheduledNotificationAsync(identifier: string) {
            notificationCenter.pendingRequests.delete(identifier);
        },
        cancelAllScheduledNotificationsAsync: async () => notificationCenter.pendingRequests.clear(),
    },
    ExpoNotificationPresenter: {
        getPresentedNotificationsAsync: async () =>
            [...notificationCenter.presentedRequests.values()].map((request) => ({
                request: serializeRequest(request),
            })),
        async dismissNotificationAsync(identifier: string) {
            notificationCenter.presentedRequests.delete(identifier);
        },
    },
    ExpoNotificationPermissionsModule: {
        getPermissionsAsync: async () => getPermissions(),
        requestPermissionsAsync: jest.fn(async () => {
            if (notificationCenter.authorization === 'undetermined') {
                notificationCenter.authorization = notificationCenter.promptResult;
            }
            return getPermissions();
        }),
        getExactAlarmPermissionsAsync: async () => ({ granted: notificationCenter.canScheduleExactAlarms }),
        async requestExactAlarmPermissionsAsync() {
            notificationCenter.canScheduleExactAlarms = true;
        },
    },
    ExpoNotificationChannelManager: {
        getNotificationChannelAsync: async (channelId: string) => notificationCenter.channels.get(channelId) ?? null,
        async setNotificationChannelAsync(channelId: string, channel: { importance: number }) {
            if (!notificationCenter.channels.has(channelId)) notificationCenter.channels.set(channelId, channel);
        },
    },
    ExpoNotificationCategoriesModule: {
        setNotificationCategoryAsync: jest.fn(async (identifier: string, actions: object[]) => {
            notificationCenter.categories.set(identifier, actions);
        }),
    },
    ExpoNotificationsHandlerModule: createNativeModule({ handleNotificationAsync: jest.fn(async () => {}) }),
    // The library loads these modules on import. They have no methods, so a badge or push-token call fails its test.
    ExpoBadgeModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoPushTokenManager: createNativeModule({}),
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
