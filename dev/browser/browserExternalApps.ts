import { createFakeExternalApps, type FakeExternalApps } from '../fakes/fakeExternalApps';
import { useDeviceStore } from '../runtime/deviceStore';
import { useLaunchStore } from '../runtime/launchStore';

export function createBrowserExternalApps(): FakeExternalApps {
    const externalApps = createFakeExternalApps();

    return {
        ...externalApps,
        async openUrl(url) {
            const { failsOpenUrl, opensUrlsInNewTab } = useDeviceStore.getState();
            externalApps.canOpenUrls = !failsOpenUrl;
            await externalApps.openUrl(url);
            if (opensUrlsInNewTab) window.open(url, '_blank', 'noopener');
        },
        async openNotificationSettings() {
            useLaunchStore.setState({ isNotificationSettingsOpen: true });
        },
    };
}
