import type { ExternalApps } from '../../services/interfaces/deviceAdapters';

export interface FakeExternalApps extends ExternalApps {
    /** While false, `openUrl` rejects. */
    canOpenUrls: boolean;
    openedUrls: string[];
    notificationSettingsOpenCount: number;
}

export function createFakeExternalApps(): FakeExternalApps {
    const externalApps: FakeExternalApps = {
        canOpenUrls: true,
        openedUrls: [],
        notificationSettingsOpenCount: 0,
        async openUrl(url) {
            if (!externalApps.canOpenUrls) throw new Error(`No app can open url ${url}`);
            externalApps.openedUrls.push(url);
        },
        async openNotificationSettings() {
            externalApps.notificationSettingsOpenCount += 1;
        },
    };
    return externalApps;
}
