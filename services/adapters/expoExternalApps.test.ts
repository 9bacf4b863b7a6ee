import { describeOnPlatform, linking, nativeModules } from '../../test/nativeMocks';
import { expoExternalApps } from './expoExternalApps';

it('passes a URL to the system unchanged', async () => {
    await expoExternalApps.openUrl('https://example.com/Köln?a=1#b');

    expect(linking.openURL).toHaveBeenCalledWith('https://example.com/Köln?a=1#b');
});

it('rejects when no app can open the URL', async () => {
    linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(expoExternalApps.openUrl('https://example.com')).rejects.toThrow('No Activity found');
});

describeOnPlatform('android', () => {
    it('opens the notification settings of this package', async () => {
        await expoExternalApps.openNotificationSettings();

        expect(nativeModules.ExpoIntentLauncher.startActivity).toHaveBeenCalledWith(
            'android.settings.APP_NOTIFICATION_SETTINGS',
            {
                extra: { 'android.provider.extra.APP_PACKAGE': 'app.soonbox' },
            },
        );
    });
});

describeOnPlatform('ios', () => {
    it('opens the settings of the app', async () => {
        await expoExternalApps.openNotificationSettings();

        expect(linking.openSettings).toHaveBeenCalledTimes(1);
    });
});
