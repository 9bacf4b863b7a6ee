import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { ExternalApps } from '../interfaces/deviceAdapters';
import { getApplicationId } from './applicationId';

export const expoExternalApps: ExternalApps = {
    async openUrl(url) {
        await Linking.openURL(url);
    },
    async openNotificationSettings() {
        if (Platform.OS === 'ios') return Linking.openSettings();
        await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
            extra: { 'android.provider.extra.APP_PACKAGE': getApplicationId() },
        });
    },
};
