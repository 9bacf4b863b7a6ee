import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the iOS bundle identifier or the Android package name. */
export function getApplicationId(): string {
    const { expoConfig } = Constants;
    const applicationId = Platform.OS === 'ios' ? expoConfig?.ios?.bundleIdentifier : expoConfig?.android?.package;
    if (!applicationId) throw new Error(`expoConfig has no application identifier for platform ${Platform.OS}`);
    return applicationId;
}
